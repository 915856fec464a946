import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MenuButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { groupTasksByRack } from "@/domain/care/task-groups";
import type { RoomHeaderItem } from "@/domain/care/today-list-items";
import type { TaskActions } from "@/hooks/today/use-task-actions";
import { useLayout } from "@/hooks/ui/use-layout";
import type { MenuItem } from "@/services/native-controls";
import { joinTextParts } from "@/utils/join-text";

export function RoomHeader({ item, actions }: { item: RoomHeaderItem; actions: TaskActions }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { room, routeNumber, tasks } = item;
  const name = room?.name ?? t("collection.list.unplaced");
  const menuItems: MenuItem[] = [
    ...groupTasksByRack(tasks).map(({ rack, tasks: rackTasks }): MenuItem => ({
      label: t("today.room.completeRack", { name: rack.name }),
      icon: "rack",
      onSelect: () => actions.completeGroup(rackTasks, rack.name),
    })),
    {
      label: t("today.room.completeEarlier"),
      icon: "history",
      onSelect: () => actions.openEarlierDayForm(tasks),
    },
  ];

  return (
    <Row wraps isSpread style={styles.header}>
      <Text role="heading" variant="label" style={hasLargeText ? styles.stackedTitle : styles.title}>
        {joinTextParts([room && String(routeNumber), name])}
      </Text>
      <Touchable
        accessibilityLabel={t("today.room.completeLabel", { name })}
        onPress={() => actions.completeGroup(tasks, name)}
        style={styles.button}
      >
        <Text variant="captionStrong" color="primary">
          {t("today.room.complete")}
        </Text>
      </Touchable>
      <MenuButton accessibilityLabel={t("today.task.menu", { name })} items={menuItems} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The right padding aligns the menu with those of the rows below, inside their card's border.
  header: { gap: 0, paddingTop: SPACING.sm, paddingRight: SPACING.xs + 1 },
  title: { flex: 1, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
  stackedTitle: { width: "100%", paddingTop: SPACING.md },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingRight: SPACING.xs },
});
