import { countBy } from "es-toolkit/array/countBy";
import { maxBy } from "es-toolkit/array/maxBy";

import { i18n } from "@/i18n";

import { collapseWhitespace, isPlaceholder, normalizeKeyword } from "./cell-text";
import { type ColumnMapping, recognizeColumns } from "./columns";
import { HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, SheetError, type SheetRow } from "./read-rows";
import { findWeightUnit } from "./weight-cell";

export type Sheet = {
  /** One for each column. A column without a header is named by its position. */
  headers: string[];
  /** Null when the sheet has no header row. */
  headerRowNumber: number | null;
  rows: SheetRow[];
  recognizedMapping: ColumnMapping;
  /** The numbers of the rows with more cells than the table, whose values may be in the wrong columns. */
  misalignedRowNumbers: ReadonlySet<number>;
};

const UNIT_CELL_PATTERN = /^([-%#$€£]?|[cm]m|in|usd|eur|[dmy]+([-/.][dmy]+){2})$/;
const TOTAL_LABEL_PATTERN = /^((grand |sub)?totals?|sum|summe|gesamt)( animals| weight)?(:.*)?$/;

/** Several known headers rank above a name header alone, and that above any number of unknown ones. */
function scoreHeaderRow({ cells }: SheetRow): number {
  const fields = recognizeColumns(cells).filter(Boolean);
  if (fields.length > 1 || fields[0] === "name") return fields.length;
  const valueCount = cells.filter(Boolean).length;
  return valueCount / (valueCount + 1);
}

/** The row must have no name, or an animal that is named "Kilo" would pass for a unit. */
function isUnitRow({ cells }: SheetRow, headerRow: SheetRow): boolean {
  const mapping = recognizeColumns(headerRow.cells);
  return cells.every((cell, index) => {
    const keyword = normalizeKeyword(cell).replace(/^[([]|[)\]]$/g, "");
    if (mapping[index] === "name") return isPlaceholder(keyword);
    return UNIT_CELL_PATTERN.test(keyword) || (/^[a-z]+$/.test(keyword) && !!findWeightUnit(keyword));
  });
}

function isTotalRow({ cells }: SheetRow): boolean {
  const [label = "", ...values] = cells.filter(Boolean);
  return (
    TOTAL_LABEL_PATTERN.test(normalizeKeyword(label)) && values.every((value) => /^[$€£]?\d/.test(value))
  );
}

function findMisalignedRows(rows: readonly SheetRow[], headerRow: SheetRow): Set<number> {
  const frequencies = countBy(rows, (row) => row.cellCount);
  // Some programs end every row but the header with a delimiter.
  const hasTrailingDelimiters = frequencies[headerRow.cellCount + 1] === rows.length;
  const misalignedRows = rows.filter(
    (row) => (hasTrailingDelimiters ? row.cells.length : row.cellCount) > headerRow.cellCount,
  );
  return new Set(misalignedRows.map((row) => row.rowNumber));
}

/** Finds the table in `fileRows`, without its title, unit, total and repeated header rows. Throws a `SheetError`. */
export function createSheet(fileRows: readonly SheetRow[], hasHeader = true): Sheet {
  const headerRow = hasHeader ? maxBy(fileRows.slice(0, HEADER_SEARCH_ROW_COUNT), scoreHeaderRow) : undefined;
  const bodyRows = headerRow ? fileRows.slice(fileRows.indexOf(headerRow) + 1) : fileRows;
  const unitRow = headerRow && bodyRows[0] && isUnitRow(bodyRows[0], headerRow) ? bodyRows[0] : undefined;
  const isRepeatedHeader = ({ cells }: SheetRow): boolean =>
    cells.length === headerRow?.cells.length && cells.every((cell, index) => cell === headerRow.cells[index]);
  const rows = bodyRows.filter((row) => row !== unitRow && !isRepeatedHeader(row) && !isTotalRow(row));
  if (rows.length === 0) throw new SheetError("empty");
  if (rows.length > MAX_ROW_COUNT) throw new SheetError("tooManyRows");

  const columnCount = rows.reduce(
    (count, row) => Math.max(count, row.cells.length),
    headerRow?.cells.length ?? 0,
  );
  const headers = Array.from({ length: columnCount }, (_, index) => {
    const header = collapseWhitespace(headerRow?.cells[index] ?? "");
    const unit = findWeightUnit(unitRow?.cells[index] ?? "");
    if (!header) return i18n.t("importing.columns.unnamed", { position: index + 1 });
    return unit && !findWeightUnit(header) ? `${header} (${unit})` : header;
  });
  return {
    headers,
    headerRowNumber: headerRow?.rowNumber ?? null,
    rows,
    recognizedMapping: recognizeColumns(headers),
    misalignedRowNumbers: headerRow ? findMisalignedRows(rows, headerRow) : new Set(),
  };
}
