import { and, eq, inArray, notInArray, or, type SQL } from "drizzle-orm";

import { sortClutches } from "@/domain/breeding/clutch-order";
import { isNearHatch } from "@/domain/breeding/incubation";
import { compareRoutePositions } from "@/domain/collection/route-order";
import type { Animal, CalendarDate, Clutch, RecordType } from "@/domain/records";

import type { CollectionStore } from "../database/collection-store";
import { countRows, findRow, selectRows } from "../database/record-rows";
import { animals, clutches } from "../database/schema";

/** The record types that the queries of this module read. */
export const BREEDING_TYPES = ["clutch", "animal"] as const satisfies RecordType[];

/** A parent may be a tombstone, and is undefined when it is not recorded or has not synced yet. */
export type ClutchWithParents = Clutch & { female: Animal | undefined; male: Animal | undefined };
export type ClutchDetail = { clutch: ClutchWithParents; young: Animal[] };

const IS_ACTIVE_CLUTCH = and(eq(clutches.deleted, false), notInArray(clutches.state, ["hatched", "failed"]));

function selectClutches(store: CollectionStore, condition?: SQL): ClutchWithParents[] {
  const rows = selectRows(store, "clutch", and(eq(clutches.deleted, false), condition));
  const parentIds = new Set(rows.flatMap(({ femaleId, maleId }) => (maleId ? [femaleId, maleId] : femaleId)));
  const parents = selectRows(store, "animal", inArray(animals.id, [...parentIds]));
  const parentsById = new Map<string | null, Animal>(parents.map((parent) => [parent.id, parent]));
  return sortClutches(rows).map((clutch) => ({
    ...clutch,
    female: parentsById.get(clutch.femaleId),
    male: parentsById.get(clutch.maleId),
  }));
}

export function listClutches(store: CollectionStore): ClutchWithParents[] {
  return selectClutches(store);
}

export function listParentClutches(store: CollectionStore, animalId: string): ClutchWithParents[] {
  return selectClutches(store, or(eq(clutches.femaleId, animalId), eq(clutches.maleId, animalId)));
}

export function listClutchesNearHatch(store: CollectionStore, today: CalendarDate): ClutchWithParents[] {
  return selectClutches(store, IS_ACTIVE_CLUTCH).filter((clutch) => isNearHatch(clutch, today));
}

export function countActiveClutches(store: CollectionStore): number {
  return countRows(store, clutches, IS_ACTIVE_CLUTCH);
}

export function findClutch(store: CollectionStore, clutchId?: string | null): ClutchWithParents | undefined {
  return clutchId ? selectClutches(store, eq(clutches.id, clutchId))[0] : undefined;
}

/** `young` includes sold and deceased animals. */
export function findClutchDetail(store: CollectionStore, clutchId: string): ClutchDetail | undefined {
  const clutch = findClutch(store, clutchId);
  if (!clutch) return undefined;
  const young = selectRows(store, "animal", and(eq(animals.clutchId, clutchId), eq(animals.deleted, false)));
  return { clutch, young: young.sort(compareRoutePositions) };
}

/** Returns the animal even when it is a tombstone, since a clutch keeps its parents' names. */
export function findParent(store: CollectionStore, animalId: string | null): Animal | undefined {
  return animalId ? findRow(store, "animal", animalId) : undefined;
}
