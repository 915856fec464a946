import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ChipGroup } from "@/components/ui/chip";
import { DateField } from "@/components/ui/form/date-field";
import { FormScreen } from "@/components/ui/form/form-screen";
import { addCalendarDays } from "@/domain/calendar-date";
import { dateRule } from "@/domain/input-rules";
import type { CalendarDate } from "@/domain/records";
import { useCollectionStore } from "@/hooks/collection-data/use-collection-store";
import { useToday } from "@/hooks/collection-data/use-today";
import { useUndoableWrite } from "@/hooks/collection-data/use-undoable-write";
import { pauseSchedules } from "@/state/care/schedules";
import { formatShortDate } from "@/utils/format-date";

/** From a shed to a winter's brumation. */
const SUGGESTED_WEEK_COUNTS = [1, 2, 4, 12];

export function PauseForm({ scheduleIds }: { scheduleIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const today = useToday();
  const runUndoableWrite = useUndoableWrite();
  const form = useForm({
    resolver: zodResolver(
      z.object({ date: dateRule.refine((date) => date > today, t("validation.dateNotInFuture")) }),
    ),
    defaultValues: { date: addCalendarDays(today, 7) },
  });
  const selectedDate = useWatch({ control: form.control, name: "date" });

  function savePause({ date }: { date: CalendarDate }): void {
    const undo = pauseSchedules(store, scheduleIds, date);
    runUndoableWrite(() => ({
      message: t("today.toast.paused", { date: formatShortDate(date, today) }),
      undo,
    }));
  }

  return (
    <FormScreen title={t("today.pauseForm.title")} form={form} onSave={savePause}>
      <ChipGroup
        accessibilityLabel={t("today.pauseForm.duration")}
        options={SUGGESTED_WEEK_COUNTS.map((count) => ({
          value: addCalendarDays(today, 7 * count),
          label: t("today.pauseForm.weeks", { count }),
        }))}
        value={selectedDate}
        onChange={(date) => form.setValue("date", date, { shouldDirty: true, shouldValidate: true })}
      />
      <DateField
        control={form.control}
        name="date"
        label={t("today.pauseForm.date")}
        hint={t("today.pauseForm.hint", { count: scheduleIds.length })}
        minimumDate={addCalendarDays(today, 1)}
      />
    </FormScreen>
  );
}
