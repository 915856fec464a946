import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { addCalendarDays } from "@/domain/calendar-date";
import { createEarlierDayFormRule, type DateFormValues } from "@/domain/care/form-rules";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import type { FormSubmissionOptions } from "@/hooks/ui/use-form-submission";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { completeTasks } from "@/state/care/task-actions";
import { formatShortDate } from "@/utils/format-date";

export function useEarlierDayForm(
  scheduleIds: string[],
): FormSubmissionOptions<DateFormValues, DateFormValues> {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const today = useToday();
  const { offerUndo } = useWriteFeedback();
  const form = useForm({
    resolver: zodResolver(createEarlierDayFormRule(today)),
    defaultValues: { date: addCalendarDays(today, -1) },
  });

  function saveCompletion({ date }: DateFormValues): void {
    const { schedules, undo } = completeTasks(store, scheduleIds, { date });
    const message = t("today.toast.completedEarlier", {
      count: schedules.length,
      date: formatShortDate(date, today),
    });
    offerUndo(message, undo);
  }

  return { form, onSave: saveCompletion };
}
