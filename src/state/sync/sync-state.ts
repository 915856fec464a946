import { eq } from "drizzle-orm";

import type { CollectionStore } from "../database/collection-store";
import { RECORD_TABLES, RECORD_TYPES } from "../database/record-tables";
import { syncState } from "../database/schema";

export type SyncState = typeof syncState.$inferSelect;

const INITIAL_STATE: SyncState = { id: 1, cursor: 0, accountId: null, lastSyncedAt: null };

export function readSyncState(store: CollectionStore): SyncState {
  return store.database.select().from(syncState).get() ?? INITIAL_STATE;
}

export function updateSyncState(store: CollectionStore, changes: Partial<SyncState>): void {
  store.database
    .insert(syncState)
    .values({ ...INITIAL_STATE, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes })
    .run();
}

/**
 * Makes the next sync download every record and upload each one that the server lacks or has in an older
 * version. It joins an enclosing transaction and counts as a local write, which schedules that sync.
 */
export function startFullResync(store: CollectionStore): void {
  store.transact((transaction) => {
    for (const type of RECORD_TYPES) {
      const table = RECORD_TABLES[type];
      store.database.update(table).set({ isDirty: true }).where(eq(table.isDirty, false)).run();
      transaction.changedTypes.add(type);
    }
    updateSyncState(store, { cursor: 0, lastSyncedAt: null });
  });
}
