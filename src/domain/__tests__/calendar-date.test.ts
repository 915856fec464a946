import {
  addCalendarDays,
  countCalendarDays,
  moveInstantToDate,
  parseCalendarDate,
  toCalendarDate,
} from "../calendar-date";

// The tests run in America/Los_Angeles, whose clocks changed on 2026-03-08 and 2026-11-01.

it("uses the local date in the evening, when UTC is a day ahead", () => {
  expect(toCalendarDate("2026-03-11T01:00:00.000Z")).toBe("2026-03-10");
});

it("round-trips a date through a local Date", () => {
  expect(toCalendarDate(parseCalendarDate("2026-03-10"))).toBe("2026-03-10");
});

it.each([
  ["2026-03-08", "2026-03-09"],
  ["2026-03-29", "2026-03-30"],
  ["2026-10-25", "2026-10-26"],
  ["2026-11-01", "2026-11-02"],
])("counts one day from the daylight saving change of %s", (date, nextDate) => {
  expect(addCalendarDays(date, 1)).toBe(nextDate);
  expect(countCalendarDays(date, nextDate)).toBe(1);
});

it("keeps the local time of day when moving across a daylight saving change", () => {
  expect(moveInstantToDate(new Date("2026-03-10T00:30:00"), "2026-03-07")).toBe("2026-03-07T08:30:00.000Z");
});
