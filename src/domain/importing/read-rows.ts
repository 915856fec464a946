import { dropRightWhile } from "es-toolkit/array/dropRightWhile";
import { maxBy } from "es-toolkit/array/maxBy";
import { escapeRegExp } from "es-toolkit/string/escapeRegExp";
import Papa from "papaparse";

import { i18n } from "@/i18n";
import type { importing } from "@/i18n/locales/en/importing";

import { cleanText } from "../clean-text";
import { cleanCell } from "./cell-text";
import { recognizeColumns } from "./columns";

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
/** Empty rows included: Excel can save all of its rows as bare delimiters. */
const MAX_ROW_NUMBER = 1_048_577;
const MAX_COLUMN_COUNT = 256;
/** The header is among this many non-empty rows at the start of a file. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const DELIMITERS = [",", ";", "\t", "|"];
const DELIMITER_SAMPLE_LENGTH = 20_000;
/** Excel's line that declares the delimiter, and the code fence around text that was copied from a chat. */
const MARKUP_PATTERN = /^(sep=.?|```\w*)$/i;

/** `cells` has no trailing empty cells, and `cellCount` includes them. `rowNumber` starts at 1. */
export type SheetRow = { rowNumber: number; cells: string[]; cellCount: number };

/** A refusal of the whole file. Its message is written for the keeper. */
export class SheetError extends Error {
  constructor(
    readonly code: keyof typeof importing.fileErrors,
    readonly rowNumber?: number,
  ) {
    super(i18n.t(`importing.fileErrors.${code}.message`, { rowNumber: rowNumber ?? "" }));
  }
}

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new SheetError("tooLarge");
}

function decodeBytes(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new SheetError("notUtf8");
  }
}

function countKnownHeaders(cells: readonly string[]): number {
  return recognizeColumns(cells.slice(0, MAX_COLUMN_COUNT)).filter(Boolean).length;
}

/** Papa Parse picks the delimiter with the most even rows, which a title row or decimal commas defeat. */
function findDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: "\n", skipEmptyLines: "greedy" });
    const rows = data.slice(0, HEADER_SEARCH_ROW_COUNT).filter((cells) => cells.length > 1);
    return { delimiter, score: Math.max(0, ...rows.map(countKnownHeaders)) };
  });
  const bestCandidate = maxBy(candidates, (candidate) => candidate.score);
  return bestCandidate?.score ? bestCandidate.delimiter : undefined;
}

/** Papa Parse reads a quoted cell only when its quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCellPattern = new RegExp(`(^|${escapeRegExp(delimiter)}) *("[^"]*(?:""[^"]*)*")`, "gm");
  return text.replace(quotedCellPattern, "$1$2");
}

/** Returns the non-empty rows of a CSV or TSV file, or throws a `SheetError`. */
export function readRows(bytes: Uint8Array): SheetRow[] {
  checkFileSize(bytes.length);
  const text = cleanText(decodeBytes(bytes)).normalize("NFC").replace(/\r\n?/g, "\n");
  const delimiter = /^"?sep=(.)/i.exec(text)?.[1] ?? findDelimiter(text);
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter ?? ","), {
    delimiter,
    delimitersToGuess: DELIMITERS,
    newline: "\n",
    step({ data, errors }) {
      rowNumber += 1;
      if (rowNumber > MAX_ROW_NUMBER) throw new SheetError("tooManyRows");
      if (errors.some((error) => error.type === "Quotes")) throw new SheetError("unclosedQuote", rowNumber);
      const cells = dropRightWhile(data, (cell) => cell.trim() === "");
      if (cells.length === 0 || (cells.length === 1 && MARKUP_PATTERN.test(cells[0]!))) return;
      if (cells.length > MAX_COLUMN_COUNT) throw new SheetError("tooManyColumns", rowNumber);
      if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw new SheetError("tooManyRows");
      rows.push({ rowNumber, cells: cells.map(cleanCell), cellCount: data.length });
    },
  });
  if (rows.length === 0) throw new SheetError("empty");
  return rows;
}
