import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import type { ActivityPeriod, Habitat } from "@/api/generated-types";

import { SILHOUETTE_PATHS, type SilhouetteName } from "./silhouette-paths";

export type Scene = {
  habitat: Habitat;
  silhouette: SilhouetteName;
  activityPeriod?: ActivityPeriod;
  /** Varies the composition; equal seeds draw equal scenes. */
  seed?: string;
};

const PALETTES: Record<Habitat, { sky: string; hills: string; ground: string; ink: string }> = {
  desert: { sky: "#F0CF96", hills: "#DDA066", ground: "#B96F45", ink: "#3B2012" },
  savanna: { sky: "#EBDC9C", hills: "#CBB261", ground: "#98853F", ink: "#30290F" },
  rainforest: { sky: "#BDDBA2", hills: "#72A873", ground: "#2F6349", ink: "#10261B" },
  temperate_forest: { sky: "#D3DFB4", hills: "#93AC76", ground: "#56713F", ink: "#1C2714" },
  mountain: { sky: "#CDD6E6", hills: "#93A1BD", ground: "#5A6887", ink: "#1B2236" },
  wetland: { sky: "#BFE0DE", hills: "#74B0B6", ground: "#336F7D", ink: "#0F2A33" },
};

/** Fills its parent with a landscape and an animal's silhouette. */
export function HabitatScene({ habitat, silhouette }: Scene): ReactElement {
  const { sky, hills, ground, ink } = PALETTES[habitat];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={300} fill={sky} />
      <Circle cx={200} cy={140} r={100} fill="#FFFFFF" opacity={0.55} />
      <Path d="M0 190C120 160 180 260 400 200V300H0Z" fill={hills} opacity={0.7} />
      <Path d="M0 270C140 290 260 220 400 250V300H0Z" fill={ground} />
      <Path d={SILHOUETTE_PATHS[silhouette]} fill={ink} transform="translate(128 68) scale(0.28)" />
    </Svg>
  );
}
