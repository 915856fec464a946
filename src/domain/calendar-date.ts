import type { CalendarDate, Instant } from "./records";

export const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | Instant): CalendarDate {
  const date = new Date(instant);
  return formatUtcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Returns the `HH:MM` time of `instant` in the device's time zone. */
export function toClockTime(instant: Date | Instant): string {
  const date = new Date(instant);
  return [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, "0")).join(":");
}

/** Returns the instant of `date` at `clockTime` (`HH:MM`) in the device's time zone. */
export function parseCalendarDate(date: CalendarDate, clockTime = "00:00"): Date {
  return new Date(`${date}T${clockTime}:00`);
}

// `Date.parse` reads a date without a time as UTC, where every day has 24 hours.

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns the days from `start` to `end`, which is negative when `end` is earlier. */
export function countCalendarDays(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

export function getLaterDate(date: CalendarDate, otherDate: CalendarDate | null): CalendarDate {
  return otherDate !== null && otherDate > date ? otherDate : date;
}

/** Returns the instant on `date` that has the local time of day of `instant`. */
export function moveInstantToDate(instant: Date | Instant, date: CalendarDate): Instant {
  if (toCalendarDate(instant) === date) return new Date(instant).toISOString();
  const day = parseCalendarDate(date);
  const movedInstant = new Date(instant);
  movedInstant.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
  return movedInstant.toISOString();
}

function formatUtcDate(timestamp: number): CalendarDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}
