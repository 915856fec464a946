import { moveInstantToDate } from "@/domain/calendar-date";
import { findMealSchedule, isMeal, type MealKind } from "@/domain/care/meals";
import type { Animal, CalendarDate, CareEvent, Schedule } from "@/domain/records";

import { listEnclosureAnimals } from "../collection/layout-queries";
import type { CollectionStore } from "../database/collection-store";
import { getRow } from "../database/record-rows";
import { insertRecord, runUndoable, type Undo } from "../database/record-writes";
import { getToday } from "../database/store-clock";
import { listAnimalEventsOn } from "./event-queries";
import { advanceSchedule, readUnfedAnimals, writeTaskEvent } from "./schedule-care";
import { listEnclosureSchedules } from "./schedules";

const DOUBLE_TAP_WINDOW_MS = 2000;

/** `date` defaults to today. */
export type AnimalEventFields = { date?: CalendarDate } & (
  | { kind: MealKind | "shed"; itemName?: string | null }
  | { kind: "weight"; value: number }
  | { kind: "note"; text: string }
);

/** `completedSchedule` is set when a meal completed the enclosure's food task. */
export type LoggedEvent = { event: CareEvent; completedSchedule: Schedule | null; undo: Undo };

/**
 * Returns whether the animal already has an event of `kind` today. A one-tap button ignores a
 * `doubleTap` and asks before it logs again after `loggedToday`.
 */
export function detectRepeatedEvent(
  store: CollectionStore,
  animalId: string,
  kind: MealKind | "shed",
): "doubleTap" | "loggedToday" | null {
  const events = listAnimalEventsOn(store, [animalId], getToday(store)).filter(
    (event) => event.kind === kind,
  );
  if (events.length === 0) return null;
  const now = store.getNow().getTime();
  return events.some((event) => Math.abs(now - Date.parse(event.at)) < DOUBLE_TAP_WINDOW_MS)
    ? "doubleTap"
    : "loggedToday";
}

function getItemName(fields: AnimalEventFields): string | null {
  return ("itemName" in fields && fields.itemName) || null;
}

function insertAnimalEvent(
  store: CollectionStore,
  animal: Animal,
  fields: AnimalEventFields,
  date: CalendarDate,
): CareEvent {
  return insertRecord(store, "careEvent", {
    animalId: animal.id,
    enclosureId: animal.enclosureId,
    kind: fields.kind,
    value: fields.kind === "weight" ? fields.value : null,
    text: fields.kind === "note" ? fields.text : null,
    itemName: getItemName(fields),
    at: moveInstantToDate(store.getNow(), date),
    scheduleId: null,
    previousDue: null,
  });
}

/** Logs an event. A meal counts toward the enclosure's food task, and completes it once every animal has one. */
export function logAnimalEvent(
  store: CollectionStore,
  animalId: string,
  fields: AnimalEventFields,
): LoggedEvent {
  const today = getToday(store);
  const { kind, date = today } = fields;
  const { result, undo } = runUndoable(store, () => {
    const animal = getRow(store, "animal", animalId);
    const schedules =
      isMeal(fields) && animal.enclosureId !== null ? listEnclosureSchedules(store, animal.enclosureId) : [];
    const schedule = findMealSchedule(schedules, today);
    if (!schedule) return { event: insertAnimalEvent(store, animal, fields, date), completedSchedule: null };

    const event = writeTaskEvent(store, schedule, { animalId, kind, date, itemName: getItemName(fields) });
    const otherAnimals = listEnclosureAnimals(store, schedule.enclosureId).filter(
      ({ id }) => id !== animalId,
    );
    const isEveryAnimalFed = readUnfedAnimals(store, schedule, otherAnimals, date).length === 0;
    return { event, completedSchedule: isEveryAnimalFed ? advanceSchedule(store, schedule, date) : null };
  });
  return { ...result, undo };
}
