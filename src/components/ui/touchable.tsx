import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.45;

export type TouchableProps = Omit<PressableProps, "style" | "accessibilityLabel"> & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every pressable control: it requires a label and shows its pressed and disabled states. */
export function Touchable({ role = "button", style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        props.disabled && !props["aria-busy"] && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
