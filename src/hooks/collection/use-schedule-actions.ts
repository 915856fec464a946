import { useTranslation } from "react-i18next";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { deleteSchedules, resumeSchedules } from "@/state/care/schedules";

type ScheduleActions = {
  resumeSchedules: (scheduleIds: readonly string[]) => void;
  deleteSchedule: (scheduleId: string) => void;
};

export function useScheduleActions(): ScheduleActions {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const { runUndoableWrite } = useWriteFeedback();
  return {
    resumeSchedules: (scheduleIds) =>
      runUndoableWrite(() => ({
        undo: resumeSchedules(store, scheduleIds),
        message: t("collection.pause.resumed", { count: scheduleIds.length }),
      })),
    deleteSchedule: (scheduleId) =>
      runUndoableWrite(() => ({
        undo: deleteSchedules(store, [scheduleId]),
        message: t("collection.schedule.deleted"),
      })),
  };
}
