import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";
import { useColors } from "@/hooks/ui/use-theme";

const SCRIM_HEIGHT_RATIO = 2.5;

/** A full-width image area that fades into the page, first in the content of a "hero" screen. */
export function Hero({ isCompact, children }: PropsWithChildren<{ isCompact?: boolean }>): ReactElement {
  const { background } = useColors();
  const { horizontalMargin, isTablet } = useLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const height =
    insets.top + Math.min(window.width * 0.78, window.height * (isCompact && !isTablet ? 0.27 : 0.42));
  return (
    <View style={{ height, marginHorizontal: -horizontalMargin, marginBottom: -SPACING.lg }}>
      {children}
      {/* Keeps the status bar and the native back button legible over a photo. */}
      <LinearGradient
        colors={[`${background}CC`, `${background}00`]}
        style={[styles.scrim, { height: insets.top * SCRIM_HEIGHT_RATIO }]}
      />
      <LinearGradient
        colors={[`${background}00`, `${background}B3`, background]}
        locations={[0, 0.6, 1]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0, top: 0, pointerEvents: "none" },
  fade: { position: "absolute", left: 0, right: 0, bottom: -1, height: "26%", pointerEvents: "none" },
});
