import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { mapValues } from "es-toolkit/object";
import { z } from "zod";

import { toCalendarDate } from "@/domain/calendar-date";
import { DECIMAL_SEPARATORS } from "@/domain/decimal-input";
import { DATE_ORDERS } from "@/domain/importing/date-cell";
import { parseAnimals, type SheetAnimal } from "@/domain/importing/parse-animals";
import { formatProblem, PROBLEM_SEVERITIES } from "@/domain/importing/problems";
import { checkFileSize, readRows, SheetError } from "@/domain/importing/read-rows";
import { createSheet } from "@/domain/importing/sheet";
import { listOpenQuestions, type Answers } from "@/domain/importing/sheet-conventions";
import { createSpeciesFinder } from "@/domain/importing/species-names";
import { SHEET_WEIGHT_UNITS } from "@/domain/importing/weight-cell";

import { loadContentSummaries } from "../content/load-content-summaries";

const USAGE =
  "Usage: npm run import:preview -- FILE [--date-order dmy|mdy|ymd] [--decimal-separator .|,] [--weight-unit g|kg|mg|oz|lb]";
const OPTION_NAMES = {
  dateOrder: "date-order",
  decimalSeparator: "decimal-separator",
  weightUnit: "weight-unit",
} as const;

const answersRule = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional(),
  weightUnit: z.enum(SHEET_WEIGHT_UNITS).optional(),
});

type Finding = { row: number | null; column: string | null; code: string; message: string };
/** `notices` explain a reading and need no correction. */
type Report = { animals: SheetAnimal[]; validationErrors: Finding[]; notices: Finding[] };

function createReport(filePath: string, answers: Answers): Report {
  checkFileSize(statSync(filePath).size);
  const sheet = createSheet(readRows(readFileSync(filePath)));
  const { rows, questions } = parseAnimals(sheet, {
    mapping: sheet.recognizedMapping,
    answers,
    today: toCalendarDate(new Date()),
    preferredWeightUnit: "g",
    findSpecies: createSpeciesFinder(loadContentSummaries()),
    hasGuides: true,
  });
  const report: Report = {
    animals: rows.flatMap((row) => row.animal ?? []),
    validationErrors: [],
    notices: [],
  };

  for (const name of listOpenQuestions(questions, answers)) {
    const choices = questions[name]?.options.map(
      ({ convention, value }) => `--${OPTION_NAMES[name]} ${convention} for ${value}`,
    );
    const message = `"${questions[name]?.text}" is ambiguous. Pass ${choices?.join(" or ")}.`;
    report.validationErrors.push({ row: null, column: null, code: name, message });
  }
  for (const { rowNumber, problems } of rows) {
    for (const problem of problems) {
      const { code, column } = problem;
      const findings = PROBLEM_SEVERITIES[code] === "notice" ? report.notices : report.validationErrors;
      findings.push({ row: rowNumber, column, code, message: formatProblem(problem) });
    }
  }
  return report;
}

function createFailureReport(error: unknown): Report {
  const { code, rowNumber = null } =
    error instanceof SheetError ? error : { code: "failed", rowNumber: null };
  const message = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
  return { animals: [], validationErrors: [{ row: rowNumber, column: null, code, message }], notices: [] };
}

function runCommand(): Report {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.values(OPTION_NAMES).map((name) => [name, { type: "string" as const }]),
    ),
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const answers = answersRule.parse(mapValues(OPTION_NAMES, (name) => values[name]));
  // npm runs a script in the package's directory, and INIT_CWD is where it was called.
  return createReport(resolve(process.env.INIT_CWD ?? "", positionals[0]!), answers);
}

try {
  console.log(JSON.stringify(runCommand(), null, 2));
} catch (error) {
  console.log(JSON.stringify(createFailureReport(error), null, 2));
  process.exitCode = 1;
}
