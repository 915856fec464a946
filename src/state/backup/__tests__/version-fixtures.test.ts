import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { openNodeStore } from "@dev/database/open-node-store";

import { listAnimals } from "../../animals/animal-queries";
import { readLayout } from "../../collection/layout-queries";
import { createDevice, listAllRecords, previewBytes, restoreBytes } from "./backup-test-helpers";

const FIXTURE_DIRECTORY = path.resolve(__dirname, "../../../../dev/fixtures/version-1");
const backupBytes = readFileSync(path.join(FIXTURE_DIRECTORY, "backup.zip"));

let temporaryDirectory: string;
let store: ReturnType<typeof openNodeStore>;

beforeAll(() => {
  // Opening a database migrates it, so the tests use a copy.
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), "scute-fixture-"));
  const filePath = path.join(temporaryDirectory, "collection.db");
  copyFileSync(path.join(FIXTURE_DIRECTORY, "collection.db"), filePath);
  store = openNodeStore({ filePath });
});

afterAll(() => {
  store.close();
  rmSync(temporaryDirectory, { recursive: true });
});

it("opens the database of version 1", () => {
  expect(readLayout(store).rooms.map((room) => room.name)).toEqual(["Reptile room", "Living room"]);
  expect(listAnimals(store)).toHaveLength(12);
});

it("accepts every record and photo in the backup of version 1", async () => {
  expect(await previewBytes(createDevice(), backupBytes)).toMatchObject({ invalidCount: 0, photoCount: 1 });
});

it("restores the backup of version 1 to the records of its database", async () => {
  const device = createDevice();

  await restoreBytes(device, backupBytes);

  expect(listAllRecords(device.store)).toEqual(listAllRecords(store));
});
