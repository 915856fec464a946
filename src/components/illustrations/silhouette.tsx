import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import type { ColorToken } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

import { SILHOUETTE_PATHS, SILHOUETTE_SIZE, type SilhouetteName } from "./silhouette-paths";

type SilhouetteProps = { name: SilhouetteName; size: number; color: ColorToken };

export function Silhouette({ name, size, color }: SilhouetteProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${SILHOUETTE_SIZE} ${SILHOUETTE_SIZE}`}>
      <Path d={SILHOUETTE_PATHS[name]} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
