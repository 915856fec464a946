import { eq, type SQL, sql } from "drizzle-orm";

import type { SyncRecord, SyncRejection } from "@/api/generated-types";
import type { RecordType } from "@/domain/records";

import type { CollectionStore } from "../database/collection-store";
import { RECORD_TABLES, RECORD_TYPES, type RecordRow } from "../database/record-tables";
import { toSyncRecord } from "./sync-records";

const MAX_BATCH_RECORD_COUNT = 200;
/** Half of the server's 1 MB limit, so that a slow connection sends a batch within the request timeout. */
const MAX_BATCH_BYTES = 500_000;

/** The dirty records, except the versions that the server has rejected since the app started. */
export type UploadQueue = {
  /** Returns the next records to send, parents first. They stay queued until the server returns them. */
  readBatch: () => SyncRecord[];
  recordRejections: (sentRecords: SyncRecord[], rejections: SyncRejection[]) => void;
  countRejected: () => number;
};

function countRows(store: CollectionStore, getCondition: (type: RecordType) => SQL): number {
  const subqueries = RECORD_TYPES.map(
    (type) => sql`(SELECT count(*) FROM ${RECORD_TABLES[type]} WHERE ${getCondition(type)})`,
  );
  return store.database.get<{ total: number }>(sql`SELECT ${sql.join(subqueries, sql` + `)} AS total`).total;
}

function matchDirty(type: RecordType): SQL {
  return eq(RECORD_TABLES[type].isDirty, true);
}

export function countDirtyRecords(store: CollectionStore): number {
  return countRows(store, matchDirty);
}

/** Returns the longest prefix of `records` within `MAX_BATCH_BYTES`, and at least one record. */
function limitByteCount(records: SyncRecord[]): SyncRecord[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return records.filter((record, index) => {
    byteCount += encoder.encode(JSON.stringify(record)).length;
    return index === 0 || byteCount <= MAX_BATCH_BYTES;
  });
}

export function createUploadQueue(store: CollectionStore): UploadQueue {
  /** Each key is `type:id:updatedAt`, so an edit of the record queues it again. */
  const rejectedKeys = new Set<string>();

  function matchRejected(type: RecordType): SQL {
    const { id, updatedAt } = RECORD_TABLES[type];
    const keys = JSON.stringify([...rejectedKeys]);
    return sql`(${type} || ':' || ${id} || ':' || ${updatedAt}) IN (SELECT value FROM json_each(${keys}))`;
  }

  return {
    readBatch() {
      const records: SyncRecord[] = [];
      for (const type of RECORD_TYPES) {
        const rows: RecordRow<RecordType>[] = store.database
          .select()
          .from(RECORD_TABLES[type])
          .where(sql`${matchDirty(type)} AND NOT ${matchRejected(type)}`)
          .limit(MAX_BATCH_RECORD_COUNT - records.length)
          .all();
        records.push(...rows.map((row) => toSyncRecord(type, row)));
      }
      return limitByteCount(records);
    },
    recordRejections(sentRecords, rejections) {
      for (const { type, id, updatedAt } of sentRecords) {
        const isRejected = rejections.some((rejection) => rejection.type === type && rejection.id === id);
        if (isRejected) rejectedKeys.add(`${type}:${id}:${updatedAt}`);
      }
    },
    countRejected: () =>
      rejectedKeys.size === 0
        ? 0
        : countRows(store, (type) => sql`${matchDirty(type)} AND ${matchRejected(type)}`),
  };
}
