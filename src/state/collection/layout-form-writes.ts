import type {
  EnclosureFormValues,
  Location,
  NewRackFormValues,
  RackFormValues,
} from "@/domain/collection/form-rules";
import { listTubNames } from "@/domain/collection/rack-plan";
import type { Enclosure, Rack } from "@/domain/records";
import { pickChangedFields } from "@/utils/changed-fields";

import { updateAnimal } from "../animals/animal-writes";
import type { CollectionStore } from "../database/collection-store";
import {
  createEnclosure,
  createEnclosures,
  createRack,
  createRoom,
  moveEnclosure,
  updateEnclosure,
  updateRack,
  type EnclosureParent,
} from "./layout-writes";

// Each function is one transaction. An edit writes only the values that differ from the record that the form opened with.

function getOrCreateParent(store: CollectionStore, location: Location): EnclosureParent {
  if ("roomId" in location) return location;
  return { roomId: createRoom(store, { name: location.newRoomName }).id, rackId: null };
}

export function createRackWithTubs(store: CollectionStore, values: NewRackFormValues): Rack {
  const { name, location, rowCount, columnCount, tubPrefix, size, type } = values;
  return store.transact(() => {
    const { roomId } = getOrCreateParent(store, location);
    const rack = createRack(store, { name, roomId, columnCount });
    const tubs = listTubNames(tubPrefix, rowCount * columnCount).map((tubName) => ({
      name: tubName,
      ...size,
      type,
    }));
    createEnclosures(store, { roomId, rackId: rack.id }, tubs);
    return rack;
  });
}

export function saveRackEdit(
  store: CollectionStore,
  initialRack: Rack,
  { location, ...fields }: RackFormValues,
): void {
  store.transact(() => {
    const { roomId } = getOrCreateParent(store, location);
    updateRack(store, initialRack.id, pickChangedFields(initialRack, { ...fields, roomId }));
  });
}

/** With `animalId`, also moves that animal into the new enclosure. */
export function saveNewEnclosure(
  store: CollectionStore,
  { location, size, ...fields }: EnclosureFormValues,
  animalId?: string,
): Enclosure {
  return store.transact(() => {
    const enclosure = createEnclosure(store, getOrCreateParent(store, location), { ...fields, ...size });
    if (animalId) updateAnimal(store, animalId, { enclosureId: enclosure.id });
    return enclosure;
  });
}

export function saveEnclosureEdit(
  store: CollectionStore,
  initialEnclosure: Enclosure,
  { location, size, ...fields }: EnclosureFormValues,
): void {
  store.transact(() => {
    const parent = getOrCreateParent(store, location);
    updateEnclosure(store, initialEnclosure.id, pickChangedFields(initialEnclosure, { ...fields, ...size }));
    if (parent.roomId !== initialEnclosure.roomId || parent.rackId !== initialEnclosure.rackId) {
      moveEnclosure(store, initialEnclosure.id, parent);
    }
  });
}
