import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CareDisc } from "@/components/care/care-disc";
import { MenuButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/constants/theme";
import {
  countOverdueDays,
  getFirstVisibleDate,
  isDue,
  isPaused,
  type ScheduleWithSnooze,
} from "@/domain/care/due-dates";
import type { CalendarDate } from "@/domain/records";
import { useScheduleActions } from "@/hooks/collection/use-schedule-actions";
import { i18n } from "@/i18n";
import type { MenuItem } from "@/services/native-controls";
import { formatShortDate } from "@/utils/format-date";
import { joinLabelParts } from "@/utils/join-text";

export const SCHEDULE_ROW_DISC_SIZE = 36;

function getDueStatus(
  schedule: ScheduleWithSnooze,
  today: CalendarDate,
): { label: string; color: ColorToken } {
  const date = formatShortDate(getFirstVisibleDate(schedule), today);
  if (isPaused(schedule, today))
    return { label: i18n.t("collection.schedule.pausedUntil", { date }), color: "warning" };
  if (!isDue(schedule, today))
    return { label: i18n.t("collection.schedule.next", { date }), color: "textSecondary" };
  const count = countOverdueDays(schedule, today);
  return count > 0
    ? { label: i18n.t("collection.schedule.overdue", { count }), color: "danger" }
    : { label: i18n.t("collection.schedule.dueToday"), color: "primary" };
}

export function ScheduleRow({
  schedule,
  today,
}: {
  schedule: ScheduleWithSnooze;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation();
  const { resumeSchedules, deleteSchedule } = useScheduleActions();
  const { id, kind, itemName, intervalDays } = schedule;
  const title = itemName ?? t(`collection.scheduleKinds.${kind}`);
  const interval = t("collection.schedule.every", { count: intervalDays });
  const status = getDueStatus(schedule, today);
  const editSchedule = (): void => router.push({ pathname: "/forms/schedule", params: { id } });

  const menuItems: MenuItem[] = [
    { label: t("common.edit"), icon: "edit", onSelect: editSchedule },
    isPaused(schedule, today)
      ? { label: t("collection.pause.resume"), icon: "resume", onSelect: () => resumeSchedules([id]) }
      : {
          label: t("collection.pause.action"),
          icon: "pause",
          onSelect: () => router.push({ pathname: "/forms/pause", params: { scheduleIds: id } }),
        },
    { label: t("common.delete"), icon: "delete", isDestructive: true, onSelect: () => deleteSchedule(id) },
  ];

  return (
    <ListRow
      title={title}
      detail={
        <Row wraps style={{ rowGap: 0 }}>
          <Text variant="caption">{interval}</Text>
          <Text variant="captionStrong" color={status.color}>
            {status.label}
          </Text>
        </Row>
      }
      accessibilityLabel={joinLabelParts([title, interval, status.label])}
      leading={<CareDisc kind={kind} size={SCHEDULE_ROW_DISC_SIZE} />}
      control={
        <MenuButton accessibilityLabel={t("collection.actionsFor", { name: title })} items={menuItems} />
      }
      onPress={editSchedule}
    />
  );
}
