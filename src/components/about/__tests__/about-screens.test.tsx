import { screen } from "expo-router/testing-library";

import { pressControl, renderApp } from "@dev/testing/render-app";
import { deviceSystem } from "@/services/system";

it("opens the source of a credit", async () => {
  const openUrl = jest.fn();
  await renderApp("/about", { services: { system: { ...deviceSystem, openUrl } } });

  await pressControl(/^game-icons.net, CC BY 3.0 · .*Lorc/);

  expect(openUrl).toHaveBeenCalledWith("https://game-icons.net");
});

it("shows a library's license text on a tap", async () => {
  await renderApp("/licenses");

  await pressControl("fflate, MIT");

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

it("says that no crash reports are sent when Sentry is off", async () => {
  await renderApp("/privacy");

  expect(await screen.findByText("This version of Scute sends none.")).toBeOnTheScreen();
});

it("describes crash reports when Sentry is on", async () => {
  await renderApp("/privacy", {
    services: { crashReporter: { sendsReports: true, reportError: jest.fn() } },
  });

  expect(await screen.findByText(/Sentry receives/)).toBeOnTheScreen();
});
