import { randomUUID } from "node:crypto";
import type { SyncRecord } from "../src/sync/record-schemas.ts";

type RecordOfType<Type> = Extract<SyncRecord, { type: Type }>;
type Metadata = Pick<SyncRecord, "id" | "updatedAt" | "deleted">;

const UPDATED_AT = "2027-03-01T12:00:00.000Z";

function createMetadata(overrides: Partial<Metadata>): Metadata {
  return { id: randomUUID(), updatedAt: UPDATED_AT, deleted: false, ...overrides };
}

export function createRoomRecord(name = "Study", metadata: Partial<Metadata> = {}): RecordOfType<"room"> {
  return { type: "room", ...createMetadata(metadata), data: { name, routeIndex: 0 } };
}

export function createSearchRecord(
  query: string,
  metadata: Partial<Metadata> = {},
): RecordOfType<"searchEntry"> {
  return { type: "searchEntry", ...createMetadata(metadata), data: { query, searchedAt: UPDATED_AT } };
}

export function createAnimalRecord(
  photoId: string | null,
  metadata: Partial<Metadata> = {},
): RecordOfType<"animal"> {
  return {
    type: "animal",
    ...createMetadata(metadata),
    data: {
      enclosureId: null,
      speciesId: null,
      speciesName: null,
      name: "Noodle",
      morph: null,
      sex: "unknown",
      hatchDate: "2026-03-10",
      hatchDatePrecision: "day",
      acquiredOn: null,
      clutchId: null,
      status: "active",
      statusChangedOn: null,
      photoId,
      externalId: null,
      routeIndex: 0,
    },
  };
}
