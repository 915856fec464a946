import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui/chip";
import { DateField } from "@/components/ui/form/date-field";
import { TextField } from "@/components/ui/form/text-field";
import { Column } from "@/components/ui/stack";
import { DEFAULT_INCUBATION_DAYS, getDefaultExpectedHatch } from "@/domain/breeding/clutch-state";
import { addCalendarDays } from "@/domain/calendar-date";
import type { CalendarDate } from "@/domain/records";
import type { ClutchFormHandle } from "@/hooks/breeding/use-clutch-form";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useToday } from "@/hooks/database/use-today";
import { useSpeciesSummary } from "@/hooks/guides/use-catalog";
import { useUnits } from "@/hooks/settings/use-units";
import { findParent } from "@/state/breeding/clutch-queries";

type StageFieldsProps = { form: ClutchFormHandle; isOptional?: boolean };

export function EggFields({ form, isOptional }: StageFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();

  function updateExpectedHatch(laidOn: CalendarDate | null): void {
    if (laidOn === null) form.setValue("isExpectedHatchEdited", false);
    if (!form.getValues("isExpectedHatchEdited")) {
      form.setValue("expectedHatch", getDefaultExpectedHatch(laidOn));
    }
  }

  return (
    <>
      <DateField
        control={form.control}
        name="laidOn"
        label={t("breeding.form.laidOn")}
        isOptional={isOptional}
        maximumDate={today}
        onChange={updateExpectedHatch}
      />
      <TextField
        control={form.control}
        name="eggCount"
        label={t("breeding.form.eggCount")}
        inputMode="numeric"
      />
      <TextField
        control={form.control}
        name="fertileCount"
        label={t("breeding.form.fertileCount")}
        hint={t("breeding.form.fertileHint")}
        inputMode="numeric"
      />
    </>
  );
}

export function TemperatureField({ form }: StageFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { temperature } = useUnits();
  return (
    <TextField
      control={form.control}
      name="incubationTempC"
      label={t("breeding.form.temperature")}
      hint={t("breeding.form.temperatureHint")}
      unit={t(`common.units.${temperature}`)}
      inputMode="decimal"
    />
  );
}

/** The date, with the default and the guide's incubation time as one-tap choices. */
export function ExpectedHatchField({ form }: StageFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const [femaleId, laidOn, expectedHatch] = useWatch({
    control: form.control,
    name: ["femaleId", "laidOn", "expectedHatch"],
  });
  const female = useCollectionQuery(["animal"], findParent, femaleId);
  const guideDays = useSpeciesSummary(female?.speciesId)?.incubationDays;
  if (laidOn === null) return null;

  const defaultDate = getDefaultExpectedHatch(laidOn);
  const formatDays = (count: number): { duration: string } => ({ duration: t("common.days", { count }) });
  const options = [
    guideDays !== DEFAULT_INCUBATION_DAYS && {
      value: defaultDate,
      label: t("breeding.form.defaultTime", formatDays(DEFAULT_INCUBATION_DAYS)),
    },
    typeof guideDays === "number" && {
      value: addCalendarDays(laidOn, guideDays),
      label: t("breeding.form.guideTime", formatDays(guideDays)),
    },
  ].filter((option) => option !== false);

  function selectDate(date: CalendarDate | null): void {
    form.setValue("isExpectedHatchEdited", date !== defaultDate);
    form.setValue("expectedHatch", date, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Column gap="xs">
      <DateField
        control={form.control}
        name="expectedHatch"
        label={t("breeding.form.expectedHatch")}
        onChange={selectDate}
      />
      <ChipGroup
        accessibilityLabel={t("breeding.form.incubationTime")}
        options={options}
        value={expectedHatch}
        onChange={selectDate}
      />
    </Column>
  );
}

export function HatchFields({ form, isOptional }: StageFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isLiveBirth = useWatch({ control: form.control, name: "isLiveBirth" });
  return (
    <>
      <DateField
        control={form.control}
        name="hatchedOn"
        label={t(isLiveBirth ? "breeding.form.bornOn" : "breeding.form.hatchedOn")}
        isOptional={isOptional}
        maximumDate={today}
      />
      <TextField
        control={form.control}
        name="hatchlingCount"
        label={t(isLiveBirth ? "breeding.form.litterSize" : "breeding.form.hatchlingCount")}
        inputMode="numeric"
      />
    </>
  );
}
