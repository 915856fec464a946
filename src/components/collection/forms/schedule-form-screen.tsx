import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui/chip";
import { ChoiceField } from "@/components/ui/form/choice-field";
import { DateField } from "@/components/ui/form/date-field";
import { FormScreen } from "@/components/ui/form/form-screen";
import { TextField } from "@/components/ui/form/text-field";
import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import { Column } from "@/components/ui/stack";
import { isDietKind } from "@/domain/care/meals";
import type { CareScope, SchedulePlan } from "@/domain/collection/care-scope";
import { SCHEDULE_KINDS, type Schedule } from "@/domain/records";
import {
  useEditScheduleForm,
  useNewScheduleForm,
  type ScheduleFormInput,
  type ScheduleFormValues,
} from "@/hooks/collection/use-schedule-form";
import { useInitialRecord } from "@/hooks/database/use-initial-record";
import { i18n } from "@/i18n";
import { joinSentences } from "@/utils/join-text";

import { ScopeField } from "../pickers/scope-field";

const SUGGESTED_INTERVAL_DAYS = [1, 3, 7, 14];

function ScheduleFields({
  control,
}: {
  control: Control<ScheduleFormInput, unknown, ScheduleFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: "kind" });
  const { field: intervalField } = useController({ control, name: "intervalDays" });
  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t("collection.schedule.kind")}
        options={SCHEDULE_KINDS.map((value) => ({ value, label: t(`collection.scheduleKinds.${value}`) }))}
      />
      {isDietKind(kind) && (
        <TextField
          control={control}
          name="itemName"
          label={t(`collection.schedule.itemName.${kind}`)}
          placeholder={t(`collection.schedule.itemPlaceholder.${kind}`)}
        />
      )}
      <Column gap="xs">
        <TextField
          control={control}
          name="intervalDays"
          label={t("collection.schedule.interval")}
          unit={t("collection.schedule.days")}
          inputMode="numeric"
          selectTextOnFocus
        />
        <ChipGroup
          accessibilityLabel={t("collection.schedule.suggestedIntervals")}
          options={SUGGESTED_INTERVAL_DAYS.map((count) => ({
            value: String(count),
            label: t("collection.schedule.dayCount", { count }),
          }))}
          value={intervalField.value}
          onChange={intervalField.onChange}
        />
      </Column>
      <DateField control={control} name="nextDue" label={t("collection.schedule.nextDue")} />
    </>
  );
}

function formatPlan({ enclosureIds, emptyCount, duplicateCount }: SchedulePlan): string {
  return joinSentences([
    enclosureIds.length > 0
      ? i18n.t("collection.schedule.plan", { count: enclosureIds.length })
      : i18n.t("collection.schedule.planNone"),
    emptyCount > 0 && i18n.t("collection.schedule.planEmpty", { count: emptyCount }),
    duplicateCount > 0 && i18n.t("collection.schedule.planDuplicate", { count: duplicateCount }),
  ]);
}

function NewScheduleForm({ initialScope }: { initialScope: CareScope }): ReactElement {
  const { t } = useTranslation();
  const { form, onSave, scope, setScope, plan, isPlanRejected } = useNewScheduleForm(initialScope);
  return (
    <FormScreen title={t("collection.schedule.newTitle")} form={form} onSave={onSave}>
      <ScopeField
        scope={scope}
        onChange={setScope}
        hint={scope.enclosureId ? undefined : formatPlan(plan)}
        errorMessage={isPlanRejected ? formatPlan(plan) : undefined}
      />
      <ScheduleFields control={form.control} />
    </FormScreen>
  );
}

function EditScheduleForm({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const { form, onSave } = useEditScheduleForm(schedule);
  return (
    <FormScreen title={t("collection.schedule.editTitle")} form={form} onSave={onSave}>
      <ScheduleFields control={form.control} />
    </FormScreen>
  );
}

export function ScheduleFormScreen({ id, ...scope }: CareScope & { id?: string }): ReactElement {
  const schedule = useInitialRecord("schedule", id);
  if (!id) return <NewScheduleForm initialScope={scope} />;
  return schedule && !schedule.deleted ? <EditScheduleForm schedule={schedule} /> : <NotFoundScreen />;
}
