import { toCalendarDate } from "@/domain/calendar-date";
import type { CalendarDate } from "@/domain/records";

import type { CollectionStore } from "./collection-store";

/** Returns the keeper's date at the moment of the call. */
export function getToday(store: CollectionStore): CalendarDate {
  return toCalendarDate(store.getNow());
}
