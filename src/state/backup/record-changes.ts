import { uniq } from "es-toolkit/array/uniq";
import { isEqual } from "es-toolkit/predicate/isEqual";

import type { SyncRecord } from "@/api/generated-types";

import type { CollectionStore } from "../database/collection-store";
import { findRowsById } from "../database/record-rows";
import { toSyncRecord } from "../sync/sync-records";

/**
 * What merging an archived record does. `newerHere` and `deletedSince` leave the device's version in
 * place; `removed` applies a deletion that is newer than the device's version.
 */
export type ChangeKind =
  "added" | "updated" | "removed" | "unchanged" | "newerHere" | "deletedSince" | "none";

export type RecordChange = { kind: ChangeKind; record: SyncRecord; localRecord?: SyncRecord };

function classifyChange(record: SyncRecord, localRecord: SyncRecord | undefined): ChangeKind {
  if (!localRecord) return record.deleted ? "none" : "added";
  if (record.deleted && localRecord.deleted) return "none";
  if (localRecord.updatedAt > record.updatedAt) {
    if (!localRecord.deleted) return "newerHere";
    // Clearing the search history is final.
    return record.type === "searchEntry" ? "none" : "deletedSince";
  }
  if (record.deleted) return "removed";
  if (localRecord.deleted) return "added";
  return isEqual(record.data, localRecord.data) ? "unchanged" : "updated";
}

/** Compares one batch of archived records with the device's rows, by the sync rule. */
export function listRecordChanges(store: CollectionStore, records: SyncRecord[]): RecordChange[] {
  return uniq(records.map(({ type }) => type)).flatMap((type) => {
    const typeRecords = records.filter((record) => record.type === type);
    const localRows = findRowsById(store, type, typeRecords);
    return typeRecords.map((record) => {
      const localRow = localRows.get(record.id);
      const localRecord = localRow && toSyncRecord(type, localRow);
      return { kind: classifyChange(record, localRecord), record, localRecord };
    });
  });
}
