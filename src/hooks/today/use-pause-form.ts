import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { addCalendarDays, DAYS_PER_WEEK } from "@/domain/calendar-date";
import { createPauseFormRule, type DateFormValues } from "@/domain/care/form-rules";
import type { TaskFilter } from "@/domain/care/tasks";
import { SCHEDULE_KINDS, type ScheduleKind } from "@/domain/records";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import type { FormSubmissionOptions } from "@/hooks/ui/use-form-submission";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { listSchedules, pauseSchedules, SCHEDULE_TYPES } from "@/state/care/schedules";
import { formatShortDate } from "@/utils/format-date";

type PauseForm = FormSubmissionOptions<DateFormValues, DateFormValues> & {
  /** The kinds among the requested schedules. */
  kinds: ScheduleKind[];
  selectedKind: TaskFilter;
  setSelectedKind: (kind: TaskFilter) => void;
  /** The requested schedules of `selectedKind`, which a save pauses. */
  selectedIds: string[];
};

export function usePauseForm(scheduleIds: string[]): PauseForm {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const today = useToday();
  const { offerUndo } = useWriteFeedback();
  const form = useForm({
    resolver: zodResolver(createPauseFormRule(today)),
    defaultValues: { date: addCalendarDays(today, DAYS_PER_WEEK) },
  });

  const [selectedKind, setSelectedKind] = useState<TaskFilter>("all");
  const requestedIds = new Set(scheduleIds);
  const schedules = useCollectionQuery(SCHEDULE_TYPES, listSchedules).filter(({ id }) =>
    requestedIds.has(id),
  );
  const kinds = SCHEDULE_KINDS.filter((kind) => schedules.some((schedule) => schedule.kind === kind));
  const selectedIds = schedules
    .filter(({ kind }) => selectedKind === "all" || kind === selectedKind)
    .map(({ id }) => id);

  function savePause({ date }: DateFormValues): void {
    const undo = pauseSchedules(store, selectedIds, date);
    offerUndo(t("today.toast.paused", { date: formatShortDate(date, today) }), undo);
  }

  return { form, onSave: savePause, kinds, selectedKind, setSelectedKind, selectedIds };
}
