import { round } from "es-toolkit/math/round";
import { z } from "zod";

import { i18n } from "@/i18n";

import type { DecimalSeparator } from "../decimal-input";
import {
  createIntegerRule,
  createMeasurementRule,
  createOptionalRule,
  createPastDateRule,
  dateRule,
  ignoredTextRule,
} from "../input-rules";
import type { CalendarDate } from "../records";
import { convertFromCelsius, convertToCelsius, type TemperatureUnit } from "../units";
import type { ClutchFields, RecordedStage } from "./clutch-state";
import { MAX_LITTER_SIZE } from "./young";

/** Large enough for a toad's spawn. */
const MAX_EGG_COUNT = 50_000;
/** The range covers newt eggs in cold water and the warmest reptile incubators. */
const MIN_TEMPERATURE_C = 4;
const MAX_TEMPERATURE_C = 40;

type NumericField = "eggCount" | "fertileCount" | "incubationTempC" | "hatchlingCount";
export type ClutchInput = Omit<ClutchFields, NumericField> & Record<NumericField, string>;

type ClutchRuleOptions = {
  today: CalendarDate;
  temperatureUnit: TemperatureUnit;
  decimalSeparator: DecimalSeparator;
  /** The stored temperature. Displayed with one decimal, it parses back without rounding drift. */
  currentTempC: number | null;
  /** The stage that the form records, whose fields are then required. */
  stage?: RecordedStage;
};

type FieldErrors = Partial<Record<keyof ClutchFields, string>>;

function createTemperatureRule({
  temperatureUnit: unit,
  decimalSeparator,
  currentTempC,
}: ClutchRuleOptions): z.ZodType<number, string> {
  const getDisplayValue = (celsius: number): number => round(convertFromCelsius(celsius, unit), 1);
  return createMeasurementRule({
    decimalSeparator,
    convert: (degrees) =>
      currentTempC !== null && degrees === getDisplayValue(currentTempC)
        ? currentTempC
        : round(convertToCelsius(degrees, unit), 2),
    isInRange: (celsius) => celsius >= MIN_TEMPERATURE_C && celsius <= MAX_TEMPERATURE_C,
    message: i18n.t("breeding.errors.temperatureRange", {
      minimum: getDisplayValue(MIN_TEMPERATURE_C),
      maximum: getDisplayValue(MAX_TEMPERATURE_C),
      unit: i18n.t(`common.units.${unit}`),
    }),
  });
}

/** A value of a later stage requires the values of every earlier stage. */
function findMissingFields(clutch: ClutchFields, stage: RecordedStage | undefined): FieldErrors {
  const needsHatch = stage === "hatched" || clutch.hatchedOn !== null || clutch.hatchlingCount !== null;
  const needsTemperature = !clutch.isLiveBirth && (needsHatch || stage === "incubating");
  const eggValues = [clutch.laidOn, clutch.eggCount, clutch.fertileCount, clutch.incubationTempC];
  const needsEggs = needsTemperature || eggValues.some((value) => value !== null);

  const errors: FieldErrors = {};
  if (needsEggs && clutch.laidOn === null) errors.laidOn = i18n.t("validation.dateRequired");
  if (needsEggs && clutch.eggCount === null) errors.eggCount = i18n.t("breeding.errors.eggCountRequired");
  if (needsTemperature && clutch.incubationTempC === null) {
    errors.incubationTempC = i18n.t("breeding.errors.temperatureRequired");
  }
  if (needsHatch && clutch.hatchedOn === null) errors.hatchedOn = i18n.t("validation.dateRequired");
  if (needsHatch && clutch.isLiveBirth && clutch.hatchlingCount === null) {
    errors.hatchlingCount = i18n.t("breeding.errors.litterSizeRequired");
  }
  return errors;
}

function findExcessCounts({ eggCount, fertileCount, hatchlingCount }: ClutchFields): FieldErrors {
  if (eggCount === null) return {};
  const message = i18n.t("breeding.errors.aboveEggCount", { count: eggCount });
  const errors: FieldErrors = {};
  if ((fertileCount ?? 0) > eggCount) errors.fertileCount = message;
  if ((hatchlingCount ?? 0) > eggCount) errors.hatchlingCount = message;
  return errors;
}

function findUnorderedDates(clutch: ClutchFields): FieldErrors {
  const errors: FieldErrors = {};
  for (const field of ["laidOn", "expectedHatch", "hatchedOn"] as const) {
    const date = clutch[field];
    if (date === null) continue;
    if (clutch.laidOn !== null && date < clutch.laidOn)
      errors[field] = i18n.t("breeding.errors.beforeLaying");
    else if (date < clutch.matedOn) errors[field] = i18n.t("breeding.errors.beforeMating");
  }
  return errors;
}

/** Parses a clutch form. A live birth ignores the egg fields, which its form does not show. */
export function createClutchRule(options: ClutchRuleOptions): z.ZodType<ClutchFields, ClutchInput> {
  const pastDateRule = createPastDateRule(options.today);
  const eggClutchRule = z.object({
    isLiveBirth: z.literal(false),
    femaleId: z.string().min(1, i18n.t("breeding.errors.femaleRequired")),
    maleId: z.string().nullable(),
    matedOn: pastDateRule,
    laidOn: pastDateRule.nullable(),
    eggCount: createOptionalRule(createIntegerRule(1, MAX_EGG_COUNT)),
    fertileCount: createOptionalRule(createIntegerRule(0, MAX_EGG_COUNT)),
    incubationTempC: createOptionalRule(createTemperatureRule(options)),
    expectedHatch: dateRule.nullable(),
    isExpectedHatchEdited: z.boolean(),
    hatchedOn: pastDateRule.nullable(),
    hatchlingCount: createOptionalRule(createIntegerRule(1, MAX_EGG_COUNT)),
  });

  const ignoredDateRule = z
    .string()
    .nullable()
    .transform(() => null);
  const liveBirthRule = eggClutchRule.extend({
    isLiveBirth: z.literal(true),
    laidOn: ignoredDateRule,
    eggCount: ignoredTextRule,
    fertileCount: ignoredTextRule,
    incubationTempC: ignoredTextRule,
    expectedHatch: ignoredDateRule,
    hatchlingCount: createOptionalRule(createIntegerRule(1, MAX_LITTER_SIZE)),
  });

  return z
    .discriminatedUnion("isLiveBirth", [eggClutchRule, liveBirthRule])
    .superRefine((clutch, context) => {
      // A field that failed to parse still holds its text, which the checks below cannot compare.
      if (context.issues.length > 0) return;
      const errors = {
        ...findMissingFields(clutch, options.stage),
        ...findExcessCounts(clutch),
        ...findUnorderedDates(clutch),
      };
      for (const [field, message] of Object.entries(errors)) {
        context.addIssue({ code: "custom", path: [field], message });
      }
    });
}
