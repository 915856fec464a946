import { DEVICE_LOCALE } from "./format-number";

// A date without a time parses as UTC, so formatting in UTC keeps it the same in every time zone.
const DATE_FORMATTERS = {
  dayMonth: new Intl.DateTimeFormat(DEVICE_LOCALE, { day: "numeric", month: "short", timeZone: "UTC" }),
  dayMonthYear: new Intl.DateTimeFormat(DEVICE_LOCALE, {
    day: "numeric",
    month: "short",
    year: "numeric",
    timeZone: "UTC",
  }),
  monthYear: new Intl.DateTimeFormat(DEVICE_LOCALE, { month: "short", year: "numeric", timeZone: "UTC" }),
  weekday: new Intl.DateTimeFormat(DEVICE_LOCALE, { weekday: "short", timeZone: "UTC" }),
};

/** Formats a `YYYY-MM-DD` date for the device's locale. */
export function formatDate(date: string, style: keyof typeof DATE_FORMATTERS = "dayMonthYear"): string {
  return DATE_FORMATTERS[style].format(Date.parse(date));
}

/** Formats a `YYYY-MM-DD` date, with its year only when that differs from the year of `today`. */
export function formatShortDate(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "dayMonthYear");
}

// A formatter keeps the time zone that it was created in, and the device's zone can change while the app runs.
const TIME_FORMATTER = new Intl.DateTimeFormat(DEVICE_LOCALE, { timeStyle: "short", timeZone: "UTC" });

/** Formats the time of day of `instant` in the device's locale and time zone. */
export function formatTime(instant: Date): string {
  return TIME_FORMATTER.format(Date.UTC(2000, 0, 1, instant.getHours(), instant.getMinutes()));
}
