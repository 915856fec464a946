import { eq } from "drizzle-orm";

import { createEventData } from "@/domain/care/event-data";
import type { Layout } from "@/domain/collection/layout";
import { isNewRow, matchAnimals, type MatchedRow } from "@/domain/importing/match-animals";
import type { ParsedRow, SheetAnimal } from "@/domain/importing/parse-animals";
import { planLocations, type LocationPlan } from "@/domain/importing/plan-locations";
import { hasSeverity, type Problem } from "@/domain/importing/problems";
import type { FindSpecies } from "@/domain/importing/species-names";
import { MAX_NAME_LENGTH } from "@/domain/input-rules";
import type { Animal, Instant, RecordData } from "@/domain/records";

import { createAnimals, type AnimalFields } from "../animals/animal-writes";
import { readLayout } from "../collection/layout-queries";
import { createLabelCodes } from "../collection/layout-writes";
import type { CollectionStore } from "../database/collection-store";
import { selectRows } from "../database/record-rows";
import { createRecordId, insertRecords, runUndoable, type Undo } from "../database/record-writes";
import { animals } from "../database/schema";

/** The numbers of records that an import creates, and of the rows that it leaves out. */
export type ImportCounts = Record<
  "animals" | "rooms" | "racks" | "enclosures" | "matched" | "skipped",
  number
>;
export type ImportPreview = { rows: MatchedRow[]; counts: ImportCounts };
export type ImportResult = { counts: ImportCounts; undo: Undo };
export type ImportTarget = { layout: Layout; animals: Animal[] };

type ImportPlan = ImportPreview & { locations: LocationPlan };

/** Returns the collection that a sheet is compared with. It reads the `LAYOUT_TYPES`. */
export function readImportTarget(store: CollectionStore): ImportTarget {
  return { layout: readLayout(store), animals: selectRows(store, "animal", eq(animals.deleted, false)) };
}

function planImport(
  target: ImportTarget,
  parsedRows: readonly ParsedRow[],
  findSpecies: FindSpecies,
  createId: () => string,
): ImportPlan {
  const rows = matchAnimals(parsedRows, target.animals, findSpecies);
  const newAnimals = rows.filter(isNewRow).map((row) => row.animal);
  const locations = planLocations(target.layout, newAnimals, createId);
  const counts = {
    animals: newAnimals.length,
    rooms: locations.rooms.length,
    racks: locations.racks.length,
    enclosures: locations.enclosures.length,
    matched: rows.filter((row) => row.match).length,
    skipped: rows.filter((row) => !row.animal).length,
  };
  return { rows, counts, locations };
}

export function previewImport(
  target: ImportTarget,
  parsedRows: readonly ParsedRow[],
  findSpecies: FindSpecies,
): ImportPreview {
  let idCount = 0;
  return planImport(target, parsedRows, findSpecies, () => String(++idCount));
}

function insertLocations(store: CollectionStore, { rooms, racks, enclosures }: LocationPlan): void {
  const labelCodes = createLabelCodes(store, enclosures.length);
  const unknownSize = { lengthCm: null, widthCm: null, heightCm: null, type: null };
  insertRecords(store, "room", rooms);
  insertRecords(store, "rack", racks);
  insertRecords(
    store,
    "enclosure",
    enclosures.map((enclosure, index) => ({ ...enclosure, ...unknownSize, labelCode: labelCodes[index]! })),
  );
}

function toAnimalFields(animal: SheetAnimal, enclosureId: string | null): AnimalFields {
  const { room, rack, enclosure, weightGrams, notes, recordId, ...fields } = animal;
  return { ...fields, enclosureId };
}

/** Lists the cells that could not be read, so that their text is not lost. */
function formatUnreadValues(problems: readonly Problem[]): string {
  return problems
    .filter((problem) => hasSeverity(problem, "warning"))
    .map(({ column, value }) => `${column?.slice(0, MAX_NAME_LENGTH)}: ${value}`)
    .join("\n");
}

function listEvents(row: ParsedRow, animal: Animal, at: Instant): RecordData["careEvent"][] {
  const fields = { animalId: animal.id, enclosureId: animal.enclosureId, at };
  const notes = [row.animal?.notes, formatUnreadValues(row.problems)];
  const value = row.animal?.weightGrams;
  return [
    ...(value ? [createEventData({ ...fields, kind: "weight", value })] : []),
    ...notes.flatMap((text) => (text ? createEventData({ ...fields, kind: "note", text }) : [])),
  ];
}

/** Adds the rows that match no animal, with their locations, weights and notes, in one transaction. */
export function importAnimals(
  store: CollectionStore,
  parsedRows: readonly ParsedRow[],
  findSpecies: FindSpecies,
): ImportResult {
  const { result: counts, undo } = runUndoable(store, () => {
    // Planned again, because a sync can have changed the collection since the preview.
    const plan = planImport(readImportTarget(store), parsedRows, findSpecies, () => createRecordId(store));
    const newRows = plan.rows.filter(isNewRow);
    insertLocations(store, plan.locations);
    const createdAnimals = createAnimals(
      store,
      newRows.map((row, index) => toAnimalFields(row.animal, plan.locations.enclosureIds[index] ?? null)),
    );
    const at = store.getNow().toISOString();
    insertRecords(
      store,
      "careEvent",
      newRows.flatMap((row, index) => listEvents(row, createdAnimals[index]!, at)),
    );
    return plan.counts;
  });
  return { counts, undo };
}
