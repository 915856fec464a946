import { z } from "zod";

import type { RecordType } from "@/domain/records";

import { BackupError } from "./backup-error";

// docs/backup.md describes this format.

export const FORMAT_NAME = "scute-backup";
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = "manifest.json";

/** The records in one JSON file, and in one step of an export or a restore. */
export const BATCH_SIZE = 500;

const MAX_UNPACKED_BYTES = 2 * 2 ** 30;
/** More entries need ZIP64. */
const MAX_ENTRY_COUNT = 65_534;

export const formatHeaderSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

export const manifestSchema = formatHeaderSchema.extend({
  exportedAt: z.iso.datetime(),
  recordFiles: z.array(z.string()),
  photoIds: z.array(z.guid()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function getRecordFilePath(type: RecordType, fileNumber: number): string {
  return `records/${type}-${String(fileNumber).padStart(4, "0")}.json`;
}

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** Export and restore share this check, so that no archive is written that a restore would refuse. */
export function assertWithinLimits(entryCount: number, unpackedBytes: number): void {
  if (entryCount > MAX_ENTRY_COUNT || unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new BackupError(
      "tooLarge",
      `${entryCount} entries of ${unpackedBytes} bytes exceed ${MAX_ENTRY_COUNT} entries or ${MAX_UNPACKED_BYTES} bytes.`,
    );
  }
}
