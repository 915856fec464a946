import { act, screen } from "expo-router/testing-library";

import { setSetting } from "@/state/settings";
import { createGuideRoutes, createSpecies } from "@dev/testing/guide-fixtures";
import { pressControl, renderApp, setOnline } from "@dev/testing/render-app";

const GUIDE_URL = "/species/python-regius";
const DIET_TEXT = "One rodent every two weeks.";
const PERSIST_DELAY_MS = 3000;
const FORTY_DAYS_MS = 40 * 24 * 60 * 60 * 1000;

it("shows the figures in the keeper's units", async () => {
  setSetting("temperatureUnit", "fahrenheit");
  setSetting("lengthUnit", "in");

  await renderApp(GUIDE_URL);

  expect(await screen.findByText("79–86 °F")).toBeOnTheScreen();
  expect(screen.getByText("47.3×23.7×23.7 in")).toBeOnTheScreen();
});

it("labels a published figure with its source number", async () => {
  await renderApp(GUIDE_URL);

  expect(await screen.findByText("Source 1")).toBeOnTheScreen();
});

it.each(["Twice the adult's length", "Twice the adult's length."])(
  "cites the source of the note %j",
  async (note) => {
    const guide = createSpecies();
    guide.provenance.enclosure = { sourceType: "derived", sourceNumber: 1, note };
    await renderApp(GUIDE_URL, { routes: createGuideRoutes([guide]) });

    expect(await screen.findByText("Twice the adult's length (source 1).")).toBeOnTheScreen();
  },
);

it("opens a source", async () => {
  const openUrl = jest.fn();
  await renderApp(GUIDE_URL, { services: { system: { openUrl, setColorScheme: jest.fn() } } });

  await pressControl("1, Test care sheet, Used for humidity");

  expect(openUrl).toHaveBeenCalledWith("https://example.org/care");
});

it("shows the weather at the range point", async () => {
  await renderApp(GUIDE_URL);

  expect(await screen.findByText("Partly cloudy")).toBeOnTheScreen();
  expect(screen.getByText("18 % humidity")).toBeOnTheScreen();
});

it("says that the weather is unavailable when the provider fails", async () => {
  await renderApp(GUIDE_URL, { routes: { "GET /weather": () => ({ status: 503 }) } });

  expect(await screen.findByText("Weather unavailable")).toBeOnTheScreen();
});

it("hides cached weather when the connection drops", async () => {
  await renderApp(GUIDE_URL);
  await screen.findByText("Partly cloudy");

  await setOnline(false);

  expect(screen.getByText("Weather unavailable")).toBeOnTheScreen();
});

it("shows a viewed guide without weather after a restart offline 40 days later", async () => {
  await renderApp(GUIDE_URL);
  await screen.findByText(DIET_TEXT);
  await act(() => jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS));
  await screen.unmount();

  jest.setSystemTime(Date.now() + FORTY_DAYS_MS);
  await setOnline(false);
  await renderApp(GUIDE_URL);

  expect(await screen.findByText(DIET_TEXT)).toBeOnTheScreen();
  expect(screen.getByText("Weather unavailable")).toBeOnTheScreen();
});

it("offers a retry for a guide that is not cached while offline", async () => {
  await setOnline(false);
  await renderApp(GUIDE_URL);

  expect(await screen.findByText(/This guide is not saved on your device yet/)).toBeOnTheScreen();
});

it("says that an unknown species has no guide", async () => {
  await renderApp("/species/draco-imaginarius");

  expect(await screen.findByText("Guide not found")).toBeOnTheScreen();
});
