import {
  StyleSheet,
  useColorScheme as useSystemColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from "react-native";

import { COLORS, type Colors, type ColorScheme } from "@/constants/theme";
import { useSetting } from "@/hooks/settings/use-setting";

export function useColorScheme(): ColorScheme {
  const appearance = useSetting("appearance");
  const systemScheme = useSystemColorScheme();
  if (appearance !== "system") return appearance;
  return systemScheme === "dark" ? "dark" : "light";
}

export function useColors(): Colors {
  return COLORS[useColorScheme()];
}

/** Returns a hook that yields the style sheet built by `createStyles` for the current color scheme. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useColorScheme()];
  };
}
