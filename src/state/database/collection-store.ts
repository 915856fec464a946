import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

import type { RecordType } from "@/domain/records";

/** Satisfied by Drizzle's expo-sqlite and better-sqlite3 drivers. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;

/** Applied to every connection. */
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  -- In WAL mode, this keeps each commit across an application crash.
  PRAGMA synchronous = NORMAL;
  -- A checkpoint blocks the commit that triggers it, for a time that grows with this page count.
  PRAGMA wal_autocheckpoint = 400;
  -- 8 MB holds the index pages that one batch of synced records changes, so none is written twice.
  PRAGMA cache_size = -8000;
  -- Keeps the statement journal of a multi-row write off the disk.
  PRAGMA temp_store = MEMORY;`;

export type StoreDependencies = {
  database: Database;
  getNow: () => Date;
  getRandomBytes: (byteCount: number) => Uint8Array;
};

/** `local` is a write made on this device; `remote` applies records that the server sent. */
type ChangeOrigin = "local" | "remote";
type StoreChange = { types: ReadonlySet<RecordType>; origin: ChangeOrigin };

/** The field values that revert one write. */
type InverseWrite = { type: RecordType; id: string; fields: object };

type Transaction = { changedTypes: Set<RecordType>; inverseWrites: InverseWrite[] };

export type CollectionStore = StoreDependencies & {
  /**
   * Runs the synchronous `operation` atomically, then notifies subscribers of its `changedTypes`.
   * A nested call joins the enclosing transaction.
   */
  transact: <Result>(operation: (transaction: Transaction) => Result, origin?: ChangeOrigin) => Result;
  /** Calls `listener` after each commit that changed a table. Returns the unsubscribe function. */
  subscribe: (listener: (change: StoreChange) => void) => () => void;
  /** Returns a number that increases with each commit that changes one of `types`. */
  getRevision: (types: readonly RecordType[]) => number;
};

export function createCollectionStore(dependencies: StoreDependencies): CollectionStore {
  const listeners = new Set<(change: StoreChange) => void>();
  const commitCounts = new Map<RecordType, number>();
  let openTransaction: Transaction | null = null;

  function publishChange(change: StoreChange): void {
    for (const type of change.types) commitCounts.set(type, (commitCounts.get(type) ?? 0) + 1);
    for (const listener of [...listeners]) listener(change);
  }

  return {
    ...dependencies,
    transact(operation, origin = "local") {
      if (openTransaction) return operation(openTransaction);

      const transaction: Transaction = { changedTypes: new Set(), inverseWrites: [] };
      const result = dependencies.database.transaction(() => {
        openTransaction = transaction;
        try {
          return operation(transaction);
        } finally {
          openTransaction = null;
        }
      });
      if (transaction.changedTypes.size > 0) publishChange({ types: transaction.changedTypes, origin });
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getRevision(types) {
      return types.reduce((total, type) => total + (commitCounts.get(type) ?? 0), 0);
    },
  };
}
