import { chunk } from "es-toolkit/array/chunk";

import type { Animal } from "../records";
import type { EnclosureNode, Layout, RackNode, RoomItem, RoomNode } from "./layout";

/** A larger rack is split into several list items, so that it is virtualized too. */
const MAX_TUBS_PER_ITEM = 100;

/** Whether the item starts or ends the card that it shares with its neighbors. */
type CardEdges = { isFirst: boolean; isLast: boolean };

export type RackListItem = CardEdges & { type: "rack"; rack: RackNode; shelves: EnclosureNode[][] };

export type CollectionListItem = { key: string } & (
  | { type: "roomHeader"; room: RoomNode }
  | { type: "emptyRoom"; room: RoomNode }
  | { type: "unplacedHeader" }
  | RackListItem
  | (CardEdges & { type: "enclosure"; enclosure: EnclosureNode })
  | (CardEdges & { type: "animal"; animal: Animal })
);

function listRackItems(rack: RackNode): CollectionListItem[] {
  const shelves = chunk(rack.enclosures, rack.columnCount);
  const shelfGroups =
    shelves.length > 0 ? chunk(shelves, Math.ceil(MAX_TUBS_PER_ITEM / rack.columnCount)) : [[]];
  return shelfGroups.map((shelfGroup, index) => ({
    key: `${rack.id}:${index}`,
    type: "rack",
    rack,
    shelves: shelfGroup,
    isFirst: index === 0,
    isLast: index === shelfGroups.length - 1,
  }));
}

function listContentItems(items: readonly RoomItem[]): CollectionListItem[] {
  return items.flatMap((item, index): CollectionListItem[] => {
    if (item.nodeType === "rack") return listRackItems(item);
    const isFirst = items[index - 1]?.nodeType !== "enclosure";
    const isLast = items[index + 1]?.nodeType !== "enclosure";
    return [{ key: item.id, type: "enclosure", enclosure: item, isFirst, isLast }];
  });
}

function listUnplacedItems({ unplacedItems, unplacedAnimals }: Layout): CollectionListItem[] {
  if (unplacedItems.length + unplacedAnimals.length === 0) return [];
  return [
    { key: "unplaced", type: "unplacedHeader" },
    ...listContentItems(unplacedItems),
    ...unplacedAnimals.map((animal, index): CollectionListItem => ({
      key: animal.id,
      type: "animal",
      animal,
      isFirst: index === 0,
      isLast: index === unplacedAnimals.length - 1,
    })),
  ];
}

/** Flattens `layout` for a virtualized list: each room in route order, then everything unplaced. */
export function listCollectionItems(layout: Layout): CollectionListItem[] {
  const roomItems = layout.rooms.flatMap((room): CollectionListItem[] => [
    { key: room.id, type: "roomHeader", room },
    ...(room.items.length > 0
      ? listContentItems(room.items)
      : [{ key: `${room.id}:empty`, type: "emptyRoom" as const, room }]),
  ]);
  return [...roomItems, ...listUnplacedItems(layout)];
}
