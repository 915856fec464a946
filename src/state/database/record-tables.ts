import type { CollectionRecord, RecordType } from "@/domain/records";

import * as schema from "./schema";

/** A record as stored on the device. */
export type RecordRow<Type extends RecordType> = CollectionRecord<Type> & { isDirty: boolean };

/** The table of each record type, parents first. */
export const RECORD_TABLES = {
  room: schema.rooms,
  rack: schema.racks,
  enclosure: schema.enclosures,
  animal: schema.animals,
  schedule: schema.schedules,
  scheduleSnooze: schema.scheduleSnoozes,
  careEvent: schema.careEvents,
  clutch: schema.clutches,
  searchEntry: schema.searchEntries,
} satisfies { [Type in RecordType]: { $inferSelect: RecordRow<Type> } };

export type RecordTable = (typeof RECORD_TABLES)[RecordType];

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];
