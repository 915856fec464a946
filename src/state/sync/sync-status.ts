import type { Instant } from "@/domain/records";
import type { Observable } from "@/utils/observable";

import type { CollectionStore } from "../database/collection-store";
import type { SyncClient, SyncFailure } from "./sync-client";
import { readSyncState } from "./sync-state";
import { countDirtyRecords } from "./upload-queue";

export type SyncStatus = {
  phase: "syncing" | "pending" | "upToDate";
  failure: SyncFailure | null;
  /** Dirty records, including the rejected ones. */
  pendingCount: number;
  rejectedCount: number;
  lastSyncedAt: Instant | null;
};

function readSyncStatus(store: CollectionStore, sync: SyncClient): SyncStatus {
  const { isSyncing, failure } = sync.getValue();
  const { lastSyncedAt } = readSyncState(store);
  const pendingCount = countDirtyRecords(store);
  const isPending = failure !== null || pendingCount > 0 || lastSyncedAt === null;
  const idlePhase = isPending ? "pending" : "upToDate";
  const rejectedCount = sync.countRejected();
  return { phase: isSyncing ? "syncing" : idlePhase, failure, pendingCount, rejectedCount, lastSyncedAt };
}

/** Queries the status only when it is read after a change, so a write pays nothing while no screen shows it. */
export function observeSyncStatus(store: CollectionStore, sync: SyncClient): Observable<SyncStatus> {
  let cachedStatus: SyncStatus | null = null;
  const invalidateStatus = (): void => {
    cachedStatus = null;
  };
  store.subscribe(invalidateStatus);
  sync.subscribe(invalidateStatus);

  return {
    getValue: () => (cachedStatus ??= readSyncStatus(store, sync)),
    subscribe(listener) {
      const unsubscribeFromStore = store.subscribe(listener);
      const unsubscribeFromSync = sync.subscribe(listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromSync();
      };
    },
  };
}
