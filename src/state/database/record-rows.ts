import { count, eq, getTableColumns, type Placeholder, type SQL, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { chunk } from "es-toolkit/array/chunk";
import { mapValues } from "es-toolkit/object/mapValues";

import type { RecordType } from "@/domain/records";

import type { CollectionStore } from "./collection-store";
import { decodeRows } from "./decode-rows";
import { definePreparedQuery } from "./prepared-query";
import { RECORD_TABLES, type RecordRow, type RecordTable } from "./record-tables";

const UPSERT_BATCH_SIZE = 1000;

const ROW_QUERIES = mapValues(RECORD_TABLES, (table: RecordTable) =>
  definePreparedQuery((database) =>
    database
      .select()
      .from(table)
      .where(eq(table.id, sql.placeholder("id")))
      .prepare(),
  ),
);

/** `rows` is a JSON array of rows, each an array in column order, so one statement serves any row count. */
const UPSERT_QUERIES = mapValues(RECORD_TABLES, (table: RecordTable) =>
  definePreparedQuery((database) => {
    const columns = getTableColumns(table);
    const values = sql.raw(
      Object.keys(columns)
        .map((_, index) => `value ->> ${index}`)
        .join(", "),
    );
    const set = Object.fromEntries(
      Object.entries(columns)
        .filter(([name]) => name !== "id")
        .map(([name, column]) => [name, sql.raw(`excluded."${column.name}"`)]),
    );
    // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
    return database
      .insert(table)
      .select(sql`SELECT ${values} FROM json_each(${sql.placeholder("rows")}) WHERE true`)
      .onConflictDoUpdate({ target: table.id, set })
      .prepare();
  }),
);

/** `ids` is a JSON array, so one statement serves any id count. */
const ROWS_BY_ID_QUERIES = mapValues(RECORD_TABLES, (table: RecordTable) =>
  definePreparedQuery((database) =>
    database
      .select()
      .from(table)
      .where(matchIds(table, sql.placeholder("ids")))
      .prepare(),
  ),
);

/** Matches the rows of `table` whose id is in the JSON array `idsJson`. */
export function matchIds(table: RecordTable, idsJson: string | Placeholder): SQL {
  return sql`${table.id} IN (SELECT value FROM json_each(${idsJson}))`;
}

/** Converts the `values` of a query that selects every column of the table of `type`. */
export function decodeRecordRows<Type extends RecordType>(
  type: Type,
  valueRows: unknown[][],
): RecordRow<Type>[] {
  const table: RecordTable = RECORD_TABLES[type];
  // Drizzle cannot narrow a row by a generic table; RECORD_TABLES checks this correspondence.
  return decodeRows(getTableColumns(table), valueRows) as RecordRow<Type>[];
}

/** Returns the rows of `type` that match `condition`, tombstones included. */
export function selectRows<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  condition?: SQL,
): RecordRow<Type>[] {
  const table: RecordTable = RECORD_TABLES[type];
  return decodeRecordRows(type, store.database.select().from(table).where(condition).values());
}

/** Returns the rows of `type` that have the id of one of `records`, tombstones included, by id. */
export function findRowsById<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  records: readonly { id: string }[],
): Map<string, RecordRow<Type>> {
  const ids = JSON.stringify(records.map(({ id }) => id));
  const rows = decodeRecordRows(type, ROWS_BY_ID_QUERIES[type](store).values({ ids }));
  return new Map(rows.map((row) => [row.id, row]));
}

export function countRows(store: CollectionStore, table: SQLiteTable, condition?: SQL): number {
  return store.database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
}

/** Returns the row with `id`, even when it is a tombstone. */
export function findRow<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  id: string,
): RecordRow<Type> | undefined {
  const row: object | undefined = ROW_QUERIES[type](store).get({ id });
  return row as RecordRow<Type> | undefined;
}

/** Returns the record with `id`, unless it is absent or deleted. */
export function findRecord<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  id: string,
): RecordRow<Type> | undefined {
  const row = findRow(store, type, id);
  return row?.deleted ? undefined : row;
}

/** Returns the row with `id`, even when it is a tombstone, and throws when there is none. */
export function getRow<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  id: string,
): RecordRow<Type> {
  const row = findRow(store, type, id);
  if (!row) throw new Error(`No ${type} row has the id ${id}.`);
  return row;
}

/**
 * Stores `rows` exactly as given, `updatedAt` and `isDirty` included. Sync and restore call this;
 * an edit made on this device goes through record-writes.ts.
 */
export function upsertRows<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  rows: readonly RecordRow<Type>[],
): void {
  const fieldNames = Object.keys(getTableColumns(RECORD_TABLES[type])) as (keyof RecordRow<Type>)[];
  store.transact((transaction) => {
    for (const batch of chunk(rows, UPSERT_BATCH_SIZE)) {
      const values = batch.map((row) => fieldNames.map((fieldName) => row[fieldName]));
      UPSERT_QUERIES[type](store).run({ rows: JSON.stringify(values) });
      transaction.changedTypes.add(type);
    }
  });
}
