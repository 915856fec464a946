import type { ReactElement } from "react";
import { View } from "react-native";

import { HabitatScene, type Scene } from "@/components/illustrations/habitat-scene";
import { RADIUS } from "@/constants/theme";

export function SceneDisc({ scene, size }: { scene: Scene; size: number }): ReactElement {
  return (
    <View
      style={{
        alignSelf: "center",
        width: size,
        height: size,
        borderRadius: RADIUS.pill,
        overflow: "hidden",
      }}
    >
      <HabitatScene {...scene} />
    </View>
  );
}
