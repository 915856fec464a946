import { z } from "zod";

/** Text that `jsonb` can store. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes("\0"),
      "Contains U+0000 or an unpaired surrogate",
    );
}

const id = z.guid();
const name = createTextSchema(80);
const date = z.iso.date();
const instant = z.iso.datetime({ precision: 3 });
const routeIndex = z.int();
const lengthCm = z.number().positive().max(1000);
const count = z.int().nonnegative();

const roomData = z.object({ name, routeIndex }).meta({ id: "RoomData" });

const rackData = z
  .object({ roomId: id, name, routeIndex, columnCount: z.int().positive() })
  .meta({ id: "RackData" });

const enclosureData = z
  .object({
    roomId: id.describe("Superseded by the rack's `roomId` while `rackId` is set."),
    rackId: id.nullable(),
    name,
    lengthCm: lengthCm.nullable(),
    widthCm: lengthCm.nullable(),
    heightCm: lengthCm.nullable(),
    type: z.enum(["terrarium", "paludarium", "aquaterrarium"]).nullable(),
    routeIndex,
    labelCode: z.string().regex(/^[0-9A-Z]{10}$/),
  })
  .meta({ id: "EnclosureData" });

const animalData = z
  .object({
    enclosureId: id.nullable(),
    speciesId: name.nullable(),
    speciesName: name.nullable().describe("The guide's common name, or free text when `speciesId` is null."),
    name,
    morph: name.nullable(),
    sex: z.enum(["male", "female", "unknown"]),
    hatchDate: date.nullable(),
    hatchDatePrecision: z.enum(["day", "month", "year"]),
    acquiredOn: date.nullable(),
    clutchId: id.nullable(),
    status: z.enum(["active", "sold", "deceased"]),
    statusChangedOn: date.nullable(),
    photoId: id.nullable(),
    externalId: name.nullable(),
    routeIndex,
  })
  .meta({ id: "AnimalData" });

const scheduleData = z
  .object({
    enclosureId: id,
    kind: z.enum(["water", "food", "supplement", "misting", "cleaning"]),
    itemName: name.nullable(),
    intervalDays: z.int().min(1).max(365),
    nextDue: date,
    pausedUntil: date.nullable(),
    lastCompletedOn: date.nullable(),
  })
  .meta({ id: "ScheduleData" });

const scheduleSnoozeData = z.object({ snoozedUntil: date.nullable() }).meta({
  id: "ScheduleSnoozeData",
  description:
    "Shares its schedule's `id`. A separate record, so that a stale snooze cannot overwrite `nextDue`.",
});

const careEventData = z
  .object({
    animalId: id.nullable(),
    enclosureId: id.nullable(),
    kind: z.enum(["fed", "refused", "water", "supplement", "misting", "cleaning", "weight", "shed", "note"]),
    value: z.number().positive().lt(100_000).nullable().describe("Grams, for the kind `weight`."),
    text: createTextSchema(5000).nullable(),
    itemName: name.nullable(),
    at: instant,
    scheduleId: id.nullable().describe("The schedule that this event counted toward."),
    previousDue: date.nullable().describe("That schedule's `nextDue` before this event."),
  })
  .meta({ id: "CareEventData" });

const clutchData = z
  .object({
    femaleId: id,
    maleId: id.nullable(),
    matedOn: date,
    laidOn: date.nullable(),
    eggCount: count.nullable(),
    fertileCount: count.nullable(),
    incubationTempC: z.number().nullable(),
    expectedHatch: date.nullable(),
    isExpectedHatchEdited: z.boolean(),
    hatchedOn: date.nullable(),
    hatchlingCount: count.nullable(),
    state: z.enum(["mated", "laid", "incubating", "hatched", "failed"]),
    isLiveBirth: z.boolean(),
  })
  .meta({ id: "ClutchData" });

const searchEntryData = z
  .object({ query: createTextSchema(100).describe("Empty in a deleted entry."), searchedAt: instant })
  .meta({ id: "SearchEntryData" });

const metadata = { id, updatedAt: instant, deleted: z.boolean() };

/** Parsing removes unknown fields, such as an `ownerId`. */
export const syncRecordSchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("room"), ...metadata, data: roomData }),
    z.object({ type: z.literal("rack"), ...metadata, data: rackData }),
    z.object({ type: z.literal("enclosure"), ...metadata, data: enclosureData }),
    z.object({ type: z.literal("animal"), ...metadata, data: animalData }),
    z.object({ type: z.literal("schedule"), ...metadata, data: scheduleData }),
    z.object({ type: z.literal("scheduleSnooze"), ...metadata, data: scheduleSnoozeData }),
    z.object({ type: z.literal("careEvent"), ...metadata, data: careEventData }),
    z.object({ type: z.literal("clutch"), ...metadata, data: clutchData }),
    z.object({ type: z.literal("searchEntry"), ...metadata, data: searchEntryData }),
  ])
  .meta({ id: "SyncRecord" });

export type SyncRecord = z.infer<typeof syncRecordSchema>;
