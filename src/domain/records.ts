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

/** The fields of each record type, without those of `RecordMetadata`. */
export type RecordData = {
  room: { name: string; routeIndex: number };
  rack: { roomId: string; name: string; routeIndex: number; columnCount: number };
  enclosure: {
    /** Superseded by the rack's `roomId` while `rackId` is set. */
    roomId: string;
    rackId: string | null;
    name: string;
    lengthCm: number | null;
    widthCm: number | null;
    heightCm: number | null;
    type: EnclosureType | null;
    routeIndex: number;
    labelCode: string;
  };
  animal: {
    enclosureId: string | null;
    speciesId: string | null;
    /** The guide's common name, or free text when `speciesId` is null. */
    speciesName: string | null;
    name: string;
    morph: string | null;
    sex: Sex;
    hatchDate: CalendarDate | null;
    hatchDatePrecision: DatePrecision;
    acquiredOn: CalendarDate | null;
    clutchId: string | null;
    status: AnimalStatus;
    statusChangedOn: CalendarDate | null;
    photoId: string | null;
    externalId: string | null;
    routeIndex: number;
  };
  schedule: {
    enclosureId: string;
    kind: ScheduleKind;
    itemName: string | null;
    intervalDays: number;
    nextDue: CalendarDate;
    pausedUntil: CalendarDate | null;
    lastCompletedOn: CalendarDate | null;
  };
  /** Shares its schedule's `id`. A separate record, so that a stale snooze cannot overwrite `nextDue`. */
  scheduleSnooze: { snoozedUntil: CalendarDate | null };
  careEvent: {
    animalId: string | null;
    enclosureId: string | null;
    kind: CareEventKind;
    /** Grams, for the kind `weight`. */
    value: number | null;
    text: string | null;
    itemName: string | null;
    at: Instant;
    /** The schedule that this event counted toward, and its `nextDue` before that. */
    scheduleId: string | null;
    previousDue: CalendarDate | null;
  };
  clutch: {
    femaleId: string;
    maleId: string | null;
    matedOn: CalendarDate;
    laidOn: CalendarDate | null;
    eggCount: number | null;
    fertileCount: number | null;
    incubationTempC: number | null;
    expectedHatch: CalendarDate | null;
    isExpectedHatchEdited: boolean;
    hatchedOn: CalendarDate | null;
    hatchlingCount: number | null;
    state: ClutchState;
    isLiveBirth: boolean;
  };
  searchEntry: { query: string; searchedAt: Instant };
};

export type RecordType = keyof RecordData;
export type RecordMetadata = { id: string; updatedAt: Instant; deleted: boolean };
export type CollectionRecord<Type extends RecordType> = RecordMetadata & RecordData[Type];

export type Room = CollectionRecord<"room">;
export type Rack = CollectionRecord<"rack">;
export type Enclosure = CollectionRecord<"enclosure">;
export type Animal = CollectionRecord<"animal">;
export type Schedule = CollectionRecord<"schedule">;
export type CareEvent = CollectionRecord<"careEvent">;
export type Clutch = CollectionRecord<"clutch">;
export type SearchEntry = CollectionRecord<"searchEntry">;
