import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import {
  ANIMAL_STATUSES,
  CARE_EVENT_KINDS,
  CLUTCH_STATES,
  DATE_PRECISIONS,
  ENCLOSURE_TYPES,
  SCHEDULE_KINDS,
  SEXES,
} from "@/domain/records";

// There is no foreign key or unique constraint: sync can deliver a child before its parent.

const metadataColumns = {
  id: text("id").primaryKey(),
  updatedAt: text("updated_at").notNull(),
  deleted: integer("deleted", { mode: "boolean" }).notNull(),
  /** True until the server has acknowledged this version. */
  isDirty: integer("is_dirty", { mode: "boolean" }).notNull(),
};

export const rooms = sqliteTable(
  "rooms",
  {
    ...metadataColumns,
    name: text("name").notNull(),
    routeIndex: integer("route_index").notNull(),
  },
  (table) => [index("rooms_dirty").on(table.isDirty)],
);

export const racks = sqliteTable(
  "racks",
  {
    ...metadataColumns,
    roomId: text("room_id").notNull(),
    name: text("name").notNull(),
    routeIndex: integer("route_index").notNull(),
    columnCount: integer("column_count").notNull(),
  },
  (table) => [index("racks_dirty").on(table.isDirty)],
);

export const enclosures = sqliteTable(
  "enclosures",
  {
    ...metadataColumns,
    roomId: text("room_id").notNull(),
    rackId: text("rack_id"),
    name: text("name").notNull(),
    lengthCm: real("length_cm"),
    widthCm: real("width_cm"),
    heightCm: real("height_cm"),
    type: text("type", { enum: ENCLOSURE_TYPES }),
    routeIndex: integer("route_index").notNull(),
    labelCode: text("label_code").notNull(),
  },
  (table) => [
    index("enclosures_dirty").on(table.isDirty),
    index("enclosures_label_code").on(table.labelCode),
    index("enclosures_rack").on(table.rackId),
  ],
);

export const animals = sqliteTable(
  "animals",
  {
    ...metadataColumns,
    enclosureId: text("enclosure_id"),
    speciesId: text("species_id"),
    speciesName: text("species_name"),
    name: text("name").notNull(),
    morph: text("morph"),
    sex: text("sex", { enum: SEXES }).notNull(),
    hatchDate: text("hatch_date"),
    hatchDatePrecision: text("hatch_date_precision", { enum: DATE_PRECISIONS }).notNull(),
    acquiredOn: text("acquired_on"),
    clutchId: text("clutch_id"),
    status: text("status", { enum: ANIMAL_STATUSES }).notNull(),
    statusChangedOn: text("status_changed_on"),
    photoId: text("photo_id"),
    externalId: text("external_id"),
    routeIndex: integer("route_index").notNull(),
  },
  (table) => [
    index("animals_dirty").on(table.isDirty),
    index("animals_enclosure").on(table.enclosureId),
    index("animals_clutch").on(table.clutchId),
  ],
);

export const schedules = sqliteTable(
  "schedules",
  {
    ...metadataColumns,
    enclosureId: text("enclosure_id").notNull(),
    kind: text("kind", { enum: SCHEDULE_KINDS }).notNull(),
    itemName: text("item_name"),
    intervalDays: integer("interval_days").notNull(),
    nextDue: text("next_due").notNull(),
    pausedUntil: text("paused_until"),
    lastCompletedOn: text("last_completed_on"),
  },
  (table) => [index("schedules_dirty").on(table.isDirty), index("schedules_enclosure").on(table.enclosureId)],
);

export const scheduleSnoozes = sqliteTable(
  "schedule_snoozes",
  { ...metadataColumns, snoozedUntil: text("snoozed_until") },
  (table) => [index("schedule_snoozes_dirty").on(table.isDirty)],
);

export const careEvents = sqliteTable(
  "care_events",
  {
    ...metadataColumns,
    animalId: text("animal_id"),
    enclosureId: text("enclosure_id"),
    kind: text("kind", { enum: CARE_EVENT_KINDS }).notNull(),
    value: real("value"),
    text: text("text"),
    itemName: text("item_name"),
    at: text("at").notNull(),
    scheduleId: text("schedule_id"),
    previousDue: text("previous_due"),
  },
  (table) => [
    index("care_events_dirty").on(table.isDirty),
    // `kind` lets a query for one kind skip the other rows. An index of its own would slow every bulk write.
    index("care_events_animal_timeline").on(table.animalId, table.at, table.kind),
    index("care_events_enclosure_timeline").on(table.enclosureId, table.at),
  ],
);

export const clutches = sqliteTable(
  "clutches",
  {
    ...metadataColumns,
    femaleId: text("female_id").notNull(),
    maleId: text("male_id"),
    matedOn: text("mated_on").notNull(),
    laidOn: text("laid_on"),
    eggCount: integer("egg_count"),
    fertileCount: integer("fertile_count"),
    incubationTempC: real("incubation_temp_c"),
    expectedHatch: text("expected_hatch"),
    isExpectedHatchEdited: integer("is_expected_hatch_edited", { mode: "boolean" }).notNull(),
    hatchedOn: text("hatched_on"),
    hatchlingCount: integer("hatchling_count"),
    state: text("state", { enum: CLUTCH_STATES }).notNull(),
    isLiveBirth: integer("is_live_birth", { mode: "boolean" }).notNull(),
  },
  (table) => [index("clutches_dirty").on(table.isDirty)],
);

export const searchEntries = sqliteTable(
  "search_entries",
  {
    ...metadataColumns,
    query: text("query").notNull(),
    searchedAt: text("searched_at").notNull(),
  },
  (table) => [
    index("search_entries_dirty").on(table.isDirty),
    index("search_entries_searched_at").on(table.searchedAt),
  ],
);

/** At most one row, with `id` 1. It is in this database so that it commits with the records it describes. */
export const syncState = sqliteTable("sync_state", {
  id: integer("id").primaryKey(),
  cursor: integer("cursor").notNull(),
  accountId: text("account_id"),
  lastSyncedAt: text("last_synced_at"),
});

/** The validated records of a restore that are not applied yet, as one JSON array per row. */
export const restoreBatches = sqliteTable("restore_batches", {
  id: integer("id").primaryKey(),
  records: text("records").notNull(),
});

/** Has one row from the moment that `restore_batches` is complete until all of it is applied. */
export const restoreCommit = sqliteTable("restore_commit", {
  revivesDeleted: integer("revives_deleted", { mode: "boolean" }).notNull(),
});
