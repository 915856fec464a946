import { groupBy } from "es-toolkit/array/groupBy";

import type { Schedule } from "../records";
import { normalizeSearchText } from "../search-text";
import { listRouteStops, type EnclosureNode, type Layout } from "./layout";

/** Selects enclosures by one of these ids. An empty scope selects the whole collection. */
export type CareScope = { roomId?: string; rackId?: string; enclosureId?: string };

export type SchedulePlan = { enclosureIds: string[]; emptyCount: number; duplicateCount: number };
type ScheduleIdentity = Pick<Schedule, "kind" | "itemName">;

function listScopeEnclosures(layout: Layout, { roomId, rackId, enclosureId }: CareScope): EnclosureNode[] {
  return listRouteStops(layout)
    .filter(({ room, rack, enclosure }) => {
      if (enclosureId) return enclosure.id === enclosureId;
      if (rackId) return rack?.id === rackId;
      return !roomId || room?.id === roomId;
    })
    .map((stop) => stop.enclosure);
}

/** Supplements differ by `itemName`, since an animal often gets several. Other schedules differ only by `kind`. */
function isDuplicateSchedule(first: ScheduleIdentity, second: ScheduleIdentity): boolean {
  if (first.kind !== second.kind) return false;
  return (
    first.kind !== "supplement" ||
    normalizeSearchText(first.itemName ?? "") === normalizeSearchText(second.itemName ?? "")
  );
}

/**
 * Returns the enclosures that receive `newSchedule`. A scope of one enclosure always receives it;
 * a wider scope omits empty enclosures and those that have the schedule already.
 */
export function planSchedules(
  layout: Layout,
  schedules: readonly Schedule[],
  scope: CareScope,
  newSchedule: ScheduleIdentity,
): SchedulePlan {
  const enclosures = listScopeEnclosures(layout, scope);
  if (scope.enclosureId)
    return { enclosureIds: enclosures.map(({ id }) => id), emptyCount: 0, duplicateCount: 0 };

  const schedulesByEnclosure = groupBy(schedules, (schedule) => schedule.enclosureId);
  const occupiedIds = enclosures.filter(({ animals }) => animals.length > 0).map(({ id }) => id);
  const enclosureIds = occupiedIds.filter(
    (id) => !schedulesByEnclosure[id]?.some((schedule) => isDuplicateSchedule(schedule, newSchedule)),
  );
  return {
    enclosureIds,
    emptyCount: enclosures.length - occupiedIds.length,
    duplicateCount: occupiedIds.length - enclosureIds.length,
  };
}
