import { mapKeys } from "es-toolkit/object";
import { strToU8, unzipSync, zipSync } from "fflate";

import { loadCompleteCollection, SAMPLE_PHOTO } from "@dev/sample-data/load-complete-collection";

import { selectRows } from "../../database/record-rows";
import { getPhotoPath } from "../archive-format";
import {
  createDevice,
  editJsonEntry,
  exportBytes,
  listAllRecords,
  openBytes,
  previewBytes,
  restoreBytes,
} from "./backup-test-helpers";

const SCHEDULES_PATH = "records/schedule-0001.json";

const source = createDevice();
let photoId: string;
let bytes: Uint8Array;

beforeAll(async () => {
  ({ photoId } = await loadCompleteCollection(source));
  bytes = await exportBytes(source);
});

function replaceEntries(entries) {
  return zipSync({ ...unzipSync(bytes), ...entries });
}

function removeEntry(path) {
  const { [path]: _, ...entries } = unzipSync(bytes);
  return zipSync(entries);
}

/** Returns the archive with another unpacked size in the central directory's header of `path`. */
function declareSize(path, size) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(size, buffer.lastIndexOf(path) - 22);
  return buffer;
}

function flipPhotoByte() {
  const buffer = Buffer.from(bytes);
  buffer[buffer.indexOf(SAMPLE_PHOTO) + 100] ^= 1;
  return buffer;
}

describe("a refused file leaves the collection unchanged", () => {
  it.each([
    ["an empty file", "notBackup", () => ""],
    ["a text file", "notBackup", () => "name,species\nNyx,Ball Python\n"],
    ["a ZIP file without a manifest", "notBackup", () => removeEntry("manifest.json")],
    [
      "another app's manifest",
      "notBackup",
      () => replaceEntries({ "manifest.json": strToU8('{"version":1}') }),
    ],
    ["the first half of a backup", "truncated", () => bytes.slice(0, bytes.length / 2)],
    ["a backup without its last byte", "truncated", () => bytes.slice(0, -1)],
    [
      "a newer format",
      "newerFormat",
      () => replaceEntries({ "manifest.json": strToU8('{"format":"scute-backup","version":2}') }),
    ],
    ["a missing record file", "damaged", () => removeEntry("records/clutch-0001.json")],
    ["a record file that is not JSON", "damaged", () => replaceEntries({ [SCHEDULES_PATH]: strToU8("[{") })],
    ["a photo with one wrong bit", "damaged", flipPhotoByte],
    [
      "a photo id that is a path",
      "damaged",
      () => editJsonEntry(bytes, "manifest.json", (manifest) => manifest.photoIds.push("../x")),
    ],
    ["an entry larger than it declares", "damaged", () => declareSize(SCHEDULES_PATH, 10)],
    ["a record file above 20 MB", "tooLarge", () => declareSize(SCHEDULES_PATH, 21 * 2 ** 20)],
    ["more than 2 GB unpacked", "tooLarge", () => declareSize("events.csv", 2 ** 31)],
  ])("%s is reported as %s", async (_, reason, createContent) => {
    const target = createDevice();

    await expect(restoreBytes(target, createContent())).rejects.toMatchObject({ reason });

    expect(listAllRecords(target.store)).toEqual([]);
  });
});

describe("an archive compressed again", () => {
  it.each([
    ["below a directory, with Finder's metadata", (path) => `scute backup ü/${path}`],
    ["with backslashes", (path) => `scute\\${path.replace("/", "\\")}`],
  ])("restores %s", async (_, renamePath) => {
    const target = createDevice();
    const entries = mapKeys(unzipSync(bytes), (__, path) => renamePath(path));

    await restoreBytes(target, zipSync({ "__MACOSX/._manifest.json": strToU8("metadata"), ...entries }));

    expect(listAllRecords(target.store)).toEqual(listAllRecords(source.store));
  });
});

it("reads a photo whose bytes contain ZIP signatures", async () => {
  const device = createDevice();
  const { photoId: id } = await loadCompleteCollection(device);
  const photo = new Uint8Array([...SAMPLE_PHOTO, ...strToU8("PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06")]);
  await device.photoStorage.writeBytes(id, photo);

  expect(await (await openBytes(await exportBytes(device))).readPhoto(id)).toEqual(photo);
});

describe("an invalid record is counted and left out", () => {
  it.each([
    ["a value out of range", (record) => (record.data.intervalDays = 0)],
    ["an impossible date", (record) => (record.data.nextDue = "2027-02-30")],
    ["an unknown kind", (record) => (record.data.kind = "walk")],
    ["a missing field", (record) => delete record.data.enclosureId],
    ["an unknown field", (record) => (record.data.ownerId = "x")],
    ["text above its limit", (record) => (record.data.itemName = "x".repeat(81))],
    ["text with U+0000", (record) => (record.data.itemName = "a\0")],
    ["an id that is no UUID", (record) => (record.id = "1")],
    ["an unknown type", (record) => (record.type = "constructor")],
    ["an updatedAt without milliseconds", (record) => (record.updatedAt = "2027-03-01T12:00:00Z")],
    ["an updatedAt that no edit can follow", (record) => (record.updatedAt = "9999-12-31T23:59:59.999Z")],
  ])("%s", async (_, editRecord) => {
    const target = createDevice();
    const editedBytes = editJsonEntry(bytes, SCHEDULES_PATH, (records) => editRecord(records[0]));

    const { invalidCount } = await previewBytes(target, editedBytes);
    await restoreBytes(target, editedBytes);

    expect(invalidCount).toBe(1);
    expect(selectRows(target.store, "schedule")).toHaveLength(
      selectRows(source.store, "schedule").length - 1,
    );
  });
});

it("leaves out a photo that is not a JPEG file", async () => {
  const target = createDevice();

  await restoreBytes(target, replaceEntries({ [getPhotoPath(photoId)]: strToU8("<svg/>") }));

  expect(await target.photoStorage.listIds()).toEqual([]);
});
