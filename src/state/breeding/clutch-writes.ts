import { type ClutchFields, deriveClutchData } from "@/domain/breeding/clutch-state";
import { countRemainingYoung, createYoungNames, type YoungBatch } from "@/domain/breeding/young";
import type { Animal, Clutch } from "@/domain/records";

import { listAnimals } from "../animals/animal-queries";
import { createAnimals } from "../animals/animal-writes";
import type { CollectionStore } from "../database/collection-store";
import { getRow } from "../database/record-rows";
import { deleteRecord, insertRecord, runUndoable, type Undo, updateRecord } from "../database/record-writes";
import { findClutchDetail } from "./clutch-queries";

export function createClutch(store: CollectionStore, fields: ClutchFields): Clutch {
  return insertRecord(store, "clutch", deriveClutchData(fields, false));
}

/** Applies `changes` to the current row. A failed clutch stays failed. */
export function updateClutch(
  store: CollectionStore,
  clutchId: string,
  changes: Partial<ClutchFields>,
): Clutch {
  const clutch = getRow(store, "clutch", clutchId);
  const data = deriveClutchData({ ...clutch, ...changes }, clutch.state === "failed");
  return updateRecord(store, "clutch", clutchId, data);
}

/** With `isFailed` false, the clutch returns to the state that its fields imply. */
export function setClutchFailed(store: CollectionStore, clutchId: string, isFailed: boolean): Undo {
  const data = deriveClutchData(getRow(store, "clutch", clutchId), isFailed);
  return runUndoable(store, () => updateRecord(store, "clutch", clutchId, data)).undo;
}

/** The clutch's young stay in the collection. */
export function deleteClutch(store: CollectionStore, clutchId: string): Undo {
  return runUndoable(store, () => deleteRecord(store, "clutch", clutchId)).undo;
}

/** Creates numbered animals with the parents' species and the clutch's hatch date. */
export function addYoung(
  store: CollectionStore,
  clutchId: string,
  batch: YoungBatch,
): { result: Animal[]; undo: Undo } {
  return runUndoable(store, () => {
    const detail = findClutchDetail(store, clutchId);
    if (detail?.clutch.state !== "hatched") throw new Error(`No hatched clutch has the id ${clutchId}.`);
    const { clutch, young } = detail;
    const remainingCount = countRemainingYoung(clutch, young.length);
    if (batch.count > remainingCount) {
      throw new RangeError(`count ${batch.count} exceeds the ${remainingCount} remaining young.`);
    }

    const speciesParent =
      clutch.female?.speciesId || clutch.female?.speciesName ? clutch.female : clutch.male;
    const existingNames = listAnimals(store).map((animal) => animal.name);
    return createAnimals(
      store,
      createYoungNames(batch, young.length, existingNames).map((name) => ({
        name,
        clutchId,
        enclosureId: batch.enclosureId,
        hatchDate: clutch.hatchedOn,
        speciesId: speciesParent?.speciesId,
        speciesName: speciesParent?.speciesName,
      })),
    );
  });
}
