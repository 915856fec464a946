import { use } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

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
  /** A tablet-width window in landscape, where a full-width image would be cropped to a strip. */
  isWide: boolean;
  /** True when side-by-side text should stack instead. */
  hasLargeText: boolean;
  /** The margin that centers content of `contentWidth` in the window, clear of a cutout in landscape. */
  horizontalMargin: number;
  contentWidth: number;
  /** The part of `contentWidth` that the sidebar of `ScreenColumns` takes. */
  sidebarWidth: number;
};

export function useLayout(maxContentWidth: number = MAX_CONTENT_WIDTH): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= MIN_TABLET_WIDTH;
  // Null outside the router, where the start-up error is shown.
  const insets = use(SafeAreaInsetsContext);
  const sideInset = insets ? Math.max(insets.left, insets.right) : 0;
  const minMargin = sideInset + (isTablet ? SPACING.xl : SPACING.lg);
  const horizontalMargin = Math.max(minMargin, (width - maxContentWidth) / 2);
  const contentWidth = width - 2 * horizontalMargin;
  return {
    isTablet,
    isWide: isTablet && width > height,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    horizontalMargin,
    contentWidth,
    sidebarWidth: Math.min(MAX_SIDEBAR_WIDTH, (contentWidth - COLUMN_GAP) / 2),
  };
}
