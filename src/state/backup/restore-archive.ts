import { and, count, eq, sql } from "drizzle-orm";
import { chunk, difference } from "es-toolkit/array";
import { Mutex } from "es-toolkit/promise";

import type { SyncRecord } from "@/api/generated-types";

import type { CollectionStore } from "../database/collection-store";
import { RECORD_TABLES } from "../database/record-tables";
import { getNextUpdatedAt } from "../database/record-writes";
import { restoreBatches, restoreCommit } from "../database/schema";
import { mergeRecords } from "../sync/sync-records";
import { startFullResync } from "../sync/sync-state";
import { BATCH_SIZE } from "./archive-format";
import type { CollectionStorage } from "./export-archive";
import type { Archive } from "./open-archive";
import { type AdvanceProgress, type ProgressOptions, trackProgress } from "./progress";
import { listRecordChanges } from "./record-changes";

// SQLite runs on the JavaScript thread, so one transaction for a large archive would freeze the screen.
// A restore is atomic through a redo journal instead: it stages every record, commits by inserting one row,
// and then applies the journal batch by batch. Before that row exists the collection is untouched. Once it
// exists the journal is applied to its end, at the next launch if necessary.

/** The journal holds one restore at a time. */
const journalMutex = new Mutex();

export type RestoreOptions = Pick<ProgressOptions, "onProgress"> & {
  /** Undeletes the archive's records that this device deleted after the archive's version of them. */
  revivesDeleted: boolean;
};

async function withJournalLock(operation: () => Promise<void>): Promise<void> {
  await journalMutex.acquire();
  try {
    await operation();
  } finally {
    journalMutex.release();
  }
}

export function hasCommittedRestore(store: CollectionStore): boolean {
  return store.database.select().from(restoreCommit).get() !== undefined;
}

async function stageArchive(
  { store, photoStorage }: CollectionStorage,
  archive: Archive,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  for (const path of archive.manifest.recordFiles) {
    const { records } = await archive.readRecords(path);
    for (const batch of chunk(records, BATCH_SIZE)) {
      store.database
        .insert(restoreBatches)
        .values({ records: JSON.stringify(batch) })
        .run();
    }
    await advanceProgress();
  }
  // A photo that no record refers to is invisible, and is removed at the next launch.
  for (const photoId of difference(archive.manifest.photoIds, await photoStorage.listIds())) {
    const bytes = await archive.readPhoto(photoId);
    if (bytes) await photoStorage.writeBytes(photoId, bytes);
    await advanceProgress();
  }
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

/** Does the row updates of `startFullResync` in batches, which leaves that call little to do. */
async function markRowsDirty(store: CollectionStore, advanceProgress: AdvanceProgress): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    const lastRow = store.database
      .select({ rowId: sql<number | null>`max(rowid)` })
      .from(table)
      .get();
    for (let rowId = 1; rowId <= (lastRow?.rowId ?? 0); rowId += BATCH_SIZE) {
      const isInBatch = sql`rowid BETWEEN ${rowId} AND ${rowId + BATCH_SIZE - 1}`;
      store.database
        .update(table)
        .set({ isDirty: true })
        .where(and(eq(table.isDirty, false), isInBatch))
        .run();
      await advanceProgress(0);
    }
  }
}

/** Applies a committed journal and starts a full resync, or discards a journal that has no commit. */
async function emptyJournal(store: CollectionStore, advanceProgress: AdvanceProgress): Promise<void> {
  while (consumeBatch(store)) await advanceProgress();
  if (!hasCommittedRestore(store)) return;
  await markRowsDirty(store, advanceProgress);
  store.transact(() => {
    startFullResync(store);
    store.database.delete(restoreCommit).run();
  });
}

/** Completes or discards the restore that a crash or a full disk interrupted, if there is one. */
export function recoverRestore(store: CollectionStore, options: ProgressOptions = {}): Promise<void> {
  return withJournalLock(() => {
    const batchCount =
      store.database.select({ batchCount: count() }).from(restoreBatches).get()?.batchCount ?? 0;
    return emptyJournal(store, trackProgress(batchCount, options));
  });
}

/**
 * Merges the archive's valid records by the sync rule. After a rejection the collection is unchanged,
 * unless `hasCommittedRestore` is true: then `recoverRestore` completes the restore.
 */
export function restoreArchive(
  storage: CollectionStorage,
  archive: Archive,
  { revivesDeleted, onProgress }: RestoreOptions,
): Promise<void> {
  const { store } = storage;
  const { recordFiles, photoIds } = archive.manifest;
  return withJournalLock(async () => {
    await emptyJournal(store, trackProgress(0, {}));
    const advanceProgress = trackProgress(2 * recordFiles.length + photoIds.length, { onProgress });
    try {
      await stageArchive(storage, archive, advanceProgress);
      store.database.insert(restoreCommit).values({ revivesDeleted }).run();
    } finally {
      await emptyJournal(store, advanceProgress);
    }
  });
}
