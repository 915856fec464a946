import { hash } from "node:crypto";
import { inArray, notInArray, sql } from "drizzle-orm";
import { chunk, pick } from "es-toolkit";
import { ADVISORY_LOCK_KEYS } from "../database/advisory-locks.ts";
import type { Database } from "../database/connection.ts";
import { buildOverwriteSet } from "../database/upsert.ts";
import { normalizeSearchText } from "../species/search-text.ts";
import { speciesTable, type Guide } from "../species/tables.ts";
import { taxaTable } from "../taxa/tables.ts";
import { buildGuide } from "./build-guide.ts";
import { buildTaxa } from "./build-taxa.ts";
import type { Catalog } from "./catalog.ts";
import { deleteUnusedPhotos, importPhotos } from "./import-photos.ts";

export interface ImportResult {
  guideCount: number;
  writtenCount: number;
  deletedCount: number;
  photoCount: number;
}

type SpeciesRow = Omit<typeof speciesTable.$inferSelect, "updatedAt">;
type StoredGuide = Pick<typeof speciesTable.$inferSelect, "id" | "contentHash" | "photoId" | "updatedAt"> & {
  photoSourceUrl: string | null;
};

const INSERT_BATCH_SIZE = 500;

async function readStoredGuides(database: Database): Promise<Map<string, StoredGuide>> {
  const { id, contentHash, photoId, updatedAt, guide } = speciesTable;
  // The condition avoids decompressing the documents that have no credit.
  const photoSourceUrl = sql<
    string | null
  >`case when ${photoId} is not null then ${guide} #>> '{photoCredit,sourceUrl}' end`;
  const rows = await database
    .select({ id, contentHash, photoId, updatedAt, photoSourceUrl })
    .from(speciesTable);
  return new Map(rows.map((row) => [row.id, row]));
}

function buildRow(guide: Guide, photoId: string | null): SpeciesRow {
  const { id, familyId, keepingRank, rangeLat, rangeLon, commonName, scientificName, aliases } = guide;
  const searchNames = [commonName, scientificName, ...aliases].map(normalizeSearchText);
  const contentHash = hash("sha256", JSON.stringify([guide, photoId, searchNames]));
  return { id, familyId, keepingRank, rangeLat, rangeLon, searchNames, guide, photoId, contentHash };
}

function buildRows(
  catalog: Catalog,
  filePhotoIds: Map<string, string>,
  storedGuides: Map<string, StoredGuide>,
): SpeciesRow[] {
  return catalog.entries.map((entry) => {
    const credit = catalog.photoCredits[entry.species.id];
    const stored = storedGuides.get(entry.species.id);
    // An editor without the photo files must not erase the stored photos whose credit still applies.
    const retainedPhotoId = credit && stored?.photoSourceUrl === credit.sourceUrl ? stored.photoId : null;
    const photoId = filePhotoIds.get(entry.species.id) ?? retainedPhotoId;
    return buildRow(buildGuide(entry, catalog.sources, photoId && credit ? credit : null), photoId);
  });
}

/** Later than every stored guide even on a slow clock, so that `updatedSince` never skips an import. */
function getImportTime(storedGuides: Map<string, StoredGuide>): Date {
  return new Date(
    storedGuides
      .values()
      .reduce((time, { updatedAt }) => Math.max(time, updatedAt.getTime() + 1), Date.now()),
  );
}

/** Makes the database match `catalog` in one transaction. Only changed guides get a new `updatedAt`. */
export function importCatalog(
  database: Database,
  catalog: Catalog,
  assetDirectory: string,
): Promise<ImportResult> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.contentImport})`);
    const speciesIds = new Set(catalog.entries.map(({ species }) => species.id));
    const storedGuides = await readStoredGuides(transaction);
    const credits = pick(catalog.photoCredits, [...speciesIds]);
    const filePhotoIds = await importPhotos(transaction, assetDirectory, credits);

    const taxa = buildTaxa(catalog.entries);
    await transaction
      .insert(taxaTable)
      .values(taxa)
      .onConflictDoUpdate({ target: taxaTable.id, set: buildOverwriteSet(taxaTable) });

    const rows = buildRows(catalog, filePhotoIds, storedGuides);
    const changedRows = rows.filter(
      ({ id, contentHash }) => storedGuides.get(id)?.contentHash !== contentHash,
    );
    const updatedAt = getImportTime(storedGuides);
    for (const batch of chunk(changedRows, INSERT_BATCH_SIZE)) {
      await transaction
        .insert(speciesTable)
        .values(batch.map((row) => ({ ...row, updatedAt })))
        .onConflictDoUpdate({ target: speciesTable.id, set: buildOverwriteSet(speciesTable) });
    }

    const deletedIds = [...storedGuides.keys()].filter((id) => !speciesIds.has(id));
    const taxonIds = taxa.map(({ id }) => id);
    await transaction.delete(speciesTable).where(inArray(speciesTable.id, deletedIds));
    await transaction.delete(taxaTable).where(notInArray(taxaTable.id, taxonIds));
    await deleteUnusedPhotos(transaction);

    return {
      guideCount: rows.length,
      writtenCount: changedRows.length,
      deletedCount: deletedIds.length,
      photoCount: rows.filter(({ photoId }) => photoId).length,
    };
  });
}
