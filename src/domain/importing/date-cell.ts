import { addCalendarDays } from "../calendar-date";
import type { CalendarDate, DatePrecision } from "../records";
import { normalizeKeyword } from "./cell-text";
import type { Readings } from "./conventions";

export const DATE_ORDERS = ["dmy", "mdy", "ymd"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. */
export type PartialDate = string;

const MIN_YEAR = 1900;
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH = "1899-12-30";
const MONTH_NAMES = [
  ..."january february march april may june july august september october november december".split(" "),
  ..."januar februar marz april mai juni juli august september oktober november dezember".split(" "),
];
const TIME_PATTERN = /(t|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|utc|[+-]\d\d:?\d\d)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
/** "CB 2021" and "CBB21" mean captive bred in that year. */
const YEAR_PATTERN = /^(?:cbb? ?'?(\d\d|\d{4})|(\d{4})(?:[.,]0)?)$/;

function expandYear(yearText: string, today: CalendarDate): number {
  if (yearText.length !== 2) return Number(yearText);
  const year = Number(today.slice(0, 2) + yearText);
  // Next year is more likely a typing error, to be refused, than 99 years ago.
  return year <= Number(today.slice(0, 4)) + 1 ? year : year - 100;
}

/** Returns undefined when the parts are not a date. */
function buildDate(today: CalendarDate, [yearText = "", month, day]: string[]): PartialDate | undefined {
  const year = expandYear(yearText, today);
  const date = new Date(Date.UTC(year, Number(month ?? 1) - 1, Number(day ?? 1)));
  if (year < MIN_YEAR || year > 9999 || date.getUTCMonth() + 1 !== Number(month ?? 1)) return undefined;
  if (date.getUTCDate() !== Number(day ?? 1)) return undefined;
  const partCount = [yearText, month, day].filter(Boolean).length;
  return date.toISOString().slice(0, 10).split("-", partCount).join("-");
}

/** Returns the year, month and day of a date with a month name, as far as it has them. */
function splitNamedDate(text: string): string[] | undefined {
  const [word, ...otherWords] = text.replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, "$1").match(/[a-z]+/g) ?? [];
  const monthIndex = MONTH_NAMES.findIndex((name) => word && word.length >= 3 && name.startsWith(word));
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (monthIndex < 0 || !first || otherWords.length > 0 || otherNumbers.length > 0) return undefined;
  const month = String((monthIndex % 12) + 1);
  if (second) return first.length === 4 ? [first, month, second] : [second, month, first];
  // Excel writes June 2023 as "Jun-23", whereas "Jun 23" and "23-Jun" are days without a year.
  return first.length === 4 || /^[a-z]+(-| ')\d\d$/.test(text) ? [first, month] : undefined;
}

/** Returns the year, month and day of a date that reads the same in every order. */
function splitUnorderedDate(text: string): string[] | undefined {
  const yearMatch = YEAR_PATTERN.exec(text);
  if (yearMatch) return [yearMatch[1] ?? yearMatch[2]!];
  if (/^\d{5}([.,]\d+)?$/.test(text)) return addCalendarDays(SERIAL_EPOCH, parseInt(text, 10)).split("-");
  const yearFirstMatch =
    /^(\d{4})[-/. ]+(\d\d?)(?:[-/. ]+(\d\d?))?$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (yearFirstMatch) return yearFirstMatch.slice(1);
  return /^(\d\d?)[-/. ]+(\d{4})$/.exec(text)?.slice(1).reverse() ?? splitNamedDate(text);
}

function splitDate(text: string, order: DateOrder): string[] | undefined {
  const match = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d\d|\d{4})$/.exec(text);
  if (!match) return splitUnorderedDate(text);
  const [first, second, third] = [match[1]!, match[2]!, match[3]!];
  if (order === "ymd") return /^\d\d[-/]\d\d[-/]\d\d$/.test(text) ? [first, second, third] : undefined;
  return order === "dmy" ? [third, second, first] : [third, first, second];
}

/** Returns the date that `cell` stands for in each order. `today` resolves a two-digit year. */
export function listDateReadings(cell: string, today: CalendarDate): Readings<DateOrder, PartialDate> {
  const text = normalizeKeyword(cell).replace(TIME_PATTERN, "").replace(WEEKDAY_PATTERN, "");
  const readings: Readings<DateOrder, PartialDate> = {};
  for (const order of DATE_ORDERS) {
    const parts = splitDate(text, order);
    const date = parts && buildDate(today, parts);
    if (date) readings[order] = date;
  }
  return readings;
}

/** Returns the first day of `partialDate`, and how much of it is known. */
export function expandPartialDate(partialDate: PartialDate): {
  date: CalendarDate;
  precision: DatePrecision;
} {
  const [year, month, day] = partialDate.split("-");
  const date = `${year}-${month ?? "01"}-${day ?? "01"}`;
  if (day) return { date, precision: "day" };
  return { date, precision: month ? "month" : "year" };
}
