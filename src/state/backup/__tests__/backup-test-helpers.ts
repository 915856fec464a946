import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { createPickedFile } from "@dev/testing/memory-files";
import { createMemoryPhotoStorage } from "@dev/testing/memory-photo-storage";

import { selectRows } from "../../database/record-rows";
import { RECORD_TYPES } from "../../database/record-tables";
import { toSyncRecord } from "../../sync/sync-records";
import { exportArchive } from "../export-archive";
import { openArchive } from "../open-archive";
import { previewRestore } from "../preview-restore";
import { restoreArchive } from "../restore-archive";

export function createDevice(dateTime?: string) {
  return { store: createTestStore(dateTime), photoStorage: createMemoryPhotoStorage() };
}

export async function exportBytes(device, options?) {
  const chunks: Uint8Array[] = [];
  const output = { appendBytes: async (bytes) => void chunks.push(bytes), share: async () => undefined };
  await exportArchive(device, output, options);
  return new Uint8Array(Buffer.concat(chunks));
}

export function openBytes(bytes) {
  return openArchive(createPickedFile("backup.zip", bytes));
}

export async function previewBytes(device, bytes) {
  return previewRestore(device, await openBytes(bytes));
}

export async function restoreBytes(device, bytes, revivesDeleted = false) {
  await restoreArchive(device, await openBytes(bytes), { revivesDeleted });
}

/** Returns every record, tombstones included, in a fixed order. */
export function listAllRecords(store) {
  return RECORD_TYPES.flatMap((type) => selectRows(store, type).map((row) => toSyncRecord(type, row))).sort(
    (record, otherRecord) => record.id.localeCompare(otherRecord.id),
  );
}

/** Returns the archive after `edit` has changed the parsed content of one JSON entry. */
export function editJsonEntry(bytes, path, edit) {
  const entries = unzipSync(bytes);
  const content = JSON.parse(strFromU8(entries[path]));
  edit(content);
  return zipSync({ ...entries, [path]: strToU8(JSON.stringify(content, null, 2)) });
}

/** Returns a device with one animal, one day after its backup was made. */
export async function createBackedUpDevice() {
  const device = createDevice("2027-03-03T12:00:00");
  const [animal] = createTestEnclosure(device.store).animals;
  const bytes = await exportBytes(device);
  device.store.setNow("2027-03-04T12:00:00");
  return { device, store: device.store, animal, bytes };
}
