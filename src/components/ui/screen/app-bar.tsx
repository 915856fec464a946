import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { closeScreen } from "@/utils/navigation";

import { IconButton } from "../icon-button";
import { SearchField } from "../search-field";
import { Column, Row } from "../stack";
import { Text } from "../text";
import type { HeaderProps } from "./header-props";

/** The header on Android, whose native toolbar has no large title and no visible search field. */
export function AppBar({
  title,
  variant,
  isCollapsed,
  maxContentWidth,
  actions,
  search,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText, horizontalMargin } = useLayout(maxContentWidth);
  const insets = useSafeAreaInsets();
  const isOverImage = variant === "hero" && !isCollapsed;
  return (
    <Column
      gap="sm"
      style={[
        styles.bar,
        variant === "hero" && styles.floatingBar,
        !isOverImage && styles.opaqueBar,
        { paddingTop: insets.top + SPACING.md, paddingHorizontal: horizontalMargin },
      ]}
    >
      <Row style={styles.titleRow}>
        {variant !== "large" && (
          <IconButton
            variant="header"
            icon={variant === "sheet" ? "close" : "back"}
            accessibilityLabel={t(variant === "sheet" ? "common.cancel" : "common.back")}
            onPress={closeScreen}
          />
        )}
        <Column isFlexible>
          {!isOverImage && (
            <Text
              role="heading"
              variant={variant === "large" ? "display" : "title"}
              numberOfLines={hasLargeText ? 2 : 1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          )}
        </Column>
        <Row>{actions}</Row>
      </Row>
      {search && <SearchField {...search} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { paddingBottom: SPACING.sm },
  opaqueBar: { backgroundColor: colors.background },
  floatingBar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: "box-none" },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
}));
