import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/ui/form/date-field";
import { FormScreen } from "@/components/ui/form/form-screen";
import { useToday } from "@/hooks/database/use-today";
import { useEarlierDayForm } from "@/hooks/today/use-earlier-day-form";

import { SelectedTasks } from "./selected-tasks";

export function EarlierDayFormScreen({ scheduleIds }: { scheduleIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, onSave } = useEarlierDayForm(scheduleIds);

  return (
    <FormScreen title={t("today.earlierForm.title")} form={form} onSave={onSave}>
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
