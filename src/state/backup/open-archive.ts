import { minBy } from "es-toolkit/array/minBy";
import { sumBy } from "es-toolkit/math/sumBy";
import { attempt } from "es-toolkit/util/attempt";
import { strFromU8 } from "fflate";

import type { SyncRecord } from "@/api/generated-types";
import type { PickedFile } from "@/services/files";

import {
  assertWithinLimits,
  FORMAT_VERSION,
  formatHeaderSchema,
  getPhotoPath,
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
} from "./archive-format";
import { BackupError } from "./backup-error";
import { isValidRecord } from "./record-validation";
import { listZipEntries, readZipEntry } from "./zip-reader";

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export type Archive = {
  manifest: Manifest;
  /** Returns the valid records of one of `manifest.recordFiles`, and the number of invalid ones. */
  readRecords: (path: string) => Promise<{ records: SyncRecord[]; invalidCount: number }>;
  /** Returns null when the archive holds no JPEG file for `photoId`. */
  readPhoto: (photoId: string) => Promise<Uint8Array<ArrayBuffer> | null>;
};

/** Returns null when `bytes` is not JSON. */
function parseJson(bytes: Uint8Array): unknown {
  const [, value] = attempt(() => JSON.parse(strFromU8(bytes)) as unknown);
  return value;
}

function parseManifest(value: unknown): Manifest {
  if (value === null) throw new BackupError("damaged", `${MANIFEST_PATH} is not JSON.`);
  const { data: header } = formatHeaderSchema.safeParse(value);
  if (!header) throw new BackupError("notBackup", `${MANIFEST_PATH} has another format.`);
  if (header.version > FORMAT_VERSION) {
    throw new BackupError("newerFormat", `Format version ${header.version} is above ${FORMAT_VERSION}.`);
  }
  const { data: manifest } = manifestSchema.safeParse(value);
  if (!manifest) throw new BackupError("damaged", `${MANIFEST_PATH} lacks a required field.`);
  return manifest;
}

/** Reads the archive's index and manifest. Rejects with a `BackupError`, as do the returned functions. */
export async function openArchive(file: PickedFile): Promise<Archive> {
  const entries = await listZipEntries(file);
  // Compressing an unpacked backup in a file manager puts every entry below a directory.
  const manifestEntry = minBy(
    entries.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`)),
    ({ path }) => path.length,
  );
  if (!manifestEntry) throw new BackupError("notBackup", `The archive has no ${MANIFEST_PATH}.`);
  assertWithinLimits(
    entries.length,
    sumBy(entries, ({ unpackedSize }) => unpackedSize),
  );

  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));

  return {
    manifest: parseManifest(parseJson(await readZipEntry(file, manifestEntry))),

    async readRecords(path) {
      const entry = entriesByPath.get(rootPath + path);
      const values = entry && parseJson(await readZipEntry(file, entry));
      if (!Array.isArray(values)) throw new BackupError("damaged", `${path} is absent or not a JSON array.`);
      const records = values.filter(isValidRecord);
      return { records, invalidCount: values.length - records.length };
    },

    async readPhoto(photoId) {
      const entry = entriesByPath.get(rootPath + getPhotoPath(photoId));
      const bytes = entry && (await readZipEntry(file, entry));
      return bytes && JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte) ? bytes : null;
    },
  };
}
