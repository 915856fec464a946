import { createContext, use, useSyncExternalStore } from "react";

import type { AccountClient } from "@/state/sync/account-client";
import type { SessionState } from "@/state/sync/session-store";
import type { SyncStatus } from "@/state/sync/sync-status";

export const AccountContext = createContext<AccountClient | null>(null);

export function useAccount(): AccountClient {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount requires an AccountContext provider.");
  return account;
}

export function useSessionState(): SessionState {
  const { subscribe, getValue } = useAccount().sessionState;
  return useSyncExternalStore(subscribe, getValue);
}

export function useSyncStatus(): SyncStatus {
  const { subscribe, getValue } = useAccount().syncStatus;
  return useSyncExternalStore(subscribe, getValue);
}
