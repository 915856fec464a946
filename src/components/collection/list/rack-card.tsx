import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { CardSegment } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { MenuButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import type { CareStatuses } from "@/domain/collection/care-status";
import type { RackNode } from "@/domain/collection/layout";
import type { RackListItem } from "@/domain/collection/list-items";
import { formatOccupants } from "@/domain/collection/occupant-text";
import { useContainerMenus } from "@/hooks/collection/use-container-menus";
import { joinLabelParts } from "@/utils/join-text";

import { NARROW_TUB_WIDTH, Tub, TUB_GAP } from "../tub";
import { CareMarkers, formatCareStatus, hasCareMarkers } from "./care-markers";

const CARD_INSET = SPACING.md + 1;

/** The advance of one character of a tub's monospaced name, and the tub's padding and borders around it. */
const NAME_CHARACTER_WIDTH = 8;
const NAME_INSETS = 12;
const MAX_FITTED_NAME_LENGTH = 8;

/** Returns the width that shows the rack's tub names. A rack that has no room for it scrolls sideways. */
function getMinimumTubWidth({ enclosures }: RackNode): number {
  const longestNameLength = enclosures.reduce((length, { name }) => Math.max(length, name.length), 0);
  return Math.max(
    MIN_TOUCH_SIZE,
    Math.min(longestNameLength, MAX_FITTED_NAME_LENGTH) * NAME_CHARACTER_WIDTH + NAME_INSETS,
  );
}

function RackHeader({ rack, careStatuses }: { rack: RackNode; careStatuses: CareStatuses }): ReactElement {
  const { t } = useTranslation();
  const { listRackActions } = useContainerMenus(careStatuses);
  const totalCount = rack.enclosures.length;
  const usedCount = rack.enclosures.filter(({ animals }) => animals.length > 0).length;
  return (
    <Row style={styles.header}>
      <Icon name="rack" color="textSecondary" />
      <Row isFlexible isSpread wraps style={styles.title}>
        <Text variant="strong" style={styles.name}>
          {rack.name}
        </Text>
        <Text variant="caption">
          {totalCount > 0
            ? t("collection.list.tubsInUse", { usedCount, totalCount })
            : t("collection.list.emptyRack")}
        </Text>
      </Row>
      <MenuButton
        accessibilityLabel={t("collection.actionsFor", { name: rack.name })}
        items={listRackActions(rack)}
      />
    </Row>
  );
}

type RackCardProps = { item: RackListItem; width: number; careStatuses: CareStatuses };

/** Draws the shelves of `item` as a grid. The items of one rack join into one card. */
export function RackCard({
  item: { rack, shelves, isFirst, isLast },
  width,
  careStatuses,
}: RackCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fittedTubWidth = (width - 2 * CARD_INSET + TUB_GAP) / rack.columnCount - TUB_GAP;
  const tubWidth = Math.max(fittedTubWidth, getMinimumTubWidth(rack) * fontScale);
  const isNarrow = tubWidth < NARROW_TUB_WIDTH * fontScale;

  const grid = (
    <View style={[styles.grid, isLast && styles.lastGrid]}>
      {shelves.map((shelf, shelfIndex) => (
        <View key={shelfIndex} style={styles.shelf}>
          {shelf.map(({ id, name, animals }, columnIndex) => (
            <Touchable
              key={columnIndex}
              accessibilityLabel={joinLabelParts([
                rack.name,
                name,
                formatOccupants(animals),
                ...formatCareStatus(careStatuses[id]),
              ])}
              onPress={() => router.push(`/enclosures/${id}`)}
              style={{ width: tubWidth }}
            >
              <Tub
                name={name}
                caption={formatOccupants(animals)}
                isEmpty={animals.length === 0}
                isNarrow={isNarrow}
                markers={
                  hasCareMarkers(careStatuses[id]) && (
                    <CareMarkers
                      status={careStatuses[id]}
                      size={isNarrow ? 13 : 14}
                      maxCount={isNarrow ? 1 : 2}
                    />
                  )
                }
              />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} hasSeparator={false}>
      {isFirst && <RackHeader rack={rack} careStatuses={careStatuses} />}
      {shelves.length > 0 &&
        (tubWidth > fittedTubWidth ? (
          <ScrollView key={rack.id} horizontal>
            {grid}
          </ScrollView>
        ) : (
          grid
        ))}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingTop: SPACING.xs },
  title: { rowGap: 0, paddingVertical: SPACING.xs },
  name: { flexShrink: 1 },
  grid: { gap: TUB_GAP, paddingHorizontal: SPACING.md, paddingTop: TUB_GAP },
  lastGrid: { paddingBottom: SPACING.md },
  shelf: { flexDirection: "row", gap: TUB_GAP },
});
