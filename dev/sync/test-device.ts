import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AxiosError } from "axios";

import { type AccountApi, createAccountApi } from "@/api/account-api";
import { createApiClient } from "@/api/client";
import type { SyncRequest, SyncResponse } from "@/api/generated-types";
import type { SecureStorage } from "@/services/secure-storage";
import { type AccountClient, createAccountClient } from "@/state/sync/account-client";

import { type NodeStore, openNodeStore } from "../database/open-node-store";
import { createMemorySecureStorage } from "../testing/memory-secure-storage";
import type { SyncTestServer } from "./sync-test-server";

/** Stands between the client and the network for one sync request. `send` performs the real request. */
export type SyncInterceptor = (send: () => Promise<SyncResponse>) => Promise<SyncResponse>;

export type TestDevice = {
  readonly store: NodeStore;
  readonly account: AccountClient;
  secureStorage: SecureStorage;
  /** Every sync request that the client has started. */
  requests: SyncRequest[];
  /** One is consumed by each sync request, in order. */
  interceptors: SyncInterceptor[];
  setNow: (dateTime: string | number) => void;
  signIn: (email: string) => ReturnType<AccountClient["signIn"]>;
  sync: () => Promise<void>;
  /** Reopens the database file and the session, as a new launch of the app does. */
  restart: () => void;
  dispose: () => void;
};

/** The app's real client on a SQLite file, with a manual clock and no automatic sync. */
export function createTestDevice(server: SyncTestServer, apiOverrides: Partial<AccountApi> = {}): TestDevice {
  const directory = mkdtempSync(path.join(tmpdir(), "scute-device-"));
  const secureStorage = createMemorySecureStorage();
  const requests: SyncRequest[] = [];
  const interceptors: SyncInterceptor[] = [];
  let now = new Date("2027-03-03T12:00:00");

  const serverApi = createAccountApi(createApiClient(server.apiUrl));
  const api: AccountApi = {
    ...serverApi,
    syncRecords(token, request) {
      requests.push(request);
      const send = (): Promise<SyncResponse> => serverApi.syncRecords(token, request);
      return interceptors.shift()?.(send) ?? send();
    },
    ...apiOverrides,
  };

  function launchApp(): { store: NodeStore; account: AccountClient } {
    const store = openNodeStore({ filePath: path.join(directory, "collection.db"), getNow: () => now });
    return { store, account: createAccountClient({ store, api, secureStorage }) };
  }
  let app = launchApp();

  return {
    get store() {
      return app.store;
    },
    get account() {
      return app.account;
    },
    secureStorage,
    requests,
    interceptors,
    setNow(dateTime) {
      now = new Date(dateTime);
    },
    signIn: async (email) => app.account.signIn(email, await server.issueCode(email)),
    sync: () => app.account.syncNow(),
    restart() {
      app.store.close();
      app = launchApp();
    },
    dispose() {
      app.store.close();
      rmSync(directory, { recursive: true });
    },
  };
}

export const passRequest: SyncInterceptor = (send) => send();

export const dropRequest: SyncInterceptor = () => Promise.reject(new AxiosError("The request was lost."));

export const dropResponse: SyncInterceptor = async (send) => {
  await send();
  throw new AxiosError("The response was lost.");
};

/** Runs `action` after the server has answered and before the client sees the answer. */
export function runBeforeResponse(action: () => unknown): SyncInterceptor {
  return async (send) => {
    const response = await send();
    await action();
    return response;
  };
}
