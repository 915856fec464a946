import { and, eq, ne } from "drizzle-orm";

import type { WeightPoint } from "@/domain/care/weights";
import type { RouteStop } from "@/domain/collection/layout";
import { compareNames } from "@/domain/name-order";
import type { Animal, CareEvent, RecordType } from "@/domain/records";

import { findLatestEvent, listWeights } from "../care/event-queries";
import { findRouteStop, IS_ACTIVE_ANIMAL, LAYOUT_TYPES } from "../collection/layout-queries";
import type { CollectionStore } from "../database/collection-store";
import { countRows, findRecord, selectRows } from "../database/record-rows";
import { animals } from "../database/schema";

/** The record types that `findAnimalDetail` reads. */
export const ANIMAL_DETAIL_TYPES = [...LAYOUT_TYPES, "careEvent"] as const satisfies RecordType[];

export type AnimalDetail = {
  animal: Animal;
  /** Null for an unplaced, sold or deceased animal. */
  location: RouteStop | null;
  lastFed: CareEvent | null;
  lastShed: CareEvent | null;
  weights: WeightPoint[];
};

export function findAnimalDetail(store: CollectionStore, animalId: string): AnimalDetail | undefined {
  const animal = findRecord(store, "animal", animalId);
  if (!animal) return undefined;
  return {
    animal,
    location: findRouteStop(store, animal.enclosureId) ?? null,
    lastFed: findLatestEvent(store, animalId, "fed") ?? null,
    lastShed: findLatestEvent(store, animalId, "shed") ?? null,
    weights: listWeights(store, animalId),
  };
}

/** Returns the animals of every status, ordered by name. */
export function listAnimals(store: CollectionStore): Animal[] {
  return selectRows(store, "animal", eq(animals.deleted, false)).sort(compareNames);
}

/** Returns the sold and deceased animals, ordered by name. */
export function listArchivedAnimals(store: CollectionStore): Animal[] {
  return listAnimals(store).filter((animal) => animal.status !== "active");
}

export function countArchivedAnimals(store: CollectionStore): number {
  return countRows(store, animals, and(eq(animals.deleted, false), ne(animals.status, "active")));
}

/** Returns the distinct guide ids of the active animals. */
export function listKeptSpeciesIds(store: CollectionStore): string[] {
  return store.database
    .selectDistinct({ speciesId: animals.speciesId })
    .from(animals)
    .where(IS_ACTIVE_ANIMAL)
    .all()
    .flatMap(({ speciesId }) => speciesId ?? []);
}
