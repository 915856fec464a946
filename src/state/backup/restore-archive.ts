import { chunk } from "es-toolkit/array/chunk";
import { difference } from "es-toolkit/array/difference";

import type { CollectionStore } from "../database/collection-store";
import { BATCH_SIZE } from "./archive-format";
import type { CollectionStorage } from "./export-archive";
import type { Archive } from "./open-archive";
import { type AdvanceProgress, type ProgressOptions, trackProgress } from "./progress";
import {
  commitRestore,
  countStagedBatches,
  flushJournal,
  stageBatch,
  withJournalLock,
} from "./restore-journal";

export type RestoreOptions = Pick<ProgressOptions, "onProgress"> & {
  /** Undeletes the archive's records that this device deleted after the archive's version of them. */
  revivesDeleted: boolean;
};

async function stageArchive(
  { store, photoStorage }: CollectionStorage,
  archive: Archive,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  for (const path of archive.manifest.recordFiles) {
    const { records } = await archive.readRecords(path);
    for (const batch of chunk(records, BATCH_SIZE)) stageBatch(store, batch);
    await advanceProgress();
  }
  // A photo that no record refers to is invisible, and is removed at the next launch.
  for (const photoId of difference(archive.manifest.photoIds, await photoStorage.listIds())) {
    const bytes = await archive.readPhoto(photoId);
    if (bytes) await photoStorage.writeBytes(photoId, bytes);
    await advanceProgress();
  }
}

/** Completes or discards the restore that a crash or a full disk interrupted, if there is one. */
export function recoverRestore(store: CollectionStore, options: ProgressOptions = {}): Promise<void> {
  return withJournalLock(() => flushJournal(store, trackProgress(countStagedBatches(store), options)));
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
    await flushJournal(store, trackProgress(0, {}));
    const advanceProgress = trackProgress(2 * recordFiles.length + photoIds.length, { onProgress });
    try {
      await stageArchive(storage, archive, advanceProgress);
      commitRestore(store, revivesDeleted);
    } finally {
      await flushJournal(store, advanceProgress);
    }
  });
}
