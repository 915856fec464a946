import { sql } from "drizzle-orm";

import { createAccountApi } from "@/api/account-api";
import { createEventData } from "@/domain/care/event-data";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { generateCollection } from "@dev/sample-data/generate-collection";
import { loadCompleteCollection, SAMPLE_PHOTO } from "@dev/sample-data/load-complete-collection";
import { createFakeApiClient } from "@dev/testing/fake-api";
import { createMemorySecureStorage } from "@dev/testing/memory-secure-storage";

import { createAnimal, deleteAnimal, updateAnimal } from "../../animals/animal-writes";
import { deleteContainer } from "../../collection/layout-deletion";
import { readLayout } from "../../collection/layout-queries";
import { createEnclosures, createRoom, reorderItem } from "../../collection/layout-writes";
import { findRecord, getRow, selectRows } from "../../database/record-rows";
import { insertRecord, insertRecords, updateRecord } from "../../database/record-writes";
import { restoreBatches } from "../../database/schema";
import { createAccountClient } from "../../sync/account-client";
import { removeAllRecords } from "../../sync/local-collection";
import { mergeRecords } from "../../sync/sync-records";
import { readSyncState, updateSyncState } from "../../sync/sync-state";
import { countDirtyRecords } from "../../sync/upload-queue";
import { BATCH_SIZE } from "../archive-format";
import { recoverRestore, restoreArchive } from "../restore-archive";
import {
  createDevice,
  exportBytes,
  listAllRecords,
  openBytes,
  previewBytes,
  restoreBytes,
} from "./backup-test-helpers";

/** Returns a device with one animal, one day after its backup was made. */
async function createBackedUpDevice() {
  const device = createDevice("2027-03-03T12:00:00");
  const [animal] = createTestEnclosure(device.store).animals;
  const bytes = await exportBytes(device);
  device.store.setNow("2027-03-04T12:00:00");
  return { device, store: device.store, animal, bytes };
}

describe("into an empty app", () => {
  it("reproduces every record with its updatedAt", async () => {
    const [source, target] = [createDevice(), createDevice("2028-01-01T12:00:00")];
    await loadCompleteCollection(source);

    await restoreBytes(target, await exportBytes(source));

    expect(listAllRecords(target.store)).toEqual(listAllRecords(source.store));
  });

  it("reproduces a collection of several batches", async () => {
    const [source, target] = [createDevice(), createDevice()];
    generateCollection(source.store, { seed: 1, animalCount: 3, eventCount: 2 * BATCH_SIZE + 1 });

    await restoreBytes(target, await exportBytes(source));

    expect(listAllRecords(target.store)).toEqual(listAllRecords(source.store));
  });

  it("reproduces a batch of the longest notes", async () => {
    const [source, target] = [createDevice(), createDevice()];
    const note = createEventData({
      kind: "note",
      at: "2027-03-01T12:00:00.000Z",
      text: "\u0001".repeat(5000),
    });
    insertRecords(source.store, "careEvent", Array(BATCH_SIZE).fill(note));

    await restoreBytes(target, await exportBytes(source));

    expect(selectRows(target.store, "careEvent")).toHaveLength(BATCH_SIZE);
  });

  it("stores the photos", async () => {
    const [source, target] = [createDevice(), createDevice()];
    const { photoId } = await loadCompleteCollection(source);

    await restoreBytes(target, await exportBytes(source));

    expect(await target.photoStorage.readBytes(photoId)).toEqual(SAMPLE_PHOTO);
  });

  it("keeps each enclosure's label code after a deletion and a reorder", async () => {
    const [source, target] = [createDevice(), createDevice()];
    const parent = { roomId: createRoom(source.store, { name: "Study" }).id, rackId: null };
    const [a1, a2, a3] = createEnclosures(source.store, parent, [
      { name: "A1" },
      { name: "A2" },
      { name: "A3" },
    ]);
    deleteContainer(source.store, "enclosure", a2.id);
    reorderItem(source.store, parent, a3.id, 0);

    await restoreBytes(target, await exportBytes(source));

    expect(readLayout(target.store).rooms[0].items).toMatchObject([
      { name: "A3", labelCode: a3.labelCode },
      { name: "A1", labelCode: a1.labelCode },
    ]);
  });
});

