import { OperatorError } from "../operator-error.ts";

export interface ContentIssue {
  /** Path relative to the content directory. */
  file: string;
  field: string;
  rule: string;
  message: string;
}

function formatContentIssue({ file, field, rule, message }: ContentIssue): string {
  return `${file}: ${field ? `${field}: ` : ""}${message} [${rule}]`;
}

/** Throws an `OperatorError` that lists `issues`, unless there are none. */
export function assertNoIssues(issues: ContentIssue[]): void {
  if (issues.length === 0) return;
  throw new OperatorError([...issues.map(formatContentIssue), `Content errors: ${issues.length}`].join("\n"));
}
