import { chunk } from "es-toolkit/array/chunk";
import { groupBy } from "es-toolkit/array/groupBy";
import { range } from "es-toolkit/math/range";
import { z } from "zod";

import { i18n } from "@/i18n";

import { addCalendarDays, countCalendarDays, DAYS_PER_WEEK } from "../calendar-date";
import { projectDueDates } from "../care/due-dates";
import type { Task } from "../care/tasks";
import type { RouteStop } from "../collection/layout";
import { createTextRule, dateRule } from "../input-rules";
import type { CalendarDate, Schedule } from "../records";

const MAX_CHECKLIST_DAY_COUNT = 56;
const MAX_CHECKLIST_NOTE_LENGTH = 500;

export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };
export type ChecklistFields = DateRange & { note: string };
export type ChecklistRow = { schedule: Schedule; dueDates: CalendarDate[] };
export type ChecklistStop = RouteStop & { rows: ChecklistRow[] };
/** Up to seven days, with the enclosures that need care on them in route order. */
export type ChecklistWeek = { dates: CalendarDate[]; stops: ChecklistStop[] };

function countRangeDays({ startDate, endDate }: DateRange): number {
  return countCalendarDays(startDate, endDate) + 1;
}

export function createChecklistRule(today: CalendarDate): z.ZodType<ChecklistFields, ChecklistFields> {
  return z
    .object({
      startDate: dateRule.refine((date) => date >= today, i18n.t("printing.checklist.errors.startInPast")),
      endDate: dateRule,
      note: createTextRule(MAX_CHECKLIST_NOTE_LENGTH),
    })
    .refine((fields) => countRangeDays(fields) > 0, {
      path: ["endDate"],
      message: i18n.t("printing.checklist.errors.endBeforeStart"),
    })
    .refine((fields) => countRangeDays(fields) <= MAX_CHECKLIST_DAY_COUNT, {
      path: ["endDate"],
      message: i18n.t("printing.checklist.errors.tooLong", { count: MAX_CHECKLIST_DAY_COUNT }),
    });
}

/** Returns the weeks of `dateRange` that have care due, assuming that the keeper is on time until it starts. */
export function listChecklistWeeks(
  tasks: readonly Task[],
  dateRange: DateRange,
  today: CalendarDate,
): ChecklistWeek[] {
  const projectedTasks = tasks.map((task) => ({
    ...task,
    dueDates: projectDueDates(task.schedule, today, dateRange.endDate),
  }));
  const allDates = range(countRangeDays(dateRange)).map((index) =>
    addCalendarDays(dateRange.startDate, index),
  );

  return chunk(allDates, DAYS_PER_WEEK)
    .map((dates) => {
      const dueTasks = projectedTasks
        .map((task) => ({ ...task, dueDates: task.dueDates.filter((date) => dates.includes(date)) }))
        .filter((task) => task.dueDates.length > 0);
      const stops = Object.values(groupBy(dueTasks, (task) => task.enclosure.id)).map((rows) => {
        const { room, rack, enclosure } = rows[0]!;
        return { room, rack, enclosure, rows };
      });
      return { dates, stops };
    })
    .filter((week) => week.stops.length > 0);
}

export function countChecklistTasks(weeks: readonly ChecklistWeek[]): number {
  return weeks.flatMap((week) => week.stops.flatMap((stop) => stop.rows.flatMap((row) => row.dueDates)))
    .length;
}
