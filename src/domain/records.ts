import type { SyncRecord } from "@/api/generated-types";

/** A `YYYY-MM-DD` date in the keeper's time zone. */
export type CalendarDate = string;
/** An ISO 8601 UTC instant with milliseconds, as returned by `Date.prototype.toISOString`. */
export type Instant = string;

export const ENCLOSURE_TYPES = ["terrarium", "paludarium", "aquaterrarium"] as const;
export const SEXES = ["male", "female", "unknown"] as const;
export const ANIMAL_STATUSES = ["active", "sold", "deceased"] as const;
export const DATE_PRECISIONS = ["day", "month", "year"] as const;
export const SCHEDULE_KINDS = ["water", "food", "supplement", "misting", "cleaning"] as const;
export const CLUTCH_STATES = ["mated", "laid", "incubating", "hatched", "failed"] as const;
export const CARE_EVENT_KINDS = [
  "fed",
  "refused",
  "water",
  "supplement",
  "misting",
  "cleaning",
  "weight",
  "shed",
  "note",
] as const;

export type EnclosureType = (typeof ENCLOSURE_TYPES)[number];
export type Sex = (typeof SEXES)[number];
export type AnimalStatus = (typeof ANIMAL_STATUSES)[number];
export type DatePrecision = (typeof DATE_PRECISIONS)[number];
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];
export type ClutchState = (typeof CLUTCH_STATES)[number];
export type CareEventKind = (typeof CARE_EVENT_KINDS)[number];

/** The fields of each record type, without those of `RecordMetadata`, as the server's API defines them. */
export type RecordData = { [Record in SyncRecord as Record["type"]]: Record["data"] };

export type RecordType = keyof RecordData;
type RecordMetadata = { id: string; updatedAt: Instant; deleted: boolean };
export type CollectionRecord<Type extends RecordType> = RecordMetadata & RecordData[Type];

export type Room = CollectionRecord<"room">;
export type Rack = CollectionRecord<"rack">;
export type Enclosure = CollectionRecord<"enclosure">;
export type Animal = CollectionRecord<"animal">;
export type Schedule = CollectionRecord<"schedule">;
export type CareEvent = CollectionRecord<"careEvent">;
export type Clutch = CollectionRecord<"clutch">;
export type SearchEntry = CollectionRecord<"searchEntry">;
