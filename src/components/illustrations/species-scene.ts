import type { SpeciesGroup, SpeciesSummary } from "@/api/generated-types";

import type { Scene } from "./habitat-scene";
import type { SilhouetteName } from "./silhouette-paths";

export const GROUP_SILHOUETTES: Record<SpeciesGroup, SilhouetteName> = {
  geckos: "gecko",
  snakes: "snake",
  frogs: "frog",
  turtles_and_tortoises: "tortoise",
  agamas: "gecko",
  chameleons: "chameleon",
  monitors: "gecko",
  skinks: "gecko",
  iguanas: "gecko",
  poison_dart_frogs: "frog",
  salamanders: "axolotl",
  other: "gecko",
};

export function getSpeciesScene({ id, group, habitat, activityPeriod }: SpeciesSummary): Scene {
  return { habitat, activityPeriod, silhouette: GROUP_SILHOUETTES[group], seed: id };
}
