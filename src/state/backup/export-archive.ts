import { gt } from "drizzle-orm";
import { intersection } from "es-toolkit/array/intersection";
import { sumBy } from "es-toolkit/math/sumBy";

import type { RecordType } from "@/domain/records";
import type { OutputFile } from "@/services/files";
import type { PhotoStorage } from "@/services/photo-storage";

import type { CollectionStore } from "../database/collection-store";
import { countRows, decodeRecordRows } from "../database/record-rows";
import { RECORD_TABLES, RECORD_TYPES, type RecordRow } from "../database/record-tables";
import { listReferencedPhotoIds } from "../photos/photo-files";
import { toSyncRecord } from "../sync/sync-records";
import {
  BATCH_SIZE,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPhotoPath,
  getRecordFilePath,
  MANIFEST_PATH,
  type Manifest,
} from "./archive-format";
import { exportSpreadsheets } from "./export-spreadsheets";
import { trackProgress, type AdvanceProgress, type ProgressOptions } from "./progress";
import { createZipWriter, type ZipWriter } from "./zip-writer";

const SPREADSHEET_TYPES: RecordType[] = ["animal", "careEvent", "clutch"];

/** Where a device keeps what an archive holds. */
export type CollectionStorage = { store: CollectionStore; photoStorage: PhotoStorage };

/** Pages by id, which no edit changes, so a write during the export neither skips nor repeats a record. */
function* readRowBatches(store: CollectionStore, type: RecordType): Generator<RecordRow<RecordType>[]> {
  const table = RECORD_TABLES[type];
  let lastId = "";
  for (;;) {
    const query = store.database.select().from(table).where(gt(table.id, lastId));
    const rows = decodeRecordRows(type, query.orderBy(table.id).limit(BATCH_SIZE).values());
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    lastId = lastRow.id;
  }
}

async function exportRecords(
  store: CollectionStore,
  zip: ZipWriter,
  advanceProgress: AdvanceProgress,
): Promise<string[]> {
  const paths: string[] = [];
  for (const type of RECORD_TYPES) {
    let fileNumber = 1;
    for (const rows of readRowBatches(store, type)) {
      const path = getRecordFilePath(type, fileNumber++);
      const lines = rows.map((row) => JSON.stringify(toSyncRecord(type, row)));
      await zip.startTextEntry(path)(`[\n${lines.join(",\n")}\n]\n`, true);
      paths.push(path);
      await advanceProgress(rows.length);
    }
  }
  return paths;
}

/** Writes every record (tombstones included), the spreadsheets and the photos to `output` as one ZIP archive. */
export async function exportArchive(
  { store, photoStorage }: CollectionStorage,
  output: OutputFile,
  options: ProgressOptions = {},
): Promise<void> {
  const exportedAt = store.getNow().toISOString();
  const photoIds = intersection(await photoStorage.listIds(), listReferencedPhotoIds(store));
  const rowCount = sumBy(
    RECORD_TYPES,
    (type) => countRows(store, RECORD_TABLES[type]) * (SPREADSHEET_TYPES.includes(type) ? 2 : 1),
  );
  const advanceProgress = trackProgress(rowCount + photoIds.length * BATCH_SIZE, options);
  const zip = createZipWriter(output);

  await exportSpreadsheets(store, zip, advanceProgress);
  const recordFiles = await exportRecords(store, zip, advanceProgress);
  for (const photoId of photoIds) {
    await zip.writeBinaryEntry(getPhotoPath(photoId), await photoStorage.readBytes(photoId));
    await advanceProgress(BATCH_SIZE);
  }

  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt,
    recordFiles,
    photoIds,
  };
  await zip.startTextEntry(MANIFEST_PATH)(JSON.stringify(manifest, null, 2), true);
  await zip.finishArchive();
}
