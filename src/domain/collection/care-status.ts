import { groupBy } from "es-toolkit/array/groupBy";
import { uniq } from "es-toolkit/array/uniq";
import { mapValues } from "es-toolkit/object/mapValues";

import { countOverdueDays, isDue, isPaused, type ScheduleWithSnooze } from "../care/due-dates";
import { compareSchedules } from "../care/tasks";
import type { CalendarDate, ScheduleKind } from "../records";

export type CareStatus = {
  dueKinds: ScheduleKind[];
  overdueKinds: ScheduleKind[];
  activeScheduleIds: string[];
  pausedScheduleIds: string[];
};
/** Keyed by enclosure id. An enclosure without schedules has no entry. */
export type CareStatuses = Partial<Record<string, CareStatus>>;

export function getCareStatuses(schedules: readonly ScheduleWithSnooze[], today: CalendarDate): CareStatuses {
  const schedulesByEnclosure = groupBy(schedules, (schedule) => schedule.enclosureId);
  return mapValues(schedulesByEnclosure, (enclosureSchedules): CareStatus => {
    const dueSchedules = enclosureSchedules
      .filter((schedule) => isDue(schedule, today))
      .sort(compareSchedules);
    return {
      dueKinds: uniq(dueSchedules.map(({ kind }) => kind)),
      overdueKinds: uniq(
        dueSchedules.filter((schedule) => countOverdueDays(schedule, today) > 0).map(({ kind }) => kind),
      ),
      activeScheduleIds: enclosureSchedules
        .filter((schedule) => !isPaused(schedule, today))
        .map(({ id }) => id),
      pausedScheduleIds: enclosureSchedules
        .filter((schedule) => isPaused(schedule, today))
        .map(({ id }) => id),
    };
  });
}
