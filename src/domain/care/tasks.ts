import { groupBy } from "es-toolkit/array/groupBy";

import { addCalendarDays } from "../calendar-date";
import { type Layout, listRouteStops, type RouteStop } from "../collection/layout";
import { type CalendarDate, SCHEDULE_KINDS, type ScheduleKind } from "../records";
import {
  countOverdueDays,
  isCompletedOn,
  isDue,
  projectDueOffsets,
  type ScheduleWithSnooze,
} from "./due-dates";

/** A schedule at its position on the route. */
export type Task = RouteStop & { schedule: ScheduleWithSnooze };
export type TaskFilter = ScheduleKind | "all";
export type DayProgress = {
  remainingCount: number;
  doneCount: number;
  overdueCount: number;
  roomCount: number;
};
export type UpcomingDay = { date: CalendarDate; tasks: Task[] };

const UPCOMING_DAY_COUNT = 7;
const STANDARD_KINDS: readonly ScheduleKind[] = ["water", "food", "supplement"];

export function compareSchedules(first: ScheduleWithSnooze, second: ScheduleWithSnooze): number {
  const kindDifference = SCHEDULE_KINDS.indexOf(first.kind) - SCHEDULE_KINDS.indexOf(second.kind);
  return kindDifference || (first.id < second.id ? -1 : 1);
}

/** Returns a task for each schedule of a visible enclosure, due or not, in route order. */
export function listTasks(layout: Layout, schedules: readonly ScheduleWithSnooze[]): Task[] {
  const schedulesByEnclosure = groupBy(schedules, (schedule) => schedule.enclosureId);
  return listRouteStops(layout).flatMap((stop) =>
    (schedulesByEnclosure[stop.enclosure.id] ?? [])
      .sort(compareSchedules)
      .map((schedule) => ({ ...stop, schedule })),
  );
}

export function filterTasks(tasks: readonly Task[], filter: TaskFilter): Task[] {
  return tasks.filter((task) => filter === "all" || task.schedule.kind === filter);
}

/** Offers misting and cleaning only while a schedule has that kind. */
export function listTaskFilters(tasks: readonly Task[]): TaskFilter[] {
  const offeredKinds = new Set([...STANDARD_KINDS, ...tasks.map((task) => task.schedule.kind)]);
  return ["all", ...SCHEDULE_KINDS.filter((kind) => offeredKinds.has(kind))];
}

export function listDueTasks(tasks: readonly Task[], today: CalendarDate): Task[] {
  return tasks.filter((task) => isDue(task.schedule, today));
}

export function getDayProgress(tasks: readonly Task[], today: CalendarDate): DayProgress {
  const dueTasks = listDueTasks(tasks, today);
  return {
    remainingCount: dueTasks.length,
    doneCount: tasks.filter((task) => isCompletedOn(task.schedule, today)).length,
    overdueCount: dueTasks.filter((task) => countOverdueDays(task.schedule, today) > 0).length,
    roomCount: new Set(dueTasks.map((task) => task.room?.id)).size,
  };
}

/** Returns the seven days after `today`, each with the tasks that fall due on it. */
export function listUpcomingDays(tasks: readonly Task[], today: CalendarDate): UpcomingDay[] {
  const days = Array.from({ length: UPCOMING_DAY_COUNT }, (_, index): UpcomingDay => ({
    date: addCalendarDays(today, index + 1),
    tasks: [],
  }));
  for (const task of tasks) {
    for (const dayOffset of projectDueOffsets(task.schedule, today, UPCOMING_DAY_COUNT))
      days[dayOffset - 1]?.tasks.push(task);
  }
  return days;
}
