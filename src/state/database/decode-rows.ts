import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/**
 * Converts the result of a query's `values` to the objects that its `all` returns. `all` inspects the
 * class of each column again for every value, which dominates a large read.
 */
export function decodeRows(columns: Record<string, SQLiteColumn>, valueRows: unknown[][]): object[] {
  const columnEntries = Object.entries(columns);
  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    columnEntries.forEach(([name, column], index) => {
      row[name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row;
  });
}
