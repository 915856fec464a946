import type { ReactElement } from "react";
import { View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

import type { ChoiceProps } from "./chip";
import { Text } from "./text";
import { Touchable } from "./touchable";

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="captionStrong" color={isSelected ? "onPrimary" : "textSecondary"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: "row",
    paddingHorizontal: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceInset,
  },
  target: { flexGrow: 1, paddingVertical: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
