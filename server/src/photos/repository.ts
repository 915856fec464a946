import { and, eq, lt, not, notExists, sql, type SQL } from "drizzle-orm";
import { runWithAccountLock } from "../auth/accounts.ts";
import type { Database } from "../database/connection.ts";
import { HttpError } from "../http/problem.ts";
import { recordsTable } from "../sync/tables.ts";
import { animalPhotosTable as photos } from "./tables.ts";

export const MAX_PHOTO_BYTES_PER_ACCOUNT = 500 * 1024 * 1024;

const referencedPhotoId = sql<string>`${recordsTable.data} ->> 'photoId'`;
const isAnimalWithPhoto = and(
  eq(recordsTable.type, "animal"),
  not(recordsTable.deleted),
  sql`${referencedPhotoId} is not null`,
);
const isReference = and(eq(recordsTable.ownerId, photos.ownerId), eq(referencedPhotoId, photos.id));

function matchPhoto(accountId: string, photoId: string): SQL | undefined {
  return and(eq(photos.ownerId, accountId), eq(photos.id, photoId));
}

/** Stores `content` unless the account has `photoId` already. Throws a 413 above the account's quota. */
export function storePhoto(
  database: Database,
  accountId: string,
  photoId: string,
  content: Buffer,
): Promise<void> {
  return runWithAccountLock(database, accountId, async (transaction) => {
    if (await transaction.$count(photos, matchPhoto(accountId, photoId))) return;
    const [usage] = await transaction
      .select({ byteCount: sql`coalesce(sum(octet_length(${photos.content})), 0)`.mapWith(Number) })
      .from(photos)
      .where(eq(photos.ownerId, accountId));
    if (usage!.byteCount + content.length > MAX_PHOTO_BYTES_PER_ACCOUNT) {
      const detail = `An account holds at most ${MAX_PHOTO_BYTES_PER_ACCOUNT} bytes of photos.`;
      throw new HttpError(413, "photo_quota_reached", detail);
    }
    await transaction.insert(photos).values({ ownerId: accountId, id: photoId, content });
  });
}

export async function findPhoto(
  database: Database,
  accountId: string,
  photoId: string,
): Promise<Buffer | undefined> {
  const [photo] = await database
    .select({ content: photos.content })
    .from(photos)
    .where(matchPhoto(accountId, photoId));
  return photo?.content;
}

/** Returns each `photoId` that one of the account's animals has and that is not stored. */
export async function listMissingPhotoIds(database: Database, accountId: string): Promise<string[]> {
  const rows = await database
    .selectDistinct({ photoId: referencedPhotoId })
    .from(recordsTable)
    .where(
      and(
        eq(recordsTable.ownerId, accountId),
        isAnimalWithPhoto,
        notExists(database.select({ id: photos.id }).from(photos).where(isReference)),
      ),
    );
  return rows.map((row) => row.photoId);
}

/** Deletes the photos that no animal has. A recent upload is kept, because its record may still arrive. */
export async function deleteUnreferencedPhotos(database: Database): Promise<void> {
  const references = database
    .select({ id: recordsTable.id })
    .from(recordsTable)
    .where(and(isAnimalWithPhoto, isReference));
  await database
    .delete(photos)
    .where(and(lt(photos.uploadedAt, sql`now() - interval '1 day'`), notExists(references)));
}
