import { i18n } from "@/i18n";
import { formatDate } from "@/utils/format-date";

import { countCalendarDays } from "../calendar-date";
import type { Animal, CalendarDate, DatePrecision } from "../records";
import { getAge } from "./age";

/** Formats only the part of `date` that is known. */
export function formatPartialDate(date: CalendarDate, precision: DatePrecision): string {
  if (precision === "year") return date.slice(0, 4);
  return formatDate(date, precision === "month" ? "monthYear" : "dayMonthYear");
}

/** Formats the age no more precisely than the hatch date is known. A deceased animal stops ageing. */
export function formatAge(
  animal: Pick<Animal, "hatchDate" | "hatchDatePrecision" | "status" | "statusChangedOn">,
  today: CalendarDate,
): string | null {
  const { hatchDate, hatchDatePrecision, status, statusChangedOn } = animal;
  if (hatchDate === null) return null;
  const endDate = status === "deceased" ? (statusChangedOn ?? today) : today;
  const { years, months, totalDays } = getAge(hatchDate, endDate);

  if (hatchDatePrecision === "year") {
    return years === 0 ? i18n.t("animals.age.underYear") : i18n.t("animals.age.aboutYears", { years });
  }
  if (years > 0)
    return i18n.t(months > 0 ? "animals.age.yearsMonths" : "animals.age.years", { years, months });
  if (months > 0) return i18n.t("animals.age.months", { months });
  return hatchDatePrecision === "day"
    ? i18n.t("common.days", { count: totalDays })
    : i18n.t("animals.age.underMonth");
}

/** Returns "Today", "Yesterday" or "9 days ago". */
export function formatDaysAgo(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countCalendarDays(date, today);
  return dayCount <= 0 ? i18n.t("common.today") : i18n.t("animals.daysAgo", { count: dayCount });
}
