import { formatAge, formatDaysAgo, formatPartialDate } from "../animal-text";

const TODAY = "2027-03-03";
const ACTIVE = { status: "active", statusChangedOn: null } as const;

it.each([
  ["2027-03-02", "day", "1 day"],
  ["2027-02-04", "day", "27 days"],
  ["2027-02-03", "day", "1 mo"],
  ["2026-03-03", "day", "1 yr"],
  ["2023-10-20", "day", "3 yr 4 mo"],
  ["2027-03-01", "month", "Under a month"],
  ["2027-01-01", "year", "Under a year"],
  ["2020-01-01", "year", "About 7 yr"],
] as const)("formats the age from %s, known to the %s, as %s", (hatchDate, hatchDatePrecision, expected) => {
  expect(formatAge({ ...ACTIVE, hatchDate, hatchDatePrecision }, TODAY)).toBe(expected);
});

it("stops the age on the day of death", () => {
  const hatch = { hatchDate: "2020-05-01", hatchDatePrecision: "day" } as const;
  expect(formatAge({ ...hatch, status: "deceased", statusChangedOn: "2022-05-01" }, TODAY)).toBe("2 yr");
});

it.each([
  ["day", "Mar 10, 2026"],
  ["month", "Mar 2026"],
  ["year", "2026"],
] as const)("shows a hatch date known to the %s as %s", (hatchDatePrecision, expected) => {
  expect(formatPartialDate("2026-03-10", hatchDatePrecision)).toBe(expected);
});

it.each([
  ["2027-03-03", "Today"],
  ["2027-03-02", "Yesterday"],
  ["2027-02-22", "9 days ago"],
])("describes %s as %s", (date, expected) => {
  expect(formatDaysAgo(date, TODAY)).toBe(expected);
});
