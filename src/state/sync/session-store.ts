import { z } from "zod";

import type { Credentials } from "@/api/generated-types";
import type { SecureStorage } from "@/services/secure-storage";
import { createObservable, type Observable } from "@/utils/observable";

export type Session = Credentials & { email: string };

export type SessionState = {
  session: Session | null;
  /** A verified sign-in to a different account, which waits for the keeper's choice. It is not stored. */
  pendingSession: Session | null;
  /** True when the server ended the last session. */
  hasExpired: boolean;
};

export type SessionStore = Observable<SessionState> & {
  setPendingSession: (session: Session | null) => void;
  saveSession: (session: Session) => Promise<void>;
  clearSession: (options: { hasExpired: boolean }) => Promise<void>;
};

const STORAGE_KEY = "session";

const sessionSchema: z.ZodType<Session> = z.object({
  token: z.string(),
  accountId: z.string(),
  email: z.string(),
});

function readSession(storage: SecureStorage): Session | null {
  try {
    return sessionSchema.nullable().parse(JSON.parse(storage.getItem(STORAGE_KEY) ?? "null"));
  } catch {
    // An unreadable keystore entry signs the keeper out; it must not keep the collection from opening.
    return null;
  }
}

/**
 * Restores the stored session when it belongs to `accountId`, the account of the local database.
 * The iOS Keychain outlives a reinstall, which must start signed out.
 */
export function createSessionStore(storage: SecureStorage, accountId: string | null): SessionStore {
  const storedSession = readSession(storage);
  const { update, ...observable } = createObservable<SessionState>({
    session: storedSession?.accountId === accountId ? storedSession : null,
    pendingSession: null,
    hasExpired: false,
  });

  return {
    ...observable,
    setPendingSession: (pendingSession) => update({ pendingSession }),
    async saveSession(session) {
      await storage.setItem(STORAGE_KEY, JSON.stringify(session));
      update({ session, pendingSession: null, hasExpired: false });
    },
    async clearSession({ hasExpired }) {
      update({ session: null, hasExpired });
      await storage.removeItem(STORAGE_KEY);
    },
  };
}
