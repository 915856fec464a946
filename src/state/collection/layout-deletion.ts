import { findRackNode, findRoomNode } from "@/domain/collection/layout";

import { listEnclosureSchedules } from "../care/schedules";
import type { CollectionStore } from "../database/collection-store";
import { deleteRecord, runUndoable, type Undo } from "../database/record-writes";
import { listEnclosureAnimals, readLayout } from "./layout-queries";

export type ContainerType = "room" | "rack" | "enclosure";

/** The direct contents that must be moved or deleted first. */
export type DeletionBlocker = { rackCount: number; enclosureCount: number; animalCount: number };
export type DeletionResult =
  { status: "deleted"; undo: Undo } | { status: "blocked"; blocker: DeletionBlocker };

/** Returns why the container cannot be deleted, or null when it is empty. */
export function findDeletionBlocker(
  store: CollectionStore,
  type: ContainerType,
  id: string,
): DeletionBlocker | null {
  if (type === "enclosure") {
    const animalCount = listEnclosureAnimals(store, id).length;
    return animalCount > 0 ? { rackCount: 0, enclosureCount: 0, animalCount } : null;
  }
  const layout = readLayout(store);
  const items = type === "room" ? findRoomNode(layout, id)?.items : findRackNode(layout, id)?.enclosures;
  if (!items?.length) return null;
  const rackCount = items.filter((item) => item.nodeType === "rack").length;
  return { rackCount, enclosureCount: items.length - rackCount, animalCount: 0 };
}

/** Deletes an empty room, rack or enclosure. An enclosure's schedules go with it, and its events stay. */
export function deleteContainer(store: CollectionStore, type: ContainerType, id: string): DeletionResult {
  const blocker = findDeletionBlocker(store, type, id);
  if (blocker) return { status: "blocked", blocker };

  const schedules = type === "enclosure" ? listEnclosureSchedules(store, id) : [];
  const { undo } = runUndoable(store, () => {
    for (const schedule of schedules) deleteRecord(store, "schedule", schedule.id);
    deleteRecord(store, type, id);
  });
  return { status: "deleted", undo };
}

/** Deletes those of `enclosureIds` that hold no animal, as one operation. */
export function deleteEmptyEnclosures(
  store: CollectionStore,
  enclosureIds: readonly string[],
): { deletedCount: number; undo: Undo } {
  const { result, undo } = runUndoable(store, () =>
    enclosureIds.map((id) => deleteContainer(store, "enclosure", id)),
  );
  return { deletedCount: result.filter(({ status }) => status === "deleted").length, undo };
}
