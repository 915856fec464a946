import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, View, type Role } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { Text } from "./text";
import { Touchable } from "./touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button, unless `role` says otherwise. */
  isSelected?: boolean;
  role?: Role;
  leading?: ReactNode;
  /** Strengthens the outline and fill, because the default fill is the card's own color. */
  isOnCard?: boolean;
};

export function Chip({ label, onPress, isSelected, role, leading, isOnCard }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      role={role ?? (isSelected === undefined ? "button" : "radio")}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isOnCard && styles.chipOnCard, isSelected && styles.selectedChip]}>
        {leading}
        <Text variant="captionStrong" color={isSelected ? "onPrimary" : "text"} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export type Option<Value> = { value: Value; label: string };

export type ChoiceProps<Value> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice as chips that wrap. */
export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isOnCard,
}: ChoiceProps<Value> & Pick<ChipProps, "isOnCard">): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          isOnCard={isOnCard}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** One line of chips that scrolls under the screen's margins, or with `wraps` as many lines as they need. */
export function ChipScroller({ wraps, children }: PropsWithChildren<{ wraps?: boolean }>): ReactElement {
  const styles = useStyles();
  const { horizontalMargin } = useLayout();
  if (wraps) return <View style={styles.group}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -horizontalMargin, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: horizontalMargin, gap: SPACING.sm }}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chipOnCard: { backgroundColor: colors.surfaceInset, borderColor: colors.textSecondary },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
