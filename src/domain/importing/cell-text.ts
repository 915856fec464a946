import { deburr } from "es-toolkit/string/deburr";

/** The apostrophe that Scute's export puts before text that a spreadsheet would evaluate. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@\t\n])/;
const PLACEHOLDER_PATTERN = /^([-–—?]*|n\/?a|none|null|unknown|unk|tbd)$/;

export function cleanCell(cell: string): string {
  return cell.trim().replace(FORMULA_ESCAPE_PATTERN, "").trim();
}

/** Replaces each run of whitespace and control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, " ").trim();
}

/** Returns `text` in lower case, without diacritics, full-width forms or a final period. */
export function normalizeKeyword(text: string): string {
  const isAscii = /^[ -~]*$/.test(text);
  return (isAscii ? text : deburr(text.normalize("NFKC"))).toLowerCase().replace(/\.$/, "");
}

/** Returns true for text that stands for a missing value, such as "n/a" or "?". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(normalizeKeyword(text));
}

/** Indexes a table of spellings, where each value has its spellings separated by a comma and a space. */
export function indexSpellings<Value extends string>(table: Record<Value, string>): Map<string, Value> {
  return new Map(
    (Object.keys(table) as Value[]).flatMap((value) =>
      table[value].split(", ").map((spelling) => [spelling, value] as const),
    ),
  );
}
