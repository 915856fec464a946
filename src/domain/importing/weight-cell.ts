import { round } from "es-toolkit/math/round";

import { MAX_WEIGHT_GRAMS } from "../care/weights";
import { DECIMAL_SEPARATORS, parseDecimal, type DecimalSeparator } from "../decimal-input";
import { convertToGrams } from "../units";
import { indexSpellings, normalizeKeyword } from "./cell-text";
import type { Readings } from "./conventions";

export const SHEET_WEIGHT_UNITS = ["g", "kg", "mg", "oz", "lb"] as const;
export type SheetWeightUnit = (typeof SHEET_WEIGHT_UNITS)[number];

const GRAMS_PER_UNIT: Record<SheetWeightUnit, number> = {
  g: 1,
  kg: 1000,
  mg: 0.001,
  oz: convertToGrams(1, "oz"),
  lb: convertToGrams(16, "oz"),
};
const UNITS_BY_SPELLING = indexSpellings<SheetWeightUnit>({
  g: "g, gr, gm, gms, gram, grams, gramm, grammes",
  kg: "kg, kgs, kilo, kilos, kilogram, kilograms",
  mg: "mg, milligrams",
  oz: "oz, ounce, ounces",
  lb: "lb, lbs, pound, pounds",
});

const THOUSANDS_SPACE_PATTERN = /(\d)[ '’](?=\d{3}(?!\d))/g;
const WEIGHT_PATTERN = /^([\d.,]+)(?:e([+-]\d\d))? ?([a-z]*)$/;
const POUNDS_AND_OUNCES_PATTERN = /^(\d+) ?(?:lbs?|pounds?)[., ]*(\d\d?(?:\.\d\d?)?) ?(?:oz|ounces?)$/;

/** Returns the unit that a header or a cell names, such as "Weight (kg)" or "52g". */
export function findWeightUnit(text: string): SheetWeightUnit | undefined {
  const words = normalizeKeyword(text.replace(/([a-z]{2})([A-Z])/g, "$1 $2")).match(/[a-z]+/g) ?? [];
  return words.map((word) => UNITS_BY_SPELLING.get(word)).find(Boolean);
}

/** Returns false when `numberText` shows the other separator: "52,5" does, and "1,250" does not. */
function allowsSeparator(numberText: string, separator: DecimalSeparator): boolean {
  const otherSeparator = separator === "." ? "," : ".";
  const [integerPart = "", ...fractionParts] = numberText.split(separator);
  const [firstGroup = "", ...groups] = integerPart.split(otherSeparator);
  const isGrouped = /^[1-9]\d{0,2}$/.test(firstGroup) && groups.every((group) => group.length === 3);
  return (
    fractionParts.length < 2 && !fractionParts[0]?.includes(otherSeparator) && (!groups.length || isGrouped)
  );
}

function parseGrams(text: string, separator: DecimalSeparator, defaultUnit: SheetWeightUnit): number | null {
  const [, pounds, ounces] = POUNDS_AND_OUNCES_PATTERN.exec(text) ?? [];
  if (pounds) return Number(pounds) * GRAMS_PER_UNIT.lb + Number(ounces) * GRAMS_PER_UNIT.oz;

  const [, numberText, exponent, unitText] = WEIGHT_PATTERN.exec(text) ?? [];
  const unit = unitText ? UNITS_BY_SPELLING.get(unitText) : defaultUnit;
  if (!numberText || !unit || !allowsSeparator(numberText, separator)) return null;
  // The mantissa of "1.323E+03" has no thousands separator.
  const value = exponent
    ? Number(`${numberText.replace(separator, ".")}e${exponent}`)
    : parseDecimal(numberText, separator);
  const isMantissaGrouped = exponent && numberText.includes(separator === "." ? "," : ".");
  return value === null || isMantissaGrouped ? null : value * GRAMS_PER_UNIT[unit];
}

/** Returns the grams that `cell` stands for with each decimal separator, where they are in range. */
export function listWeightReadings(
  cell: string,
  defaultUnit: SheetWeightUnit,
): Readings<DecimalSeparator, number> {
  const text = normalizeKeyword(cell).replace(THOUSANDS_SPACE_PATTERN, "$1");
  const readings: Readings<DecimalSeparator, number> = {};
  for (const separator of DECIMAL_SEPARATORS) {
    const grams = round(parseGrams(text, separator, defaultUnit) ?? 0, 3);
    if (grams > 0 && grams < MAX_WEIGHT_GRAMS) readings[separator] = grams;
  }
  return readings;
}