describe("into a collection", () => {
  it("keeps an edit made after the backup", async () => {
    const { device, store, animal, bytes } = await createBackedUpDevice();
    updateAnimal(store, animal.id, { name: "Nova" });

    await restoreBytes(device, bytes);

    expect(getRow(store, "animal", animal.id).name).toBe("Nova");
  });

  it("keeps a record added after the backup", async () => {
    const { device, store, bytes } = await createBackedUpDevice();
    const { id } = createAnimal(store, { name: "Atlas" });

    await restoreBytes(device, bytes);

    expect(findRecord(store, "animal", id)).toBeDefined();
  });

  it("replaces a record that is older than the backup's", async () => {
    const { device, store, animal, bytes } = await createBackedUpDevice();
    const target = createDevice();
    await restoreBytes(target, bytes);
    updateAnimal(store, animal.id, { name: "Nova" });

    await restoreBytes(target, await exportBytes(device));

    expect(getRow(target.store, "animal", animal.id).name).toBe("Nova");
  });

  it("leaves a record deleted since the backup deleted by default", async () => {
    const { device, store, animal, bytes } = await createBackedUpDevice();
    deleteAnimal(store, animal.id);

    await restoreBytes(device, bytes);

    expect(findRecord(store, "animal", animal.id)).toBeUndefined();
  });

  it("revives a deleted record with its latest edits", async () => {
    const { device, store, animal, bytes } = await createBackedUpDevice();
    updateAnimal(store, animal.id, { name: "Nova" });
    deleteAnimal(store, animal.id);

    await restoreBytes(device, bytes, true);

    expect(findRecord(store, "animal", animal.id)?.name).toBe("Nova");
  });

  it("dates a revival after the deletion, so that it wins on other devices", async () => {
    const { device, store, animal, bytes } = await createBackedUpDevice();
    deleteAnimal(store, animal.id);
    const deletedAt = getRow(store, "animal", animal.id).updatedAt;
    store.setNow("2020-01-01T12:00:00");

    await restoreBytes(device, bytes, true);

    expect(getRow(store, "animal", animal.id).updatedAt > deletedAt).toBe(true);
  });

  it("never revives a cleared search", async () => {
    const device = createDevice();
    const { id } = insertRecord(device.store, "searchEntry", {
      query: "boa",
      searchedAt: "2027-03-01T12:00:00.000Z",
    });
    const bytes = await exportBytes(device);
    updateRecord(device.store, "searchEntry", id, { query: "", deleted: true });

    await restoreBytes(device, bytes, true);

    expect(findRecord(device.store, "searchEntry", id)).toBeUndefined();
  });

  it("ends with a full resync", async () => {
    const { device, store, bytes } = await createBackedUpDevice();
    createAnimal(store, { name: "Atlas" });
    mergeRecords(store, listAllRecords(store));
    updateSyncState(store, { cursor: 42 });

    await restoreBytes(device, bytes);

    expect(readSyncState(store).cursor).toBe(0);
    expect(countDirtyRecords(store)).toBe(listAllRecords(store).length);
  });
});

describe("the preview", () => {
  it("counts the archive's records and photos, without tombstones", async () => {
    const source = createDevice();
    await loadCompleteCollection(source);

    expect(await previewBytes(createDevice(), await exportBytes(source))).toMatchObject({
      recordCounts: { room: 2, rack: 1, animal: 12, clutch: 1, searchEntry: 1 },
      photoCount: 1,
      invalidCount: 0,
    });
  });

  it("counts records that were edited or deleted since the backup", async () => {
    const { device, store, animal, bytes } = await createBackedUpDevice();
    updateRecord(store, "enclosure", animal.enclosureId, { name: "Tub" });
    deleteAnimal(store, animal.id);

    expect((await previewBytes(device, bytes)).changeCounts).toEqual({
      unchanged: 2,
      newerHere: 1,
      deletedSince: 1,
    });
  });

  it("counts a record that the backup deletes", async () => {
    const { device, store, animal, bytes } = await createBackedUpDevice();
    const target = createDevice();
    await restoreBytes(target, bytes);
    deleteAnimal(store, animal.id);

    expect((await previewBytes(target, await exportBytes(device))).changeCounts).toEqual({
      unchanged: 3,
      removed: 1,
    });
  });

  it("writes nothing", async () => {
    const { bytes } = await createBackedUpDevice();
    const target = createDevice();

    await previewBytes(target, bytes);

    expect(listAllRecords(target.store)).toEqual([]);
  });
});

describe("an interrupted restore", () => {
  /** Restores a complete collection into an empty device on which inserts into `tableName` fail meanwhile. */
  async function failRestoreAt(tableName) {
    const [source, target] = [createDevice(), createDevice()];
    await loadCompleteCollection(source);
    const { database } = target.store;
    database.run(
      sql.raw(
        `CREATE TRIGGER disk_full BEFORE INSERT ON ${tableName} BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
      ),
    );
    await expect(restoreBytes(target, await exportBytes(source))).rejects.toThrow();
    database.run(sql`DROP TRIGGER disk_full`);
    return { source, target };
  }

  it("changes nothing when it fails before its commit", async () => {
    const { target } = await failRestoreAt("restore_commit");

    expect(listAllRecords(target.store)).toEqual([]);
  });

  it("is discarded at launch when it has no commit", async () => {
    const { store } = await createBackedUpDevice();
    const target = createDevice();
    target.store.database
      .insert(restoreBatches)
      .values({ records: JSON.stringify(listAllRecords(store)) })
      .run();

    await recoverRestore(target.store);

    expect(listAllRecords(target.store)).toEqual([]);
    expect(target.store.database.select().from(restoreBatches).all()).toEqual([]);
  });

  it("is completed at launch when it fails after its commit", async () => {
    const { source, target } = await failRestoreAt("care_events");

    await recoverRestore(target.store);

    expect(listAllRecords(target.store)).toEqual(listAllRecords(source.store));
  });

  it("does not resume after the device is erased", async () => {
    const { target } = await failRestoreAt("care_events");
    removeAllRecords(target.store);

    await recoverRestore(target.store);

    expect(listAllRecords(target.store)).toEqual([]);
  });
});

it("leaves no record when the device is erased while the archive is being read", async () => {
  const [source, target] = [createDevice(), createDevice()];
  await loadCompleteCollection(source);
  const account = createAccountClient({
    store: target.store,
    api: createAccountApi(createFakeApiClient({})),
    secureStorage: createMemorySecureStorage(),
  });
  const archive = await openBytes(await exportBytes(source));

  await Promise.all([restoreArchive(target, archive, { revivesDeleted: false }), account.eraseDevice()]);

  expect(listAllRecords(target.store)).toEqual([]);
});
