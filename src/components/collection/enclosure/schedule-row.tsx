import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CareDisc } from "@/components/care/care-disc";
import { Badge, type Tone } from "@/components/ui/badge";
import { MenuButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import {
  countOverdueDays,
  getFirstVisibleDate,
  isDue,
  isPaused,
  type ScheduleWithSnooze,
} from "@/domain/care/due-dates";
import { joinTextParts } from "@/domain/collection/route-stop-text";
import type { CalendarDate } from "@/domain/records";
import { useScheduleActions } from "@/hooks/collection/use-schedule-actions";
import { useLayout } from "@/hooks/ui/use-layout";
import { i18n } from "@/i18n";
import type { MenuItem } from "@/services/native-controls";
import { formatShortDate } from "@/utils/format-date";

const MAX_TITLE_LENGTH_BESIDE_BADGE = 24;

function getDueStatus(schedule: ScheduleWithSnooze, today: CalendarDate): { label: string; tone: Tone } {
  const date = formatShortDate(getFirstVisibleDate(schedule), today);
  if (isPaused(schedule, today))
    return { label: i18n.t("collection.schedule.pausedUntil", { date }), tone: "warning" };
  if (!isDue(schedule, today))
    return { label: i18n.t("collection.schedule.next", { date }), tone: "neutral" };
  const count = countOverdueDays(schedule, today);
  return count > 0
    ? { label: i18n.t("collection.schedule.overdue", { count }), tone: "danger" }
    : { label: i18n.t("collection.schedule.dueToday"), tone: "primary" };
}

export function ScheduleRow({
  schedule,
  today,
}: {
  schedule: ScheduleWithSnooze;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { resumeSchedules, deleteSchedule } = useScheduleActions();
  const { id, kind, itemName, intervalDays } = schedule;
  const title = itemName ?? t(`collection.scheduleKinds.${kind}`);
  const interval = t("collection.schedule.every", { count: intervalDays });
  const status = getDueStatus(schedule, today);
  const hasBadge = !hasLargeText && title.length <= MAX_TITLE_LENGTH_BESIDE_BADGE;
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
      subtitle={hasBadge ? interval : joinTextParts([interval, status.label])}
      accessibilityLabel={[title, interval, status.label].join(", ")}
      leading={<CareDisc kind={kind} />}
      trailing={hasBadge ? <Badge {...status} /> : null}
      control={
        <MenuButton accessibilityLabel={t("collection.actionsFor", { name: title })} items={menuItems} />
      }
      onPress={editSchedule}
    />
  );
}
