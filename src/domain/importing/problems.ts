import { i18n } from "@/i18n";

/** An `error` keeps the row out, a `warning` keeps one value out, and a `notice` explains a reading. */
export const PROBLEM_SEVERITIES = {
  misalignedRow: "error",
  missingName: "error",
  nameTooLong: "error",
  noteTooLong: "error",
  deletedListing: "error",
  ambiguousValue: "warning",
  invalidSex: "warning",
  invalidStatus: "warning",
  invalidDate: "warning",
  futureDate: "warning",
  incompleteDate: "warning",
  acquiredBeforeHatch: "warning",
  invalidWeight: "warning",
  groupQuantity: "warning",
  unknownSpecies: "notice",
  ambiguousSpecies: "notice",
  archivedListing: "notice",
  missingEnclosure: "notice",
} as const;

export type ProblemCode = keyof typeof PROBLEM_SEVERITIES;
export type Severity = (typeof PROBLEM_SEVERITIES)[ProblemCode];

/** `column` is the header, or null for a problem of the whole row. */
export type Problem = { code: ProblemCode; column: string | null; value: string };

export function hasSeverity(problem: Problem, severity: Severity): boolean {
  return PROBLEM_SEVERITIES[problem.code] === severity;
}

export function formatProblem({ code, value }: Problem): string {
  return i18n.t(`importing.problems.${code}`, { value });
}
