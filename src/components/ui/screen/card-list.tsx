import type { FlashListProps } from "@shopify/flash-list";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";

import { CardSegment } from "../card";
import { useScreenScrollProps } from "./screen-context";
import { ScreenList } from "./screen-list";

export const CARD_GAP = SPACING.md;

type CardListProps<Item> = FlashListProps<Item> & { isFullWidth?: (item: Item) => boolean };

/** A screen's list of `Cell`s, in two columns on a tablet. */
export function CardList<Item>({ isFullWidth, ...props }: CardListProps<Item>): ReactElement {
  const { isTablet, horizontalMargin } = useLayout();
  const { contentContainerStyle } = useScreenScrollProps();
  const columnCount = isTablet ? 2 : 1;
  return (
    <ScreenList
      masonry={isTablet}
      numColumns={columnCount}
      overrideItemLayout={(itemLayout, item) => {
        itemLayout.span = isFullWidth?.(item) ? columnCount : 1;
      }}
      // Each cell adds half of the gap on both sides.
      contentContainerStyle={StyleSheet.flatten([
        contentContainerStyle,
        { paddingHorizontal: horizontalMargin - CARD_GAP / 2 },
      ])}
      {...props}
    />
  );
}

export function Cell({ endsCard, children }: PropsWithChildren<{ endsCard?: boolean }>): ReactElement {
  return (
    <View style={{ paddingHorizontal: CARD_GAP / 2, paddingBottom: endsCard ? CARD_GAP : 0 }}>
      {children}
    </View>
  );
}

/** A row that shares a card with its neighbors on a phone, and is a card of its own on a tablet. */
export function RowCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Cell endsCard={isTablet || isLast}>
      <CardSegment isFirst={isTablet || isFirst} isLast={isTablet || isLast}>
        {children}
      </CardSegment>
    </Cell>
  );
}
