import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import type { CareScope } from "@/domain/collection/care-scope";
import {
  findRackNode,
  findRoomNode,
  listRouteStops,
  type EnclosureNode,
  type Layout,
  type RoomItem,
  type RoomNode,
} from "@/domain/collection/layout";
import type { Animal } from "@/domain/records";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { i18n } from "@/i18n";
import { reorderAnimal, reorderItem, reorderRoom } from "@/state/collection/layout-writes";
import type { CollectionStore } from "@/state/database/collection-store";

import { useCollectionLayout } from "./use-collection-layout";

export type ReorderItem = RoomNode | RoomItem | Animal;
export type MoveItem = (id: string, targetIndex: number) => void;

export type ReorderTarget = { title: string; moveItem: MoveItem } & (
  { display: "list"; items: ReorderItem[] } | { display: "grid"; items: EnclosureNode[]; columnCount: number }
);

function findTarget(
  store: CollectionStore,
  layout: Layout,
  { roomId, rackId, enclosureId }: CareScope,
): ReorderTarget | undefined {
  if (enclosureId) {
    const enclosure = listRouteStops(layout).find((stop) => stop.enclosure.id === enclosureId)?.enclosure;
    return (
      enclosure && {
        display: "list",
        title: enclosure.name,
        items: enclosure.animals,
        moveItem: (id, index) => reorderAnimal(store, enclosureId, id, index),
      }
    );
  }
  if (rackId) {
    const rack = findRackNode(layout, rackId);
    return (
      rack && {
        display: "grid",
        title: rack.name,
        items: rack.enclosures,
        columnCount: rack.columnCount,
        moveItem: (id, index) => reorderItem(store, { roomId: rack.roomId, rackId }, id, index),
      }
    );
  }
  if (roomId) {
    const room = findRoomNode(layout, roomId);
    return (
      room && {
        display: "list",
        title: room.name,
        items: room.items,
        moveItem: (id, index) => reorderItem(store, { roomId, rackId: null }, id, index),
      }
    );
  }
  return {
    display: "list",
    title: i18n.t("collection.reorder.roomsTitle"),
    items: layout.rooms,
    moveItem: (id, index) => reorderRoom(store, id, index),
  };
}

/** Returns the direct contents of `scope`, or undefined when it no longer exists. Each move is saved at once. */
export function useReorder(scope: CareScope): ReorderTarget | undefined {
  const { t } = useTranslation();
  const { runWrite } = useWriteFeedback();
  const target = findTarget(useCollectionStore(), useCollectionLayout(), scope);
  if (!target) return undefined;

  const moveItem: MoveItem = (id, targetIndex) =>
    runWrite(() => {
      target.moveItem(id, targetIndex);
      const name = target.items.find((item) => item.id === id)?.name ?? "";
      AccessibilityInfo.announceForAccessibility(
        t("collection.reorder.moved", { name, position: targetIndex + 1, total: target.items.length }),
      );
    });
  return { ...target, moveItem };
}
