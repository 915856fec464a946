import { addCalendarDays } from "@/domain/calendar-date";
import { EVENT_KIND_BY_SCHEDULE_KIND, getDueDateAfterSkip, isCompletedOn } from "@/domain/care/due-dates";
import type { CalendarDate, Schedule } from "@/domain/records";

import { listEnclosureAnimals } from "../collection/layout-queries";
import type { CollectionStore } from "../database/collection-store";
import { getRow } from "../database/record-rows";
import { putRecord, runUndoable, type Undo, updateRecord } from "../database/record-writes";
import { getToday } from "../database/store-clock";
import { advanceSchedule, readUnfedAnimals, writeTaskEvent } from "./schedule-care";
import { clearSnooze } from "./schedules";

export type CompletionOptions = {
  /** The day on which the care was given. The default is today. */
  date?: CalendarDate;
  /** Records `refused` in place of `fed` for a food task. */
  isRefused?: boolean;
};

/** `schedules` holds the updated schedules, without those that were already completed on that day. */
export type CompletionResult = { schedules: Schedule[]; undo: Undo };

function completeSchedule(
  store: CollectionStore,
  schedule: Schedule,
  date: CalendarDate,
  isRefused: boolean,
): Schedule {
  const isFood = schedule.kind === "food";
  const kind = isFood && isRefused ? "refused" : EVENT_KIND_BY_SCHEDULE_KIND[schedule.kind];
  const animals = isFood ? listEnclosureAnimals(store, schedule.enclosureId) : [];
  const animalIds =
    animals.length > 0 ? readUnfedAnimals(store, schedule, animals, date).map((animal) => animal.id) : [null];
  for (const animalId of animalIds) writeTaskEvent(store, schedule, { animalId, kind, date });
  return advanceSchedule(store, schedule, date);
}

/** Completes the tasks in one transaction: one event per unfed animal for food, else one for the enclosure. */
export function completeTasks(
  store: CollectionStore,
  scheduleIds: readonly string[],
  { date = getToday(store), isRefused = false }: CompletionOptions = {},
): CompletionResult {
  const { result: schedules, undo } = runUndoable(store, () =>
    scheduleIds
      .map((id) => getRow(store, "schedule", id))
      .filter((schedule) => !isCompletedOn(schedule, date))
      .map((schedule) => completeSchedule(store, schedule, date, isRefused)),
  );
  return { schedules, undo };
}

/** Hides the task until tomorrow without writing its schedule. */
export function snoozeTask(store: CollectionStore, scheduleId: string): Undo {
  const snoozedUntil = addCalendarDays(getToday(store), 1);
  return runUndoable(store, () => putRecord(store, "scheduleSnooze", scheduleId, { snoozedUntil })).undo;
}

/** Moves the task to its next date with no event. */
export function skipTask(store: CollectionStore, scheduleId: string): { schedule: Schedule; undo: Undo } {
  const nextDue = getDueDateAfterSkip(getRow(store, "schedule", scheduleId), getToday(store));
  const { result: schedule, undo } = runUndoable(store, () => {
    clearSnooze(store, scheduleId);
    return updateRecord(store, "schedule", scheduleId, { nextDue });
  });
  return { schedule, undo };
}
