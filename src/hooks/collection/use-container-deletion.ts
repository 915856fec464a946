import { useTranslation } from "react-i18next";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useConfirm } from "@/hooks/ui/use-confirm";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { useServices } from "@/services/services";
import {
  deleteContainer,
  deleteEmptyEnclosures,
  findDeletionBlocker,
  type ContainerType,
  type DeletionBlocker,
} from "@/state/collection/layout-deletion";

type Container = { id: string; name: string };
type RequestDeletion = (type: ContainerType, container: Container, onDeleted?: () => void) => Promise<void>;

/** Returns a function that deletes an empty container after a confirmation, or explains what it still holds. */
export function useContainerDeletion(): RequestDeletion {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const store = useCollectionStore();
  const confirm = useConfirm();
  const { runUndoableWrite } = useWriteFeedback();

  function showBlockerDialog(name: string, blocker: DeletionBlocker): void {
    const [first = "", second] = (["rackCount", "enclosureCount", "animalCount"] as const)
      .filter((field) => blocker[field] > 0)
      .map((field) => t(`collection.${field}`, { count: blocker[field] }));
    const contents = second ? t("collection.deletion.twoContents", { first, second }) : first;
    void dialogs.showDialog({
      title: t("collection.deletion.blockedTitle", { name }),
      message: t("collection.deletion.blocked", { contents }),
      choices: [],
      cancelLabel: t("collection.deletion.dismiss"),
    });
  }

  return async (type, { id, name }, onDeleted) => {
    const blocker = findDeletionBlocker(store, type, id);
    if (blocker) return showBlockerDialog(name, blocker);

    const isConfirmed = await confirm({
      title: t("collection.deletion.title", { name }),
      message: t(`collection.deletion.${type}`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    runUndoableWrite(() => {
      // A sync can add contents while the dialog is open.
      const result = deleteContainer(store, type, id);
      if (result.status === "blocked") {
        showBlockerDialog(name, result.blocker);
        return null;
      }
      onDeleted?.();
      return { message: t("collection.deletion.done", { name }), undo: result.undo };
    });
  };
}

/** Returns a function that deletes a rack's empty tubs after one confirmation. */
export function useEmptyTubDeletion(): (tubIds: readonly string[]) => Promise<void> {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const confirm = useConfirm();
  const { runUndoableWrite } = useWriteFeedback();

  return async (tubIds) => {
    const isConfirmed = await confirm({
      title: t("collection.deletion.tubsTitle", { count: tubIds.length }),
      message: t("collection.deletion.tubs"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runUndoableWrite(() => {
      const { deletedCount, undo } = deleteEmptyEnclosures(store, tubIds);
      return { message: t("collection.deletion.tubsDone", { count: deletedCount }), undo };
    });
  };
}
