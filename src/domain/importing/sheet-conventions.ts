import { uniq } from "es-toolkit/array/uniq";

import { DECIMAL_SEPARATORS, type DecimalSeparator } from "../decimal-input";
import { MAX_NAME_LENGTH } from "../input-rules";
import type { CalendarDate } from "../records";
import type { WeightUnit } from "../units";
import { collapseWhitespace } from "./cell-text";
import type { ColumnMapping, ImportField } from "./columns";
import { resolveConvention, type Ambiguity } from "./conventions";
import { DATE_ORDERS, listDateReadings, type DateOrder, type PartialDate } from "./date-cell";
import { parseSexCounts } from "./keyword-cells";
import type { Sheet } from "./sheet";
import { findWeightUnit, listWeightReadings, type SheetWeightUnit } from "./weight-cell";

export type Answers = {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  weightUnit?: SheetWeightUnit;
};

/** What the file leaves open, each with one of its cells as the example. An answered question stays. */
export type Questions = {
  dateOrder: Ambiguity<DateOrder, PartialDate> | null;
  decimalSeparator: Ambiguity<DecimalSeparator, number> | null;
  weightUnit: Ambiguity<SheetWeightUnit, string> | null;
};

export type ConventionOptions = {
  mapping: ColumnMapping;
  answers: Answers;
  today: CalendarDate;
  preferredWeightUnit: WeightUnit;
};

/** Each read function returns null for an invalid cell, and undefined for one that needs an answer. */
export type SheetConventions = {
  questions: Questions;
  usesSexCounts: boolean;
  readDate: (text: string) => PartialDate | null | undefined;
  readWeight: (text: string) => number | null | undefined;
};

const DATE_FIELDS = ["hatchDate", "acquiredOn", "statusChangedOn"] as const;

export function listOpenQuestions(questions: Questions, answers: Answers): (keyof Questions)[] {
  return (Object.keys(questions) as (keyof Questions)[]).filter((name) => questions[name] && !answers[name]);
}

function isBareNumber(text: string): boolean {
  return !findWeightUnit(text) && Object.keys(listWeightReadings(text, "g")).length > 0;
}

/** A number without a unit is in grams, unless the keeper or another cell uses a different unit. */
function findUnitAmbiguity(texts: string[], preferredUnit: WeightUnit): Questions["weightUnit"] {
  const units = uniq<SheetWeightUnit>([
    "g",
    preferredUnit,
    ...texts.flatMap((text) => findWeightUnit(text) ?? []),
  ]);
  const text = units.length > 1 ? texts.find(isBareNumber) : undefined;
  return text
    ? { text, options: units.map((unit) => ({ convention: unit, value: `${text} ${unit}` })) }
    : null;
}

/** Reads whole columns, because one cell such as "23/11/2024" or "52,5" determines how to read the others. */
export function findSheetConventions(
  sheet: Sheet,
  { mapping, answers, today, preferredWeightUnit }: ConventionOptions,
): SheetConventions {
  const rows = sheet.rows.filter((row) => !sheet.misalignedRowNumbers.has(row.rowNumber));
  function listTexts(field: ImportField): string[] {
    const columnIndex = mapping.indexOf(field);
    return uniq(rows.map((row) => row.cells[columnIndex] ?? ""))
      .map(collapseWhitespace)
      .filter((text) => text.length <= MAX_NAME_LENGTH);
  }

  const dates = resolveConvention({
    texts: DATE_FIELDS.flatMap(listTexts),
    conventions: DATE_ORDERS,
    listReadings: (text) => listDateReadings(text, today),
    answer: answers.dateOrder,
  });

  const weightTexts = listTexts("weight");
  const headerUnit = findWeightUnit(sheet.headers[mapping.indexOf("weight")] ?? "");
  const unitAmbiguity = headerUnit ? null : findUnitAmbiguity(weightTexts, preferredWeightUnit);
  const defaultUnit = unitAmbiguity ? answers.weightUnit : (headerUnit ?? "g");
  const weights = resolveConvention({
    texts: weightTexts,
    conventions: DECIMAL_SEPARATORS,
    listReadings: (text) => listWeightReadings(text, defaultUnit ?? "g"),
    answer: answers.decimalSeparator,
  });

  return {
    questions: { dateOrder: dates.ambiguity, weightUnit: unitAmbiguity, decimalSeparator: weights.ambiguity },
    usesSexCounts: listTexts("sex").some(parseSexCounts),
    readDate: dates.readValue,
    readWeight: (text) => (!defaultUnit && isBareNumber(text) ? undefined : weights.readValue(text)),
  };
}
