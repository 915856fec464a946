import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui/chip";
import { DateField } from "@/components/ui/form/date-field";
import { Field } from "@/components/ui/form/field";
import { FormScreen } from "@/components/ui/form/form-screen";
import { addCalendarDays, DAYS_PER_WEEK } from "@/domain/calendar-date";
import type { TaskFilter } from "@/domain/care/tasks";
import { useToday } from "@/hooks/database/use-today";
import { usePauseForm } from "@/hooks/today/use-pause-form";

import { SelectedTasks } from "./selected-tasks";

/** From a shed to a winter's brumation. */
const SUGGESTED_WEEK_COUNTS = [1, 2, 4, 12];

export function PauseFormScreen({ scheduleIds }: { scheduleIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, onSave, kinds, selectedKind, setSelectedKind, selectedIds } = usePauseForm(scheduleIds);
  const selectedDate = useWatch({ control: form.control, name: "date" });

  return (
    <FormScreen title={t("today.pauseForm.title")} form={form} onSave={onSave}>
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
            value: addCalendarDays(today, DAYS_PER_WEEK * count),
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
