import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";

import { addCalendarDays, DAYS_PER_WEEK } from "@/domain/calendar-date";
import {
  countChecklistTasks,
  createChecklistRule,
  listChecklistWeeks,
  type ChecklistFields,
} from "@/domain/printing/checklist";
import { createChecklistDocument } from "@/domain/printing/checklist-document";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useToday } from "@/hooks/database/use-today";
import { useServices } from "@/services/services";
import { readTasks, TASK_TYPES } from "@/state/care/task-queries";
import { getSetting } from "@/state/settings";

type ChecklistForm = {
  form: UseFormReturn<ChecklistFields>;
  /** Null while the dates are invalid. */
  taskCount: number | null;
  /** Resolves with false, which keeps the form open: a share sheet does not report whether it was cancelled. */
  shareChecklist: (fields: ChecklistFields) => Promise<false>;
};

export function useChecklistForm(): ChecklistForm {
  const today = useToday();
  const { printing } = useServices();
  const tasks = useCollectionQuery(TASK_TYPES, readTasks);
  const rule = createChecklistRule(today);
  const form = useForm({
    resolver: zodResolver(rule),
    defaultValues: {
      startDate: addCalendarDays(today, 1),
      endDate: addCalendarDays(today, DAYS_PER_WEEK),
      note: "",
    },
  });
  const [startDate, endDate] = useWatch({ control: form.control, name: ["startDate", "endDate"] });
  const dateRange = rule.safeParse({ startDate, endDate, note: "" }).data;
  const weeks = dateRange ? listChecklistWeeks(tasks, dateRange, today) : [];

  async function shareChecklist({ note }: ChecklistFields): Promise<false> {
    if (weeks.length === 0) return false;
    await printing.sharePdf(
      createChecklistDocument(weeks, { note, paperSize: getSetting("paperSize"), today }),
    );
    // What was shared no longer counts as an unsaved change.
    form.reset(form.getValues());
    return false;
  }

  return { form, taskCount: dateRange ? countChecklistTasks(weeks) : null, shareChecklist };
}
