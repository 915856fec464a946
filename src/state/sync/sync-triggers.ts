import { focusManager, onlineManager } from "@tanstack/react-query";

import type { CollectionStore } from "../database/collection-store";
import type { SessionStore } from "./session-store";
import type { SyncClient } from "./sync-client";

const WRITE_DEBOUNCE_MS = 1000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type TriggerSources = { store: CollectionStore; sessions: SessionStore; sync: SyncClient };

/** Doubles with each failure. The random factor keeps devices from retrying together after an outage. */
function getRetryDelay(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 4);
}

/**
 * Syncs now, on sign-in, after a local write, on entering or leaving the foreground, on reconnect, and
 * with backoff after a failure. Returns the function that stops all of these.
 */
export function startSyncTriggers({ store, sessions, sync }: TriggerSources): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function startSync(): void {
    clearTimeout(timer);
    void sync.syncNow();
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (sessions.getValue().session) timer = setTimeout(startSync, delayMs);
  }

  const unsubscribeFunctions = [
    store.subscribe(({ origin }) => {
      if (origin === "local") scheduleSync(WRITE_DEBOUNCE_MS);
    }),
    sync.subscribe(() => {
      const { isSyncing, failure } = sync.getValue();
      if (isSyncing) return;
      if (failure) scheduleSync(getRetryDelay(failureCount++));
      else failureCount = 0;
    }),
    sessions.subscribe(startSync),
    focusManager.subscribe(startSync),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) startSync();
    }),
  ];
  startSync();

  return () => {
    clearTimeout(timer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
