import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { z } from "zod";
import { getRetryDelayMs } from "../http/retry-after.ts";
import type { WeatherObservation, WeatherProvider } from "./provider.ts";
import type { Coordinates } from "./schemas.ts";
import { getWeatherCondition } from "./wmo-codes.ts";

interface OpenMeteoOptions {
  baseUrl: string;
  apiKey?: string;
  timeoutMs?: number;
  cacheTtlMs?: number;
}

/** The free API answers 429 above 5 concurrent requests from one IP address, which instances may share. */
const MAX_CONCURRENT_REQUESTS = 2;
const MAX_CACHED_POINTS = 10_000;

/** The provider may send null for any value. Without a temperature there is nothing to show. */
const forecastSchema = z.object({
  utc_offset_seconds: z.int().min(-86_399).max(86_399),
  current: z.object({
    temperature_2m: z.number(),
    relative_humidity_2m: z.number().nullable(),
    weather_code: z.number().nullable(),
    is_day: z.number().nullable(),
  }),
});

function parseForecast(body: unknown): WeatherObservation {
  const { current, utc_offset_seconds } = forecastSchema.parse(body);
  return {
    temperatureC: current.temperature_2m,
    humidityPercent: current.relative_humidity_2m,
    condition: getWeatherCondition(current.weather_code),
    isDay: current.is_day !== 0,
    utcOffsetSeconds: utc_offset_seconds,
    isSample: false,
  };
}

/** Fetches on demand, caches each point, merges identical requests and honours Retry-After. */
export function createOpenMeteoProvider(options: OpenMeteoOptions): WeatherProvider {
  const { baseUrl, apiKey, timeoutMs = 5000, cacheTtlMs = 30 * 60_000 } = options;
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  let retryTime = 0;

  async function fetchObservation(
    { lat, lon }: Coordinates,
    signal: AbortSignal,
  ): Promise<WeatherObservation> {
    if (Date.now() < retryTime) {
      throw new Error(`Open-Meteo requested no calls until ${new Date(retryTime).toISOString()}.`);
    }
    const query = new URLSearchParams({
      latitude: String(lat),
      longitude: String(lon),
      current: Object.keys(forecastSchema.shape.current.shape).join(","),
      timezone: "auto",
    });
    const headers = new Headers(apiKey ? { "x-api-key": apiKey } : {});
    const response = await fetch(`${baseUrl}/v1/forecast?${query.toString()}`, { headers, signal });
    if (response.ok) return parseForecast(await response.json());

    retryTime = Math.max(retryTime, Date.now() + (getRetryDelayMs(response) ?? 0));
    await response.body?.cancel();
    throw new Error(`Open-Meteo answered with status ${response.status}.`);
  }

  const observations = new LRUCache<string, WeatherObservation, Coordinates>({
    max: MAX_CACHED_POINTS,
    ttl: cacheTtlMs,
    // The timeout starts before the request is queued, so that it bounds the caller's whole wait.
    fetchMethod: (_key, _staleObservation, { context: coordinates }) =>
      limitConcurrency(fetchObservation, coordinates, AbortSignal.timeout(timeoutMs)),
  });

  return {
    getObservation: (coordinates) =>
      observations.forceFetch(`${coordinates.lat},${coordinates.lon}`, { context: coordinates }),
  };
}
