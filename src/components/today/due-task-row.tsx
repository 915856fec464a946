import { isEqual } from "es-toolkit/predicate/isEqual";
import { router } from "expo-router";
import { memo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type GestureResponderEvent } from "react-native";

import { CareDisc } from "@/components/care/care-disc";
import { CardSegment } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { MenuButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import { countOverdueDays } from "@/domain/care/due-dates";
import { formatTaskDetail } from "@/domain/care/task-text";
import type { Task } from "@/domain/care/tasks";
import type { DueTaskItem } from "@/domain/care/today-list-items";
import { formatStopName } from "@/domain/collection/route-stop-text";
import type { CalendarDate } from "@/domain/records";
import type { TaskActions } from "@/hooks/today/use-task-actions";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { i18n } from "@/i18n";
import type { MenuItem } from "@/services/native-controls";
import { joinLabelParts } from "@/utils/join-text";

import { CollapsibleRow } from "./collapsible-row";
import { SwipeToSnooze } from "./swipe-to-snooze";

/** A touch that travels further is a scroll or a swipe, even when it ends inside the row. */
const MAX_TAP_DISTANCE = 16;

function createMenuItems(task: Task, actions: TaskActions): MenuItem[] {
  const { id, animals } = task.enclosure;
  const refuseItem: MenuItem = {
    label: i18n.t("today.task.refuse"),
    icon: "refused",
    onSelect: () => actions.refuseTask(task),
  };
  const animalItems = (animals.length === 1 ? animals : []).map((animal): MenuItem => ({
    label: i18n.t("today.task.open", { name: animal.name }),
    icon: "animal",
    onSelect: () => router.push(`/animals/${animal.id}`),
  }));
  return [
    ...(task.schedule.kind === "food" ? [refuseItem] : []),
    {
      label: i18n.t("today.task.completeEarlier"),
      icon: "history",
      onSelect: () => actions.openEarlierDayForm([task]),
    },
    { label: i18n.t("today.task.snooze"), icon: "snooze", onSelect: () => actions.snoozeTask(task) },
    { label: i18n.t("today.task.skip"), icon: "skip", onSelect: () => actions.skipTask(task) },
    { label: i18n.t("today.task.pause"), icon: "pause", onSelect: () => actions.openPauseForm([task]) },
    ...animalItems,
    {
      label: i18n.t("today.task.open", { name: formatStopName(task) }),
      icon: "enclosure",
      onSelect: () => router.push(`/enclosures/${id}`),
    },
  ];
}

type DueTaskRowProps = { item: DueTaskItem; today: CalendarDate; unfedCount: number; actions: TaskActions };

function DueTaskRowContent({ item, today, unfedCount, actions }: DueTaskRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pressStart = useRef<{ pageX: number; pageY: number } | null>(null);
  const { task, exit, isFirst, isLast } = item;

  const title = formatStopName(task);
  const detail = formatTaskDetail(task, unfedCount);
  const overdueDays = countOverdueDays(task.schedule, today);
  const overdueText = overdueDays > 0 ? t("collection.schedule.overdue", { count: overdueDays }) : null;
  const isChecked = exit === "completed" || exit === "completedInBulk";

  function handlePress(event: GestureResponderEvent): void {
    const start = pressStart.current;
    pressStart.current = null;
    const distance = start
      ? Math.hypot(event.nativeEvent.pageX - start.pageX, event.nativeEvent.pageY - start.pageY)
      : 0;
    if (distance > MAX_TAP_DISTANCE) return;
    actions.completeTask(task);
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <CollapsibleRow isExiting={exit !== null} keepsHeight={exit === "completedInBulk"}>
        <SwipeToSnooze onSnooze={() => actions.snoozeTask(task)}>
          <Row style={styles.row}>
            <Touchable
              role="checkbox"
              aria-checked={isChecked}
              accessibilityLabel={joinLabelParts([title, detail, overdueText])}
              onPressIn={({ nativeEvent: { pageX, pageY } }) => {
                pressStart.current = { pageX, pageY };
              }}
              onPress={handlePress}
              style={styles.target}
            >
              <CareDisc kind={task.schedule.kind} />
              <Column isFlexible>
                <Text variant="strong">{title}</Text>
                <Row wraps isSpread style={styles.details}>
                  <Text variant="caption" style={styles.detail}>
                    {detail}
                  </Text>
                  {overdueText && (
                    <Text variant="captionStrong" color="danger" style={styles.overdue}>
                      {overdueText}
                    </Text>
                  )}
                </Row>
              </Column>
              <View style={[styles.checkbox, isChecked && styles.checkedBox]}>
                {isChecked && <Icon name="check" size={16} color="onPrimary" />}
              </View>
            </Touchable>
            <MenuButton
              accessibilityLabel={t("today.task.menu", { name: `${title}, ${detail}` })}
              items={createMenuItems(task, actions)}
            />
          </Row>
        </SwipeToSnooze>
      </CollapsibleRow>
    </CardSegment>
  );
}

/** A tap reads every schedule again. Comparing props by value renders only the rows that changed. */
export const DueTaskRow = memo(DueTaskRowContent, isEqual);

const useStyles = createStylesHook((colors) => ({
  row: { gap: 0, paddingRight: SPACING.xs },
  target: {
    flex: 1,
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm + 2,
  },
  details: { gap: 0 },
  detail: { flexShrink: 1, paddingRight: SPACING.md },
  overdue: { flexShrink: 1, paddingRight: SPACING.xs },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  checkedBox: { backgroundColor: colors.primary },
}));
