import { count, eq, type SQL, sql } from "drizzle-orm";
import { sumBy } from "es-toolkit/math/sumBy";

import type { SyncRecord, SyncRejection } from "@/api/generated-types";
import type { RecordType } from "@/domain/records";

import type { CollectionStore } from "../database/collection-store";
import { definePreparedQuery } from "../database/prepared-query";
import { decodeRecordRows } from "../database/record-rows";
import { RECORD_TABLES, RECORD_TYPES } from "../database/record-tables";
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

function matchDirty(type: RecordType): SQL {
  return eq(RECORD_TABLES[type].isDirty, true);
}

/** The parameter `rejectedKeys` is a JSON array. */
function matchRejected(type: RecordType): SQL {
  const { id, updatedAt } = RECORD_TABLES[type];
  const keys = sql.placeholder("rejectedKeys");
  return sql`(${type} || ':' || ${id} || ':' || ${updatedAt}) IN (SELECT value FROM json_each(${keys}))`;
}

type CountRows = (store: CollectionStore, parameters?: Record<string, unknown>) => number;

/** Returns a function that counts the matching rows of every record table. */
function defineRowCount(getCondition: (type: RecordType) => SQL): CountRows {
  const getQueries = definePreparedQuery((database) =>
    RECORD_TYPES.map((type) =>
      database.select({ rowCount: count() }).from(RECORD_TABLES[type]).where(getCondition(type)).prepare(),
    ),
  );
  return (store, parameters) => sumBy(getQueries(store), (query) => query.get(parameters)?.rowCount ?? 0);
}

export const countDirtyRecords = defineRowCount(matchDirty);
const countRejectedRecords = defineRowCount((type) => sql`${matchDirty(type)} AND ${matchRejected(type)}`);

const getQueuedRowQueries = definePreparedQuery((database) =>
  RECORD_TYPES.map((type) => ({
    type,
    query: database
      .select()
      .from(RECORD_TABLES[type])
      .where(sql`${matchDirty(type)} AND NOT ${matchRejected(type)}`)
      .limit(sql.placeholder("rowCount"))
      .prepare(),
  })),
);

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

  const serializeRejectedKeys = (): string => JSON.stringify([...rejectedKeys]);

  return {
    readBatch() {
      const records: SyncRecord[] = [];
      for (const { type, query } of getQueuedRowQueries(store)) {
        const rowCount = MAX_BATCH_RECORD_COUNT - records.length;
        const rows = decodeRecordRows(
          type,
          query.values({ rejectedKeys: serializeRejectedKeys(), rowCount }),
        );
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
      rejectedKeys.size === 0 ? 0 : countRejectedRecords(store, { rejectedKeys: serializeRejectedKeys() }),
  };
}
