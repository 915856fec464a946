import { z } from "zod";
import { syncRecordSchema } from "./record-schemas.ts";

const MAX_CHANGES_PER_REQUEST = 200;
export const MAX_PAGE_SIZE = 500;

const cursorSchema = z
  .int()
  .nonnegative()
  .describe("The last version that the device has applied; 0 at first.");

export const syncRequestSchema = z
  .object({
    cursor: cursorSchema,
    changes: z.array(syncRecordSchema).max(MAX_CHANGES_PER_REQUEST),
    pageSize: z.int().min(1).max(MAX_PAGE_SIZE).optional().describe(`The default is ${MAX_PAGE_SIZE}.`),
  })
  .meta({ id: "SyncRequest" });

/** The request with its changes unchecked, so that an invalid change does not fail the others. */
export const syncEnvelopeSchema = syncRequestSchema.extend({
  changes: z.array(z.unknown()).max(MAX_CHANGES_PER_REQUEST),
});

const rejectionSchema = z
  .object({ type: z.string(), id: z.string(), reason: z.string() })
  .meta({ id: "SyncRejection" });

export const syncResponseSchema = z
  .object({
    records: z.array(syncRecordSchema),
    cursor: cursorSchema,
    hasMore: z.boolean(),
    rejected: z.array(rejectionSchema),
  })
  .meta({ id: "SyncResponse" });

export type SyncRejection = z.infer<typeof rejectionSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
