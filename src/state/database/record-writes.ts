import { v4 as createUuid } from "uuid";

import { cleanText } from "@/domain/clean-text";
import type { Instant, RecordData, RecordType } from "@/domain/records";

import type { CollectionStore } from "./collection-store";
import { findRow, getRow, upsertRows } from "./record-rows";
import type { RecordRow } from "./record-tables";

/** A field that is absent or undefined keeps its stored value. */
export type RecordChanges<Type extends RecordType> = Partial<RecordData[Type]> & { deleted?: boolean };

/** Reverts an operation with new writes, so that the reversal syncs like any other edit. */
export type Undo = () => void;

export function createRecordId(store: CollectionStore): string {
  return createUuid({ random: store.getRandomBytes(16) });
}

/** Returns the current time, or 1 ms after `previous` when the clock has not passed it. */
export function getNextUpdatedAt(store: CollectionStore, previous: Instant): Instant {
  return new Date(Math.max(store.getNow().getTime(), Date.parse(previous) + 1)).toISOString();
}

/** Returns `fields` with clean strings and without undefined values. */
function cleanFields<Fields extends object>(fields: Fields): Fields {
  const cleanedFields: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) cleanedFields[name] = typeof value === "string" ? cleanText(value) : value;
  }
  return cleanedFields as Fields;
}

/** Inserts new records in one transaction. A given `id` must be unused; the default is a random UUID. */
export function insertRecords<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  records: readonly (RecordData[Type] & { id?: string })[],
): RecordRow<Type>[] {
  const updatedAt = store.getNow().toISOString();
  const rows = records.map((record) => ({
    ...cleanFields(record),
    id: record.id ?? createRecordId(store),
    updatedAt,
    deleted: false,
    isDirty: true,
  }));
  store.transact((transaction) => {
    upsertRows(store, type, rows);
    for (const { id } of rows) transaction.inverseWrites.push({ type, id, fields: { deleted: true } });
  });
  return rows;
}

export function insertRecord<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  record: RecordData[Type] & { id?: string },
): RecordRow<Type> {
  return insertRecords(store, type, [record])[0]!;
}

/** Applies `changes` to the current row. Writes nothing when no value differs. */
export function updateRecord<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  id: string,
  changes: RecordChanges<Type>,
): RecordRow<Type> {
  return store.transact((transaction) => {
    const currentRow = getRow(store, type, id);
    const changedRow: RecordRow<Type> = { ...currentRow, ...cleanFields(changes) };
    const replacedFields = Object.entries(currentRow).filter(
      ([name, value]) => changedRow[name as keyof RecordRow<Type>] !== value,
    );
    if (replacedFields.length === 0) return currentRow;

    const row = {
      ...changedRow,
      id,
      updatedAt: getNextUpdatedAt(store, currentRow.updatedAt),
      isDirty: true,
    };
    upsertRows(store, type, [row]);
    transaction.inverseWrites.push({ type, id, fields: Object.fromEntries(replacedFields) });
    return row;
  });
}

/** Inserts the record with `id`, or overwrites the existing row and revives it if it is a tombstone. */
export function putRecord<Type extends RecordType>(
  store: CollectionStore,
  type: Type,
  id: string,
  data: RecordData[Type],
): RecordRow<Type> {
  return findRow(store, type, id)
    ? updateRecord(store, type, id, { ...data, deleted: false })
    : insertRecord(store, type, { ...data, id });
}

/** Turns the row into a tombstone, which keeps its fields. */
export function deleteRecord(store: CollectionStore, type: RecordType, id: string): void {
  updateRecord(store, type, id, { deleted: true });
}

/** Runs `operation` in one transaction. `undo` restores only the fields that it changed. */
export function runUndoable<Result>(
  store: CollectionStore,
  operation: () => Result,
): { result: Result; undo: Undo } {
  return store.transact((transaction) => {
    const firstWriteIndex = transaction.inverseWrites.length;
    const result = operation();
    const inverseWrites = transaction.inverseWrites.slice(firstWriteIndex).reverse();
    const undo: Undo = () =>
      store.transact(() => {
        for (const { type, id, fields } of inverseWrites) updateRecord(store, type, id, fields);
      });
    return { result, undo };
  });
}
