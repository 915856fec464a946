import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DateField } from "@/components/ui/form/date-field";
import { FormScreen } from "@/components/ui/form/form-screen";
import { addCalendarDays } from "@/domain/calendar-date";
import { createPastDateRule } from "@/domain/input-rules";
import type { CalendarDate } from "@/domain/records";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { completeTasks } from "@/state/care/task-actions";
import { formatShortDate } from "@/utils/format-date";

import { SelectedTasks } from "./selected-tasks";

export function EarlierDayFormScreen({ scheduleIds }: { scheduleIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const today = useToday();
  const { offerUndo } = useWriteFeedback();
  const form = useForm({
    resolver: zodResolver(z.object({ date: createPastDateRule(today) })),
    defaultValues: { date: addCalendarDays(today, -1) },
  });

  function saveCompletion({ date }: { date: CalendarDate }): void {
    const { schedules, undo } = completeTasks(store, scheduleIds, { date });
    const message = t("today.toast.completedEarlier", {
      count: schedules.length,
      date: formatShortDate(date, today),
    });
    offerUndo(message, undo);
  }

  return (
    <FormScreen title={t("today.earlierForm.title")} form={form} onSave={saveCompletion}>
      <DateField
        control={form.control}
        name="date"
        label={t("today.earlierForm.date")}
        hint={t("today.earlierForm.hint", { count: scheduleIds.length })}
        maximumDate={today}
      />
      <SelectedTasks scheduleIds={scheduleIds} />
    </FormScreen>
  );
}
