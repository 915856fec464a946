import { clamp } from "es-toolkit/math/clamp";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ACCENT_COLORS, RADIUS } from "@/constants/theme";
import type { IncubationProgress } from "@/domain/breeding/incubation";
import { createStylesHook } from "@/hooks/ui/use-theme";

export function IncubationBar({ progress }: { progress: IncubationProgress }): ReactElement {
  const styles = useStyles();
  const ratio = progress.totalDays > 0 ? clamp(progress.elapsedDays / progress.totalDays, 0, 1) : 1;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.surfaceInset },
  fill: { height: 10, minWidth: 10, borderRadius: RADIUS.pill, backgroundColor: ACCENT_COLORS.food },
}));
