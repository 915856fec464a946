import { Router } from "express";
import type { Database } from "../database/connection.ts";
import { parseInput } from "../http/parse-input.ts";
import { HttpError } from "../http/problem.ts";
import { isRangePoint } from "../species/repository.ts";
import { formatLocalTime } from "./local-time.ts";
import type { WeatherProvider } from "./provider.ts";
import { weatherQuerySchema, type Weather } from "./schemas.ts";

interface WeatherRouterDependencies {
  database: Database;
  weatherProvider: WeatherProvider;
}

export function createWeatherRouter({ database, weatherProvider }: WeatherRouterDependencies): Router {
  const router = Router();

  router.get("/weather", async (request, response) => {
    const { lat, lon } = parseInput(weatherQuerySchema, request.query);
    // Arbitrary coordinates would make this route a free proxy for the provider's quota.
    if (!(await isRangePoint(database, lat, lon))) {
      throw new HttpError(404, "range_point_not_found", `No guide has the range point ${lat}, ${lon}.`);
    }

    const observation = await weatherProvider.getObservation({ lat, lon }).catch((error: unknown) => {
      request.log.warn({ err: error }, "Weather provider failed");
      throw new HttpError(503, "weather_unavailable", "The weather provider gave no usable answer.");
    });
    const weather: Weather = {
      ...observation,
      localTime: formatLocalTime(new Date(), observation.utcOffsetSeconds),
    };
    response.set("Cache-Control", "no-store").json(weather);
  });

  return router;
}
