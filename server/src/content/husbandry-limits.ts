import type { SpeciesGroup } from "../species/schemas.ts";
import type { CatalogEntry } from "./catalog.ts";

export type Bounds = readonly [minimum: number, maximum: number];

/** Values outside these bounds are more likely a mistake than a need of the species. */
interface ClimateLimits {
  dayCelsius: Bounds;
  nightCelsius: Bounds;
  baskingCelsius: Bounds;
  waterCelsius: Bounds;
  humidityPercent: Bounds;
  uvIndex: Bounds;
}

const LIZARD_LIMITS: ClimateLimits = {
  dayCelsius: [18, 38],
  nightCelsius: [10, 28],
  baskingCelsius: [24, 55],
  waterCelsius: [16, 30],
  humidityPercent: [10, 100],
  uvIndex: [0.5, 8],
};

const FROG_LIMITS: ClimateLimits = {
  dayCelsius: [14, 32],
  nightCelsius: [8, 27],
  baskingCelsius: [20, 36],
  waterCelsius: [10, 28],
  humidityPercent: [30, 100],
  uvIndex: [0, 3],
};

export const CLIMATE_LIMITS: Record<SpeciesGroup, ClimateLimits> = {
  geckos: { ...LIZARD_LIMITS, dayCelsius: [18, 35], baskingCelsius: [24, 45], uvIndex: [0, 6] },
  monitors: { ...LIZARD_LIMITS, dayCelsius: [22, 38], baskingCelsius: [32, 65] },
  agamas: { ...LIZARD_LIMITS, baskingCelsius: [24, 60] },
  chameleons: {
    ...LIZARD_LIMITS,
    dayCelsius: [16, 32],
    baskingCelsius: [22, 38],
    humidityPercent: [30, 100],
  },
  iguanas: LIZARD_LIMITS,
  skinks: LIZARD_LIMITS,
  snakes: { ...LIZARD_LIMITS, dayCelsius: [18, 34], baskingCelsius: [24, 40], uvIndex: [0, 5] },
  turtles_and_tortoises: { ...LIZARD_LIMITS, dayCelsius: [16, 35], baskingCelsius: [24, 45] },
  frogs: FROG_LIMITS,
  poison_dart_frogs: {
    ...FROG_LIMITS,
    dayCelsius: [17, 28],
    baskingCelsius: [20, 30],
    humidityPercent: [60, 100],
  },
  salamanders: {
    dayCelsius: [8, 26],
    nightCelsius: [5, 23],
    baskingCelsius: [15, 26],
    waterCelsius: [6, 24],
    humidityPercent: [50, 100],
    uvIndex: [0, 1.5],
  },
  other: { ...LIZARD_LIMITS, uvIndex: [0, 8] },
};

/** Upper bounds are the highest exposures recorded for each Ferguson zone. */
export const UV_INDEX_BOUNDS_BY_ZONE: Record<1 | 2 | 3 | 4, Bounds> = {
  1: [0, 1.4],
  2: [0.7, 3],
  3: [1, 7.4],
  4: [2.6, 9.5],
};

const GIANT_SNAKE_LENGTH_CM = 300;
const GIANT_TORTOISE_LENGTH_CM = 60;

/**
 * Returns the smallest acceptable enclosure as multiples of `adultLengthCm`. These are floors that catch
 * mistakes, not recommendations. A lizard's length includes its tail, which can be three quarters of it.
 */
export function getEnclosureFactors({ species, family }: CatalogEntry): {
  longSide: number;
  shortSide: number;
} {
  switch (family.group) {
    case "snakes":
      return species.lifestyle === "arboreal" || species.adultLengthCm >= GIANT_SNAKE_LENGTH_CM
        ? { longSide: 0.6, shortSide: 0.25 }
        : { longSide: 0.9, shortSide: 0.3 };
    case "turtles_and_tortoises":
      return species.enclosure.type === "terrarium" && species.adultLengthCm < GIANT_TORTOISE_LENGTH_CM
        ? { longSide: 6, shortSide: 3 }
        : { longSide: 4, shortSide: 2 };
    case "frogs":
    case "poison_dart_frogs":
      return { longSide: 4, shortSide: 2 };
    case "salamanders":
      return { longSide: 1.5, shortSide: 0.6 };
    // Includes legless lizards and caecilians, which are long for their mass.
    case "other":
      return { longSide: 1.2, shortSide: 0.5 };
    default:
      return { longSide: 1.5, shortSide: 0.7 };
  }
}
