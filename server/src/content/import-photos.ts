import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { eq, notExists } from "drizzle-orm";
import pLimit from "p-limit";
import { getPhotoPath } from "../assets/photo-files.ts";
import type { Database } from "../database/connection.ts";
import { encodeFullPhoto, encodeThumbnail } from "../media/photo-encoding.ts";
import { speciesPhotosTable } from "../media/tables.ts";
import { OperatorError } from "../operator-error.ts";
import type { CropPosition } from "../species/schemas.ts";
import { speciesTable } from "../species/tables.ts";
import type { PhotoCreditsFile } from "./file-schemas.ts";

async function encodePhotoSizes(
  image: Buffer,
  photoPath: string,
  cropPosition: CropPosition | undefined,
): Promise<{ full: Buffer; thumbnail: Buffer }> {
  try {
    return { full: await encodeFullPhoto(image), thumbnail: await encodeThumbnail(image, cropPosition) };
  } catch (error) {
    throw new OperatorError(`Cannot decode ${photoPath} (${(error as Error).message}).`, { cause: error });
  }
}

/** Stores the photo files of `credits` that the database lacks. Returns each file's photo id by species id. */
export async function importPhotos(
  database: Database,
  assetDirectory: string,
  credits: PhotoCreditsFile,
): Promise<Map<string, string>> {
  const storedRows = await database.select({ id: speciesPhotosTable.id }).from(speciesPhotosTable);
  const storedPhotoIds = new Set(storedRows.map(({ id }) => id));
  const photoIdsBySpeciesId = new Map<string, string>();
  const limitDecoding = pLimit(availableParallelism());
  // A transaction is one connection, which runs one query at a time.
  const limitQueries = pLimit(1);

  async function importPhoto(speciesId: string): Promise<void> {
    const photoPath = getPhotoPath(assetDirectory, speciesId);
    if (!existsSync(photoPath)) return;
    const image = await readFile(photoPath);
    const cropPosition = credits[speciesId]?.cropPosition;
    // Clients cache a photo by its id, so another crop needs another id.
    const id = createHash("sha256")
      .update(image)
      .update(cropPosition ?? "")
      .digest("hex")
      .slice(0, 16);
    photoIdsBySpeciesId.set(speciesId, id);
    if (storedPhotoIds.has(id)) return;
    storedPhotoIds.add(id);
    const sizes = await encodePhotoSizes(image, photoPath, cropPosition);
    await limitQueries(() => database.insert(speciesPhotosTable).values({ id, ...sizes }));
  }

  // Waits for every task, because an insert that ran after the rollback would be committed.
  const results = await Promise.allSettled(
    Object.keys(credits).map((speciesId) => limitDecoding(importPhoto, speciesId)),
  );
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
  return photoIdsBySpeciesId;
}

export async function deleteUnusedPhotos(database: Database): Promise<void> {
  const referencingGuides = database
    .select({ id: speciesTable.id })
    .from(speciesTable)
    .where(eq(speciesTable.photoId, speciesPhotosTable.id));
  await database.delete(speciesPhotosTable).where(notExists(referencingGuides));
}
