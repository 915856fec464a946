import type { WeatherProvider } from "../src/weather/provider.ts";

/** Stands in for the weather provider: warmer toward the equator and by day, and marked as a sample. */
export const sampleWeatherProvider: WeatherProvider = {
  getObservation({ lat, lon }) {
    const utcOffsetHours = Math.round(lon / 15);
    const localHour = (new Date().getUTCHours() + utcOffsetHours + 24) % 24;
    const isDay = localHour >= 6 && localHour < 18;
    return Promise.resolve({
      temperatureC: Math.round((isDay ? 32 : 25) - Math.abs(lat) / 3),
      humidityPercent: isDay ? 58 : 76,
      condition: "partly_cloudy",
      isDay,
      utcOffsetSeconds: utcOffsetHours * 3600,
      isSample: true,
    });
  },
};
