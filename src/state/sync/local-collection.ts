import { eq } from "drizzle-orm";

import type { CollectionStore } from "../database/collection-store";
import { RECORD_TABLES, RECORD_TYPES } from "../database/record-tables";
import { restoreBatches, restoreCommit, searchEntries, syncState } from "../database/schema";

/** Returns whether the device holds a record other than a tombstone or a search entry. */
export function hasCollectionRecords(store: CollectionStore): boolean {
  return RECORD_TYPES.filter((type) => type !== "searchEntry").some((type) => {
    const table = RECORD_TABLES[type];
    return store.database.select({ id: table.id }).from(table).where(eq(table.deleted, false)).limit(1).get();
  });
}

/** Removes what must not pass from one account to another. Like an erasure, it never syncs. */
export function removeSearchesAndTombstones(store: CollectionStore): void {
  store.transact((transaction) => {
    store.database.delete(searchEntries).run();
    for (const type of RECORD_TYPES) {
      const table = RECORD_TABLES[type];
      store.database.delete(table).where(eq(table.deleted, true)).run();
      transaction.changedTypes.add(type);
    }
  });
}

/** Removes every row, the cursor and an unfinished restore. It writes no tombstone, so no other device loses a record. */
export function removeAllRecords(store: CollectionStore): void {
  store.transact((transaction) => {
    for (const type of RECORD_TYPES) {
      store.database.delete(RECORD_TABLES[type]).run();
      transaction.changedTypes.add(type);
    }
    for (const table of [syncState, restoreBatches, restoreCommit]) store.database.delete(table).run();
  });
}
