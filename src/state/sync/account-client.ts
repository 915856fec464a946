import type { SecureStorage } from "@/services/secure-storage";
import type { Observable } from "@/utils/observable";

import { type AccountActionDependencies, type AccountActions, createAccountActions } from "./account-actions";
import { createSessionStore, type SessionState } from "./session-store";
import { createSyncClient, type SyncDependencies } from "./sync-client";
import { readSyncState } from "./sync-state";
import { observeSyncStatus, type SyncStatus } from "./sync-status";
import { startSyncTriggers } from "./sync-triggers";

export type AccountClientDependencies = Omit<SyncDependencies & AccountActionDependencies, "sessions"> & {
  secureStorage: SecureStorage;
};

export type AccountClient = AccountActions & {
  sessionState: Observable<SessionState>;
  syncStatus: Observable<SyncStatus>;
  syncNow: () => Promise<void>;
  /** Starts syncing automatically, and returns the function that stops it. */
  startSyncTriggers: () => () => void;
};

/** Restores the session and connects sign-in to sync. It sends no request until it is told to. */
export function createAccountClient(dependencies: AccountClientDependencies): AccountClient {
  const { store, secureStorage } = dependencies;
  const sessions = createSessionStore(secureStorage, readSyncState(store).accountId);
  const sync = createSyncClient({ ...dependencies, sessions });
  return {
    ...createAccountActions({ ...dependencies, sessions }),
    sessionState: sessions,
    syncStatus: observeSyncStatus(store, sync),
    syncNow: sync.syncNow,
    startSyncTriggers: () => startSyncTriggers({ store, sessions, sync }),
  };
}
