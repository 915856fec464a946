import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  createEnclosureFormRule,
  createNewRackFormRule,
  rackFormRule,
  roomFormRule,
  type EnclosureFormInput,
  type EnclosureFormValues,
  type LocationInput,
  type NewRackFormInput,
  type NewRackFormValues,
  type RackFormInput,
  type RackFormValues,
} from "@/domain/collection/form-rules";
import { findRackNode, findRoomNode, listRackNodes, type Layout } from "@/domain/collection/layout";
import { getUnusedRackLetter } from "@/domain/collection/rack-plan";
import type { Enclosure, Rack, Room } from "@/domain/records";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import type { FormSubmissionOptions } from "@/hooks/ui/use-form-submission";
import { useShowToast } from "@/hooks/ui/use-toast";
import {
  createRackWithTubs,
  saveEnclosureEdit,
  saveNewEnclosure,
  saveRackEdit,
} from "@/state/collection/layout-form-writes";
import { createRoom, updateRoom, type RoomFields } from "@/state/collection/layout-writes";
import { pickChangedFields } from "@/utils/changed-fields";

import { useCollectionLayout } from "./use-collection-layout";
import { useSizeInput } from "./use-size-input";

export type ParentParams = { roomId?: string; rackId?: string };

/** Defaults to the first room, or to a new room when there is none. */
function getInitialLocation(layout: Layout, { roomId = "", rackId = "" }: ParentParams): LocationInput {
  const rack = findRackNode(layout, rackId);
  const room = findRoomNode(layout, roomId) ?? layout.rooms[0];
  return { roomId: rack?.roomId ?? room?.id ?? null, rackId: rack?.id ?? null, newRoomName: "" };
}

export function useRoomForm(room: Room | undefined): FormSubmissionOptions<RoomFields, RoomFields> {
  const store = useCollectionStore();
  const form = useForm({ resolver: zodResolver(roomFormRule), defaultValues: { name: room?.name ?? "" } });
  return {
    form,
    onSave(values) {
      if (room) updateRoom(store, room.id, pickChangedFields(room, values));
      else createRoom(store, values);
    },
  };
}

export function useNewRackForm(
  params: ParentParams,
): FormSubmissionOptions<NewRackFormInput, NewRackFormValues> {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const layout = useCollectionLayout();
  const { sizeRule, initialSize } = useSizeInput();
  const letter = getUnusedRackLetter(listRackNodes(layout).map((rack) => rack.name));
  const form = useForm({
    resolver: zodResolver(createNewRackFormRule(sizeRule)),
    defaultValues: {
      name: t("collection.forms.defaultRackName", { letter }),
      location: getInitialLocation(layout, params),
      rowCount: "2",
      columnCount: "3",
      tubPrefix: letter,
      size: initialSize,
      type: null,
    },
  });
  return { form, onSave: (values) => void createRackWithTubs(store, values) };
}

export function useEditRackForm(rack: Rack): FormSubmissionOptions<RackFormInput, RackFormValues> {
  const store = useCollectionStore();
  const form = useForm({
    resolver: zodResolver(rackFormRule),
    defaultValues: {
      name: rack.name,
      location: { roomId: rack.roomId, rackId: null, newRoomName: "" },
      columnCount: String(rack.columnCount),
    },
  });
  return { form, onSave: (values) => saveRackEdit(store, rack, values) };
}

export function useEnclosureForm(
  enclosure: Enclosure | undefined,
  { animalId, ...params }: ParentParams & { animalId?: string },
): FormSubmissionOptions<EnclosureFormInput, EnclosureFormValues> {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const layout = useCollectionLayout();
  const showToast = useShowToast();
  const { sizeRule, initialSize } = useSizeInput(enclosure);
  const form = useForm({
    resolver: zodResolver(createEnclosureFormRule(sizeRule)),
    defaultValues: {
      name: enclosure?.name ?? "",
      location: enclosure
        ? { roomId: enclosure.roomId, rackId: enclosure.rackId, newRoomName: "" }
        : getInitialLocation(layout, params),
      size: initialSize,
      type: enclosure?.type ?? null,
    },
  });
  return {
    form,
    onSave(values) {
      if (enclosure) return saveEnclosureEdit(store, enclosure, values);
      const { id, name } = saveNewEnclosure(store, values, animalId);
      showToast({
        message: t("collection.forms.added", { name }),
        action: {
          label: t("common.open"),
          onPress() {
            showToast(null);
            router.push(`/enclosures/${id}`);
          },
        },
      });
    },
  };
}
