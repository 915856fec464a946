import { memoize } from "es-toolkit/function/memoize";
import { upperFirst } from "es-toolkit/string/upperFirst";
import { z } from "zod";

import type { SyncRecord } from "@/api/generated-types";
import { cleanText } from "@/domain/clean-text";
import type { RecordType } from "@/domain/records";

import openApiDocument from "../../../server/openapi.json";
import { RECORD_TYPES } from "../database/record-tables";

/** An edit adds 1 ms to `updatedAt`, and instants after the year 9999 no longer sort as text. */
const UPDATED_AT_LIMIT = "9999";

/** The field rules come from the server's OpenAPI file, so a restore accepts the records that sync accepts. */
function createTypeSchema(type: RecordType): z.ZodObject {
  const jsonSchemas: Record<string, object> = openApiDocument.components.schemas;
  return z.object({
    type: z.literal(type),
    id: z.guid(),
    updatedAt: z.iso.datetime({ precision: 3 }),
    deleted: z.boolean(),
    data: z.fromJSONSchema({ ...jsonSchemas[`${upperFirst(type)}Data`], additionalProperties: false }),
  });
}

const getRecordSchema = memoize(() =>
  z.discriminatedUnion("type", RECORD_TYPES.map(createTypeSchema) as [z.ZodObject, ...z.ZodObject[]]),
);

export function isValidRecord(value: unknown): value is SyncRecord {
  if (!getRecordSchema().safeParse(value).success) return false;
  const { updatedAt, data } = value as SyncRecord;
  return (
    updatedAt < UPDATED_AT_LIMIT &&
    Object.values(data).every((field) => typeof field !== "string" || field === cleanText(field))
  );
}
