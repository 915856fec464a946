import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import type { Species, Weather } from "@/api/generated-types";
import { fetchWeather } from "@/api/guide-api";
import { useIsOnline } from "@/hooks/ui/use-is-online";
import { useServices } from "@/services/services";

const WEATHER_REFRESH_MS = 15 * 60 * 1000;
const CLOCK_TICK_MS = 20_000;

export type RangeWeather =
  { status: "loading" } | { status: "unavailable" } | { status: "ready"; weather: Weather; localTime: Date };

/** Returns the weather at a species' range point. `localTime` holds the clock time there in its UTC fields. */
export function useRangeWeather({ rangeLat, rangeLon }: Species): RangeWeather {
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  const [now, setNow] = useState(Date.now);
  const { data: weather, isError } = useQuery({
    queryKey: ["weather", rangeLat, rangeLon],
    queryFn: () => fetchWeather(apiClient, rangeLat, rangeLon),
    staleTime: WEATHER_REFRESH_MS,
    gcTime: WEATHER_REFRESH_MS,
    refetchInterval: WEATHER_REFRESH_MS,
    retry: false,
  });

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, []);

  // Cached weather is not shown offline or after a failed refresh, because the card says "now".
  if (!isOnline || isError) return { status: "unavailable" };
  if (!weather) return { status: "loading" };
  return { status: "ready", weather, localTime: new Date(now + weather.utcOffsetSeconds * 1000) };
}
