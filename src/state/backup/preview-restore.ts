import { chunk } from "es-toolkit/array/chunk";

import type { Instant, RecordType } from "@/domain/records";

import { BATCH_SIZE } from "./archive-format";
import type { CollectionStorage } from "./export-archive";
import type { Archive } from "./open-archive";
import { type ProgressOptions, trackProgress } from "./progress";
import { type ChangeKind, listRecordChanges } from "./record-changes";

export type RestorePreview = {
  exportedAt: Instant;
  /** The archive's records that are not deleted. */
  recordCounts: Partial<Record<RecordType, number>>;
  changeCounts: Partial<Record<ChangeKind, number>>;
  photoCount: number;
  /** The archive's photos that this device lacks. */
  newPhotoCount: number;
  /** Records and photos that fail validation. A restore leaves them out. */
  invalidCount: number;
};

/** Reads and validates the whole archive, and counts what restoring it would change. It writes nothing. */
export async function previewRestore(
  { store, photoStorage }: CollectionStorage,
  archive: Archive,
  options: ProgressOptions = {},
): Promise<RestorePreview> {
  const { exportedAt, recordFiles, photoIds } = archive.manifest;
  const advanceProgress = trackProgress(recordFiles.length + photoIds.length, options);
  const preview: RestorePreview = {
    exportedAt,
    recordCounts: {},
    changeCounts: {},
    photoCount: 0,
    newPhotoCount: 0,
    invalidCount: 0,
  };
  const { recordCounts, changeCounts } = preview;

  for (const path of recordFiles) {
    const { records, invalidCount } = await archive.readRecords(path);
    preview.invalidCount += invalidCount;
    for (const { kind, record } of chunk(records, BATCH_SIZE).flatMap((batch) =>
      listRecordChanges(store, batch),
    )) {
      changeCounts[kind] = (changeCounts[kind] ?? 0) + 1;
      if (!record.deleted) recordCounts[record.type] = (recordCounts[record.type] ?? 0) + 1;
    }
    await advanceProgress();
  }

  const localPhotoIds = new Set(await photoStorage.listIds());
  for (const photoId of photoIds) {
    if (await archive.readPhoto(photoId)) {
      preview.photoCount++;
      if (!localPhotoIds.has(photoId)) preview.newPhotoCount++;
    } else {
      preview.invalidCount++;
    }
    await advanceProgress();
  }
  return preview;
}

/** Returns whether the restore changes anything even when it revives no deleted record. */
export function hasChanges({ changeCounts, newPhotoCount }: RestorePreview): boolean {
  return Boolean(changeCounts.added || changeCounts.updated || changeCounts.removed || newPhotoCount);
}
