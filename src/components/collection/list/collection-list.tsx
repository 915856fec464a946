import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_GAP, CardList, Cell, RowCell } from "@/components/ui/screen/card-list";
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

/** A rack shares its line on a tablet when each of its columns gets this width. */
const MIN_HALF_WIDTH_COLUMN_WIDTH = 92;

function getHalfWidth(contentWidth: number): number {
  return (contentWidth - CARD_GAP) / 2;
}

/** On a tablet, headers and large racks span both columns. */
function isFullWidth(item: CollectionListItem, contentWidth: number): boolean {
  if (item.type !== "rack") return item.type === "roomHeader" || item.type === "unplacedHeader";
  const columnWidth = getHalfWidth(contentWidth) / item.rack.columnCount;
  return columnWidth < MIN_HALF_WIDTH_COLUMN_WIDTH || !item.isFirst || !item.isLast;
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
    case "unplacedHeader":
      return (
        <Cell>
          <View style={styles.header}>
            {item.type === "roomHeader" ? (
              <RoomHeader room={item.room} careStatuses={careStatuses} />
            ) : (
              <SectionHeader variant="title" title={t("collection.list.unplaced")} />
            )}
          </View>
        </Cell>
      );
    case "emptyRoom":
      return (
        <Cell endsCard>
          <EmptyRoomCard roomId={item.room.id} />
        </Cell>
      );
    case "rack": {
      const width = isTablet && !isFullWidth(item, contentWidth) ? getHalfWidth(contentWidth) : contentWidth;
      return (
        <Cell endsCard={item.isLast}>
          <RackCard item={item} width={width} careStatuses={careStatuses} />
        </Cell>
      );
    }
    default:
      return (
        <RowCell isFirst={item.isFirst} isLast={item.isLast}>
          {item.type === "animal" ? (
            <AnimalRow animal={item.animal} />
          ) : (
            <EnclosureRow enclosure={item.enclosure} careStatus={careStatuses[item.enclosure.id]} />
          )}
        </RowCell>
      );
  }
}

type CollectionListProps = { layout: Layout; careStatuses: CareStatuses; header: ReactElement };

export function CollectionList({ layout, careStatuses, header }: CollectionListProps): ReactElement {
  const { contentWidth } = useLayout();
  return (
    <CardList
      data={listCollectionItems(layout)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      isFullWidth={(item) => isFullWidth(item, contentWidth)}
      ListHeaderComponent={<Cell>{header}</Cell>}
      renderItem={({ item }) => <CollectionCell item={item} careStatuses={careStatuses} />}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    justifyContent: "center",
    paddingVertical: SPACING.sm,
  },
});
