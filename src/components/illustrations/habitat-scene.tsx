import { type ReactElement, useId } from "react";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { composeScene, type Scene } from "./scene-composition";
import { SCENE_EXTENT, SCENE_SIZE } from "./scene-shapes";
import { SILHOUETTE_PATHS } from "./silhouette-paths";

export type { Scene };

const VIEW_BOX = `${-SCENE_SIZE / 2} 0 ${SCENE_SIZE} ${SCENE_SIZE}`;
const HORIZON_Y = 235;
const HALO_WIDTH = 20;

/** Fills its parent with a landscape and an animal's silhouette. A frame of any shape shows the whole animal. */
export function HabitatScene(scene: Scene): ReactElement {
  // React's ids contain punctuation, which a `url(#id)` reference does not accept everywhere.
  const gradientId = `sky${useId().replace(/\W/g, "")}`;
  const { palette, backdrop, skyPath, disc, animalTransform } = composeScene(scene);
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid meet">
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={HORIZON_Y}>
          <Stop offset={0} stopColor={palette.zenith} />
          <Stop offset={1} stopColor={palette.horizon} />
        </LinearGradient>
      </Defs>
      <Rect
        x={-SCENE_EXTENT}
        y={-SCENE_EXTENT}
        width={2 * SCENE_EXTENT}
        height={2 * SCENE_EXTENT}
        fill={`url(#${gradientId})`}
      />
      <Path d={skyPath} fill={palette.disc} fillOpacity={scene.activityPeriod === "nocturnal" ? 0.9 : 0.45} />
      <Circle
        {...disc}
        fill={palette.disc}
        stroke={palette.disc}
        strokeOpacity={0.2}
        strokeWidth={2 * HALO_WIDTH}
      />
      <Path d={backdrop.far} fill={palette.far} />
      <Path d={backdrop.middle} fill={palette.middle} />
      {backdrop.highlights && <Path d={backdrop.highlights} fill={palette.disc} fillOpacity={0.6} />}
      <Path d={backdrop.near} fill={palette.near} />
      <Path
        d={SILHOUETTE_PATHS[scene.silhouette]}
        fill={palette.ink}
        fillRule="evenodd"
        transform={animalTransform}
      />
    </Svg>
  );
}
