import { groupBy } from "es-toolkit/array/groupBy";

import type { SyncRecord } from "@/api/generated-types";
import type { RecordType } from "@/domain/records";

import type { CollectionStore } from "../database/collection-store";
import { findRowsById, matchIds, upsertRows } from "../database/record-rows";
import { RECORD_TABLES, RECORD_TYPES, type RecordRow } from "../database/record-tables";

export function toSyncRecord<Type extends RecordType>(type: Type, row: RecordRow<Type>): SyncRecord {
  const { id, updatedAt, deleted, isDirty, ...data } = row;
  // TypeScript cannot correlate `type` with `data` across the union.
  return { type, id, updatedAt, deleted, data } as unknown as SyncRecord;
}

function hasSameContent(row: Record<string, unknown>, { updatedAt, deleted, data }: SyncRecord): boolean {
  const hasSameData = Object.entries(data).every(([name, value]) => row[name] === value);
  return hasSameData && row.updatedAt === updatedAt && row.deleted === deleted;
}

function mergeRecordsOfType(store: CollectionStore, type: RecordType, records: SyncRecord[]): number {
  const table = RECORD_TABLES[type];
  const localRows = findRowsById(store, type, records);
  const changedRows: RecordRow<RecordType>[] = [];
  const acknowledgedIds: string[] = [];

  for (const record of records) {
    const { id, updatedAt, deleted, data } = record;
    const localRow = localRows.get(id);
    if (localRow && localRow.updatedAt > updatedAt) continue;
    if (localRow && hasSameContent(localRow, record)) acknowledgedIds.push(id);
    else changedRows.push({ ...data, id, updatedAt, deleted, isDirty: false });
  }

  upsertRows(store, type, changedRows);
  // Clearing only the flag changes nothing that a screen shows, so no query is refreshed.
  if (acknowledgedIds.length > 0) {
    const isAcknowledged = matchIds(table, JSON.stringify(acknowledgedIds));
    store.database.update(table).set({ isDirty: false }).where(isAcknowledged).run();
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
      const typeRecords = recordsByType[type];
      if (typeRecords) changedCount += mergeRecordsOfType(store, type, typeRecords);
    }
    return changedCount;
  }, "remote");
}
