import { useWindowDimensions } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING, MIN_TABLET_WIDTH } from "@/constants/theme";

const LARGE_FONT_SCALE = 1.3;

export type Layout = {
  isTablet: boolean;
  /** True when side-by-side text should stack instead. */
  hasLargeText: boolean;
  /** The margin that centers content of `contentWidth` in the window. */
  horizontalMargin: number;
  contentWidth: number;
};

export function useLayout(maxContentWidth: number = MAX_CONTENT_WIDTH): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = width >= MIN_TABLET_WIDTH;
  const horizontalMargin = Math.max(isTablet ? SPACING.xl : SPACING.lg, (width - maxContentWidth) / 2);
  return {
    isTablet,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    horizontalMargin,
    contentWidth: width - 2 * horizontalMargin,
  };
}
