import { mkdirSync, rmSync } from "node:fs";
import path from "node:path";

import { sql } from "drizzle-orm";

import { FORMAT_VERSION } from "@/state/backup/archive-format";
import { exportArchive } from "@/state/backup/export-archive";

import { createNodeOutputFile } from "../database/node-files";
import { openNodeStore } from "../database/open-node-store";
import { loadCompleteCollection } from "../sample-data/load-complete-collection";
import { createSeededRandom } from "@/utils/seeded-random";
import { createMemoryPhotoStorage } from "../testing/memory-photo-storage";

// Writes a device database and its backup, which every later version must open.
// Never regenerate the fixtures of a released version.

const OUTPUT_DIRECTORY = path.resolve(__dirname, `../fixtures/version-${FORMAT_VERSION}`);

async function generateFixtures(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const store = openNodeStore({
    filePath: path.join(OUTPUT_DIRECTORY, "collection.db"),
    getNow: () => new Date("2027-03-03T12:00:00Z"),
    getRandomBytes: createSeededRandom(1).getBytes,
  });
  const storage = { store, photoStorage: createMemoryPhotoStorage() };
  await loadCompleteCollection(storage);
  await exportArchive(storage, createNodeOutputFile(path.join(OUTPUT_DIRECTORY, "backup.zip")));
  store.database.run(sql`VACUUM`);
  store.close();
}

void generateFixtures();
