import { encodeLabelCode, LABEL_CODE_LENGTH } from "@/domain/collection/label-code";
import { findRackNode, findRoomNode, type RoomItem } from "@/domain/collection/layout";
import {
  getNextRouteIndex,
  planReorder,
  ROUTE_INDEX_GAP,
  type RoutePosition,
} from "@/domain/collection/route-order";
import type { Enclosure, Rack, Room } from "@/domain/records";

import type { CollectionStore } from "../database/collection-store";
import { getRow, selectRows } from "../database/record-rows";
import { insertRecord, insertRecords, updateRecord } from "../database/record-writes";
import { enclosures } from "../database/schema";
import { listEnclosureAnimals, readLayout } from "./layout-queries";

/** A rack, or the room itself when `rackId` is null. */
export type EnclosureParent = { roomId: string; rackId: string | null };
export type RoomFields = Pick<Room, "name">;
export type RackFields = Pick<Rack, "name" | "roomId" | "columnCount">;
export type EnclosureFields = Pick<Enclosure, "name"> &
  Partial<Pick<Enclosure, "lengthCm" | "widthCm" | "heightCm" | "type">>;

function listSiblings(store: CollectionStore, { roomId, rackId }: EnclosureParent): RoomItem[] {
  const layout = readLayout(store);
  const siblings =
    rackId === null ? findRoomNode(layout, roomId)?.items : findRackNode(layout, rackId)?.enclosures;
  return siblings ?? [];
}

export function createRoom(store: CollectionStore, { name }: RoomFields): Room {
  return insertRecord(store, "room", { name, routeIndex: getNextRouteIndex(selectRows(store, "room")) });
}

export function createRack(store: CollectionStore, fields: RackFields): Rack {
  const routeIndex = getNextRouteIndex(listSiblings(store, { roomId: fields.roomId, rackId: null }));
  return insertRecord(store, "rack", { ...fields, routeIndex });
}

/** Returns `count` label codes that no enclosure has used, deleted ones included. */
export function createLabelCodes(store: CollectionStore, count: number): string[] {
  const rows = store.database.select({ labelCode: enclosures.labelCode }).from(enclosures).all();
  const usedCodes = new Set(rows.map((row) => row.labelCode));
  const codes = new Set<string>();
  while (codes.size < count) {
    const code = encodeLabelCode(store.getRandomBytes(LABEL_CODE_LENGTH));
    if (!usedCodes.has(code)) codes.add(code);
  }
  return [...codes];
}

/** Appends enclosures to `parent` in the given order. */
export function createEnclosures(
  store: CollectionStore,
  parent: EnclosureParent,
  fieldsList: readonly EnclosureFields[],
): Enclosure[] {
  const firstRouteIndex = getNextRouteIndex(listSiblings(store, parent));
  const labelCodes = createLabelCodes(store, fieldsList.length);
  const records = fieldsList.map((fields, index) => ({
    roomId: parent.roomId,
    rackId: parent.rackId,
    name: fields.name,
    lengthCm: fields.lengthCm ?? null,
    widthCm: fields.widthCm ?? null,
    heightCm: fields.heightCm ?? null,
    type: fields.type ?? null,
    routeIndex: firstRouteIndex + index * ROUTE_INDEX_GAP,
    labelCode: labelCodes[index]!,
  }));
  return insertRecords(store, "enclosure", records);
}

export function createEnclosure(
  store: CollectionStore,
  parent: EnclosureParent,
  fields: EnclosureFields,
): Enclosure {
  return createEnclosures(store, parent, [fields])[0]!;
}

// An edit also revives a record that another device deleted and that is visible for its contents.

export function updateRoom(store: CollectionStore, roomId: string, changes: Partial<RoomFields>): Room {
  return updateRecord(store, "room", roomId, { ...changes, deleted: false });
}

/** A changed `roomId` moves the rack, with its enclosures, to the end of that room. */
export function updateRack(store: CollectionStore, rackId: string, changes: Partial<RackFields>): Rack {
  const { roomId } = changes;
  const isMoved = roomId !== undefined && roomId !== getRow(store, "rack", rackId).roomId;
  const routeIndex = isMoved ? getNextRouteIndex(listSiblings(store, { roomId, rackId: null })) : undefined;
  return updateRecord(store, "rack", rackId, { ...changes, routeIndex, deleted: false });
}

export function updateEnclosure(
  store: CollectionStore,
  enclosureId: string,
  changes: Partial<EnclosureFields>,
): Enclosure {
  return updateRecord(store, "enclosure", enclosureId, { ...changes, deleted: false });
}

/** Moves the enclosure to the end of `parent`, unless it is already there. */
export function moveEnclosure(store: CollectionStore, enclosureId: string, parent: EnclosureParent): void {
  const siblings = listSiblings(store, parent);
  if (siblings.some((sibling) => sibling.id === enclosureId)) return;
  updateRecord(store, "enclosure", enclosureId, {
    roomId: parent.roomId,
    rackId: parent.rackId,
    routeIndex: getNextRouteIndex(siblings),
  });
}

function saveRouteIndexes<Item extends RoutePosition>(
  store: CollectionStore,
  items: readonly Item[],
  getType: (item: Item) => "room" | "rack" | "enclosure" | "animal",
): void {
  store.transact(() => {
    for (const item of items) updateRecord(store, getType(item), item.id, { routeIndex: item.routeIndex });
  });
}

export function reorderRoom(store: CollectionStore, roomId: string, targetIndex: number): void {
  saveRouteIndexes(store, planReorder(readLayout(store).rooms, roomId, targetIndex), () => "room");
}

/** Moves a rack or an enclosure to `targetIndex` among the items of `parent`. */
export function reorderItem(
  store: CollectionStore,
  parent: EnclosureParent,
  itemId: string,
  targetIndex: number,
): void {
  saveRouteIndexes(
    store,
    planReorder(listSiblings(store, parent), itemId, targetIndex),
    (item) => item.nodeType,
  );
}

export function reorderAnimal(
  store: CollectionStore,
  enclosureId: string,
  animalId: string,
  targetIndex: number,
): void {
  const siblings = listEnclosureAnimals(store, enclosureId);
  saveRouteIndexes(store, planReorder(siblings, animalId, targetIndex), () => "animal");
}
