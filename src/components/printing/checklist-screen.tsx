import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/ui/form/date-field";
import { Field } from "@/components/ui/form/field";
import { FormScreen } from "@/components/ui/form/form-screen";
import { TextField } from "@/components/ui/form/text-field";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/database/use-today";
import { useChecklistForm } from "@/hooks/printing/use-checklist-form";

import { PaperSizeChips } from "./paper-size-chips";

export function ChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, taskCount, shareChecklist } = useChecklistForm();
  const { control } = form;
  return (
    <FormScreen
      title={t("printing.checklist.title")}
      saveLabel={t("printing.checklist.share")}
      form={form}
      onSave={shareChecklist}
    >
      <Text color="textSecondary">{t("printing.checklist.introduction")}</Text>
      <DateField
        control={control}
        name="startDate"
        label={t("printing.checklist.startDate")}
        minimumDate={today}
      />
      <DateField
        control={control}
        name="endDate"
        label={t("printing.checklist.endDate")}
        minimumDate={today}
      />
      {taskCount === 0 && <Notice tone="warning" message={t("printing.checklist.nothingDue")} />}
      {!!taskCount && (
        <Notice
          tone="primary"
          icon="today"
          message={t("printing.checklist.taskCount", { count: taskCount })}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t("printing.checklist.note")}
        placeholder={t("printing.checklist.notePlaceholder")}
        multiline
      />
      <Field label={t("printing.paperSize")}>
        <PaperSizeChips />
      </Field>
    </FormScreen>
  );
}
