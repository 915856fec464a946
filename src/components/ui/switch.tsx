import type { ReactElement } from "react";
import { Switch as NativeSwitch, View } from "react-native";

import { COLORS } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

/** The same in both color schemes: a dark thumb would vanish on a dark card. */
const THUMB_COLOR = COLORS.light.surface;
const OFF_TRACK_COLOR = COLORS.light.textSecondary;

type SwitchProps = {
  accessibilityLabel: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function Switch({ accessibilityLabel, value, onChange, isDisabled }: SwitchProps): ReactElement {
  const colors = useColors();
  return (
    // The wrapper centers the switch in a row: on iOS, the switch aligns itself to the start.
    <View>
      <NativeSwitch
        aria-label={accessibilityLabel}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ false: OFF_TRACK_COLOR, true: colors.primary }}
        thumbColor={THUMB_COLOR}
      />
    </View>
  );
}
