import { useTranslation } from "react-i18next";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useConfirm } from "@/hooks/ui/use-confirm";
import { useShowToast } from "@/hooks/ui/use-toast";
import type { MenuItem } from "@/services/native-controls";
import { useServices } from "@/services/services";
import { createRecordId } from "@/state/database/record-writes";

/** The longer side in pixels: sharp across a phone's width, and small enough to keep a thousand. */
const MAX_PHOTO_SIZE = 1280;

type PhotoSource = "camera" | "library";

/** Returns the actions on an animal's photo. `onChange` gets the id of a newly stored photo, or null. */
export function usePhotoMenuItems(
  photoId: string | null,
  onChange: (photoId: string | null) => void,
): MenuItem[] {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const { photos, photoStorage, system } = useServices();
  const confirm = useConfirm();
  const showToast = useShowToast();

  async function offerSettings(source: PhotoSource): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: t(`photos.denied.${source}.title`),
      message: t(`photos.denied.${source}.message`),
      confirmLabel: t("common.openSettings"),
    });
    if (shouldOpenSettings) await system.openAppSettings();
  }

  async function addPhoto(source: PhotoSource): Promise<void> {
    const permission = source === "camera" ? photos.cameraPermission : photos.libraryPermission;
    if ((await permission.request()) !== "granted") return offerSettings(source);
    const originalUri = await (source === "camera" ? photos.takePhoto() : photos.pickFromLibrary());
    if (originalUri === null) return;

    // A replacement gets a new id, so that no image cache and no other device keeps showing the old photo.
    const newPhotoId = createRecordId(store);
    await photoStorage.importFile(newPhotoId, await photos.shrinkPhoto(originalUri, MAX_PHOTO_SIZE));
    onChange(newPhotoId);
  }

  const createSourceItem = (source: PhotoSource): MenuItem => ({
    label: t(`photos.sources.${source}`),
    icon: source,
    onSelect: () => void addPhoto(source).catch(() => showToast({ message: t("photos.failed") })),
  });

  const items = [createSourceItem("camera"), createSourceItem("library")];
  if (photoId === null) return items;
  return [
    ...items,
    { label: t("photos.remove"), icon: "delete", isDestructive: true, onSelect: () => onChange(null) },
  ];
}
