import { differenceInMonths } from "date-fns/differenceInMonths";

import { countCalendarDays, parseCalendarDate } from "../calendar-date";
import type { CalendarDate, DatePrecision } from "../records";

const MONTHS_PER_YEAR = 12;

/** `totalDays` covers the whole age; `months` is the remainder after `years`. */
export type Age = { years: number; months: number; totalDays: number };

/** Returns the first day of the month or year that `date` stands for at `precision`. */
export function truncateDate(date: CalendarDate, precision: DatePrecision): CalendarDate {
  if (precision === "year") return `${date.slice(0, 4)}-01-01`;
  return precision === "month" ? `${date.slice(0, 7)}-01` : date;
}

/** Returns the completed years and months from `hatchDate` to `date`, and zero when `date` is earlier. */
export function getAge(hatchDate: CalendarDate, date: CalendarDate): Age {
  const monthCount = Math.max(0, differenceInMonths(parseCalendarDate(date), parseCalendarDate(hatchDate)));
  return {
    years: Math.floor(monthCount / MONTHS_PER_YEAR),
    months: monthCount % MONTHS_PER_YEAR,
    totalDays: Math.max(0, countCalendarDays(hatchDate, date)),
  };
}
