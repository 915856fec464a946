import type { ReactNode } from "react";
import {
  Dimensions,
  StyleSheet,
  Switch,
  Text,
  TextInput,
  type SwitchProps,
  type TextProps,
} from "react-native";

type ForwardRefComponent<Props> = { render: (props: Props, ref: unknown) => ReactNode };

/** Passes the props of each instance of a react-native-web component through `transformProps`. */
function interceptProps<Props>(component: unknown, transformProps: (props: Props) => Props): void {
  const target = component as ForwardRefComponent<Props>;
  const { render } = target;
  target.render = (props, ref) => render(transformProps(props), ref);
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Emulates the system text size, which a browser lacks: `Dimensions` reports `fontScale`, and text
 * grows by it, subject to `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  // react-native-web resets `fontScale` on a resize. This listener runs before those of the hooks.
  Dimensions.addEventListener("change", () => Dimensions.get("window"));
  for (const component of [Text, TextInput]) {
    interceptProps<TextProps>(component, (props) => scaleTextProps(props, fontScale));
  }
}

/** On a phone, `thumbColor` applies in both states. react-native-web has a second prop for the on state. */
export function emulateSwitchThumbColor(): void {
  interceptProps<SwitchProps>(Switch, (props) => ({ ...props, activeThumbColor: props.thumbColor }));
}
