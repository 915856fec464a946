import { and, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import { chunk } from "es-toolkit/array/chunk";
import { sortBy } from "es-toolkit/array/sortBy";
import Papa from "papaparse";

import { toCalendarDate, toClockTime } from "@/domain/calendar-date";
import type { Animal, CareEvent, Clutch, RecordType } from "@/domain/records";
import { i18n } from "@/i18n";
import type { backup } from "@/i18n/locales/en/backup";

import type { CollectionStore } from "../database/collection-store";
import { selectRows } from "../database/record-rows";
import type { RecordRow } from "../database/record-tables";
import { careEvents } from "../database/schema";
import { BATCH_SIZE } from "./archive-format";
import type { AdvanceProgress } from "./progress";
import type { ZipWriter } from "./zip-writer";

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = "\uFEFF";
/** A spreadsheet would evaluate text that starts with one of these characters. */
const FORMULA_PATTERN = /^[=+\-@\t\r\0]/;
const DATE_LENGTHS = { day: 10, month: 7, year: 4 };

type Cell = string | number | null | undefined;
type Columns<Row> = { [Name in keyof typeof backup.columns]?: (row: Row) => Cell };
type FindRow<Type extends RecordType> = (id: string | null | undefined) => RecordRow<Type> | undefined;
type Lookups = { [Type in "room" | "rack" | "enclosure" | "animal"]: FindRow<Type> };

function createLookup<Type extends RecordType>(store: CollectionStore, type: Type): FindRow<Type> {
  const rowsById = new Map(selectRows(store, type).map((row) => [row.id, row]));
  return (id) => (id ? rowsById.get(id) : undefined);
}

function createLocationColumns(find: Lookups): Columns<{ enclosureId: string | null }> {
  const findRack = (enclosureId: string | null): RecordRow<"rack"> | undefined =>
    find.rack(find.enclosure(enclosureId)?.rackId);
  return {
    room: ({ enclosureId }) =>
      find.room((findRack(enclosureId) ?? find.enclosure(enclosureId))?.roomId)?.name,
    rack: ({ enclosureId }) => findRack(enclosureId)?.name,
    enclosure: ({ enclosureId }) => find.enclosure(enclosureId)?.name,
  };
}

function createAnimalColumns(find: Lookups): Columns<Animal> {
  return {
    name: (animal) => animal.name,
    externalId: (animal) => animal.externalId,
    species: (animal) => animal.speciesName,
    morph: (animal) => animal.morph,
    sex: (animal) => animal.sex,
    hatchDate: (animal) => animal.hatchDate?.slice(0, DATE_LENGTHS[animal.hatchDatePrecision]),
    acquiredOn: (animal) => animal.acquiredOn,
    status: (animal) => animal.status,
    statusChangedOn: (animal) => animal.statusChangedOn,
    ...createLocationColumns(find),
    animalId: (animal) => animal.id,
    clutchId: (animal) => animal.clutchId,
  };
}

function createEventColumns(find: Lookups): Columns<CareEvent> {
  return {
    date: (event) => toCalendarDate(event.at),
    time: (event) => toClockTime(event.at),
    animal: (event) => find.animal(event.animalId)?.name,
    event: (event) => event.kind,
    item: (event) => event.itemName,
    weight: (event) => event.value,
    note: (event) => event.text,
    ...createLocationColumns(find),
    animalId: (event) => event.animalId,
  };
}

function createClutchColumns(find: Lookups): Columns<Clutch> {
  return {
    female: (clutch) => find.animal(clutch.femaleId)?.name,
    male: (clutch) => find.animal(clutch.maleId)?.name,
    status: (clutch) => (clutch.isLiveBirth && clutch.state === "hatched" ? "born" : clutch.state),
    matedOn: (clutch) => clutch.matedOn,
    laidOn: (clutch) => clutch.laidOn,
    eggCount: (clutch) => clutch.eggCount,
    fertileCount: (clutch) => clutch.fertileCount,
    incubationTemperature: (clutch) => clutch.incubationTempC,
    expectedHatch: (clutch) => clutch.expectedHatch,
    hatchedOn: (clutch) => clutch.hatchedOn,
    hatchlingCount: (clutch) => clutch.hatchlingCount,
    clutchId: (clutch) => clutch.id,
  };
}

function formatCsvLines(rows: Cell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Yields the events of each of `animalIds` in time order; null stands for events without an animal. */
function* readEventBatches(store: CollectionStore, animalIds: (string | null)[]): Generator<CareEvent[]> {
  const rowId = sql<number>`rowid`;
  for (const animalId of animalIds) {
    const belongsToAnimal =
      animalId === null ? isNull(careEvents.animalId) : eq(careEvents.animalId, animalId);
    let position: { at: string; rowId: number } | undefined = { at: "", rowId: 0 };
    while (position) {
      const events: (CareEvent & { rowId: number })[] = store.database
        .select({ ...getTableColumns(careEvents), rowId })
        .from(careEvents)
        .where(and(belongsToAnimal, sql`(${careEvents.at}, rowid) > (${position.at}, ${position.rowId})`))
        .orderBy(careEvents.at, rowId)
        .limit(BATCH_SIZE)
        .all();
      yield events.filter((event) => !event.deleted);
      position = events[BATCH_SIZE - 1];
    }
  }
}

/** Writes animals.csv, events.csv and clutches.csv, without deleted records. Each row is one step of progress. */
export async function exportSpreadsheets(
  store: CollectionStore,
  zip: ZipWriter,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  async function writeCsv<Row>(path: string, columns: Columns<Row>, batches: Iterable<Row[]>): Promise<void> {
    const appendText = zip.startTextEntry(path);
    const names = Object.keys(columns) as (keyof Columns<Row>)[];
    const getters = Object.values(columns);
    await appendText(
      BYTE_ORDER_MARK + formatCsvLines([names.map((name) => i18n.t(`backup.columns.${name}`))]),
    );
    for (const rows of batches) {
      const cells = rows.map((row) => getters.map((getCell) => getCell(row)));
      if (cells.length > 0) await appendText(formatCsvLines(cells));
      await advanceProgress(rows.length);
    }
    await appendText("", true);
  }

  const find: Lookups = {
    room: createLookup(store, "room"),
    rack: createLookup(store, "rack"),
    enclosure: createLookup(store, "enclosure"),
    animal: createLookup(store, "animal"),
  };
  const animals = sortBy(selectRows(store, "animal"), ["name", "id"]).filter((animal) => !animal.deleted);
  const clutches = sortBy(selectRows(store, "clutch"), ["matedOn", "id"]).filter((clutch) => !clutch.deleted);
  const eventBatches = readEventBatches(store, [...animals.map((animal) => animal.id), null]);

  await writeCsv("animals.csv", createAnimalColumns(find), chunk(animals, BATCH_SIZE));
  await writeCsv("events.csv", createEventColumns(find), eventBatches);
  await writeCsv("clutches.csv", createClutchColumns(find), chunk(clutches, BATCH_SIZE));
}
