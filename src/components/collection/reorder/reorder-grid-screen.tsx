import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen/screen";
import { Row } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import type { EnclosureNode } from "@/domain/collection/layout";
import { formatOccupants } from "@/domain/collection/occupant-text";
import type { MoveItem } from "@/hooks/collection/use-reorder";
import { useLayout } from "@/hooks/ui/use-layout";

import { Tub, TUB_GAP } from "../tub";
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
  const { contentWidth } = useLayout();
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
    <Screen title={title} footer={footer}>
      <SortableScrollView
        hint={t("collection.reorder.gridHint")}
        data={items}
        columns={Math.min(columnCount, Math.floor((contentWidth + TUB_GAP) / (MIN_TUB_WIDTH + TUB_GAP)))}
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
            />
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
