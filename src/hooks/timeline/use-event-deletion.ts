import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import { useConfirm } from "@/hooks/ui/use-confirm";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { deleteEvent, reopenTask, type ReopenableTask } from "@/state/care/event-writes";
import type { Undo } from "@/state/database/record-writes";
import { formatShortDate } from "@/utils/format-date";
import { closeScreen } from "@/utils/navigation";

import type { EventForm } from "./use-event-form";

/** Returns a function that deletes the event, offers to reopen the task that it completed, and closes `form`. */
export function useEventDeletion(eventId: string, form: EventForm): () => void {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const today = useToday();
  const confirm = useConfirm();
  const { offerUndo, runWrite } = useWriteFeedback();
  const [isDeleted, setIsDeleted] = useState(false);

  // Navigation waits for the render in which the reset form has no unsaved changes.
  useEffect(() => {
    if (isDeleted) closeScreen();
  }, [isDeleted]);

  async function offerReopening(task: ReopenableTask): Promise<Undo | null> {
    const shouldReopen = await confirm({
      title: t("animals.eventForm.reopen.title"),
      message: t("animals.eventForm.reopen.message", { date: formatShortDate(task.previousDue, today) }),
      confirmLabel: t("animals.eventForm.reopen.confirm"),
      cancelLabel: t("animals.eventForm.reopen.cancel"),
    });
    return shouldReopen ? reopenTask(store, task) : null;
  }

  return () =>
    runWrite(async () => {
      if (isDeleted) return;
      const { reopenableTask, undo } = deleteEvent(store, eventId);
      form.reset();
      const undoReopening = reopenableTask && (await offerReopening(reopenableTask));
      setIsDeleted(true);
      offerUndo(t("animals.eventForm.deleted"), () =>
        store.transact(() => {
          undoReopening?.();
          undo();
        }),
      );
    });
}
