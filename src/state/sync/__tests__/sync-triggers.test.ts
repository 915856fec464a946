import { focusManager, onlineManager } from "@tanstack/react-query";

import { createAccountApi } from "@/api/account-api";
import { createRoom } from "@/state/collection/layout-writes";

import { createTestStore } from "@dev/database/create-test-store";
import { createMemorySecureStorage } from "@dev/testing/memory-secure-storage";
import { createFakeAccountRoutes } from "@dev/testing/fake-account-routes";
import { createFakeApiClient } from "@dev/testing/fake-api";
import { createAccountClient } from "../account-client";

let stopTriggers: () => void;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopTriggers();
  jest.useRealTimers();
});

/** Returns a signed-in client whose first sync has finished, with that request cleared from `handleSync`. */
async function startSignedInClient(afterSync?: () => Promise<void>) {
  const store = createTestStore();
  const routes = createFakeAccountRoutes();
  const handleSync = jest.fn(routes["POST /sync"]);
  const api = createAccountApi(createFakeApiClient({ ...routes, "POST /sync": handleSync }));
  const account = createAccountClient({ store, api, afterSync, secureStorage: createMemorySecureStorage() });
  stopTriggers = account.startSyncTriggers();
  await account.signIn("keeper@example.com", "12345678");
  await jest.advanceTimersByTimeAsync(0);
  handleSync.mockClear();
  return { store, account, handleSync };
}

it("syncs on sign-in", async () => {
  const { account } = await startSignedInClient();
  expect(account.syncStatus.getValue().phase).toBe("upToDate");
});

it("sends a burst of writes in one request", async () => {
  const { store, handleSync } = await startSignedInClient();
  for (const name of ["Study", "Cellar", "Shed"]) {
    createRoom(store, { name });
    await jest.advanceTimersByTimeAsync(300);
  }
  await jest.advanceTimersByTimeAsync(60_000);
  expect(handleSync).toHaveBeenCalledTimes(1);
});

it("syncs on returning to the foreground", async () => {
  focusManager.setFocused(false);
  const { handleSync } = await startSignedInClient();
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(handleSync).toHaveBeenCalledTimes(1);
});

it("syncs on reconnect", async () => {
  const { handleSync } = await startSignedInClient();
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(handleSync).toHaveBeenCalledTimes(1);
});

it("doubles the delay after each failure", async () => {
  jest.spyOn(Math, "random").mockReturnValue(0);
  const { account, handleSync } = await startSignedInClient();
  const requestTimes: number[] = [];
  handleSync.mockImplementation(() => {
    requestTimes.push(Date.now());
    return { status: 503 };
  });
  await account.syncNow();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(requestTimes.map((time) => time - requestTimes[0])).toEqual([0, 2000, 6000, 14_000]);
  jest.restoreAllMocks();
});

it("retries a failed photo step until it succeeds", async () => {
  const afterSync = jest.fn().mockRejectedValueOnce(new Error("Timeout")).mockResolvedValue(undefined);
  await startSignedInClient(afterSync);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(afterSync).toHaveBeenCalledTimes(2);
});

it("sends nothing after sign-out", async () => {
  const { store, account, handleSync } = await startSignedInClient();
  await account.signOut();
  createRoom(store, { name: "Study" });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(handleSync).not.toHaveBeenCalled();
});
