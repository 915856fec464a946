import { createAnimal, deleteAnimal } from "@/state/animals/animal-writes";
import type { CollectionStorage } from "@/state/backup/export-archive";
import { snoozeTask } from "@/state/care/task-actions";
import { selectRows } from "@/state/database/record-rows";
import { createRecordId, insertRecord } from "@/state/database/record-writes";

import { loadSampleCollection } from "./load-sample-collection";

/** A JPEG file of one green pixel. */
export const SAMPLE_PHOTO = new Uint8Array(
  Buffer.from(
    "/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAABAAEDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABf/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AJ4AMFP/2Q==",
    "base64",
  ),
);

/** Adds the sample collection, and to it a photo, a snooze, a search and a tombstone: one of all that a device stores. */
export async function loadCompleteCollection({
  store,
  photoStorage,
}: CollectionStorage): Promise<{ photoId: string }> {
  loadSampleCollection(store);
  const photoId = createRecordId(store);
  await photoStorage.writeBytes(photoId, SAMPLE_PHOTO);
  createAnimal(store, { name: "Günther 🦎", photoId });
  deleteAnimal(store, createAnimal(store, { name: "Ghost" }).id);
  snoozeTask(store, selectRows(store, "schedule")[0]!.id);
  insertRecord(store, "searchEntry", { query: "crested gecko", searchedAt: store.getNow().toISOString() });
  return { photoId };
}
