import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";

import { isPaused, type ScheduleWithSnooze } from "@/domain/care/due-dates";
import { isDietKind } from "@/domain/care/meals";
import { compareSchedules } from "@/domain/care/tasks";
import type { CalendarDate, RecordType, Schedule } from "@/domain/records";

import type { CollectionStore, Database } from "../database/collection-store";
import { decodeRows } from "../database/decode-rows";
import { definePreparedQuery } from "../database/prepared-query";
import { findRecord, getRow } from "../database/record-rows";
import {
  insertRecords,
  runUndoable,
  updateRecord,
  type RecordChanges,
  type Undo,
} from "../database/record-writes";
import { schedules, scheduleSnoozes } from "../database/schema";
import { getToday } from "../database/store-clock";

/** The record types that the queries of this module read. */
export const SCHEDULE_TYPES = ["schedule", "scheduleSnooze"] as const satisfies RecordType[];

export type ScheduleFields = Pick<Schedule, "kind" | "intervalDays" | "nextDue"> &
  Partial<Pick<Schedule, "itemName">>;

type ScheduleQuery = { all: (parameters?: Record<string, unknown>) => ScheduleWithSnooze[] };

const SCHEDULE_COLUMNS = { ...getTableColumns(schedules), snoozedUntil: scheduleSnoozes.snoozedUntil };

function prepareScheduleQuery(database: Database, condition?: SQL): ScheduleQuery {
  const query = database
    .select(SCHEDULE_COLUMNS)
    .from(schedules)
    .leftJoin(scheduleSnoozes, and(eq(scheduleSnoozes.id, schedules.id), eq(scheduleSnoozes.deleted, false)))
    .where(and(eq(schedules.deleted, false), condition))
    .prepare();
  return {
    all: (parameters) => decodeRows(SCHEDULE_COLUMNS, query.values(parameters)) as ScheduleWithSnooze[],
  };
}

const getAllSchedulesQuery = definePreparedQuery(prepareScheduleQuery);
const getEnclosureSchedulesQuery = definePreparedQuery((database) =>
  prepareScheduleQuery(database, eq(schedules.enclosureId, sql.placeholder("enclosureId"))),
);

export function listSchedules(store: CollectionStore): ScheduleWithSnooze[] {
  return getAllSchedulesQuery(store).all();
}

export function listEnclosureSchedules(store: CollectionStore, enclosureId: string): ScheduleWithSnooze[] {
  return getEnclosureSchedulesQuery(store).all({ enclosureId }).sort(compareSchedules);
}

export function listDietSchedules(store: CollectionStore, enclosureId: string): ScheduleWithSnooze[] {
  return listEnclosureSchedules(store, enclosureId).filter(({ kind }) => isDietKind(kind));
}

/** Adds the same schedule to each of `enclosureIds`. */
export function createSchedules(
  store: CollectionStore,
  enclosureIds: readonly string[],
  fields: ScheduleFields,
): Schedule[] {
  const data = { ...fields, itemName: fields.itemName ?? null, pausedUntil: null, lastCompletedOn: null };
  return insertRecords(
    store,
    "schedule",
    enclosureIds.map((enclosureId) => ({ ...data, enclosureId })),
  );
}

export function createSchedule(
  store: CollectionStore,
  enclosureId: string,
  fields: ScheduleFields,
): Schedule {
  return createSchedules(store, [enclosureId], fields)[0]!;
}

export function clearSnooze(store: CollectionStore, scheduleId: string): void {
  if (findRecord(store, "scheduleSnooze", scheduleId)) {
    updateRecord(store, "scheduleSnooze", scheduleId, { snoozedUntil: null });
  }
}

/** Setting `nextDue` also ends a snooze, so that the task shows on the chosen date. */
export function updateSchedule(
  store: CollectionStore,
  scheduleId: string,
  changes: Partial<ScheduleFields>,
): Schedule {
  return store.transact(() => {
    if (changes.nextDue !== undefined) clearSnooze(store, scheduleId);
    return updateRecord(store, "schedule", scheduleId, changes);
  });
}

function changeSchedules(
  store: CollectionStore,
  scheduleIds: readonly string[],
  changes: RecordChanges<"schedule">,
): Undo {
  return runUndoable(store, () => {
    for (const id of scheduleIds) updateRecord(store, "schedule", id, changes);
  }).undo;
}

/** Hides the tasks until `pausedUntil`. */
export function pauseSchedules(
  store: CollectionStore,
  scheduleIds: readonly string[],
  pausedUntil: CalendarDate,
): Undo {
  return changeSchedules(store, scheduleIds, { pausedUntil });
}

/** Ends a pause today, so that the paused days do not count as overdue. */
export function resumeSchedules(store: CollectionStore, scheduleIds: readonly string[]): Undo {
  const today = getToday(store);
  const pausedIds = scheduleIds.filter((id) => isPaused(getRow(store, "schedule", id), today));
  return pauseSchedules(store, pausedIds, today);
}

export function moveSchedules(
  store: CollectionStore,
  scheduleIds: readonly string[],
  enclosureId: string,
): Undo {
  return changeSchedules(store, scheduleIds, { enclosureId });
}

export function deleteSchedules(store: CollectionStore, scheduleIds: readonly string[]): Undo {
  return changeSchedules(store, scheduleIds, { deleted: true });
}
