import { clamp } from "es-toolkit/math/clamp";

import { i18n } from "@/i18n";

import { listRouteStops, type Layout, type RoomItem } from "../collection/layout";
import { MAX_RACK_COLUMN_COUNT, MAX_RACK_ROW_COUNT } from "../collection/rack-plan";
import { getNextRouteIndex, ROUTE_INDEX_GAP } from "../collection/route-order";
import { compareNames } from "../name-order";
import type { Enclosure, Rack, Room } from "../records";
import type { LocationNames } from "./parse-animals";

const DEFAULT_COLUMN_COUNT = 3;

type NewRoom = Pick<Room, "id" | "name" | "routeIndex">;
type NewRack = Pick<Rack, "id" | "name" | "routeIndex" | "roomId" | "columnCount">;
type NewEnclosure = Pick<Enclosure, "id" | "name" | "routeIndex" | "roomId" | "rackId">;

/** The records to create, and the enclosure of each of the planned locations. */
export type LocationPlan = {
  rooms: NewRoom[];
  racks: NewRack[];
  enclosures: NewEnclosure[];
  enclosureIds: (string | null)[];
};

function createKey(...names: (string | null | undefined)[]): string {
  return names.join("\n").toLowerCase();
}

/** Tubs named A1 to A4, B1 to B4 and so on stand in rows of four. Other racks get the default width. */
function chooseColumnCount(tubNames: readonly string[]): number {
  const positions = tubNames.map((name) => /^([a-z])-?(\d+)$/.exec(name.toLowerCase()));
  const rowLetters = new Set(positions.map((position) => position?.[1]));
  const gridWidth = positions.reduce((width, position) => Math.max(width, Number(position?.[2])), 1);
  if (rowLetters.size > 1 && gridWidth <= MAX_RACK_COLUMN_COUNT) return gridWidth;
  const minimumWidth = Math.ceil(tubNames.length / MAX_RACK_ROW_COUNT);
  return clamp(minimumWidth, clamp(tubNames.length, 1, DEFAULT_COLUMN_COUNT), MAX_RACK_COLUMN_COUNT);
}

/** Returns a function that adds the room and rack that a row omits, where only one location in `layout` fits. */
function createLocationCompleter(layout: Layout): (location: LocationNames) => LocationNames {
  const parentsByKey = new Map<string, Omit<LocationNames, "enclosure"> | null>();
  function addCandidate(key: string, room: string, rack: string | null): void {
    parentsByKey.set(key, parentsByKey.has(key) ? null : { room, rack });
  }
  const stops = listRouteStops(layout);
  for (const { room, rack, enclosure } of stops) {
    if (!room) continue;
    addCandidate(createKey(null, null, enclosure.name), room.name, rack?.name ?? null);
    addCandidate(createKey(room.name, null, enclosure.name), room.name, rack?.name ?? null);
  }
  for (const room of layout.rooms) {
    for (const rack of room.items.filter((item) => item.nodeType === "rack")) {
      addCandidate(createKey(null, rack.name, null), room.name, rack.name);
    }
  }
  return (location) => {
    const { room, rack, enclosure } = location;
    return { ...location, ...parentsByKey.get(createKey(room, rack, rack ? null : enclosure)) };
  };
}

/** Sorts the new tubs of each rack by name, with numbers in numeric order, and sizes the new racks. */
function arrangeRacks({ racks, enclosures }: LocationPlan): void {
  const tubsByRackId = new Map<string | null, NewEnclosure[]>();
  for (const enclosure of enclosures.filter(({ rackId }) => rackId !== null)) {
    if (!tubsByRackId.has(enclosure.rackId)) tubsByRackId.set(enclosure.rackId, []);
    tubsByRackId.get(enclosure.rackId)?.push(enclosure);
  }

  for (const tubs of tubsByRackId.values()) {
    const routeIndexes = tubs.map((tub) => tub.routeIndex);
    tubs.sort(compareNames);
    tubs.forEach((tub, index) => (tub.routeIndex = routeIndexes[index]!));
  }
  for (const rack of racks) {
    rack.columnCount = chooseColumnCount(tubsByRackId.get(rack.id)?.map((tub) => tub.name) ?? []);
  }
}

/** Finds each named room, rack and enclosure in `layout`, in any letter case, and plans those that it lacks. */
export function planLocations(
  layout: Layout,
  locations: readonly LocationNames[],
  createId: () => string,
): LocationPlan {
  const plan: LocationPlan = { rooms: [], racks: [], enclosures: [], enclosureIds: [] };
  const idsByKey = new Map<string, string>();
  const nextRouteIndexes = new Map<string | null, number>([[null, getNextRouteIndex(layout.rooms)]]);

  function registerItems(parentId: string, items: RoomItem[]): void {
    nextRouteIndexes.set(parentId, getNextRouteIndex(items));
    for (const item of items) {
      idsByKey.set(createKey(item.nodeType, parentId, item.name), item.id);
      if (item.nodeType === "rack") registerItems(item.id, item.enclosures);
    }
  }
  for (const room of layout.rooms) {
    idsByKey.set(createKey("room", null, room.name), room.id);
    registerItems(room.id, room.items);
  }

  function resolveId(
    type: string,
    parentId: string | null,
    name: string,
    add: (base: NewRoom) => void,
  ): string {
    const key = createKey(type, parentId, name);
    const knownId = idsByKey.get(key);
    if (knownId) return knownId;
    const id = createId();
    const routeIndex = nextRouteIndexes.get(parentId) ?? ROUTE_INDEX_GAP;
    nextRouteIndexes.set(parentId, routeIndex + ROUTE_INDEX_GAP);
    idsByKey.set(key, id);
    add({ id, name, routeIndex });
    return id;
  }

  const defaultRoomName = i18n.t("importing.defaultRoomName");
  plan.enclosureIds = locations.map(createLocationCompleter(layout)).map(({ room, rack, enclosure }) => {
    if (!room && !rack && !enclosure) return null;
    const roomId = resolveId("room", null, room ?? defaultRoomName, (base) => plan.rooms.push(base));
    const rackId =
      rack && resolveId("rack", roomId, rack, (base) => plan.racks.push({ ...base, roomId, columnCount: 1 }));
    const addEnclosure = (base: NewRoom): number => plan.enclosures.push({ ...base, roomId, rackId });
    return enclosure && resolveId("enclosure", rackId ?? roomId, enclosure, addEnclosure);
  });
  arrangeRacks(plan);
  return plan;
}
