import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { chunk } from "es-toolkit/array";

import type { RecordType } from "@/domain/records";

import type { CollectionStore } from "./collection-store";
import { RECORD_TABLES, type RecordRow, type RecordTable } from "./record-tables";

const UPSERT_BATCH_SIZE = 1000;

/** Returns the rows of `type` that match `condition`, tombstones included. */
export function selectRows<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  condition?: SQL,
): RecordRow<Type>[] {
  const table: RecordTable = RECORD_TABLES[type];
  const rows: object[] = store.database.select().from(table).where(condition).all();
  // Drizzle cannot narrow a row by a generic table; RECORD_TABLES checks this correspondence.
  return rows as RecordRow<Type>[];
}

/** Returns the row with `id`, even when it is a tombstone. */
export function findRow<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  id: string,
): RecordRow<Type> | undefined {
  return selectRows(store, type, eq(RECORD_TABLES[type].id, id))[0];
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
  const table = RECORD_TABLES[type];
  const columns = Object.entries(getTableColumns(table));
  const columnNames = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(", "));
  const columnValues = sql.raw(columns.map((_, index) => `json_each.value ->> ${index}`).join(", "));
  const fieldNames = columns.map(([fieldName]) => fieldName as keyof RecordRow<Type>);

  store.transact((transaction) => {
    for (const batch of chunk(rows, UPSERT_BATCH_SIZE)) {
      // One JSON parameter per batch avoids building and binding a parameter for every value.
      const json = JSON.stringify(batch.map((row) => fieldNames.map((fieldName) => row[fieldName])));
      store.database.run(
        sql`INSERT OR REPLACE INTO ${table} (${columnNames}) SELECT ${columnValues} FROM json_each(${json})`,
      );
      transaction.changedTypes.add(type);
    }
  });
}
