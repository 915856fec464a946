import type { AccountApi } from "@/api/account-api";
import { getResponseStatus } from "@/api/client";

import { withJournalLock } from "../backup/restore-journal";
import type { CollectionStore } from "../database/collection-store";
import { hasCollectionRecords, removeAllRecords, removeSearchesAndTombstones } from "./local-collection";
import type { Session, SessionStore } from "./session-store";
import { prepareFullResync, readSyncState, startFullResync, updateSyncState } from "./sync-state";

/** What happens to the records of the previous account when a different one signs in. */
export type AccountChoice = "add" | "erase" | "cancel";

export type AccountActionDependencies = {
  store: CollectionStore;
  api: AccountApi;
  sessions: SessionStore;
  /** Removes the files that belong to the erased records. */
  afterErase?: () => Promise<void>;
};

export type AccountActions = {
  requestCode: (email: string) => Promise<void>;
  /** With `choiceRequired`, the device stays signed out until `resolveAccountChoice`. */
  signIn: (email: string, code: string) => Promise<"signedIn" | "choiceRequired">;
  resolveAccountChoice: (choice: AccountChoice) => Promise<void>;
  /** Keeps the collection, and works offline. */
  signOut: () => Promise<void>;
  /** Signs out, then removes the collection from this device only. */
  eraseDevice: () => Promise<void>;
  /** Deletes the account on the server and signs out. The collection stays on this device. */
  deleteAccount: () => Promise<void>;
};

export function createAccountActions({
  store,
  api,
  sessions,
  afterErase,
}: AccountActionDependencies): AccountActions {
  /** The database is prepared first: a crash before the session is saved leaves the device signed out. */
  async function startSession(session: Session): Promise<void> {
    await prepareFullResync(store);
    store.transact(() => {
      if (isDifferentAccount(session)) removeSearchesAndTombstones(store);
      startFullResync(store);
      updateSyncState(store, { accountId: session.accountId });
    });
    await sessions.saveSession(session);
  }

  function isDifferentAccount(session: Session): boolean {
    const { accountId } = readSyncState(store);
    return accountId !== null && accountId !== session.accountId;
  }

  function revokeToken({ token }: Session): void {
    // A token that cannot be revoked now expires on the server when idle.
    api.revokeToken(token).catch(() => {});
  }

  async function signOut(): Promise<void> {
    const { session } = sessions.getValue();
    if (!session) return;
    revokeToken(session);
    await sessions.clearSession({ hasExpired: false });
  }

  async function eraseDevice(): Promise<void> {
    await signOut();
    // A restore in progress would otherwise store its remaining records and photos after the erasure.
    await withJournalLock(async () => {
      removeAllRecords(store);
      await afterErase?.();
    });
  }

  return {
    signOut,
    eraseDevice,
    requestCode: (email) => api.requestCode({ email }),
    async signIn(email, code) {
      const session = { ...(await api.verifyCode({ email, code })), email };
      await signOut();
      if (isDifferentAccount(session) && hasCollectionRecords(store)) {
        sessions.setPendingSession(session);
        return "choiceRequired";
      }
      await startSession(session);
      return "signedIn";
    },
    async resolveAccountChoice(choice) {
      const { pendingSession } = sessions.getValue();
      if (!pendingSession) return;
      if (choice === "cancel") {
        revokeToken(pendingSession);
        sessions.setPendingSession(null);
        return;
      }
      if (choice === "erase") await eraseDevice();
      await startSession(pendingSession);
    },
    async deleteAccount() {
      const { session } = sessions.getValue();
      if (!session) throw new Error("deleteAccount requires a session.");
      try {
        await api.deleteAccount(session.token);
      } catch (error) {
        if (getResponseStatus(error) === 401) await sessions.clearSession({ hasExpired: true });
        throw error;
      }
      await sessions.clearSession({ hasExpired: false });
      // Every record now exists only here, and counts as unsynced in the warning before an erasure.
      await prepareFullResync(store);
      startFullResync(store);
    },
  };
}
