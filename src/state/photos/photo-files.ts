import { eq } from "drizzle-orm";
import { difference } from "es-toolkit/array/difference";

import type { PhotoStorage } from "@/services/photo-storage";

import { hasCommittedRestore } from "../backup/restore-journal";
import type { CollectionStore } from "../database/collection-store";
import { animals } from "../database/schema";

/** Returns the photo ids of the animals that are not deleted, archived ones included. */
export function listReferencedPhotoIds(store: CollectionStore): string[] {
  return store.database
    .selectDistinct({ photoId: animals.photoId })
    .from(animals)
    .where(eq(animals.deleted, false))
    .all()
    .flatMap(({ photoId }) => photoId ?? []);
}

/**
 * Deletes the files that no animal refers to. Call it only at launch and after an erasure: at any other
 * time, an open form, a restore or a pending undo may still need such a file.
 */
export async function deleteUnreferencedPhotos(store: CollectionStore, storage: PhotoStorage): Promise<void> {
  const storedIds = await storage.listIds();
  // The photos of an interrupted restore are stored before their records.
  if (hasCommittedRestore(store)) return;
  for (const photoId of difference(storedIds, listReferencedPhotoIds(store))) {
    await storage.deletePhoto(photoId);
  }
}
