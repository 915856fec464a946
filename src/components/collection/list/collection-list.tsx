import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardSegment } from "@/components/ui/card";
import { useScreenScrollProps } from "@/components/ui/screen/screen-context";
import { ScreenList } from "@/components/ui/screen/screen-list";
import { SectionHeader } from "@/components/ui/section";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import type { CareStatuses } from "@/domain/collection/care-status";
import type { Layout } from "@/domain/collection/layout";
import { listCollectionItems, type CollectionListItem } from "@/domain/collection/list-items";
import { useLayout } from "@/hooks/ui/use-layout";

import { AnimalRow } from "../animal-row";
import { EnclosureRow } from "./enclosure-row";
import { RackCard } from "./rack-card";
import { EmptyRoomCard, RoomHeader } from "./room-parts";

const CARD_GAP = SPACING.md;
const MAX_HALF_WIDTH_COLUMN_COUNT = 4;

/** On a tablet, headers and large racks span both columns. */
function isFullWidth(item: CollectionListItem): boolean {
  if (item.type !== "rack") return item.type !== "enclosure" && item.type !== "animal";
  return item.rack.columnCount > MAX_HALF_WIDTH_COLUMN_COUNT || !item.isFirst || !item.isLast;
}

function CollectionCell({
  item,
  careStatuses,
}: {
  item: CollectionListItem;
  careStatuses: CareStatuses;
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet, contentWidth } = useLayout();

  switch (item.type) {
    case "roomHeader":
      return (
        <View style={[styles.cell, styles.header]}>
          <RoomHeader room={item.room} careStatuses={careStatuses} />
        </View>
      );
    case "unplacedHeader":
      return (
        <View style={[styles.cell, styles.header]}>
          <SectionHeader variant="title" title={t("collection.list.unplaced")} />
        </View>
      );
    case "emptyRoom":
      return (
        <View style={[styles.cell, styles.cardEnd]}>
          <EmptyRoomCard roomId={item.room.id} />
        </View>
      );
    case "rack": {
      const width = isTablet && !isFullWidth(item) ? (contentWidth - CARD_GAP) / 2 : contentWidth;
      return (
        <View style={[styles.cell, item.isLast && styles.cardEnd]}>
          <RackCard item={item} width={width} careStatuses={careStatuses} />
        </View>
      );
    }
    default: {
      // Neighbours can be in different columns on a tablet, so each row is a card of its own there.
      const isLast = isTablet || item.isLast;
      return (
        <View style={[styles.cell, isLast && styles.cardEnd]}>
          <CardSegment isFirst={isTablet || item.isFirst} isLast={isLast}>
            {item.type === "animal" ? (
              <AnimalRow animal={item.animal} />
            ) : (
              <EnclosureRow enclosure={item.enclosure} careStatus={careStatuses[item.enclosure.id]} />
            )}
          </CardSegment>
        </View>
      );
    }
  }
}

type CollectionListProps = { layout: Layout; careStatuses: CareStatuses; header: ReactElement };

export function CollectionList({ layout, careStatuses, header }: CollectionListProps): ReactElement {
  const { isTablet, horizontalMargin } = useLayout();
  const { contentContainerStyle } = useScreenScrollProps();
  const columnCount = isTablet ? 2 : 1;
  return (
    <ScreenList
      data={listCollectionItems(layout)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      masonry={isTablet}
      numColumns={columnCount}
      overrideItemLayout={(itemLayout, item) => {
        itemLayout.span = isFullWidth(item) ? columnCount : 1;
      }}
      // Each cell adds half of the gap on both sides.
      contentContainerStyle={StyleSheet.flatten([
        contentContainerStyle,
        { paddingHorizontal: horizontalMargin - CARD_GAP / 2 },
      ])}
      ListHeaderComponent={<View style={styles.cell}>{header}</View>}
      renderItem={({ item }) => <CollectionCell item={item} careStatuses={careStatuses} />}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CARD_GAP / 2 },
  cardEnd: { paddingBottom: CARD_GAP },
  header: { minHeight: MIN_TOUCH_SIZE + SPACING.sm, justifyContent: "center", paddingVertical: SPACING.xs },
});
