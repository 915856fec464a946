import { createEventData } from "@/domain/care/event-data";
import { generateCollection } from "@dev/sample-data/generate-collection";
import { loadCompleteCollection, SAMPLE_PHOTO } from "@dev/sample-data/load-complete-collection";

import { createAnimal, deleteAnimal, updateAnimal } from "../../animals/animal-writes";
import { deleteContainer } from "../../collection/layout-deletion";
import { readLayout } from "../../collection/layout-queries";
import { createEnclosures, createRoom, reorderItem } from "../../collection/layout-writes";
import { findRecord, getRow, selectRows } from "../../database/record-rows";
import { insertRecord, insertRecords, updateRecord } from "../../database/record-writes";
import { mergeRecords } from "../../sync/sync-records";
import { readSyncState, updateSyncState } from "../../sync/sync-state";
import { countDirtyRecords } from "../../sync/upload-queue";
import { BATCH_SIZE } from "../archive-format";
import {
  createBackedUpDevice,
  createDevice,
  exportBytes,
  listAllRecords,
  restoreBytes,
} from "./backup-test-helpers";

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
