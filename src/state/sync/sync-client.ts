import { isAxiosError } from "axios";

import { type AccountApi, getProblemCode } from "@/api/account-api";
import { getResponseStatus } from "@/api/client";
import type { SyncResponse } from "@/api/generated-types";
import { createObservable, type Observable } from "@/utils/observable";

import type { CollectionStore } from "../database/collection-store";
import type { Session, SessionStore } from "./session-store";
import { mergeRecords } from "./sync-records";
import { readSyncState, updateSyncState } from "./sync-state";
import { createUploadQueue } from "./upload-queue";

/** A page is applied in one synchronous transaction, which a tap has to wait for. */
const PAGE_SIZE = 100;

export type SyncFailure = "unreachable" | "recordLimit" | "photoLimit" | "unexpected";

type SyncActivity = {
  isSyncing: boolean;
  /** Why the last run failed; null after a successful one. */
  failure: SyncFailure | null;
};

export type SyncDependencies = {
  store: CollectionStore;
  api: AccountApi;
  sessions: SessionStore;
  /** Runs after the records of each run. A rejection fails the run, which is then retried. */
  afterSync?: (session: Session) => Promise<void>;
};

/** Notifies its subscribers when a run starts or ends, and after each page. */
export type SyncClient = Observable<SyncActivity> & {
  /** Resolves when a run that started after this call has ended. A failure is reported in `failure`. */
  syncNow: () => Promise<void>;
  countRejected: () => number;
};

function classifyFailure(error: unknown): SyncFailure {
  if (!isAxiosError(error)) return "unexpected";
  const code = getProblemCode(error);
  if (code === "record_limit_reached") return "recordLimit";
  return code === "photo_quota_reached" ? "photoLimit" : "unreachable";
}

export function createSyncClient({ store, api, sessions, afterSync }: SyncDependencies): SyncClient {
  const { update, ...observable } = createObservable<SyncActivity>({ isSyncing: false, failure: null });
  const queue = createUploadQueue(store);
  let activeRuns = Promise.resolve();
  let isRunRequested = false;

  const isCurrent = (session: Session): boolean => sessions.getValue().session === session;

  function applyPage({ records, cursor, hasMore }: SyncResponse): void {
    store.transact(() => {
      mergeRecords(store, records);
      updateSyncState(store, hasMore ? { cursor } : { cursor, lastSyncedAt: store.getNow().toISOString() });
    }, "remote");
    update({ failure: null });
  }

  async function exchangeRecords(session: Session): Promise<void> {
    let changes = queue.readBatch();
    for (;;) {
      const { cursor } = readSyncState(store);
      // The page also returns the uploaded records, which cost little to apply: only their flag changes.
      const pageSize = Math.max(PAGE_SIZE, changes.length);
      const response = await api.syncRecords(session.token, { cursor, changes, pageSize });
      if (!isCurrent(session)) return;
      // A full resync started during the request. Its cursor must not be overwritten.
      if (readSyncState(store).cursor !== cursor) return exchangeRecords(session);

      queue.recordRejections(changes, response.rejected);
      applyPage(response);
      // Uploads wait for the last page, which acknowledges the records already sent.
      changes = response.hasMore ? [] : queue.readBatch();
      const isResponseEmpty = response.records.length === 0 && response.rejected.length === 0;
      if (!response.hasMore && (changes.length === 0 || isResponseEmpty)) return;
    }
  }

  async function runSync(session: Session): Promise<void> {
    try {
      await exchangeRecords(session);
      if (isCurrent(session)) await afterSync?.(session);
    } catch (error) {
      if (!isCurrent(session)) return;
      if (getResponseStatus(error) === 401) await sessions.clearSession({ hasExpired: true });
      else update({ failure: classifyFailure(error) });
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    update({ isSyncing: true });
    try {
      while (isRunRequested) {
        isRunRequested = false;
        const { session } = sessions.getValue();
        if (session) await runSync(session);
      }
    } finally {
      update({ isSyncing: false });
    }
  }

  return {
    ...observable,
    countRejected: queue.countRejected,
    syncNow() {
      if (!sessions.getValue().session) return activeRuns;
      isRunRequested = true;
      if (!observable.getValue().isSyncing) activeRuns = runRequestedSyncs();
      return activeRuns;
    },
  };
}
