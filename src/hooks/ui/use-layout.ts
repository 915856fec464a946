import { useWindowDimensions } from "react-native";

import { CONTENT_MAX_WIDTH, SPACING, TABLET_MIN_WIDTH } from "@/constants/theme";

const LARGE_FONT_SCALE = 1.3;

export type Layout = {
  isTablet: boolean;
  /** True when side-by-side text should stack instead. */
  hasLargeText: boolean;
  /** The margin that centres content of `contentWidth` in the window. */
  horizontalMargin: number;
  contentWidth: number;
};

export function useLayout(maxContentWidth: number = CONTENT_MAX_WIDTH): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  const horizontalMargin = Math.max(isTablet ? SPACING.xl : SPACING.lg, (width - maxContentWidth) / 2);
  return {
    isTablet,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    horizontalMargin,
    contentWidth: width - 2 * horizontalMargin,
  };
}
