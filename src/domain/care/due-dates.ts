import { range } from "es-toolkit/math/range";

import { addCalendarDays, countCalendarDays, getLaterDate } from "../calendar-date";
import type { CalendarDate, CareEventKind, Schedule, ScheduleKind } from "../records";

export type ScheduleWithSnooze = Schedule & { snoozedUntil: CalendarDate | null };

export const EVENT_KIND_BY_SCHEDULE_KIND = {
  food: "fed",
  water: "water",
  supplement: "supplement",
  misting: "misting",
  cleaning: "cleaning",
} as const satisfies Record<ScheduleKind, CareEventKind>;

export function isPaused(schedule: Schedule, today: CalendarDate): boolean {
  return schedule.pausedUntil !== null && schedule.pausedUntil > today;
}

/** Returns the first date on which the task shows: the latest of its due date, pause and snooze. */
export function getFirstVisibleDate(schedule: ScheduleWithSnooze): CalendarDate {
  return getLaterDate(getLaterDate(schedule.nextDue, schedule.pausedUntil), schedule.snoozedUntil);
}

export function isDue(schedule: ScheduleWithSnooze, today: CalendarDate): boolean {
  return getFirstVisibleDate(schedule) <= today;
}

/** Counts from the later of `nextDue` and `pausedUntil`. A snooze does not reduce the count. */
export function countOverdueDays(schedule: Schedule, today: CalendarDate): number {
  return Math.max(0, countCalendarDays(getLaterDate(schedule.nextDue, schedule.pausedUntil), today));
}

/** Returns `nextDue` after care given on `date`. Care on an earlier day never brings the task forward. */
export function getDueDateAfterCare(
  schedule: Schedule,
  date: CalendarDate,
  today: CalendarDate,
): CalendarDate {
  const nextDue = addCalendarDays(date, schedule.intervalDays);
  return date < today ? getLaterDate(nextDue, schedule.nextDue) : nextDue;
}

export function getDueDateAfterSkip(schedule: Schedule, today: CalendarDate): CalendarDate {
  return addCalendarDays(getLaterDate(schedule.nextDue, today), schedule.intervalDays);
}

/** Returns whether the schedule's current `nextDue` results from care given on `date`. */
export function isCompletedOn(schedule: Schedule, date: CalendarDate): boolean {
  return schedule.lastCompletedOn === date && schedule.nextDue > date;
}

/** Returns the task's days as offsets from `today` through `lastOffset`, assuming that each is completed when it shows. */
export function projectDueOffsets(
  schedule: ScheduleWithSnooze,
  today: CalendarDate,
  lastOffset: number,
): number[] {
  const firstOffset = Math.max(0, countCalendarDays(today, getFirstVisibleDate(schedule)));
  return range(firstOffset, lastOffset + 1, schedule.intervalDays);
}

/** Returns the task's dates from `today` through `endDate`, as `projectDueOffsets` does. */
export function projectDueDates(
  schedule: ScheduleWithSnooze,
  today: CalendarDate,
  endDate: CalendarDate,
): CalendarDate[] {
  return projectDueOffsets(schedule, today, countCalendarDays(today, endDate)).map((dayOffset) =>
    addCalendarDays(today, dayOffset),
  );
}
