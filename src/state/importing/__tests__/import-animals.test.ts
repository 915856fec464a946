import { createTestStore } from "@dev/database/create-test-store";
import { loadSampleCollection } from "@dev/sample-data/load-sample-collection";
import { findTestSpecies, parseSheetText } from "@dev/testing/parse-sheet-text";
import { sql } from "drizzle-orm";
import { range } from "es-toolkit";

import { listRackNodes, listRouteStops } from "@/domain/collection/layout";
import { formatStopLocation } from "@/domain/collection/route-stop-text";
import { createAnimal, updateAnimal } from "@/state/animals/animal-writes";
import { listAnimals } from "@/state/animals/animal-queries";
import { listAllRecords } from "@/state/backup/__tests__/backup-test-helpers";
import { exportSpreadsheets } from "@/state/backup/export-spreadsheets";
import { isValidRecord } from "@/state/backup/record-validation";
import type { ZipWriter } from "@/state/backup/zip-writer";
import { readLayout } from "@/state/collection/layout-queries";
import type { CollectionStore } from "@/state/database/collection-store";
import { selectRows } from "@/state/database/record-rows";
import { createSeededRandom } from "@/utils/seeded-random";

import { importAnimals } from "../import-animals";

let store: CollectionStore;
beforeEach(() => {
  store = createTestStore();
});

const importLines = (...lines: string[]) =>
  importAnimals(store, parseSheetText(lines.join("\n")).rows, findTestSpecies);
const listLocations = () =>
  listRouteStops(readLayout(store)).map(
    (stop) => `${formatStopLocation(stop)}: ${stop.enclosure.animals.map((animal) => animal.name).join()}`,
  );

describe("locations", () => {
  const HEADER = "Name,Room,Rack,Enclosure";

  it("creates each named room, rack and enclosure once, with tubs in numeric order", () => {
    importLines(HEADER, "Juno,Den,Left,T10", "Fig,den,LEFT,T2", "Miso,Den,Left,t2", "Onyx,Hall,,Vivarium");
    expect(listLocations()).toEqual([
      "Den · Left · T2: Fig,Miso",
      "Den · Left · T10: Juno",
      "Hall · Vivarium: Onyx",
    ]);
  });

  it("keeps tubs of the same name in different racks apart", () => {
    importLines(HEADER, "Juno,Den,Left,1", "Fig,Den,Right,1");
    expect(listLocations()).toEqual(["Den · Left · 1: Juno", "Den · Right · 1: Fig"]);
  });

  it("reuses existing locations and appends new ones", () => {
    importLines(HEADER, "Juno,Den,Left,T5");
    importLines(HEADER, "Fig,Den,Left,T5", "Miso,Den,Left,T1");
    expect(listLocations()).toEqual(["Den · Left · T5: Juno,Fig", "Den · Left · T1: Miso"]);
  });

  it("finds an existing enclosure by its name alone", () => {
    importLines(HEADER, "Juno,Den,Left,T5");
    importLines("Name,Tub", "Fig,T5");
    expect(listLocations()).toEqual(["Den · Left · T5: Juno,Fig"]);
  });

  it("creates a room for an enclosure that has none", () => {
    importLines("Name,Tub", "Fig,T5");
    expect(listLocations()).toEqual(["Unnamed room · T5: Fig"]);
  });

  it("creates no location for a sold animal", () => {
    expect(importLines("Name,Tub,Status", "Fig,T5,Sold").counts).toMatchObject({ animals: 1, enclosures: 0 });
  });

  it.each([
    [["A1", "A4", "B1", "B2"], 4],
    [["A1", "A2"], 2],
    [["1", "2", "3", "4", "5", "6", "7"], 3],
  ])("gives a rack with the tubs %j %d columns", (tubNames, columnCount) => {
    importLines(HEADER, ...tubNames.map((name) => `Juno,Den,Left,${name}`));
    expect(listRackNodes(readLayout(store))).toMatchObject([{ columnCount }]);
  });
});

