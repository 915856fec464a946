import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useFormState, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createClutchRule, type ClutchInput } from "@/domain/breeding/clutch-rules";
import {
  createPairingFields,
  getDefaultExpectedHatch,
  type ClutchFields,
  type RecordedStage,
} from "@/domain/breeding/clutch-state";
import type { CalendarDate, Clutch } from "@/domain/records";
import { convertFromCelsius, type TemperatureUnit } from "@/domain/units";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import { useUnits } from "@/hooks/settings/use-units";
import type { FormSubmissionOptions } from "@/hooks/ui/use-form-submission";
import { useShowToast } from "@/hooks/ui/use-toast";
import { createClutch, updateClutch } from "@/state/breeding/clutch-writes";
import { pickChangedFields } from "@/utils/changed-fields";
import { DECIMAL_SEPARATOR, formatNumberInput } from "@/utils/format-number";

import { openClutch } from "./clutch-navigation";

export type ClutchFormHandle = UseFormReturn<ClutchInput, unknown, ClutchFields>;

const STAGE_FIELD_NAMES: Record<RecordedStage, string[]> = {
  laid: ["laidOn", "eggCount", "fertileCount", "expectedHatch"],
  incubating: ["incubationTempC", "expectedHatch"],
  hatched: ["hatchedOn", "hatchlingCount"],
} satisfies Record<RecordedStage, (keyof ClutchFields)[]>;

type ClutchForm = FormSubmissionOptions<ClutchInput, ClutchFields>;

function formatClutchInput(clutch: ClutchFields, temperatureUnit: TemperatureUnit): ClutchInput {
  const { incubationTempC } = clutch;
  return {
    ...clutch,
    eggCount: String(clutch.eggCount ?? ""),
    fertileCount: String(clutch.fertileCount ?? ""),
    hatchlingCount: String(clutch.hatchlingCount ?? ""),
    incubationTempC:
      incubationTempC === null
        ? ""
        : formatNumberInput(convertFromCelsius(incubationTempC, temperatureUnit), 1),
  };
}

/** Sets the date of `stage` to `today` when the clutch has not reached that stage. */
function prefillStage(
  clutch: ClutchFields,
  stage: RecordedStage | undefined,
  today: CalendarDate,
): ClutchFields {
  if (stage === "laid" && clutch.laidOn === null) {
    return { ...clutch, laidOn: today, expectedHatch: getDefaultExpectedHatch(today) };
  }
  return stage === "hatched" ? { ...clutch, hatchedOn: clutch.hatchedOn ?? today } : clutch;
}

/** `initialFields` is `clutch` as it was when the form opened, so that a save can write only what changed. */
function useClutchForm(
  clutch: ClutchFields,
  stage?: RecordedStage,
): { form: ClutchFormHandle; initialFields: ClutchFields } {
  const today = useToday();
  const temperatureUnit = useUnits().temperature;
  const [initialFields] = useState(clutch);
  const form = useForm({
    resolver: zodResolver(
      createClutchRule({
        today,
        stage,
        temperatureUnit,
        decimalSeparator: DECIMAL_SEPARATOR,
        currentTempC: initialFields.incubationTempC,
      }),
    ),
    defaultValues: formatClutchInput(prefillStage(initialFields, stage, today), temperatureUnit),
  });
  return { form, initialFields };
}

/** Starts a clutch, with the pairing of `previous` when that is given. */
export function usePairingForm(previous: ClutchFields | undefined): ClutchForm {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const today = useToday();
  const showToast = useShowToast();
  const { form } = useClutchForm(createPairingFields(previous ?? { femaleId: "", matedOn: today }));

  function savePairing(fields: ClutchFields): void {
    const { id } = createClutch(store, fields);
    showToast({
      message: t("breeding.toast.created"),
      action: { label: t("common.open"), onPress: () => openClutch(id) },
    });
  }

  return { form, onSave: savePairing };
}

/** `visibleStage` is undefined while the form shows every field. */
export function useEditClutchForm(
  clutch: Clutch,
  stage: RecordedStage | undefined,
): ClutchForm & { initialFields: ClutchFields; visibleStage: RecordedStage | undefined } {
  const store = useCollectionStore();
  const { form, initialFields } = useClutchForm(clutch, stage);
  const { errors } = useFormState({ control: form.control });

  // A change can invalidate a field of another stage. The form then expands, so that the error is visible.
  const [visibleStage, setVisibleStage] = useState(stage);
  if (visibleStage && Object.keys(errors).some((name) => !STAGE_FIELD_NAMES[visibleStage].includes(name))) {
    setVisibleStage(undefined);
  }

  return {
    form,
    onSave: (fields) => void updateClutch(store, clutch.id, pickChangedFields(initialFields, fields)),
    initialFields,
    visibleStage,
  };
}
