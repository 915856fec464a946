import { round } from "es-toolkit/math/round";
import { z } from "zod";

import { i18n } from "@/i18n";

import { getDisplayWeight, MAX_WEIGHT_GRAMS } from "./care/weights";
import { cleanText } from "./clean-text";
import { parseDecimal, type DecimalSeparator } from "./decimal-input";
import type { CalendarDate } from "./records";
import {
  convertFromCentimeters,
  convertFromGrams,
  convertToCentimeters,
  convertToGrams,
  type LengthUnit,
  type WeightUnit,
} from "./units";

// Each rule parses the text of a form field into its stored value.

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 5000;

const MAX_DIMENSION_CM = 1000;

export function createTextRule(maxLength: number): z.ZodString {
  return z.string().overwrite(cleanText).trim().max(maxLength, i18n.t("validation.tooLong", { maxLength }));
}

export const nameRule = createTextRule(MAX_NAME_LENGTH).min(1, i18n.t("validation.nameRequired"));
/** Parses blank text to null. */
export const optionalNameRule = createTextRule(MAX_NAME_LENGTH).transform((text) => text || null);
export const noteRule = createTextRule(MAX_NOTE_LENGTH).min(1, i18n.t("validation.noteRequired"));
/** For a field that the form hides: parses any text to null. */
export const ignoredTextRule = z.string().transform(() => null);

export const dateRule = z.iso.date(i18n.t("validation.dateRequired"));

export function createPastDateRule(today: CalendarDate): z.ZodType<CalendarDate, CalendarDate> {
  return dateRule.refine((date) => date <= today, i18n.t("validation.dateInFuture"));
}

export function createIntegerRule(minimum: number, maximum: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum,
      i18n.t("validation.integerRange", { minimum, maximum }),
    )
    .transform(Number);
}

/** Parses blank text to null, and any other text with `rule`. */
export function createOptionalRule<Value>(rule: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(rule.nullable());
}

type MeasurementRuleOptions = {
  decimalSeparator: DecimalSeparator;
  /** Converts the typed number to the stored unit. */
  convert: (typedValue: number) => number;
  isInRange: (storedValue: number) => boolean;
  message: string;
};

/** Parses a decimal number, converts it, and checks the range in the stored unit. */
export function createMeasurementRule({
  decimalSeparator,
  convert,
  isInRange,
  message,
}: MeasurementRuleOptions): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const typedValue = parseDecimal(text, decimalSeparator);
    const storedValue = typedValue === null ? null : convert(typedValue);
    if (storedValue !== null && isInRange(storedValue)) return storedValue;
    context.addIssue(message);
    return z.NEVER;
  });
}

/** Parses to grams. The displayed form of `currentGrams` parses back to `currentGrams`, without rounding drift. */
export function createWeightRule(
  unit: WeightUnit,
  decimalSeparator: DecimalSeparator,
  currentGrams: number | null = null,
): z.ZodType<number, string> {
  const maximum = Math.floor(convertFromGrams(MAX_WEIGHT_GRAMS, unit));
  return createMeasurementRule({
    decimalSeparator,
    convert: (weight) =>
      currentGrams !== null && weight === getDisplayWeight(currentGrams, unit)
        ? currentGrams
        : round(convertToGrams(weight, unit), 3),
    isInRange: (grams) => grams > 0 && grams < MAX_WEIGHT_GRAMS,
    message: i18n.t("validation.weightRange", { maximum, unit }),
  });
}

/** Parses to centimeters. `currentCm`, displayed with one decimal, parses back to `currentCm`. */
export function createDimensionRule(
  unit: LengthUnit,
  decimalSeparator: DecimalSeparator,
  currentCm: number | null = null,
): z.ZodType<number, string> {
  const maximum = round(convertFromCentimeters(MAX_DIMENSION_CM, unit), 1);
  return createMeasurementRule({
    decimalSeparator,
    convert: (length) =>
      currentCm !== null && length === round(convertFromCentimeters(currentCm, unit), 1)
        ? currentCm
        : round(convertToCentimeters(length, unit), 2),
    isInRange: (centimeters) => centimeters > 0 && centimeters <= MAX_DIMENSION_CM,
    message: i18n.t("validation.dimensionRange", { maximum, unit }),
  });
}
