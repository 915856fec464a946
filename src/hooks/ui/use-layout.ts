import { useWindowDimensions } from "react-native";

import {
  COLUMN_GAP,
  MAX_CONTENT_WIDTH,
  MAX_SIDEBAR_WIDTH,
  SPACING,
  MIN_TABLET_WIDTH,
} from "@/constants/theme";

const LARGE_FONT_SCALE = 1.3;

type WindowLayout = {
  isTablet: boolean;
  /** True when side-by-side text should stack instead. */
  hasLargeText: boolean;
  /** The margin that centers content of `contentWidth` in the window. */
  horizontalMargin: number;
  contentWidth: number;
  /** The part of `contentWidth` that the sidebar of `ScreenColumns` takes. */
  sidebarWidth: number;
};

export function useLayout(maxContentWidth: number = MAX_CONTENT_WIDTH): WindowLayout {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = width >= MIN_TABLET_WIDTH;
  const horizontalMargin = Math.max(isTablet ? SPACING.xl : SPACING.lg, (width - maxContentWidth) / 2);
  const contentWidth = width - 2 * horizontalMargin;
  return {
    isTablet,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    horizontalMargin,
    contentWidth,
    sidebarWidth: Math.min(MAX_SIDEBAR_WIDTH, (contentWidth - COLUMN_GAP) / 2),
  };
}
