import type { ReactElement } from "react";
import { Switch as NativeSwitch, View } from "react-native";

import { useColors } from "@/hooks/ui/use-theme";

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
        trackColor={{ false: colors.textSecondary, true: colors.primary }}
        thumbColor={colors.surface}
      />
    </View>
  );
}
