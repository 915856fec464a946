import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import type { ColorToken } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

import { SILHOUETTE_PATHS, type SilhouetteName } from "./silhouette-paths";

type SilhouetteProps = { name: SilhouetteName; size: number; color: ColorToken };

export function Silhouette({ name, size, color }: SilhouetteProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 512 512">
      <Path d={SILHOUETTE_PATHS[name]} fill={colors[color]} />
    </Svg>
  );
}
