import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { CardSegment } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen/screen";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { MAX_FORM_WIDTH, MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { listRoomEnclosures } from "@/domain/collection/layout";
import { formatOccupants } from "@/domain/collection/occupant-text";
import type { MoveItem, ReorderItem } from "@/hooks/collection/use-reorder";
import { i18n } from "@/i18n";

import { SortableScrollView } from "./sortable-scroll-view";

function formatItemContents(item: ReorderItem): string | null {
  if ("items" in item) return i18n.t("collection.enclosureCount", { count: listRoomEnclosures(item).length });
  if ("enclosures" in item) return i18n.t("collection.enclosureCount", { count: item.enclosures.length });
  return "animals" in item ? formatOccupants(item.animals) : item.speciesName;
}

type ReorderRowProps = { item: ReorderItem; index: number; isLast: boolean; onMove: MoveItem };

function ReorderRow({ item, index, isLast, onMove }: ReorderRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, name } = item;
  const description = formatItemContents(item);
  return (
    <CardSegment isFirst isLast>
      <Row style={styles.row}>
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="dragHandle" size={22} color="textSecondary" />
          </View>
        </Sortable.Handle>
        <Column isFlexible style={styles.text}>
          <Text variant="strong">{name}</Text>
          {description ? <Text variant="caption">{description}</Text> : null}
        </Column>
        <IconButton
          icon="moveUp"
          accessibilityLabel={t("collection.reorder.moveUp", { name })}
          isDisabled={index === 0}
          onPress={() => onMove(id, index - 1)}
        />
        <IconButton
          icon="moveDown"
          accessibilityLabel={t("collection.reorder.moveDown", { name })}
          isDisabled={isLast}
          onPress={() => onMove(id, index + 1)}
        />
      </Row>
    </CardSegment>
  );
}

type ReorderListScreenProps = { title: string; items: ReorderItem[]; moveItem: MoveItem };

export function ReorderListScreen({ title, items, moveItem }: ReorderListScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title} maxContentWidth={MAX_FORM_WIDTH}>
      <SortableScrollView
        hint={t("collection.reorder.listHint")}
        data={items}
        rowGap={SPACING.sm}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        onMove={moveItem}
        renderItem={({ item, index }) => (
          <ReorderRow item={item} index={index} isLast={index === items.length - 1} onMove={moveItem} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: SPACING.sm },
  handle: { width: MIN_TOUCH_SIZE + SPACING.sm, height: 62, alignItems: "center", justifyContent: "center" },
  text: { paddingVertical: SPACING.sm },
});
