import { useTranslation } from "react-i18next";

import type { Animal, AnimalStatus } from "@/domain/records";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useConfirm } from "@/hooks/ui/use-confirm";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { deleteAnimal, updateAnimal, type AnimalFields } from "@/state/animals/animal-writes";
import { closeScreen } from "@/utils/navigation";

import { useLeftoverSchedulesOffer } from "./use-leftover-schedules-offer";

export type AnimalActions = {
  moveAnimal: (enclosureId: string | null) => void;
  setStatus: (status: AnimalStatus) => void;
  setPhoto: (photoId: string | null) => void;
  /** Asks first, then closes the screen. */
  requestDeletion: () => void;
};

/** Each action ends in a toast with Undo, or with an error. */
export function useAnimalActions({ id, name, enclosureId: currentEnclosureId }: Animal): AnimalActions {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const confirm = useConfirm();
  const offerLeftoverSchedules = useLeftoverSchedulesOffer();
  const { offerUndo, runWrite } = useWriteFeedback();

  function changeAnimal(changes: Partial<AnimalFields>, message: string): void {
    runWrite(async () => offerUndo(message, await offerLeftoverSchedules(updateAnimal(store, id, changes))));
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("animals.deletion.title", { name }),
      message: t("animals.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const change = deleteAnimal(store, id);
    closeScreen();
    offerUndo(t("animals.changed.deleted", { name }), await offerLeftoverSchedules(change));
  }

  return {
    moveAnimal(enclosureId) {
      if (enclosureId !== currentEnclosureId)
        changeAnimal({ enclosureId }, t("animals.changed.moved", { name }));
    },
    setStatus: (status) => changeAnimal({ status }, t(`animals.changed.${status}`, { name })),
    setPhoto: (photoId) => changeAnimal({ photoId }, t(photoId ? "photos.saved" : "photos.removed")),
    requestDeletion: () => runWrite(requestDeletion),
  };
}
