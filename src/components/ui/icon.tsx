import { SymbolView } from "expo-symbols";
import type { ReactElement } from "react";
import { Platform, useWindowDimensions, View } from "react-native";

import { ICONS, type IconName } from "@/constants/icons";
import { ACCENT_COLORS, ON_ACCENT_COLOR, RADIUS, type Accent, type ColorToken } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Replaces `color` on a background that is the same in both color schemes. */
  fixedColor?: string;
};

export function Icon({ name, size = 20, color = "text", fixedColor }: IconProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { sf, md } = ICONS[name];
  // Outside iOS the symbol is a font glyph, which the system text size would enlarge beyond its frame.
  const glyphSize = Platform.OS === "ios" ? size : size / fontScale;
  return (
    <SymbolView
      aria-hidden
      name={{ ios: sf, android: md, web: md }}
      size={glyphSize}
      style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}
      tintColor={fixedColor ?? colors[color]}
    />
  );
}

type IconDiscProps = { name: IconName; accent: Accent; size?: number };

export function IconDisc({ name, accent, size = 36 }: IconDiscProps): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.pill,
        backgroundColor: ACCENT_COLORS[accent],
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} fixedColor={ON_ACCENT_COLOR} />
    </View>
  );
}
