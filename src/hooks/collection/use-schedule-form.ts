import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { scheduleFormRule } from "@/domain/care/form-rules";
import { isDietKind } from "@/domain/care/meals";
import { planSchedules, type CareScope, type SchedulePlan } from "@/domain/collection/care-scope";
import type { Schedule } from "@/domain/records";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import type { FormSubmissionOptions } from "@/hooks/ui/use-form-submission";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { createSchedules, listSchedules, SCHEDULE_TYPES, updateSchedule } from "@/state/care/schedules";
import { runUndoable } from "@/state/database/record-writes";
import { pickChangedFields } from "@/utils/changed-fields";

import { useCollectionLayout } from "./use-collection-layout";

export type ScheduleFormInput = z.input<typeof scheduleFormRule>;
export type ScheduleFormValues = z.output<typeof scheduleFormRule>;
type ScheduleForm = FormSubmissionOptions<ScheduleFormInput, ScheduleFormValues>;

type NewScheduleForm = ScheduleForm & {
  scope: CareScope;
  setScope: (scope: CareScope) => void;
  plan: SchedulePlan;
  /** True after an attempt to save a plan that has no enclosure. */
  isPlanRejected: boolean;
};

/** Drops an `itemName` that was typed before the kind changed to one without that field. */
function clearHiddenItemName(values: ScheduleFormValues): ScheduleFormValues {
  return isDietKind(values.kind) ? values : { ...values, itemName: null };
}

export function useNewScheduleForm(initialScope: CareScope): NewScheduleForm {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const today = useToday();
  const { offerUndo } = useWriteFeedback();
  const layout = useCollectionLayout();
  const schedules = useCollectionQuery(SCHEDULE_TYPES, listSchedules);
  const [scope, setScope] = useState(initialScope);
  const [wasRejected, setWasRejected] = useState(false);
  const form = useForm<ScheduleFormInput, unknown, ScheduleFormValues>({
    resolver: zodResolver(scheduleFormRule),
    defaultValues: { kind: "food", itemName: "", intervalDays: "7", nextDue: today },
  });
  const [kind, itemName] = useWatch({ control: form.control, name: ["kind", "itemName"] });
  const plan = planSchedules(layout, schedules, scope, { kind, itemName });
  const count = plan.enclosureIds.length;

  function saveSchedules(values: ScheduleFormValues): boolean {
    setWasRejected(count === 0);
    if (count === 0) return false;
    const { undo } = runUndoable(store, () =>
      createSchedules(store, plan.enclosureIds, clearHiddenItemName(values)),
    );
    offerUndo(t("collection.schedule.added", { count }), undo);
    return true;
  }

  return { form, onSave: saveSchedules, scope, setScope, plan, isPlanRejected: wasRejected && count === 0 };
}

export function useEditScheduleForm(schedule: Schedule): ScheduleForm {
  const store = useCollectionStore();
  const { kind, itemName, intervalDays, nextDue } = schedule;
  const form = useForm<ScheduleFormInput, unknown, ScheduleFormValues>({
    resolver: zodResolver(scheduleFormRule),
    defaultValues: { kind, itemName: itemName ?? "", intervalDays: String(intervalDays), nextDue },
  });
  return {
    form,
    onSave: (values) =>
      void updateSchedule(store, schedule.id, pickChangedFields(schedule, clearHiddenItemName(values))),
  };
}
