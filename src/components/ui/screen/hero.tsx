import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";
import { useColors } from "@/hooks/ui/use-theme";

import { Column, Row } from "../stack";

const HEADER_HEIGHT = 68;
const SCRIM_HEIGHT_RATIO = 2.5;
const CARD_ASPECT_RATIO = 16 / 10;

type HeroProps = PropsWithChildren<{ isCompact?: boolean; heading?: ReactNode }>;

/**
 * The first content of a "hero" screen: a full-width image that fades into the page, then `heading`.
 * In a wide window, the image is a card beside `heading`, and at least as tall.
 */
export function Hero({ isCompact, heading, children }: HeroProps): ReactElement {
  const { background } = useColors();
  const { contentWidth, horizontalMargin, isWide } = useLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (isWide) {
    return (
      <Row gap="xl" style={{ paddingTop: insets.top + HEADER_HEIGHT }}>
        <View style={[styles.card, { minHeight: contentWidth / 2 / CARD_ASPECT_RATIO }]}>{children}</View>
        <Column isFlexible>{heading}</Column>
      </Row>
    );
  }

  const height = insets.top + Math.min(window.width * 0.78, window.height * (isCompact ? 0.27 : 0.42));
  return (
    <>
      <View style={{ height, marginHorizontal: -horizontalMargin, marginBottom: -SPACING.lg }}>
        {children}
        {/* Keeps the status bar and the native back button legible over a photo. */}
        <LinearGradient
          colors={[`${background}CC`, `${background}00`]}
          style={[styles.scrim, { height: insets.top * SCRIM_HEIGHT_RATIO }]}
        />
        {/* The opacity is eased, because a linear fade shows an edge on a dark photo. */}
        <LinearGradient
          colors={[
            `${background}00`,
            `${background}12`,
            `${background}48`,
            `${background}A0`,
            `${background}E8`,
            background,
          ]}
          style={styles.fade}
        />
      </View>
      {heading}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0, top: 0, pointerEvents: "none" },
  card: { flex: 1, alignSelf: "stretch", borderRadius: RADIUS.card, overflow: "hidden" },
  fade: { position: "absolute", left: 0, right: 0, bottom: -1, height: "32%", pointerEvents: "none" },
});
