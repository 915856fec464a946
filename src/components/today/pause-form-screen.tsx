import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ChipGroup } from "@/components/ui/chip";
import { DateField } from "@/components/ui/form/date-field";
import { Field } from "@/components/ui/form/field";
import { FormScreen } from "@/components/ui/form/form-screen";
import { addCalendarDays } from "@/domain/calendar-date";
import type { TaskFilter } from "@/domain/care/tasks";
import { dateRule } from "@/domain/input-rules";
import { SCHEDULE_KINDS, type CalendarDate } from "@/domain/records";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { listSchedules, pauseSchedules, SCHEDULE_TYPES } from "@/state/care/schedules";
import { formatShortDate } from "@/utils/format-date";

import { SelectedTasks } from "./selected-tasks";

/** From a shed to a winter's brumation. */
const SUGGESTED_WEEK_COUNTS = [1, 2, 4, 12];

export function PauseFormScreen({ scheduleIds }: { scheduleIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const today = useToday();
  const { offerUndo } = useWriteFeedback();
  const form = useForm({
    resolver: zodResolver(
      z.object({ date: dateRule.refine((date) => date > today, t("validation.dateNotInFuture")) }),
    ),
    defaultValues: { date: addCalendarDays(today, 7) },
  });
  const selectedDate = useWatch({ control: form.control, name: "date" });

  const [selectedKind, setSelectedKind] = useState<TaskFilter>("all");
  const requestedIds = new Set(scheduleIds);
  const schedules = useCollectionQuery(SCHEDULE_TYPES, listSchedules).filter(({ id }) =>
    requestedIds.has(id),
  );
  const kinds = SCHEDULE_KINDS.filter((kind) => schedules.some((schedule) => schedule.kind === kind));
  const selectedIds = schedules
    .filter(({ kind }) => selectedKind === "all" || kind === selectedKind)
    .map(({ id }) => id);

  function savePause({ date }: { date: CalendarDate }): void {
    const undo = pauseSchedules(store, selectedIds, date);
    offerUndo(t("today.toast.paused", { date: formatShortDate(date, today) }), undo);
  }

  return (
    <FormScreen title={t("today.pauseForm.title")} form={form} onSave={savePause}>
      {kinds.length > 1 && (
        <Field label={t("collection.pause.kind")}>
          <ChipGroup<TaskFilter>
            accessibilityLabel={t("collection.pause.kind")}
            options={[
              { value: "all", label: t("collection.pause.allKinds") },
              ...kinds.map((value) => ({ value, label: t(`collection.scheduleKinds.${value}`) })),
            ]}
            value={selectedKind}
            onChange={setSelectedKind}
          />
        </Field>
      )}
      <Field label={t("today.pauseForm.duration")}>
        <ChipGroup
          accessibilityLabel={t("today.pauseForm.duration")}
          options={SUGGESTED_WEEK_COUNTS.map((count) => ({
            value: addCalendarDays(today, 7 * count),
            label: t("today.pauseForm.weeks", { count }),
          }))}
          value={selectedDate}
          onChange={(date) => form.setValue("date", date, { shouldDirty: true, shouldValidate: true })}
        />
      </Field>
      <DateField
        control={form.control}
        name="date"
        label={t("today.pauseForm.date")}
        hint={t("today.pauseForm.hint", { count: selectedIds.length })}
        minimumDate={addCalendarDays(today, 1)}
      />
      <SelectedTasks scheduleIds={selectedIds} />
    </FormScreen>
  );
}
