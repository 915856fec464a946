import { useTranslation } from "react-i18next";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import type { DialogChoice } from "@/services/dialogs";
import { useServices } from "@/services/services";
import type { AnimalChangeResult } from "@/state/animals/animal-writes";
import { deleteSchedules, moveSchedules } from "@/state/care/schedules";
import { getRow } from "@/state/database/record-rows";
import type { Undo } from "@/state/database/record-writes";

/**
 * Returns a function that offers to move or delete the schedules of an enclosure that has lost its last
 * animal. It resolves with the undo of both the animal's change and that choice.
 */
export function useLeftoverSchedulesOffer(): (change: AnimalChangeResult) => Promise<Undo> {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const { dialogs } = useServices();

  return async ({ animal, leftoverSchedules, undo }) => {
    const [firstSchedule] = leftoverSchedules;
    if (!firstSchedule) return undo;

    const count = leftoverSchedules.length;
    const targetId = animal.deleted ? null : animal.enclosureId;
    const choices: DialogChoice<"move" | "delete">[] = [
      { value: "delete", label: t("animals.leftoverSchedules.delete", { count }), isDestructive: true },
    ];
    if (targetId) choices.unshift({ value: "move", label: t("animals.leftoverSchedules.move", { count }) });
    const choice = await dialogs.showDialog({
      title: t("animals.leftoverSchedules.title", {
        enclosure: getRow(store, "enclosure", firstSchedule.enclosureId).name,
      }),
      message: t("animals.leftoverSchedules.message", { count }),
      choices,
      cancelLabel: t("animals.leftoverSchedules.keep"),
    });
    if (choice === null) return undo;

    const scheduleIds = leftoverSchedules.map(({ id }) => id);
    const undoSchedules =
      choice === "move" && targetId
        ? moveSchedules(store, scheduleIds, targetId)
        : deleteSchedules(store, scheduleIds);
    return () =>
      store.transact(() => {
        undoSchedules();
        undo();
      });
  };
}
