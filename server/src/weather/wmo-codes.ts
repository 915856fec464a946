import type { WeatherCondition } from "./schemas.ts";

const WMO_CODES_BY_CONDITION: [WeatherCondition, number[]][] = [
  ["clear", [0]],
  ["mainly_clear", [1]],
  ["partly_cloudy", [2]],
  ["overcast", [3]],
  ["fog", [45, 48]],
  ["drizzle", [51, 53, 55]],
  ["freezing_rain", [56, 57, 66, 67]],
  ["rain", [61, 63, 65]],
  ["snow", [71, 73, 75, 77, 85, 86]],
  ["showers", [80, 81, 82]],
  ["thunderstorm", [95, 96, 97, 99]],
];

export function getWeatherCondition(wmoCode: number | null): WeatherCondition {
  return WMO_CODES_BY_CONDITION.find(([, codes]) => codes.some((code) => code === wmoCode))?.[0] ?? "unknown";
}
