import { inArray } from "drizzle-orm";
import { chunk, groupBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";

import type { SyncRecord } from "@/api/generated-types";
import type { RecordType } from "@/domain/records";

import type { CollectionStore } from "../database/collection-store";
import { selectRows, upsertRows } from "../database/record-rows";
import { RECORD_TABLES, RECORD_TYPES, type RecordRow } from "../database/record-tables";

/** Bounds the number of SQL parameters in one statement. */
const MERGE_BATCH_SIZE = 500;

export function toSyncRecord<Type extends RecordType>(type: Type, row: RecordRow<Type>): SyncRecord {
  const { id, updatedAt, deleted, isDirty, ...data } = row;
  // TypeScript cannot correlate `type` with `data` across the union.
  return { type, id, updatedAt, deleted, data } as unknown as SyncRecord;
}

function mergeBatch(store: CollectionStore, type: RecordType, records: SyncRecord[]): number {
  const table = RECORD_TABLES[type];
  const ids = records.map((record) => record.id);
  const localRows = new Map(selectRows(store, type, inArray(table.id, ids)).map((row) => [row.id, row]));
  const changedRows: RecordRow<RecordType>[] = [];
  const acknowledgedIds: string[] = [];

  for (const { id, updatedAt, deleted, data } of records) {
    const localRow = localRows.get(id);
    if (localRow && localRow.updatedAt > updatedAt) continue;
    const row = { ...data, id, updatedAt, deleted, isDirty: false };
    if (localRow && isEqual(row, { ...localRow, isDirty: false })) acknowledgedIds.push(id);
    else changedRows.push(row);
  }

  upsertRows(store, type, changedRows);
  // Clearing only the flag changes nothing that a screen shows, so no query is refreshed.
  if (acknowledgedIds.length > 0) {
    store.database.update(table).set({ isDirty: false }).where(inArray(table.id, acknowledgedIds)).run();
  }
  return changedRows.length;
}

/**
 * Stores each record, as clean, unless its local row has a greater `updatedAt`. Returns the number of
 * rows that changed. For records that did not come from the server, call `startFullResync` in the same
 * transaction. A record of a type that this version of the app lacks is ignored.
 */
export function mergeRecords(store: CollectionStore, records: readonly SyncRecord[]): number {
  const recordsByType: Partial<Record<RecordType, SyncRecord[]>> = groupBy(records, (record) => record.type);
  return store.transact(() => {
    let changedCount = 0;
    for (const type of RECORD_TYPES) {
      for (const batch of chunk(recordsByType[type] ?? [], MERGE_BATCH_SIZE)) {
        changedCount += mergeBatch(store, type, batch);
      }
    }
    return changedCount;
  }, "remote");
}
