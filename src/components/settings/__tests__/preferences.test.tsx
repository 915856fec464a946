import { screen } from "expo-router/testing-library";

import { getSetting } from "@/state/settings";
import { pressControl, renderApp } from "@dev/testing/render-app";

it("stores the selected temperature unit", async () => {
  await renderApp("/settings");

  await pressControl("°F");

  expect(screen.getByRole("radio", { name: "°F" })).toBeChecked();
  expect(getSetting("temperatureUnit")).toBe("fahrenheit");
});
