import { v5 as createNameBasedUuid } from "uuid";

import { getLaterDate, moveInstantToDate } from "@/domain/calendar-date";
import { getDueDateAfterCare, isCompletedOn } from "@/domain/care/due-dates";
import { listUnfedAnimals } from "@/domain/care/meals";
import type { Animal, CalendarDate, CareEvent, CareEventKind, Schedule } from "@/domain/records";

import type { CollectionStore } from "../database/collection-store";
import { findRecord } from "../database/record-rows";
import { createRecordId, putRecord, updateRecord } from "../database/record-writes";
import { getToday } from "../database/store-clock";
import { listAnimalEventsOn } from "./event-queries";
import { clearSnooze } from "./schedules";

/** Changing this would make two app versions write separate events for one task. */
const TASK_EVENT_NAMESPACE = "6f1c0d52-8a3e-4b7d-9c41-2e5b7a90d318";

export type TaskEventFields = {
  animalId: string | null;
  kind: CareEventKind;
  date: CalendarDate;
  /** Defaults to that of the schedule. */
  itemName?: string | null;
};

/**
 * Writes an event that counts toward `schedule`. Its id derives from the schedule, animal and date,
 * so two devices that complete the same task produce one record.
 */
export function writeTaskEvent(
  store: CollectionStore,
  schedule: Schedule,
  { animalId, kind, date, itemName }: TaskEventFields,
): CareEvent {
  const derivedId = createNameBasedUuid(`${schedule.id}/${animalId ?? ""}/${date}`, TASK_EVENT_NAMESPACE);
  const id = findRecord(store, "careEvent", derivedId) ? createRecordId(store) : derivedId;
  return putRecord(store, "careEvent", id, {
    animalId,
    enclosureId: schedule.enclosureId,
    kind,
    value: null,
    text: null,
    itemName: itemName ?? schedule.itemName,
    at: moveInstantToDate(store.getNow(), date),
    scheduleId: schedule.id,
    previousDue: isCompletedOn(schedule, date) ? null : schedule.nextDue,
  });
}

/** Returns those of `animals` that still need the meal of `schedule` on `date`. */
export function readUnfedAnimals(
  store: CollectionStore,
  schedule: Schedule,
  animals: readonly Animal[],
  date: CalendarDate,
): Animal[] {
  if (animals.length === 0) return [];
  const events = listAnimalEventsOn(
    store,
    animals.map((animal) => animal.id),
    date,
  );
  return listUnfedAnimals(animals, events, schedule);
}

/** Moves `nextDue` on after care given on `date`, and ends a snooze. Older care leaves the schedule as it is. */
export function advanceSchedule(store: CollectionStore, schedule: Schedule, date: CalendarDate): Schedule {
  const today = getToday(store);
  const nextDue = getDueDateAfterCare(schedule, date, today);
  if (date < today && nextDue === schedule.nextDue) return schedule;

  clearSnooze(store, schedule.id);
  const lastCompletedOn = date < today ? getLaterDate(date, schedule.lastCompletedOn) : today;
  return updateRecord(store, "schedule", schedule.id, { nextDue, lastCompletedOn });
}
