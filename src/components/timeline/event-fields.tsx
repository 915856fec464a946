import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/ui/form/date-field";
import { TextField } from "@/components/ui/form/text-field";
import { ITEM_EVENT_KINDS } from "@/domain/animals/form-rules";
import type { CareEventKind } from "@/domain/records";
import { useToday } from "@/hooks/database/use-today";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { useUnits } from "@/hooks/settings/use-units";
import type { EventForm } from "@/hooks/timeline/use-event-form";

import { EventKindField } from "./event-kind-field";

type EventFieldsProps = {
  control: EventForm["control"];
  /** The kinds to choose from; empty when the kind is fixed. */
  kindOptions: readonly CareEventKind[];
  referenceGrams: number | null;
  autoFocus?: boolean;
};

export function EventFields({
  control,
  kindOptions,
  referenceGrams,
  autoFocus,
}: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const units = useUnits();
  const { formatWeight } = useMeasurementFormat();
  const kind = useWatch({ control, name: "kind" });
  return (
    <>
      {kindOptions.length > 0 && <EventKindField control={control} kinds={kindOptions} />}
      {kind === "weight" && (
        <TextField
          control={control}
          name="value"
          label={t("animals.eventForm.weight")}
          hint={
            referenceGrams === null
              ? undefined
              : t("animals.eventForm.previousWeight", { weight: formatWeight(referenceGrams) })
          }
          unit={t(`common.units.${units.weight}`)}
          inputMode="decimal"
          isProminent
          autoFocus={autoFocus}
        />
      )}
      {kind === "note" && (
        <TextField
          control={control}
          name="text"
          label={t("animals.eventForm.note")}
          placeholder={t("animals.eventForm.notePlaceholder")}
          multiline
          autoFocus={autoFocus}
        />
      )}
      {ITEM_EVENT_KINDS.includes(kind) && (
        <TextField
          control={control}
          name="itemName"
          label={t(kind === "supplement" ? "animals.eventForm.supplement" : "animals.eventForm.food")}
          placeholder={t("animals.form.optional")}
        />
      )}
      <DateField control={control} name="date" label={t("animals.eventForm.date")} maximumDate={today} />
    </>
  );
}
