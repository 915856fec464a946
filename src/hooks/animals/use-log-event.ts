import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";

import type { MealKind } from "@/domain/care/meals";
import type { Animal } from "@/domain/records";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useConfirm } from "@/hooks/ui/use-confirm";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { detectRepeatedEvent, logAnimalEvent, type AnimalEventFields } from "@/state/care/animal-care";
import { getToday } from "@/state/database/store-clock";
import { formatShortDate } from "@/utils/format-date";

type OneTapKind = MealKind | "shed";

type EventLogger = {
  /** Logs an event and offers to undo it. Throws when the write fails. */
  logEvent: (fields: AnimalEventFields) => void;
  /** Logs an event now. It ignores a double tap, and asks before a second event of the day. */
  logOneTapEvent: (kind: OneTapKind) => void;
};

export function useLogEvent({ id, name }: Animal): EventLogger {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const confirm = useConfirm();
  const { offerUndo, runWrite } = useWriteFeedback();

  function logEvent(fields: AnimalEventFields): void {
    const { completedSchedule, undo } = logAnimalEvent(store, id, fields);
    const message = t(`animals.logged.${fields.kind}`, { name });
    const date = completedSchedule && formatShortDate(completedSchedule.nextDue, getToday(store));
    offerUndo(date ? t("animals.logged.nextMeal", { message, date }) : message, undo);
    void selectionAsync();
  }

  function confirmRepetition(kind: OneTapKind): Promise<boolean> {
    return confirm({
      title: t(`animals.repeated.${kind}`, { name }),
      message: t("animals.repeated.message"),
      confirmLabel: t("animals.repeated.confirm"),
    });
  }

  return {
    logEvent,
    logOneTapEvent: (kind) =>
      runWrite(async () => {
        const repetition = detectRepeatedEvent(store, id, kind);
        if (repetition === "doubleTap") return;
        if (repetition === null || (await confirmRepetition(kind))) logEvent({ kind });
      }),
  };
}
