import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen/screen";
import { Row } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FORM_WIDTH } from "@/constants/theme";
import type { EnclosureNode } from "@/domain/collection/layout";
import { formatOccupants } from "@/domain/collection/occupant-text";
import type { MoveItem } from "@/hooks/collection/use-reorder";
import { useLayout } from "@/hooks/ui/use-layout";

import { NARROW_TUB_WIDTH, Tub, TUB_GAP } from "../tub";
import { SortableScrollView } from "./sortable-scroll-view";

/** A rack whose tubs would be narrower than this is drawn with fewer columns. */
const MIN_TUB_WIDTH = 48;

type ReorderGridScreenProps = {
  title: string;
  items: EnclosureNode[];
  columnCount: number;
  moveItem: MoveItem;
};

export function ReorderGridScreen({
  title,
  items,
  columnCount,
  moveItem,
}: ReorderGridScreenProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const maxContentWidth = Math.max(MAX_FORM_WIDTH, columnCount * (NARROW_TUB_WIDTH + TUB_GAP) * fontScale);
  const gridWidth = useLayout(maxContentWidth).contentWidth + TUB_GAP;
  const drawnColumnCount = Math.min(
    columnCount,
    Math.floor(gridWidth / (MIN_TUB_WIDTH * fontScale + TUB_GAP)),
  );
  const isNarrow = gridWidth / drawnColumnCount - TUB_GAP < NARROW_TUB_WIDTH * fontScale;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = items.findIndex((item) => item.id === selectedId);

  const footer = selectedId !== null && selectedIndex >= 0 && (
    <Row>
      <Button
        label={t("collection.reorder.earlier")}
        isDisabled={selectedIndex === 0}
        onPress={() => moveItem(selectedId, selectedIndex - 1)}
        style={styles.button}
      />
      <Button
        label={t("collection.reorder.later")}
        isDisabled={selectedIndex === items.length - 1}
        onPress={() => moveItem(selectedId, selectedIndex + 1)}
        style={styles.button}
      />
    </Row>
  );

  return (
    <Screen title={title} footer={footer} maxContentWidth={maxContentWidth}>
      <SortableScrollView
        hint={t("collection.reorder.gridHint")}
        data={items}
        columns={drawnColumnCount}
        rowGap={TUB_GAP}
        columnGap={TUB_GAP}
        onMove={moveItem}
        renderItem={({ item: { id, name, animals } }) => (
          <Touchable
            role="radio"
            aria-checked={id === selectedId}
            accessibilityLabel={`${name}, ${formatOccupants(animals)}`}
            onPress={() => setSelectedId(id)}
          >
            <Tub
              name={name}
              caption={formatOccupants(animals)}
              isEmpty={animals.length === 0}
              isSelected={id === selectedId}
              isNarrow={isNarrow}
            />
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
