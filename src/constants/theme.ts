import type { TextStyle } from "react-native";

const LIGHT_COLORS = {
  background: "#F8F5EC",
  surface: "#FFFDF8",
  surfaceInset: "#ECE7D6",
  border: "#E2DDCA",
  text: "#22281C",
  textSecondary: "#5C6350",
  primary: "#35602F",
  onPrimary: "#FFFDF8",
  primaryContainer: "#E3EDD6",
  warning: "#8A5410",
  warningContainer: "#F7E8C8",
  danger: "#A8372B",
  dangerContainer: "#F9E2DC",
  info: "#25646E",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Colors = {
  background: "#10130D",
  surface: "#1C2118",
  surfaceInset: "#282F22",
  border: "#2F3728",
  text: "#ECEBDD",
  textSecondary: "#A9B09A",
  primary: "#A3C98B",
  onPrimary: "#10130D",
  primaryContainer: "#263320",
  warning: "#E8B563",
  warningContainer: "#352B16",
  danger: "#F08C7D",
  dangerContainer: "#3A211C",
  info: "#86C3CC",
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Disc colors for each kind of care. They are the same in both color schemes. */
export const ACCENT_COLORS = {
  food: "#E9B066",
  water: "#8CC5CE",
  supplement: "#B5CF8E",
  shed: "#BFB4DE",
  weight: "#E5A3A0",
  note: "#D6CBAE",
  misting: "#A9C4EA",
  cleaning: "#9FD6BE",
  refused: "#D9B8A0",
};
export type Accent = keyof typeof ACCENT_COLORS;
export const ON_ACCENT_COLOR = "#22281C";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, card: 18, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MIN_TABLET_WIDTH = 700;
export const MAX_FORM_WIDTH = 560;
export const MAX_CONTENT_WIDTH = 1100;
export const MAX_SIDEBAR_WIDTH = 400;
export const COLUMN_GAP = SPACING.xl;

export const FONT_FAMILIES = {
  display: "Solway_800ExtraBold",
  title: "Solway_700Bold",
  mono: "SpaceMono_700Bold",
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.display, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILIES.title, fontSize: 20, lineHeight: 26 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  label: { fontSize: 11, lineHeight: 16, fontWeight: "600", letterSpacing: 1.2, textTransform: "uppercase" },
  figureLarge: { fontFamily: FONT_FAMILIES.mono, fontSize: 32, lineHeight: 40 },
  figure: { fontFamily: FONT_FAMILIES.mono, fontSize: 17, lineHeight: 24 },
  figureSmall: { fontFamily: FONT_FAMILIES.mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

/** The limit for text in headers, footers and grids, whose space is fixed or covers the content. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** Large styles are legible already, so they grow less with the system text size. */
export const MAX_FONT_SCALE: Record<TextVariant, number> = {
  display: 1.4,
  title: 1.7,
  strong: 2,
  body: 2,
  caption: 2,
  captionStrong: 2,
  label: 2,
  figureLarge: 1.4,
  figure: 2,
  figureSmall: 2,
};
