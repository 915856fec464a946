import { eq } from "drizzle-orm";
import { Mutex } from "es-toolkit/promise/mutex";

import type { SyncRecord } from "@/api/generated-types";
import { countRows } from "@/state/database/record-rows";

import type { CollectionStore } from "../database/collection-store";
import { getNextUpdatedAt } from "../database/record-writes";
import { restoreBatches, restoreCommit } from "../database/schema";
import { mergeRecords } from "../sync/sync-records";
import { prepareFullResync, startFullResync } from "../sync/sync-state";
import type { AdvanceProgress } from "./progress";
import { listRecordChanges } from "./record-changes";

// SQLite runs on the JavaScript thread, so one transaction for a large archive would freeze the screen.
// A restore is atomic through a redo journal instead: it stages every record, commits by inserting one row,
// and then applies the journal batch by batch. Before that row exists the collection is untouched. Once it
// exists the journal is applied to its end, at the next launch if necessary.

const journalMutex = new Mutex();

/** Runs `operation` once no restore is in progress. The journal holds one restore at a time. */
export async function withJournalLock(operation: () => Promise<void>): Promise<void> {
  await journalMutex.acquire();
  try {
    await operation();
  } finally {
    journalMutex.release();
  }
}

export function stageBatch(store: CollectionStore, records: SyncRecord[]): void {
  store.database
    .insert(restoreBatches)
    .values({ records: JSON.stringify(records) })
    .run();
}

export function countStagedBatches(store: CollectionStore): number {
  return countRows(store, restoreBatches);
}

export function commitRestore(store: CollectionStore, revivesDeleted: boolean): void {
  store.database.insert(restoreCommit).values({ revivesDeleted }).run();
}

export function hasCommittedRestore(store: CollectionStore): boolean {
  return store.database.select().from(restoreCommit).get() !== undefined;
}

/** A revival is a new write on the tombstone's fields, so it keeps the edits made before the deletion. */
function listRevivals(store: CollectionStore, records: SyncRecord[]): SyncRecord[] {
  return listRecordChanges(store, records).flatMap(({ kind, localRecord }) =>
    kind === "deletedSince" && localRecord
      ? { ...localRecord, deleted: false, updatedAt: getNextUpdatedAt(store, localRecord.updatedAt) }
      : [],
  );
}

/** Removes the journal's first batch, and merges it when the restore is committed. Returns false at the end. */
function consumeBatch(store: CollectionStore): boolean {
  return store.transact(() => {
    const commit = store.database.select().from(restoreCommit).get();
    const batch = store.database.select().from(restoreBatches).orderBy(restoreBatches.id).limit(1).get();
    if (!batch) return false;
    if (commit) {
      const records = JSON.parse(batch.records) as SyncRecord[];
      mergeRecords(store, records);
      if (commit.revivesDeleted) mergeRecords(store, listRevivals(store, records));
    }
    store.database.delete(restoreBatches).where(eq(restoreBatches.id, batch.id)).run();
    return true;
  }, "remote");
}

/** Applies a committed journal and starts a full resync, or discards a journal that has no commit. */
export async function flushJournal(store: CollectionStore, advanceProgress: AdvanceProgress): Promise<void> {
  while (consumeBatch(store)) await advanceProgress();
  if (!hasCommittedRestore(store)) return;
  await prepareFullResync(store);
  store.transact(() => {
    startFullResync(store);
    store.database.delete(restoreCommit).run();
  });
}
