import { addCalendarDays, getLaterDate, moveInstantToDate, toCalendarDate } from "@/domain/calendar-date";
import { isCompletedOn } from "@/domain/care/due-dates";
import type { CalendarDate, CareEvent, Schedule } from "@/domain/records";

import type { CollectionStore } from "../database/collection-store";
import { findRecord, getRow } from "../database/record-rows";
import { deleteRecord, runUndoable, type Undo, updateRecord } from "../database/record-writes";
import { listScheduleEventsOn } from "./event-queries";

/** `date` moves the event to another day and keeps its time of day. */
export type EventChanges = Partial<Pick<CareEvent, "kind" | "value" | "text" | "itemName">> & {
  date?: CalendarDate;
};

/** A task that a deleted event had completed, and the due date that it had before. */
export type ReopenableTask = { schedule: Schedule; previousDue: CalendarDate };

/** Returns the schedule whose current `nextDue` results from `event`. */
function findCompletedSchedule(store: CollectionStore, event: CareEvent): Schedule | undefined {
  const schedule = event.scheduleId === null ? undefined : findRecord(store, "schedule", event.scheduleId);
  return schedule && isCompletedOn(schedule, toCalendarDate(event.at)) ? schedule : undefined;
}

/** Returns the `nextDue` that `event` sets when it is on `date`. */
function getResultingDueDate(schedule: Schedule, event: CareEvent, date: CalendarDate): CalendarDate {
  return getLaterDate(addCalendarDays(date, schedule.intervalDays), event.previousDue);
}

/** Returns whether a skip or an edit has replaced the `nextDue` that `event` set. */
function isDueDateOverridden(schedule: Schedule, event: CareEvent): boolean {
  const date = toCalendarDate(event.at);
  const resultingDates = [
    addCalendarDays(date, schedule.intervalDays),
    getResultingDueDate(schedule, event, date),
  ];
  return !resultingDates.includes(schedule.nextDue);
}

/** Edits an event. When the last event of a task's latest completion moves to another day, `nextDue` follows. */
export function updateEvent(
  store: CollectionStore,
  eventId: string,
  { date, ...changes }: EventChanges,
): CareEvent {
  return store.transact(() => {
    const event = getRow(store, "careEvent", eventId);
    const at = date === undefined ? undefined : moveInstantToDate(event.at, date);
    const updatedEvent = updateRecord(store, "careEvent", eventId, { ...changes, at });

    const schedule = findCompletedSchedule(store, event);
    if (!date || !schedule || isDueDateOverridden(schedule, event)) return updatedEvent;
    if (listScheduleEventsOn(store, schedule, toCalendarDate(event.at)).length === 0) {
      const nextDue = getResultingDueDate(schedule, event, date);
      updateRecord(store, "schedule", schedule.id, { nextDue, lastCompletedOn: date });
    }
    return updatedEvent;
  });
}

function findReopenableTask(store: CollectionStore, deletedEvent: CareEvent): ReopenableTask | null {
  const schedule = findCompletedSchedule(store, deletedEvent);
  const { previousDue, animalId, at } = deletedEvent;
  if (!schedule || previousDue === null || previousDue >= schedule.nextDue) return null;
  const remainingEvents = listScheduleEventsOn(store, schedule, toCalendarDate(at));
  return remainingEvents.some((event) => event.animalId === animalId) ? null : { schedule, previousDue };
}

/** Deletes an event. When `reopenableTask` is set, the caller offers `reopenTask`. */
export function deleteEvent(
  store: CollectionStore,
  eventId: string,
): { reopenableTask: ReopenableTask | null; undo: Undo } {
  const { undo } = runUndoable(store, () => deleteRecord(store, "careEvent", eventId));
  return { reopenableTask: findReopenableTask(store, getRow(store, "careEvent", eventId)), undo };
}

export function reopenTask(store: CollectionStore, { schedule, previousDue }: ReopenableTask): Undo {
  const changes = { nextDue: previousDue, lastCompletedOn: null };
  return runUndoable(store, () => updateRecord(store, "schedule", schedule.id, changes)).undo;
}
