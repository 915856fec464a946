import { z } from "zod";
import { syncRecordSchema, type SyncRecord } from "./record-schemas.ts";
import type { SyncRejection } from "./schemas.ts";

/** Reads what identifies an invalid change, which can be any JSON value. */
const keySchema = z
  .object({ type: z.string().catch(""), id: z.string().catch("") })
  .catch({ type: "", id: "" });

function removeDeletedQuery(record: SyncRecord): SyncRecord {
  return record.type === "searchEntry" && record.deleted
    ? { ...record, data: { ...record.data, query: "" } }
    : record;
}

/** Validates each change separately. Of several changes to one record, only the most recent is returned. */
export function validateChanges(changes: unknown[]): { records: SyncRecord[]; rejected: SyncRejection[] } {
  const recordsByKey = new Map<string, SyncRecord>();
  const rejected: SyncRejection[] = [];

  for (const change of changes) {
    const { data: record, error } = syncRecordSchema.safeParse(change);
    if (error) {
      const reason = error.issues
        .map(({ path, message }) => `${path.join(".") || "record"}: ${message}`)
        .join("; ");
      rejected.push({ ...keySchema.parse(change), reason });
      continue;
    }
    const key = `${record.type}:${record.id}`;
    const duplicate = recordsByKey.get(key);
    if (!duplicate || record.updatedAt > duplicate.updatedAt)
      recordsByKey.set(key, removeDeletedQuery(record));
  }
  return { records: [...recordsByKey.values()], rejected };
}
