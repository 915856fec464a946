import { compact } from "es-toolkit/array/compact";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { CareScope } from "@/domain/collection/care-scope";
import type { CareStatuses } from "@/domain/collection/care-status";
import {
  listRoomEnclosures,
  type EnclosureNode,
  type RackNode,
  type RoomNode,
} from "@/domain/collection/layout";
import type { MenuItem } from "@/services/native-controls";
import { closeScreen } from "@/utils/navigation";

import { useContainerDeletion, useEmptyTubDeletion } from "./use-container-deletion";
import { useScheduleActions } from "./use-schedule-actions";

type ContainerMenus = {
  listRoomActions: (room: RoomNode) => MenuItem[];
  listRackActions: (rack: RackNode) => MenuItem[];
  /** For the enclosure's own screen, which a deletion closes. */
  listEnclosureActions: (enclosure: EnclosureNode) => MenuItem[];
};

export function useContainerMenus(careStatuses: CareStatuses): ContainerMenus {
  const { t } = useTranslation();
  const requestDeletion = useContainerDeletion();
  const requestTubDeletion = useEmptyTubDeletion();
  const { resumeSchedules } = useScheduleActions();

  function listPauseActions(enclosures: EnclosureNode[]): MenuItem[] {
    const statuses = enclosures.flatMap(({ id }) => careStatuses[id] ?? []);
    const activeIds = statuses.flatMap((status) => status.activeScheduleIds);
    const pausedIds = statuses.flatMap((status) => status.pausedScheduleIds);
    return compact<MenuItem | false>([
      activeIds.length > 0 && {
        label: t("collection.menu.pause"),
        icon: "pause",
        onSelect: () =>
          router.push({ pathname: "/forms/pause", params: { scheduleIds: activeIds.join(",") } }),
      },
      pausedIds.length > 0 && {
        label: t("collection.menu.resume"),
        icon: "resume",
        onSelect: () => resumeSchedules(pausedIds),
      },
    ]);
  }

  function listGroupActions(params: CareScope, enclosures: EnclosureNode[], itemCount: number): MenuItem[] {
    return compact<MenuItem | false>([
      enclosures.length > 0 && {
        label: t("collection.menu.scheduleAll"),
        icon: "calendar",
        onSelect: () => router.push({ pathname: "/forms/schedule", params }),
      },
      ...listPauseActions(enclosures),
      itemCount > 1 && {
        label: t("collection.menu.reorder"),
        icon: "reorder",
        onSelect: () => router.push({ pathname: "/reorder", params }),
      },
    ]);
  }

  function createDeleteAction(...deletion: Parameters<typeof requestDeletion>): MenuItem {
    return {
      label: t("common.delete"),
      icon: "delete",
      isDestructive: true,
      onSelect: () => void requestDeletion(...deletion),
    };
  }

  return {
    listRoomActions(room) {
      const params = { roomId: room.id };
      return [
        {
          label: t("collection.add.enclosure"),
          icon: "enclosure",
          onSelect: () => router.push({ pathname: "/forms/enclosure", params }),
        },
        {
          label: t("collection.add.rack"),
          icon: "rack",
          onSelect: () => router.push({ pathname: "/forms/rack", params }),
        },
        ...listGroupActions(params, listRoomEnclosures(room), room.items.length),
        {
          label: t("collection.menu.rename"),
          icon: "edit",
          onSelect: () => router.push({ pathname: "/forms/room", params: { id: room.id } }),
        },
        createDeleteAction("room", room),
      ];
    },
    listRackActions(rack) {
      const params = { rackId: rack.id };
      const emptyTubIds = rack.enclosures.filter(({ animals }) => animals.length === 0).map(({ id }) => id);
      return compact<MenuItem | false>([
        {
          label: t("collection.add.tub"),
          icon: "add",
          onSelect: () => router.push({ pathname: "/forms/enclosure", params }),
        },
        ...listGroupActions(params, rack.enclosures, rack.enclosures.length),
        {
          label: t("collection.menu.editOrMove"),
          icon: "edit",
          onSelect: () => router.push({ pathname: "/forms/rack", params: { id: rack.id } }),
        },
        emptyTubIds.length > 0 && {
          label: t("collection.menu.deleteEmptyTubs"),
          icon: "remove",
          isDestructive: true,
          onSelect: () => void requestTubDeletion(emptyTubIds),
        },
        createDeleteAction("rack", rack),
      ]);
    },
    listEnclosureActions(enclosure) {
      const params = { enclosureId: enclosure.id };
      return compact<MenuItem | false>([
        {
          label: t("collection.menu.editOrMove"),
          icon: "edit",
          onSelect: () => router.push({ pathname: "/forms/enclosure", params: { id: enclosure.id } }),
        },
        enclosure.animals.length > 1 && {
          label: t("collection.enclosure.reorderAnimals"),
          icon: "reorder",
          onSelect: () => router.push({ pathname: "/reorder", params }),
        },
        ...listPauseActions([enclosure]),
        createDeleteAction("enclosure", enclosure, closeScreen),
      ]);
    },
  };
}
