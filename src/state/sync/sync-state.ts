import { and, eq, type SQL, sql } from "drizzle-orm";

import { createTimeSlicer } from "@/utils/time-slice";

import type { CollectionStore } from "../database/collection-store";
import { definePreparedQuery } from "../database/prepared-query";
import { RECORD_TABLES, RECORD_TYPES, type RecordTable } from "../database/record-tables";
import { syncState } from "../database/schema";

export type SyncState = typeof syncState.$inferSelect;

const INITIAL_STATE: SyncState = { id: 1, cursor: 0, accountId: null, lastSyncedAt: null };
const MARK_BATCH_SIZE = 500;

const getSyncStateQuery = definePreparedQuery((database) => database.select().from(syncState).prepare());

export function readSyncState(store: CollectionStore): SyncState {
  return getSyncStateQuery(store).get() ?? INITIAL_STATE;
}

export function updateSyncState(store: CollectionStore, changes: Partial<SyncState>): void {
  store.database
    .insert(syncState)
    .values({ ...INITIAL_STATE, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes })
    .run();
}

function markRowsDirty(store: CollectionStore, table: RecordTable, condition?: SQL): void {
  store.database
    .update(table)
    .set({ isDirty: true })
    .where(and(eq(table.isDirty, false), condition))
    .run();
}

/**
 * Marks the rows dirty in batches and yields between them, which leaves a following `startFullResync`
 * little to do. An interruption is harmless: the server ignores a version that it already has.
 */
export async function prepareFullResync(store: CollectionStore): Promise<void> {
  const endStep = createTimeSlicer();
  for (const table of Object.values(RECORD_TABLES)) {
    const lastRow = store.database
      .select({ rowId: sql<number | null>`max(rowid)` })
      .from(table)
      .get();
    for (let rowId = 1; rowId <= (lastRow?.rowId ?? 0); rowId += MARK_BATCH_SIZE) {
      markRowsDirty(store, table, sql`rowid BETWEEN ${rowId} AND ${rowId + MARK_BATCH_SIZE - 1}`);
      await endStep();
    }
  }
}

/**
 * Makes the next sync download every record and upload each one that the server lacks or has in an older
 * version. It joins an enclosing transaction and counts as a local write, which schedules that sync.
 */
export function startFullResync(store: CollectionStore): void {
  store.transact((transaction) => {
    for (const type of RECORD_TYPES) {
      markRowsDirty(store, RECORD_TABLES[type]);
      transaction.changedTypes.add(type);
    }
    updateSyncState(store, { cursor: 0, lastSyncedAt: null });
  });
}
