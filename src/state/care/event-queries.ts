import { and, asc, desc, eq, getTableColumns, gte, inArray, lt, lte, ne, type SQL } from "drizzle-orm";

import { addCalendarDays, parseCalendarDate } from "@/domain/calendar-date";
import { isMeal } from "@/domain/care/meals";
import type { WeightPoint } from "@/domain/care/weights";
import type { CalendarDate, CareEvent, CareEventKind } from "@/domain/records";

import type { CollectionStore } from "../database/collection-store";
import { selectRows } from "../database/record-rows";
import { animals, careEvents, schedules } from "../database/schema";

export const TIMELINE_PAGE_SIZE = 30;

export type TimelineEvent = CareEvent & { animalName: string | null };
export type Timeline = { events: TimelineEvent[]; hasMore: boolean };

const IS_LIVE_EVENT = eq(careEvents.deleted, false);

function readTimeline(store: CollectionStore, condition: SQL, eventCount: number): Timeline {
  const events = store.database
    .select({ ...getTableColumns(careEvents), animalName: animals.name })
    .from(careEvents)
    .leftJoin(animals, eq(animals.id, careEvents.animalId))
    .where(and(condition, IS_LIVE_EVENT))
    .orderBy(desc(careEvents.at), desc(careEvents.id))
    .limit(eventCount + 1)
    .all();
  return { events: events.slice(0, eventCount), hasMore: events.length > eventCount };
}

/** Returns the animal's newest `eventCount` events, newest first. */
export function readAnimalTimeline(store: CollectionStore, animalId: string, eventCount: number): Timeline {
  return readTimeline(store, eq(careEvents.animalId, animalId), eventCount);
}

/** Returns the newest `eventCount` events of the enclosure and of the animals while they were in it. */
export function readEnclosureTimeline(
  store: CollectionStore,
  enclosureId: string,
  eventCount: number,
): Timeline {
  return readTimeline(store, eq(careEvents.enclosureId, enclosureId), eventCount);
}

/** Returns the animal's newest `eventCount` events other than weights, newest first. */
export function listRecentCareEvents(
  store: CollectionStore,
  animalId: string,
  eventCount: number,
): CareEvent[] {
  const condition = and(eq(careEvents.animalId, animalId), ne(careEvents.kind, "weight"))!;
  return readTimeline(store, condition, eventCount).events;
}

export function findLatestEvent(
  store: CollectionStore,
  animalId: string,
  kind: CareEventKind,
): CareEvent | undefined {
  return store.database
    .select()
    .from(careEvents)
    .where(and(eq(careEvents.animalId, animalId), eq(careEvents.kind, kind), IS_LIVE_EVENT))
    .orderBy(desc(careEvents.at))
    .limit(1)
    .get();
}

/** Returns every weight of the animal, oldest first. */
export function listWeights(store: CollectionStore, animalId: string): WeightPoint[] {
  return store.database
    .select({ at: careEvents.at, grams: careEvents.value })
    .from(careEvents)
    .where(and(eq(careEvents.animalId, animalId), eq(careEvents.kind, "weight"), IS_LIVE_EVENT))
    .orderBy(asc(careEvents.at))
    .all()
    .filter((point): point is WeightPoint => point.grams !== null);
}

function selectEventsOn(store: CollectionStore, date: CalendarDate, condition: SQL): CareEvent[] {
  const dayStart = parseCalendarDate(date).toISOString();
  const dayEnd = parseCalendarDate(addCalendarDays(date, 1)).toISOString();
  return selectRows(
    store,
    "careEvent",
    and(condition, gte(careEvents.at, dayStart), lt(careEvents.at, dayEnd), IS_LIVE_EVENT),
  );
}

export function listAnimalEventsOn(
  store: CollectionStore,
  animalIds: string[],
  date: CalendarDate,
): CareEvent[] {
  return selectEventsOn(store, date, inArray(careEvents.animalId, animalIds));
}

/** Returns the events of `date` that counted toward the schedule in `enclosureId`. */
export function listScheduleEventsOn(
  store: CollectionStore,
  { id, enclosureId }: { id: string; enclosureId: string },
  date: CalendarDate,
): CareEvent[] {
  return selectEventsOn(store, date, eq(careEvents.enclosureId, enclosureId)).filter(
    (event) => event.scheduleId === id,
  );
}

/** Returns the meals of `date` of the animals whose enclosure still has a food task due on that date. */
export function listMealsOfDueEnclosures(store: CollectionStore, date: CalendarDate): CareEvent[] {
  const dueEnclosureIds = store.database
    .select({ id: schedules.enclosureId })
    .from(schedules)
    .where(and(eq(schedules.kind, "food"), eq(schedules.deleted, false), lte(schedules.nextDue, date)));
  const animalIds = store.database
    .select({ id: animals.id })
    .from(animals)
    .where(inArray(animals.enclosureId, dueEnclosureIds));
  return selectEventsOn(store, date, inArray(careEvents.animalId, animalIds)).filter(isMeal);
}
