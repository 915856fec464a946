import type { ReactElement } from "react";
import { View } from "react-native";

import { HabitatScene, type Scene } from "@/components/illustrations/habitat-scene";
import { RADIUS } from "@/constants/theme";

export const ACCOUNT_SCENE: Scene = { habitat: "rainforest", silhouette: "tortoise" };

export function AccountIllustration({ scene, size }: { scene: Scene; size: number }): ReactElement {
  return (
    <View style={{ width: size, height: size, borderRadius: RADIUS.pill, overflow: "hidden" }}>
      <HabitatScene {...scene} />
    </View>
  );
}
