import { setTimeout } from "node:timers/promises";
import express, { type Request, type Response } from "express";
import { range } from "es-toolkit";
import { afterEach, expect, it, vi } from "vitest";
import { startLocalServer } from "../../../test/local-server.ts";
import { createOpenMeteoProvider } from "../open-meteo.ts";

const POINT = { lat: -18.9, lon: 47.5 };

function buildForecast(current: object = {}) {
  return {
    utc_offset_seconds: 10_800,
    current: {
      time: "2027-01-10T09:30",
      temperature_2m: 22.4,
      relative_humidity_2m: 71,
      weather_code: 2,
      is_day: 1,
      ...current,
    },
  };
}

async function startProvider(
  respond = (response: Response): unknown => response.json(buildForecast()),
  options = {},
) {
  const requests: Request[] = [];
  const baseUrl = await startLocalServer(
    express().get("/v1/forecast", (request, response) => {
      requests.push(request);
      return respond(response);
    }),
  );
  return { requests, provider: createOpenMeteoProvider({ baseUrl, ...options }) };
}

afterEach(() => vi.useRealTimers());

it("maps the provider's current weather", async () => {
  const { provider } = await startProvider();
  expect(await provider.getObservation(POINT)).toEqual({
    temperatureC: 22.4,
    humidityPercent: 71,
    condition: "partly_cloudy",
    isDay: true,
    utcOffsetSeconds: 10_800,
    isSample: false,
  });
});

it("sends the point in the query and the key in a header", async () => {
  const { provider, requests } = await startProvider(undefined, { apiKey: "test-key" });
  await provider.getObservation(POINT);
  expect(requests[0]?.query).toEqual({
    latitude: "-18.9",
    longitude: "47.5",
    current: "temperature_2m,relative_humidity_2m,weather_code,is_day",
    timezone: "auto",
  });
  expect(requests[0]?.headers["x-api-key"]).toBe("test-key");
});

it("tolerates a null humidity and an unknown code", async () => {
  const { provider } = await startProvider((response) =>
    response.json(buildForecast({ relative_humidity_2m: null, weather_code: 42 })),
  );
  expect(await provider.getObservation(POINT)).toMatchObject({ humidityPercent: null, condition: "unknown" });
});

it.each<[string, (response: Response) => unknown, RegExp]>([
  [
    "a null temperature",
    (response) => response.json(buildForecast({ temperature_2m: null })),
    /temperature_2m/,
  ],
  ["a body that ends in text", (response) => response.send('{"latitude":1,Unexpected error'), /JSON/],
  ["a refusal", (response) => response.status(403).json({ error: true, reason: "Over quota" }), /403/],
  ["a closed connection", (response) => response.destroy(), /fetch failed/],
])("rejects %s", async (_description, respond, expectedMessage) => {
  const { provider } = await startProvider(respond);
  await expect(provider.getObservation(POINT)).rejects.toThrow(expectedMessage);
});

it.each<[string, (response: Response) => unknown]>([
  ["the headers", () => undefined],
  ["the rest of the body", (response) => response.write("{")],
])("times out while waiting for %s", async (_description, respond) => {
  const { provider } = await startProvider(respond, { timeoutMs: 200 });
  await expect(provider.getObservation(POINT)).rejects.toMatchObject({ name: "TimeoutError" });
});

it("makes one request for concurrent and repeated calls", async () => {
  const { provider, requests } = await startProvider();
  await Promise.all(range(10).map(() => provider.getObservation(POINT)));
  await provider.getObservation(POINT);
  expect(requests).toHaveLength(1);
});

it("requests a point again after its cache entry expires", async () => {
  const { provider, requests } = await startProvider(undefined, { cacheTtlMs: 1 });
  await provider.getObservation(POINT);
  await setTimeout(20);
  await provider.getObservation(POINT);
  expect(requests).toHaveLength(2);
});

it("has at most two requests in progress", async () => {
  const concurrentCounts: number[] = [];
  let activeCount = 0;
  const { provider } = await startProvider(async (response) => {
    concurrentCounts.push(++activeCount);
    await setTimeout(20);
    activeCount--;
    response.json(buildForecast());
  });
  await Promise.all(range(8).map((lat) => provider.getObservation({ lat, lon: 0 })));
  expect(Math.max(...concurrentCounts)).toBeLessThanOrEqual(2);
});

it("makes no request until Retry-After has passed", async () => {
  const { provider, requests } = await startProvider((response) =>
    response.set("Retry-After", "60").sendStatus(429),
  );
  await expect(provider.getObservation(POINT)).rejects.toThrow("429");
  await expect(provider.getObservation({ lat: 1, lon: 1 })).rejects.toThrow("no calls until");
  vi.setSystemTime(Date.now() + 61_000);
  await expect(provider.getObservation(POINT)).rejects.toThrow("429");
  expect(requests).toHaveLength(2);
});
