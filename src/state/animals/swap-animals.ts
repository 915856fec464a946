import type { Animal } from "@/domain/records";

import { listDietSchedules, moveSchedules } from "../care/schedules";
import { listEnclosureAnimals } from "../collection/layout-queries";
import type { CollectionStore } from "../database/collection-store";
import { getRow } from "../database/record-rows";
import { runUndoable, updateRecord, type Undo } from "../database/record-writes";

type Swap = { animalId: string; otherAnimalId: string; movesSchedules: boolean };

function getPlacedAnimal(store: CollectionStore, animalId: string): Animal & { enclosureId: string } {
  const animal = getRow(store, "animal", animalId);
  if (animal.deleted || animal.enclosureId === null)
    throw new Error(`Animal ${animalId} is not in an enclosure.`);
  return { ...animal, enclosureId: animal.enclosureId };
}

/**
 * Exchanges the enclosures of two animals. `movesSchedules` also exchanges the food and supplement
 * schedules, unless one of the enclosures has another animal, which still needs them.
 */
export function swapAnimals(store: CollectionStore, { animalId, otherAnimalId, movesSchedules }: Swap): Undo {
  const first = getPlacedAnimal(store, animalId);
  const second = getPlacedAnimal(store, otherAnimalId);
  const areBothAlone = [first, second].every(
    ({ enclosureId }) => listEnclosureAnimals(store, enclosureId).length === 1,
  );
  const moves = [
    { animal: first, target: second },
    { animal: second, target: first },
  ].map((move) => ({
    ...move,
    schedules: movesSchedules && areBothAlone ? listDietSchedules(store, move.animal.enclosureId) : [],
  }));

  return runUndoable(store, () => {
    for (const { animal, target, schedules } of moves) {
      updateRecord(store, "animal", animal.id, {
        enclosureId: target.enclosureId,
        routeIndex: target.routeIndex,
      });
      moveSchedules(
        store,
        schedules.map(({ id }) => id),
        target.enclosureId,
      );
    }
  }).undo;
}
