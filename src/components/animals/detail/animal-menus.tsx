import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuButton } from "@/components/ui/icon-button";
import type { Animal } from "@/domain/records";
import type { AnimalActions } from "@/hooks/animals/use-animal-actions";
import { useLogEvent } from "@/hooks/animals/use-log-event";
import { usePhotoMenuItems } from "@/hooks/photos/use-photo-menu-items";
import { useShareAnimalRecord } from "@/hooks/printing/use-share-animal-record";
import type { MenuItem } from "@/services/native-controls";

type AnimalMenusProps = { animal: Animal; actions: AnimalActions; onMove: () => void };

/** The header's photo menu and action menu. */
export function AnimalMenus({ animal, actions, onMove }: AnimalMenusProps): ReactElement {
  const { t } = useTranslation();
  const shareRecord = useShareAnimalRecord(animal.id);
  const { logOneTapEvent } = useLogEvent(animal);
  const photoItems = usePhotoMenuItems(animal.photoId, actions.setPhoto);

  const swapItem: MenuItem = {
    label: t("collection.swap.menu"),
    icon: "swap",
    onSelect: () => router.push({ pathname: "/forms/swap", params: { animalId: animal.id } }),
  };
  const activeItems: MenuItem[] = [
    { label: t("animals.actions.refused"), icon: "refused", onSelect: () => logOneTapEvent("refused") },
    { label: t("animals.actions.move"), icon: "move", onSelect: onMove },
    ...(animal.enclosureId ? [swapItem] : []),
    { label: t("animals.actions.sold"), icon: "label", onSelect: () => actions.setStatus("sold") },
    { label: t("animals.actions.deceased"), icon: "archive", onSelect: () => actions.setStatus("deceased") },
  ];
  const archivedItems: MenuItem[] = [
    { label: t("animals.actions.active"), icon: "undo", onSelect: () => actions.setStatus("active") },
  ];
  const items: MenuItem[] = [
    {
      label: t("common.edit"),
      icon: "edit",
      onSelect: () => router.push({ pathname: "/forms/animal", params: { id: animal.id } }),
    },
    { label: t("printing.record.action"), icon: "document", onSelect: shareRecord },
    ...(animal.status === "active" ? activeItems : archivedItems),
    { label: t("common.delete"), icon: "delete", isDestructive: true, onSelect: actions.requestDeletion },
  ];

  return (
    <>
      <MenuButton
        variant="header"
        icon="camera"
        accessibilityLabel={t(animal.photoId ? "photos.change" : "photos.add")}
        items={photoItems}
      />
      <MenuButton variant="header" accessibilityLabel={t("common.moreActions")} items={items} />
    </>
  );
}
