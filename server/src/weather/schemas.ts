import { z } from "zod";

const weatherConditionSchema = z
  .enum([
    "clear",
    "mainly_clear",
    "partly_cloudy",
    "overcast",
    "fog",
    "drizzle",
    "rain",
    "freezing_rain",
    "showers",
    "snow",
    "thunderstorm",
    "unknown",
  ])
  .meta({ id: "WeatherCondition" });

export const weatherSchema = z
  .object({
    temperatureC: z.number(),
    humidityPercent: z.number().nullable(),
    condition: weatherConditionSchema,
    isDay: z.boolean(),
    localTime: z.iso.datetime({ offset: true }).meta({
      description: "Clock time at the point when the response was sent.",
      example: "2027-01-10T09:41:07+03:00",
    }),
    utcOffsetSeconds: z.int(),
    isSample: z.boolean().meta({ description: "True when the values are not a real observation." }),
  })
  .meta({ id: "Weather" });

function createCoordinateSchema(maxDegrees: number): z.ZodType<number, string> {
  return z
    .string()
    .regex(/^-?\d+(\.\d+)?$/, "Expected decimal degrees")
    .pipe(z.coerce.number<string>().min(-maxDegrees).max(maxDegrees));
}

export const weatherQuerySchema = z.object({
  lat: createCoordinateSchema(90),
  lon: createCoordinateSchema(180),
});

export type Coordinates = z.infer<typeof weatherQuerySchema>;
export type Weather = z.infer<typeof weatherSchema>;
export type WeatherCondition = z.infer<typeof weatherConditionSchema>;
