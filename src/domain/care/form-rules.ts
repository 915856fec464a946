import { z } from "zod";

import { i18n } from "@/i18n";

import { createIntegerRule, createPastDateRule, dateRule, optionalNameRule } from "../input-rules";
import { SCHEDULE_KINDS, type CalendarDate } from "../records";

const MAX_INTERVAL_DAYS = 365;

export type DateFormValues = { date: CalendarDate };

export const scheduleFormRule = z.object({
  kind: z.enum(SCHEDULE_KINDS),
  itemName: optionalNameRule,
  intervalDays: createIntegerRule(1, MAX_INTERVAL_DAYS),
  nextDue: dateRule,
});

export function createPauseFormRule(today: CalendarDate): z.ZodType<DateFormValues, DateFormValues> {
  return z.object({ date: dateRule.refine((date) => date > today, i18n.t("validation.dateNotInFuture")) });
}

export function createEarlierDayFormRule(today: CalendarDate): z.ZodType<DateFormValues, DateFormValues> {
  return z.object({ date: createPastDateRule(today) });
}
