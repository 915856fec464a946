import { selectionAsync } from "expo-haptics";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Task } from "@/domain/care/tasks";
import type { TaskExit } from "@/domain/care/today-list-items";
import type { Schedule } from "@/domain/records";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useWriteFeedback, type WriteReport } from "@/hooks/ui/use-write-feedback";
import { completeTasks, skipTask, snoozeTask } from "@/state/care/task-actions";
import { getToday } from "@/state/database/store-clock";
import { formatShortDate } from "@/utils/format-date";
import { preventLineBreaks } from "@/utils/join-text";

/** How long a task stays in the list after it has stopped being due, for its exit animation. */
export const TASK_EXIT_DURATION_MS = 400;

/** The list mounts a further row for each one that collapses, and lays all of them out on every frame. */
const MAX_COLLAPSING_ROW_COUNT = 8;

export type TaskActions = {
  completeTask: (task: Task) => void;
  refuseTask: (task: Task) => void;
  snoozeTask: (task: Task) => void;
  skipTask: (task: Task) => void;
  /** `groupName` names the room or rack in the toast. */
  completeGroup: (tasks: Task[], groupName: string) => void;
  openEarlierDayForm: (tasks: Task[]) => void;
  openPauseForm: (tasks: Task[]) => void;
};

const NO_EXITS: ReadonlyMap<string, TaskExit> = new Map();

function listScheduleIds(tasks: Task[]): string[] {
  return tasks.map((task) => task.schedule.id);
}

/** Names the animal when the care is for it and it lives alone, and the enclosure otherwise. */
function getSubjectName({ enclosure, schedule }: Task): string {
  const isForEnclosure = schedule.kind === "misting" || schedule.kind === "cleaning";
  return enclosure.animals.length === 1 && !isForEnclosure ? enclosure.animals[0]!.name : enclosure.name;
}

/** Returns Today's actions, and by schedule id the tasks that have just been acted on. */
export function useTaskActions(): { actions: TaskActions; exits: ReadonlyMap<string, TaskExit> } {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const { runUndoableWrite } = useWriteFeedback();
  const [exits, setExits] = useState(NO_EXITS);

  useEffect(() => {
    if (exits.size === 0) return;
    const timer = setTimeout(() => setExits(NO_EXITS), TASK_EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [exits]);

  function runTaskWrite(tasks: Task[], exit: TaskExit, write: () => WriteReport | null): void {
    runUndoableWrite(() => {
      const report = write();
      setExits(
        (current) => new Map([...current, ...listScheduleIds(tasks).map((id) => [id, exit] as const)]),
      );
      void selectionAsync();
      return report;
    });
  }

  function formatNextDue(schedule: Schedule): string {
    return preventLineBreaks(formatShortDate(schedule.nextDue, getToday(store)));
  }

  function completeOneTask(task: Task, isRefused: boolean): void {
    runTaskWrite([task], isRefused ? "postponed" : "completed", () => {
      const {
        schedules: [schedule],
        undo,
      } = completeTasks(store, [task.schedule.id], { isRefused });
      if (!schedule) return null;
      const values = { name: getSubjectName(task), date: formatNextDue(schedule) };
      return { message: t(`today.toast.${isRefused ? "refused" : schedule.kind}`, values), undo };
    });
  }

  const actions: TaskActions = {
    completeTask: (task) => completeOneTask(task, false),
    refuseTask: (task) => completeOneTask(task, true),
    snoozeTask: (task) =>
      runTaskWrite([task], "postponed", () => ({
        message: t("today.toast.snoozed"),
        undo: snoozeTask(store, task.schedule.id),
      })),
    skipTask: (task) =>
      runTaskWrite([task], "postponed", () => {
        const { schedule, undo } = skipTask(store, task.schedule.id);
        return { message: t("today.toast.skipped", { date: formatNextDue(schedule) }), undo };
      }),
    completeGroup: (tasks, name) =>
      runTaskWrite(tasks, tasks.length > MAX_COLLAPSING_ROW_COUNT ? "completedInBulk" : "completed", () => {
        const { schedules, undo } = completeTasks(store, listScheduleIds(tasks));
        const count = schedules.length;
        return count === 0 ? null : { message: t("today.toast.completed", { count, name }), undo };
      }),
    openEarlierDayForm: (tasks) =>
      router.push({ pathname: "/forms/earlier-day", params: { scheduleIds: listScheduleIds(tasks).join() } }),
    openPauseForm: (tasks) =>
      router.push({ pathname: "/forms/pause", params: { scheduleIds: listScheduleIds(tasks).join() } }),
  };
  return { actions, exits };
}
