import { range } from "es-toolkit/math/range";

import { addCalendarDays, parseCalendarDate, toCalendarDate } from "../calendar-date";
import { SCHEDULE_KINDS, type ScheduleKind } from "../records";
import { getFirstVisibleDate } from "./due-dates";
import type { Task } from "./tasks";

/** iOS keeps 64 pending notifications and silently drops the rest. */
const REMINDER_DAY_COUNT = 30;

export type Reminder = { deliverAt: Date; kindCounts: { kind: ScheduleKind; count: number }[] };

/**
 * Returns one reminder for each of the next 30 days that has a due task at `time` (`HH:MM`, local).
 * A task counts on every day from its first, because the plan is rebuilt when it is completed.
 */
export function planReminders(tasks: readonly Task[], now: Date, time: string): Reminder[] {
  const firstDatesByKind = SCHEDULE_KINDS.map((kind) => ({
    kind,
    firstDates: tasks
      .filter((task) => task.schedule.kind === kind)
      .map((task) => getFirstVisibleDate(task.schedule)),
  }));
  return range(REMINDER_DAY_COUNT)
    .map((dayOffset) => addCalendarDays(toCalendarDate(now), dayOffset))
    .map((date) => ({
      deliverAt: parseCalendarDate(date, time),
      kindCounts: firstDatesByKind
        .map(({ kind, firstDates }) => ({
          kind,
          count: firstDates.filter((firstDate) => firstDate <= date).length,
        }))
        .filter(({ count }) => count > 0),
    }))
    .filter(({ deliverAt, kindCounts }) => deliverAt > now && kindCounts.length > 0);
}
