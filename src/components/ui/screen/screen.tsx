import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { useEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { Platform, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_FORM_WIDTH, SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";
import { useShowToast } from "@/hooks/ui/use-toast";

import { CompactTextScope } from "../text";
import { AppBar } from "./app-bar";
import type { HeaderProps } from "./header-props";
import { NavigationBar } from "./navigation-bar";
import { ScreenScrollContext, type ScreenScrollProps } from "./screen-context";
import { ToastBar } from "./toast-bar";

const HERO_COLLAPSE_OFFSET = 180;
/** In a wide window, the heading starts directly below the header. */
const WIDE_HERO_COLLAPSE_OFFSET = 16;
const Header = Platform.OS === "ios" ? NavigationBar : AppBar;

type ScreenProps = PropsWithChildren<{
  title: string;
  variant?: HeaderProps["variant"];
  actions?: HeaderProps["actions"];
  search?: HeaderProps["search"];
  /** Floats above the tab bar; the scroll view leaves room for it. */
  footer?: ReactNode;
  maxContentWidth?: number;
}>;

/** A header, a footer and the toast around one `ScreenScrollView` or `ScreenList`. */
export function Screen({
  variant = "standard",
  actions,
  footer,
  maxContentWidth,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { background } = useColors();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { horizontalMargin, isWide } = useLayout(maxContentWidth);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  // An earlier toast's Undo could delete the record that a sheet is about to edit.
  useEffect(() => {
    if (variant === "sheet") showToast(null);
  }, [variant, showToast]);

  const isHero = variant === "hero";
  const collapseOffset = isWide ? WIDE_HERO_COLLAPSE_OFFSET : HERO_COLLAPSE_OFFSET;
  // Android's tab bar takes the bottom inset for the screens inside it; on iOS they extend under the bar.
  const bottomInset = Platform.OS === "ios" || variant === "sheet" ? insets.bottom : 0;
  // Only a large title or a search bar needs the system's insets, under which a growing child overflows.
  const adjustsInsets = Platform.OS === "ios" && (variant === "large" || header.search !== undefined);
  // An iPad's sheet is narrower than the window that `horizontalMargin` is derived from.
  const horizontalStyle: ViewStyle =
    Platform.OS === "ios" && variant === "sheet"
      ? { alignSelf: "center", width: "100%", maxWidth: maxContentWidth, paddingHorizontal: SPACING.lg }
      : { paddingHorizontal: horizontalMargin };
  const scrollProps: ScreenScrollProps = {
    contentInsetAdjustmentBehavior: adjustsInsets ? "automatic" : "never",
    contentContainerStyle: {
      ...horizontalStyle,
      paddingTop: isHero ? 0 : SPACING.xs,
      paddingBottom: SPACING.xxl + (footer ? footerHeight : 0) + (adjustsInsets ? 0 : bottomInset),
    },
    keyboardShouldPersistTaps: "handled",
    keyboardDismissMode: Platform.select({ ios: "interactive", android: "on-drag" }),
    scrollEventThrottle: 32,
    onScroll: isHero
      ? (event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)
      : undefined,
  };

  return (
    // UIKit finds the scroll view through first subviews. Flattened, this view would be an empty first sibling.
    <View collapsable={false} style={styles.screen}>
      <Header
        {...header}
        actions={actions && <CompactTextScope>{actions}</CompactTextScope>}
        variant={variant}
        maxContentWidth={maxContentWidth}
        isCollapsed={isCollapsed}
      />
      <ScreenScrollContext value={scrollProps}>{children}</ScreenScrollContext>
      {footer ? (
        <LinearGradient
          colors={[`${background}00`, background]}
          locations={[0, 0.45]}
          style={[styles.footerBackdrop, { height: bottomInset + footerHeight + SPACING.xxl }]}
        />
      ) : null}
      <View style={[styles.overlay, { bottom: bottomInset + SPACING.md }]}>
        <CompactTextScope>
          {isFocused && <ToastBar />}
          {footer ? (
            <View
              style={styles.footer}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          ) : null}
        </CompactTextScope>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  footerBackdrop: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  footer: { alignSelf: "center", width: "100%", maxWidth: MAX_FORM_WIDTH },
}));
