import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { mapValues } from "es-toolkit";

/** Returns the `set` of an upsert that overwrites every column of `table` with the proposed row. */
export function buildOverwriteSet(table: PgTable): Record<string, SQL> {
  return mapValues(getTableColumns(table), (column) => sql`excluded.${sql.identifier(column.name)}`);
}