describe("a second import", () => {
  const HEADER = "Name,Species,DOB,ID";

  it.each([
    ["the same ID", "Juno,,,B1", "Renamed,,,b1"],
    ["another name of the species", "Juno,Ball Python,2021,", "JUNO,Python regius,2021,"],
    ["an added ID", "Juno,Ball Python,2021,", "Juno,Ball Python,2021,B1"],
    ["a corrected hatch date", "Juno,Ball Python,spring,", "Juno,Ball Python,2021,"],
  ])("matches a row with %s", (_, firstLine, secondLine) => {
    importLines(HEADER, firstLine);
    expect(importLines(HEADER, secondLine).counts).toMatchObject({ animals: 0, matched: 1 });
  });

  it.each([
    ["ID", "Juno,Ball Python,2021,B2"],
    ["species", "Juno,Boa constrictor,2021,"],
    ["hatch date", "Juno,Ball Python,2022,"],
  ])("adds a namesake with another %s", (_, line) => {
    importLines(HEADER, "Juno,Ball Python,2021,B1");
    expect(importLines(HEADER, line).counts).toMatchObject({ animals: 1, matched: 0 });
  });

  it("counts identical rows as separate animals", () => {
    importLines("Name", "Hatchling", "Hatchling");
    expect(importLines("Name", "Hatchling", "Hatchling", "Hatchling").counts).toMatchObject({
      animals: 1,
      matched: 2,
    });
  });

  it("matches an animal whose species was saved as free text", () => {
    createAnimal(store, { name: "Juno", speciesName: "Royal python" });
    expect(importLines("Name,Species", "Juno,Ball Python").counts.matched).toBe(1);
  });

  it("adds no event and no location for a matched row", () => {
    importLines("Name,Weight,Tub", "Juno,900,T1");
    importLines("Name,Weight,Tub", "Juno,950,T2");
    expect([selectRows(store, "careEvent").length, listLocations().length]).toEqual([1, 1]);
  });
});

it("records the weight, the notes and each unread value as events", () => {
  importLines("Name,Weight,Notes,Sex", "Juno,900,Shy,probably f");
  expect(selectRows(store, "careEvent").map(({ kind, value, text }) => [kind, value ?? text])).toEqual([
    ["weight", 900],
    ["note", "Shy"],
    ["note", "Sex: probably f"],
  ]);
});

it("writes nothing when the last insert fails", () => {
  store.database.run(
    sql`CREATE TRIGGER fail BEFORE INSERT ON care_events BEGIN SELECT RAISE(FAIL, 'full'); END`,
  );
  expect(() => importLines("Name,Weight,Tub", "Juno,900,T1")).toThrow();
  expect([selectRows(store, "room"), selectRows(store, "animal")]).toEqual([[], []]);
});

it("removes everything that it added on undo", () => {
  importLines("Name,Room,Rack,Tub", "Juno,Den,Left,T1").undo();
  expect([readLayout(store).rooms, listAnimals(store)]).toEqual([[], []]);
});

describe("Scute's exported animals.csv", () => {
  async function exportAnimalsCsv() {
    let csv = "";
    const zip: Partial<ZipWriter> = {
      startTextEntry: (path) => async (text) => void (csv += path === "animals.csv" ? text : ""),
    };
    await exportSpreadsheets(store, zip as ZipWriter, async () => {});
    return csv;
  }
  const listAnimalFacts = () =>
    listAnimals(store).map(
      ({ id, updatedAt, enclosureId, routeIndex, clutchId, speciesId, ...facts }) => facts,
    );

  it("recreates the animals and their locations in another collection", async () => {
    loadSampleCollection(store);
    createAnimal(store, {
      name: "=Fig",
      hatchDate: "2022-08-01",
      hatchDatePrecision: "month",
      externalId: "007",
    });
    updateAnimal(store, createAnimal(store, { name: "Miso", acquiredOn: "2020-02-03" }).id, {
      status: "deceased",
    });
    const expectedFacts = listAnimalFacts();
    const expectedLocations = listLocations().filter((location) => !location.endsWith(": "));
    const csv = await exportAnimalsCsv();

    store = createTestStore();
    importLines(csv);

    expect(listAnimalFacts()).toEqual(expectedFacts);
    expect(listLocations().sort()).toEqual(expectedLocations.sort());
  });

  it("matches an animal that was renamed after the export", async () => {
    const { id } = createAnimal(store, { name: "Juno" });
    const csv = await exportAnimalsCsv();
    updateAnimal(store, id, { name: "Hera" });
    expect(importLines(csv).counts).toMatchObject({ animals: 0, matched: 1 });
  });
});

it("writes only records that the server accepts, whatever the cells hold", () => {
  const header = "Name,ID,Species,Morph,Sex,DOB,Acquired,Status,Date sold,Weight,Room,Rack,Tub,Notes";
  const fragments = ["0", "7", "017", "2022", "99999", "Aug", "kg", "sold", " ", "/", ".", "\0", "🦎", "ß"];
  const extremeCells = ["a".repeat(80), "🦎".repeat(40), "017 Aug 2022", "99999.9999", "0.0001"];
  const { getInteger } = createSeededRandom(1);
  const pickItem = (items) => items[getInteger(items.length)];
  const createCell = () =>
    getInteger(2)
      ? pickItem(extremeCells)
      : range(getInteger(6))
          .map(() => pickItem(fragments))
          .join("");
  const lines = range(500).map(() => header.split(",").map(createCell).join());

  const { counts } = importLines(header, ...lines);

  expect(counts.animals).toBeGreaterThan(300);
  expect(listAllRecords(store).filter((record) => !isValidRecord(record))).toEqual([]);
});
