import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, type ColorToken } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

import { Text } from "./text";

export const TONE_COLORS = {
  primary: { background: "primaryContainer", foreground: "primary" },
  neutral: { background: "surfaceInset", foreground: "textSecondary" },
  info: { background: "surfaceInset", foreground: "info" },
  warning: { background: "warningContainer", foreground: "warning" },
  danger: { background: "dangerContainer", foreground: "danger" },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type Tone = keyof typeof TONE_COLORS;

export function Badge({ label, tone = "primary" }: { label: string; tone?: Tone }): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs - 1,
  },
});
