import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorToken } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";
import { useColors } from "@/hooks/ui/use-theme";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANT_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "surfaceInset", foreground: "text" },
  danger: { background: "dangerContainer", foreground: "danger" },
  text: { background: null, foreground: "primary" },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel = label,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, background && [styles.filled, { backgroundColor: colors[background] }], style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && !hasLargeText && <Icon name={icon} color={foreground} />
      )}
      <Text variant="strong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  filled: {
    minHeight: 50,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
