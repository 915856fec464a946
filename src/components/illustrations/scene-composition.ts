import { memoize } from "es-toolkit/function/memoize";

import type { ActivityPeriod, Habitat } from "@/api/generated-types";
import { createSeededRandom, hashText } from "@/utils/seeded-random";

import { type Backdrop, BACKDROP_BUILDERS, SKY_BUILDERS } from "./scene-backdrops";
import { ACCENT_COUNT, createPalette, type Palette } from "./scene-palettes";
import { SILHOUETTE_SIZE, type SilhouetteName } from "./silhouette-paths";

export type Scene = {
  habitat: Habitat;
  silhouette: SilhouetteName;
  activityPeriod?: ActivityPeriod;
  /** Varies the composition; equal seeds draw equal scenes. */
  seed?: string;
};

type Disc = { cx: number; cy: number; r: number };

type Composition = {
  palette: Palette;
  backdrop: Backdrop;
  skyPath: string;
  /** The sun or the moon. */
  disc: Disc;
  animalTransform: string;
};

/** Paths are built once per variant and shared, so that a long list builds few of them. */
const VARIANT_COUNT = 12;
const ANIMAL_SCALE = 0.395;
const ANIMAL_CENTER_Y = 140;
const MAX_ROTATION = 24;

/** Animals that are drawn from above have no upright position, so they can be rotated. */
const TOP_VIEW_SILHOUETTES: readonly SilhouetteName[] = [
  "agama",
  "axolotl",
  "caecilian",
  "dayGecko",
  "gecko",
  "groundGecko",
  "leafTailedGecko",
  "leglessLizard",
  "lizard",
  "pondTurtle",
  "salamander",
  "skink",
  "treeFrog",
];

/** Standing animals are lowered until their feet meet the horizon. */
const STANDING_CENTER_Y: Partial<Record<SilhouetteName, number>> = {
  tortoise: 180,
  frog: 164,
  monitor: 162,
  iguana: 160,
  dartFrog: 150,
  coiledSnake: 150,
};

/** The moon is large and centered, because the dark animal needs it as a background. */
const DISCS: Record<ActivityPeriod, Disc & { maxShift: number }> = {
  diurnal: { cx: 0, cy: 128, r: 102, maxShift: 26 },
  crepuscular: { cx: 0, cy: 196, r: 104, maxShift: 44 },
  nocturnal: { cx: 0, cy: 138, r: 118, maxShift: 4 },
};

const getBackdrops = memoize((variant: number) =>
  memoize((habitat: Habitat) => BACKDROP_BUILDERS[habitat](createSeededRandom(variant))),
);
const getSkyPaths = memoize((variant: number) =>
  memoize((period: ActivityPeriod) => SKY_BUILDERS[period](createSeededRandom(variant))),
);

export function composeScene({ habitat, silhouette, activityPeriod = "diurnal", seed }: Scene): Composition {
  const random = createSeededRandom(hashText(seed ?? habitat + silhouette));
  const getVariation = (limit: number): number => random.getInteger(2 * limit + 1) - limit;
  const { maxShift, ...disc } = DISCS[activityPeriod];
  const direction = random.getInteger(2) === 0 ? 1 : -1;
  const rotation = TOP_VIEW_SILHOUETTES.includes(silhouette) ? getVariation(MAX_ROTATION) : 0;
  const centerY = STANDING_CENTER_Y[silhouette] ?? ANIMAL_CENTER_Y;
  const offset = -SILHOUETTE_SIZE / 2;

  return {
    palette: createPalette(habitat, activityPeriod, random.getInteger(ACCENT_COUNT)),
    backdrop: getBackdrops(random.getInteger(VARIANT_COUNT))(habitat),
    skyPath: getSkyPaths(random.getInteger(VARIANT_COUNT))(activityPeriod),
    disc: { ...disc, cx: disc.cx + getVariation(maxShift) },
    animalTransform: `translate(0 ${centerY}) scale(${direction * ANIMAL_SCALE} ${ANIMAL_SCALE}) rotate(${rotation}) translate(${offset} ${offset})`,
  };
}
