import { countCalendarDays } from "../calendar-date";
import type { CalendarDate } from "../records";
import { type ClutchData, isActiveClutch } from "./clutch-state";

const HATCH_NOTICE_DAYS = 7;

export type IncubationProgress = {
  expectedHatch: CalendarDate;
  elapsedDays: number;
  totalDays: number;
  /** Negative once `expectedHatch` has passed. */
  remainingDays: number;
};

/** Returns null unless the clutch is active and has eggs. */
export function getIncubationProgress(clutch: ClutchData, today: CalendarDate): IncubationProgress | null {
  const { laidOn, expectedHatch } = clutch;
  if (!isActiveClutch(clutch) || laidOn === null || expectedHatch === null) return null;
  return {
    expectedHatch,
    elapsedDays: countCalendarDays(laidOn, today),
    totalDays: countCalendarDays(laidOn, expectedHatch),
    remainingDays: countCalendarDays(today, expectedHatch),
  };
}

/** True from `HATCH_NOTICE_DAYS` before the expected date until the clutch hatches or fails. */
export function isNearHatch(clutch: ClutchData, today: CalendarDate): boolean {
  const progress = getIncubationProgress(clutch, today);
  return progress !== null && progress.remainingDays <= HATCH_NOTICE_DAYS;
}
