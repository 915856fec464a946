import { afterEach, expect, it, vi } from "vitest";
import { importContent } from "../../../test/content-fixtures.ts";
import { createTestApp } from "../../../test/test-app.ts";
import type { WeatherObservation } from "../provider.ts";

const OBSERVATION: WeatherObservation = {
  temperatureC: 22.4,
  humidityPercent: 71,
  condition: "rain",
  isDay: true,
  utcOffsetSeconds: -12_600,
  isSample: false,
};

async function createWeatherApp() {
  const getObservation = vi.fn(() => Promise.resolve(OBSERVATION));
  const { api, database } = await createTestApp({ weatherProvider: { getObservation } });
  await importContent(database);
  return { api, getObservation };
}

afterEach(() => vi.useRealTimers());

it("returns the weather and the current clock time at a range point", async () => {
  const { api } = await createWeatherApp();
  vi.setSystemTime("2027-01-10T01:11:07Z");
  await api
    .get("/weather?lat=7.75&lon=8.25")
    .expect(200, { ...OBSERVATION, localTime: "2027-01-09T21:41:07-03:30" });
});

it("does not call the provider for other coordinates", async () => {
  const { api, getObservation } = await createWeatherApp();
  await api.get("/weather?lat=52.5&lon=13.4").expect(404);
  expect(getObservation).not.toHaveBeenCalled();
});

it.each(["lat=91&lon=0", "lat=&lon=0", "lat=north&lon=0", "lon=0"])("rejects %s", async (query) => {
  const { api } = await createWeatherApp();
  expect((await api.get(`/weather?${query}`).expect(400)).body.errors[0].field).toBe("lat");
});

it("answers 503 when the provider fails", async () => {
  const { api, getObservation } = await createWeatherApp();
  getObservation.mockRejectedValue(new Error("Timeout"));
  expect((await api.get("/weather?lat=7.75&lon=8.25").expect(503)).body.code).toBe("weather_unavailable");
});
