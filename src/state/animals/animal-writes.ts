import { max } from "drizzle-orm";
import { omitBy } from "es-toolkit/object/omitBy";

import { ROUTE_INDEX_GAP } from "@/domain/collection/route-order";
import type { Animal, RecordData, Schedule } from "@/domain/records";

import { listDietSchedules } from "../care/schedules";
import { listEnclosureAnimals } from "../collection/layout-queries";
import type { CollectionStore } from "../database/collection-store";
import { getRow } from "../database/record-rows";
import {
  insertRecords,
  type RecordChanges,
  runUndoable,
  type Undo,
  updateRecord,
} from "../database/record-writes";
import { animals } from "../database/schema";
import { getToday } from "../database/store-clock";

export type AnimalFields = Pick<Animal, "name"> & Partial<Omit<RecordData["animal"], "routeIndex">>;

/**
 * `leftoverSchedules` holds the food and supplement schedules of an enclosure that has just lost its
 * last animal. The caller offers `moveSchedules` or `deleteSchedules` for them.
 */
export type AnimalChangeResult = { animal: Animal; leftoverSchedules: Schedule[]; undo: Undo };

const DEFAULT_FIELDS: Omit<RecordData["animal"], "name" | "routeIndex"> = {
  enclosureId: null,
  speciesId: null,
  speciesName: null,
  morph: null,
  sex: "unknown",
  hatchDate: null,
  hatchDatePrecision: "day",
  acquiredOn: null,
  clutchId: null,
  status: "active",
  statusChangedOn: null,
  photoId: null,
  externalId: null,
};

/** Returns a `routeIndex` after that of every animal, which is last in any enclosure. */
function getNextAnimalRouteIndex(store: CollectionStore): number {
  const row = store.database
    .select({ routeIndex: max(animals.routeIndex) })
    .from(animals)
    .get();
  return (row?.routeIndex ?? 0) + ROUTE_INDEX_GAP;
}

/** Inserts the animals in one transaction, each after those already in its enclosure. */
export function createAnimals(store: CollectionStore, fieldsList: readonly AnimalFields[]): Animal[] {
  const firstRouteIndex = getNextAnimalRouteIndex(store);
  const records = fieldsList.map((fields, index) => ({
    ...DEFAULT_FIELDS,
    ...omitBy(fields, (value) => value === undefined),
    name: fields.name,
    routeIndex: firstRouteIndex + index * ROUTE_INDEX_GAP,
  }));
  return insertRecords(store, "animal", records);
}

export function createAnimal(store: CollectionStore, fields: AnimalFields): Animal {
  return createAnimals(store, [fields])[0]!;
}

function listLeftoverSchedules(store: CollectionStore, previous: Animal): Schedule[] {
  if (previous.enclosureId === null || listEnclosureAnimals(store, previous.enclosureId).length > 0)
    return [];
  return listDietSchedules(store, previous.enclosureId);
}

function applyAnimalChanges(
  store: CollectionStore,
  previous: Animal,
  changes: RecordChanges<"animal">,
): AnimalChangeResult {
  const { result: animal, undo } = runUndoable(store, () =>
    updateRecord(store, "animal", previous.id, changes),
  );
  return { animal, leftoverSchedules: listLeftoverSchedules(store, previous), undo };
}

/**
 * Edits, moves (`enclosureId`) or archives (`status`) an animal. A sold or deceased animal leaves its
 * enclosure, and `statusChangedOn` defaults to today.
 */
export function updateAnimal(
  store: CollectionStore,
  animalId: string,
  changes: Partial<AnimalFields>,
): AnimalChangeResult {
  const previous = getRow(store, "animal", animalId);
  const { status = previous.status, enclosureId = previous.enclosureId } = changes;
  const derivedChanges: RecordChanges<"animal"> = {};
  if (status !== previous.status) {
    derivedChanges.statusChangedOn =
      status === "active" ? null : (changes.statusChangedOn ?? getToday(store));
  }
  if (status !== "active") derivedChanges.enclosureId = null;
  else if (enclosureId !== previous.enclosureId) derivedChanges.routeIndex = getNextAnimalRouteIndex(store);
  return applyAnimalChanges(store, previous, { ...changes, ...derivedChanges });
}

/** The tombstone keeps the name for clutches and timelines, and the animal's events stay. */
export function deleteAnimal(store: CollectionStore, animalId: string): AnimalChangeResult {
  return applyAnimalChanges(store, getRow(store, "animal", animalId), { deleted: true });
}
