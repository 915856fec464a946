import { groupBy } from "es-toolkit/array/groupBy";

import type { Animal, Enclosure, Rack, Room } from "../records";
import { compareRoutePositions } from "./route-order";

export type EnclosureNode = Enclosure & { nodeType: "enclosure"; animals: Animal[] };
export type RackNode = Rack & { nodeType: "rack"; enclosures: EnclosureNode[] };
/** Racks and free-standing enclosures share one order within a room. */
export type RoomItem = RackNode | EnclosureNode;
export type RoomNode = Room & { items: RoomItem[] };

/** The visible collection in route order. A node with `deleted` set is visible because it has contents. */
export type Layout = {
  rooms: RoomNode[];
  /** Racks and enclosures whose parent has not arrived on this device. */
  unplacedItems: RoomItem[];
  unplacedAnimals: Animal[];
  activeAnimalCount: number;
};

/** An enclosure with its parents. `room` is null for an unplaced item. */
export type RouteStop = { room: Room | null; rack: Rack | null; enclosure: EnclosureNode };

/** Rooms, racks and enclosures include their tombstones. */
export type LayoutRecords = {
  rooms: Room[];
  racks: Rack[];
  enclosures: Enclosure[];
  activeAnimals: Animal[];
};

const NO_PARENT = "";

/** Groups `children` in route order by parent id, under `NO_PARENT` when that parent is not in `parents`. */
function groupByParent<Child extends Animal | RoomItem>(
  children: Child[],
  parents: { id: string }[],
  getParentId: (child: Child) => string | null,
): Partial<Record<string, Child[]>> {
  const parentIds = new Set(parents.map((parent) => parent.id));
  return groupBy([...children].sort(compareRoutePositions), (child) => {
    const parentId = getParentId(child);
    return parentId !== null && parentIds.has(parentId) ? parentId : NO_PARENT;
  });
}

/** Resolves the references between records, which sync can leave dangling or pointing to a tombstone. */
export function buildLayout({ rooms, racks, enclosures, activeAnimals }: LayoutRecords): Layout {
  const animalsByEnclosure = groupByParent(activeAnimals, enclosures, (animal) => animal.enclosureId);
  const enclosureNodes = enclosures
    .map((enclosure): EnclosureNode => ({
      ...enclosure,
      nodeType: "enclosure",
      animals: animalsByEnclosure[enclosure.id] ?? [],
    }))
    .filter((node) => !node.deleted || node.animals.length > 0);

  const rackedEnclosures = enclosureNodes.filter((node) => node.rackId !== null);
  const enclosuresByRack = groupByParent(rackedEnclosures, racks, (node) => node.rackId);
  const rackNodes = racks
    .map((rack): RackNode => ({ ...rack, nodeType: "rack", enclosures: enclosuresByRack[rack.id] ?? [] }))
    .filter((node) => !node.deleted || node.enclosures.length > 0);

  const roomItems = [...rackNodes, ...enclosureNodes.filter((node) => node.rackId === null)];
  const itemsByRoom = groupByParent(roomItems, rooms, (item) => item.roomId);
  const roomNodes = rooms
    .map((room): RoomNode => ({ ...room, items: itemsByRoom[room.id] ?? [] }))
    .filter((node) => !node.deleted || node.items.length > 0);

  return {
    rooms: roomNodes.sort(compareRoutePositions),
    unplacedItems: [...(itemsByRoom[NO_PARENT] ?? []), ...(enclosuresByRack[NO_PARENT] ?? [])],
    unplacedAnimals: animalsByEnclosure[NO_PARENT] ?? [],
    activeAnimalCount: activeAnimals.length,
  };
}

/** Returns every visible enclosure in the order of the keeper's walking route. */
export function listRouteStops(layout: Layout): RouteStop[] {
  const listItemStops = (room: Room | null, items: RoomItem[]): RouteStop[] =>
    items.flatMap((item): RouteStop[] =>
      item.nodeType === "rack"
        ? item.enclosures.map((enclosure) => ({ room, rack: item, enclosure }))
        : [{ room, rack: null, enclosure: item }],
    );
  return [
    ...layout.rooms.flatMap((room) => listItemStops(room, room.items)),
    ...listItemStops(null, layout.unplacedItems),
  ];
}

export function listRoomEnclosures(room: RoomNode): EnclosureNode[] {
  return room.items.flatMap((item) => (item.nodeType === "rack" ? item.enclosures : item));
}

export function listRackNodes(layout: Layout): RackNode[] {
  return [...layout.rooms.flatMap((room) => room.items), ...layout.unplacedItems].filter(
    (item) => item.nodeType === "rack",
  );
}

export function findRackNode(layout: Layout, rackId: string): RackNode | undefined {
  return listRackNodes(layout).find((rack) => rack.id === rackId);
}

export function findRoomNode(layout: Layout, roomId: string): RoomNode | undefined {
  return layout.rooms.find((room) => room.id === roomId);
}
