import { useTranslation } from "react-i18next";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useUndoableWrite } from "@/hooks/database/use-undoable-write";
import { deleteSchedules, resumeSchedules } from "@/state/care/schedules";

type ScheduleActions = {
  resumeSchedules: (scheduleIds: readonly string[]) => void;
  deleteSchedule: (scheduleId: string) => void;
};

export function useScheduleActions(): ScheduleActions {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const runWrite = useUndoableWrite();
  return {
    resumeSchedules: (scheduleIds) =>
      runWrite(() => ({
        undo: resumeSchedules(store, scheduleIds),
        message: t("collection.pause.resumed", { count: scheduleIds.length }),
      })),
    deleteSchedule: (scheduleId) =>
      runWrite(() => ({
        undo: deleteSchedules(store, [scheduleId]),
        message: t("collection.schedule.deleted"),
      })),
  };
}
