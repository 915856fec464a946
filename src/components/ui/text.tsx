import { createContext, use, type PropsWithChildren, type ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type ColorToken,
  type TextVariant,
} from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

const SECONDARY_VARIANTS: TextVariant[] = ["caption", "label"];

const FontScaleLimitContext = createContext(Infinity);

/** Limits every `Text` inside it to `MAX_COMPACT_FONT_SCALE`. */
export function CompactTextScope({ children }: PropsWithChildren): ReactElement {
  return <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>{children}</FontScaleLimitContext>;
}

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  isItalic?: boolean;
  isCentered?: boolean;
};

export function Text({
  variant = "body",
  color,
  isItalic,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const fontScaleLimit = use(FontScaleLimitContext);
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? "textSecondary" : "text";
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE[variant], fontScaleLimit)}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor] },
        isItalic && { fontStyle: "italic" },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
