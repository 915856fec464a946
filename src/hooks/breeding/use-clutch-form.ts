import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { type ClutchInput, createClutchRule } from "@/domain/breeding/clutch-rules";
import {
  type ClutchFields,
  type RecordedStage,
  getDefaultExpectedHatch,
} from "@/domain/breeding/clutch-state";
import type { CalendarDate } from "@/domain/records";
import { convertFromCelsius, type TemperatureUnit } from "@/domain/units";
import { useToday } from "@/hooks/database/use-today";
import { useUnits } from "@/hooks/settings/use-units";
import { DECIMAL_SEPARATOR, formatNumberInput } from "@/utils/format-number";

export type ClutchFormHandle = UseFormReturn<ClutchInput, unknown, ClutchFields>;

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
export function useClutchForm(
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
