import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";

import { createEventData } from "@/domain/care/event-data";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { generateCollection } from "@dev/sample-data/generate-collection";
import { loadCompleteCollection } from "@dev/sample-data/load-complete-collection";

import { createAnimal } from "../../animals/animal-writes";
import { insertRecords } from "../../database/record-writes";
import { BATCH_SIZE } from "../archive-format";
import { createDevice, exportBytes } from "./backup-test-helpers";

async function exportEntry(device, path) {
  return strFromU8(unzipSync(await exportBytes(device))[path]);
}

async function exportCsvRows(device, path) {
  return Papa.parse(await exportEntry(device, path), { header: true, skipEmptyLines: true }).data;
}

function createDeviceWithNote(text) {
  const device = createDevice();
  insertRecords(device.store, "careEvent", [
    createEventData({ kind: "note", at: "2027-03-11T02:00:00.000Z", text }),
  ]);
  return device;
}

describe("the archive", () => {
  it("includes the search history", async () => {
    const device = createDevice();
    await loadCompleteCollection(device);

    const [entry] = JSON.parse(await exportEntry(device, "records/searchEntry-0001.json"));

    expect(entry.data.query).toBe("crested gecko");
  });

  it("is written without a photo that has not reached this device", async () => {
    const device = createDevice();
    const { photoId } = await loadCompleteCollection(device);
    await device.photoStorage.deletePhoto(photoId);

    expect(JSON.parse(await exportEntry(device, "manifest.json")).photoIds).toEqual([]);
  });

  it("keeps text that looks like a formula unmodified in JSON", async () => {
    const [event] = JSON.parse(
      await exportEntry(createDeviceWithNote("=1+1"), "records/careEvent-0001.json"),
    );

    expect(event.data.text).toBe("=1+1");
  });

  it("is abandoned when the signal aborts", async () => {
    await expect(exportBytes(createDeviceWithNote("Active"), { signal: { aborted: true } })).rejects.toThrow(
      /aborted/,
    );
  });
});

describe("the spreadsheets", () => {
  it("name an animal's room and enclosure", async () => {
    const device = createDevice();
    createTestEnclosure(device.store);

    expect(await exportCsvRows(device, "animals.csv")).toMatchObject([
      { Name: "Nyx", Room: "Study", Enclosure: "Vivarium" },
    ]);
  });

  it("name the parents of a clutch", async () => {
    const device = createDevice();
    await loadCompleteCollection(device);

    expect(await exportCsvRows(device, "clutches.csv")).toMatchObject([
      { Female: "Nyx", Male: "Atlas", Eggs: "8" },
    ]);
  });

  it("leave out deleted animals", async () => {
    const device = createDevice();
    await loadCompleteCollection(device);

    expect(await exportEntry(device, "animals.csv")).not.toContain("Ghost");
  });

  it("give a hatch date to its own precision", async () => {
    const device = createDevice();
    createAnimal(device.store, { name: "A", hatchDate: "2026-03-10" });
    createAnimal(device.store, { name: "B", hatchDate: "2024-01-01", hatchDatePrecision: "year" });

    expect((await exportCsvRows(device, "animals.csv")).map((row) => row["Hatch date"])).toEqual([
      "2026-03-10",
      "2024",
    ]);
  });

  it("give an event's date and time in the keeper's time zone", async () => {
    expect(await exportCsvRows(createDeviceWithNote("Active"), "events.csv")).toMatchObject([
      { Date: "2027-03-10", Time: "18:00" },
    ]);
  });

  it.each(["=1+1", "+1", "-1", "@SUM(A1)", "\tx", "\rx", "=1\n+1"])(
    "prefix the text %j with an apostrophe",
    async (text) => {
      const [row] = await exportCsvRows(createDeviceWithNote(text), "events.csv");

      expect(row.Note).toBe(`'${text}`);
    },
  );

  it("quote commas, quotes and line breaks", async () => {
    const csv = await exportEntry(createDeviceWithNote('Ate, "fast"\nthen hid'), "events.csv");

    expect(csv).toContain(',"Ate, ""fast""\nthen hid",');
  });

  it("start with a byte order mark", async () => {
    const bytes = unzipSync(await exportBytes(createDevice()))["animals.csv"];

    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it("list every event of an animal that has several batches", async () => {
    const device = createDevice();
    generateCollection(device.store, { seed: 1, animalCount: 1, eventCount: 3 * BATCH_SIZE });

    expect(await exportCsvRows(device, "events.csv")).toHaveLength(3 * BATCH_SIZE);
  });

  it("list every event when more than a batch share one instant", async () => {
    const device = createDevice();
    const event = createEventData({ kind: "water", at: "2027-03-01T12:00:00.000Z" });
    insertRecords(device.store, "careEvent", Array(BATCH_SIZE + 1).fill(event));

    expect(await exportCsvRows(device, "events.csv")).toHaveLength(BATCH_SIZE + 1);
  });
});
