import type { Units } from "@/domain/units";

import { useSetting } from "./use-setting";

export function useUnits(): Units {
  return {
    temperature: useSetting("temperatureUnit"),
    length: useSetting("lengthUnit"),
    weight: useSetting("weightUnit"),
  };
}
