import { screen } from "expo-router/testing-library";

import { renderApp } from "@dev/testing/render-app";

const error = new Error("Failure under test");
const crashReporter = { sendsReports: true, reportError: jest.fn() };

it("reports an error that a screen throws", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const TabNavigator = () => {
    throw error;
  };

  await renderApp("/settings", { services: { crashReporter, TabNavigator } });

  expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});
