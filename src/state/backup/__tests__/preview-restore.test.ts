import { loadCompleteCollection } from "@dev/sample-data/load-complete-collection";

import { deleteAnimal } from "../../animals/animal-writes";
import { updateRecord } from "../../database/record-writes";
import {
  createBackedUpDevice,
  createDevice,
  exportBytes,
  listAllRecords,
  previewBytes,
  restoreBytes,
} from "./backup-test-helpers";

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
