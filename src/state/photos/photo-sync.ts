import { difference } from "es-toolkit/array/difference";
import { intersection } from "es-toolkit/array/intersection";

import { getProblemCode } from "@/api/account-api";
import { getResponseStatus } from "@/api/client";
import type { PhotoApi } from "@/api/photo-api";
import type { PhotoStorage } from "@/services/photo-storage";

import type { CollectionStore } from "../database/collection-store";
import { listReferencedPhotoIds } from "./photo-files";

/** The photo was replaced meanwhile (404), is too large (413) or is not a JPEG (415). A retry cannot help. */
const SKIPPED_STATUSES: (number | undefined)[] = [404, 413, 415];

/** A full account also answers 413, but that concerns every photo and is reported to the keeper. */
function isSkippable(error: unknown): boolean {
  return (
    SKIPPED_STATUSES.includes(getResponseStatus(error)) && getProblemCode(error) !== "photo_quota_reached"
  );
}

async function transferEach(
  photoIds: string[],
  transferPhoto: (photoId: string) => Promise<void>,
): Promise<void> {
  for (const photoId of photoIds) {
    await transferPhoto(photoId).catch((error: unknown) => {
      if (!isSkippable(error)) throw error;
    });
  }
}

/**
 * Downloads the photos that this device lacks and uploads those that the server lacks. It runs after the
 * records have synced and keeps no queue, so the run after a rejection continues where this one stopped.
 */
export async function syncPhotos(
  store: CollectionStore,
  storage: PhotoStorage,
  api: PhotoApi,
): Promise<void> {
  const referencedIds = listReferencedPhotoIds(store);
  if (referencedIds.length === 0) return;
  const [localIds, missingIds] = await Promise.all([storage.listIds(), api.listMissingIds()]);

  // Downloads go first, so that a full account still receives its photos.
  await transferEach(difference(referencedIds, [...localIds, ...missingIds]), async (photoId) => {
    const bytes = await api.downloadPhoto(photoId);
    // The device may have been erased during the request.
    if (listReferencedPhotoIds(store).includes(photoId)) await storage.writeBytes(photoId, bytes);
  });
  await transferEach(intersection(missingIds, localIds), async (photoId) =>
    api.uploadPhoto(photoId, await storage.readBytes(photoId)),
  );
}
