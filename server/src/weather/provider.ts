import type { Coordinates, Weather } from "./schemas.ts";

export type WeatherObservation = Omit<Weather, "localTime">;

export interface WeatherProvider {
  /** Rejects when the provider is slow, unreachable or refusing. */
  getObservation(coordinates: Coordinates): Promise<WeatherObservation>;
}
