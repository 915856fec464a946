import { createTestStore } from "@dev/database/create-test-store";
import { createFakeAccountRoutes, FAKE_CODE } from "@dev/testing/fake-account-routes";
import type { FakeRoutes } from "@dev/testing/fake-api";
import { pressControl, renderApp, typeText } from "@dev/testing/render-app";
import { AxiosError } from "axios";
import { File } from "expo-file-system";
import { act, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";

import { deviceFiles } from "@/services/files";
import { createRoom } from "@/state/collection/layout-writes";
import { selectRows } from "@/state/database/record-rows";
import { updateSyncState } from "@/state/sync/sync-state";

jest.mock("expo-sharing");

const EMAIL = "keeper@example.com";

const timeOut = () => Promise.reject(new AxiosError("Timeout"));
const refuseWith = (status: number, code: string) => () => ({ status, data: { code } });

/** Opens Settings on a device with one room, and submits `email`. */
async function submitEmail(routes: FakeRoutes = {}, { email = EMAIL, previousAccountId = "" } = {}) {
  const store = createTestStore();
  createRoom(store, { name: "Study" });
  if (previousAccountId) updateSyncState(store, { accountId: previousAccountId });
  const app = await renderApp("/settings", { store, routes: { ...createFakeAccountRoutes(), ...routes } });
  await pressControl("Sign in");
  await typeText("E-mail", email);
  await pressControl("Send code");
  return app;
}

async function signIn(...parameters: Parameters<typeof submitEmail>) {
  const app = await submitEmail(...parameters);
  await typeText("Sign-in code", FAKE_CODE);
  return app;
}

describe("signing in", () => {
  it("shows the normalized address and the sync time", async () => {
    await signIn({}, { email: " Keeper@Example.com " });
    expect(await screen.findByText(/^Last sync today at 12:00/)).toBeOnTheScreen();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it("accepts a pasted code with a space", async () => {
    await submitEmail();
    await typeText("Sign-in code", "1234 5678");
    expect(await screen.findByText("Up to date")).toBeOnTheScreen();
  });

  it("rejects two addresses without a request", async () => {
    const requestCode = jest.fn();
    await submitEmail({ "POST /auth/code": requestCode }, { email: "a@example.com, b@example.com" });
    expect(await screen.findByText(/^Enter one e-mail address/)).toBeOnTheScreen();
    expect(requestCode).not.toHaveBeenCalled();
  });

  it.each([
    [/5 codes in the past hour/, refuseWith(429, "code_limit_reached")],
    [/could not be sent/, refuseWith(503, "mail_unavailable")],
    [/cannot be reached/, timeOut],
  ])("says %s when no code is sent", async (message, handler) => {
    await submitEmail({ "POST /auth/code": handler });
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it.each([
    [/not right/, refuseWith(401, "code_incorrect")],
    [/has expired/, refuseWith(401, "code_expired")],
    [/Too many wrong codes/, refuseWith(429, "failure_limit_reached")],
  ])("says %s when the code is refused", async (message, handler) => {
    await signIn({ "POST /auth/verify": handler });
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it("offers a new code after 30 seconds", async () => {
    await submitEmail();
    await screen.findByText(/ask for a new code in/);
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressControl("Send a new code");
    expect(await screen.findByText(/^A new code is on its way/)).toBeOnTheScreen();
  });
});

describe("a different account", () => {
  it("keeps the collection when it is added", async () => {
    const { store } = await signIn({}, { previousAccountId: "other" });
    await pressControl(/^Add it to this account/);
    await screen.findByText("Up to date");
    expect(selectRows(store, "room")).toMatchObject([{ name: "Study", isDirty: false }]);
  });

  it("shows the unsynced count before erasing", async () => {
    const { store, dialogs } = await signIn({}, { previousAccountId: "other" });
    await pressControl("Erase it from this device, 1 change has not synced and will be lost.");
    await dialogs.answerDialog("Erase");
    await screen.findByText("Up to date");
    expect(selectRows(store, "room")).toEqual([]);
  });
});

describe("the account section", () => {
  it("shows the pending count until a sync succeeds", async () => {
    const handleSync = jest.fn(timeOut as FakeRoutes[string]);
    await signIn({ "POST /sync": handleSync });
    await screen.findByText("Sync pending");
    expect(screen.getByText("1 change waiting")).toBeOnTheScreen();
    handleSync.mockImplementation(createFakeAccountRoutes()["POST /sync"]);
    await pressControl("Sync now");
    expect(await screen.findByText("Up to date")).toBeOnTheScreen();
  });

  it("explains a session that the server ended", async () => {
    await signIn({ "POST /sync": refuseWith(401, "unauthorized") });
    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
  });

  it("keeps the collection on sign-out", async () => {
    const { store, dialogs } = await signIn();
    await pressControl("Sign out");
    await dialogs.answerDialog("Sign out and keep it");
    await screen.findByText("Signed out");
    expect(selectRows(store, "room")).toHaveLength(1);
  });

  it("warns about unsynced changes before erasing on sign-out", async () => {
    const { store, dialogs } = await signIn({ "POST /sync": timeOut });
    await pressControl("Sign out");
    await dialogs.answerDialog("Sign out and erase it");
    expect((await dialogs.findDialog()).message).toContain("1 change has not synced");
    await dialogs.answerDialog("Erase");
    await screen.findByText("Signed out");
    expect(selectRows(store, "room")).toEqual([]);
  });

  it("deletes an exported backup when the device is erased", async () => {
    await deviceFiles.createOutputFile({ name: "backup.zip", mimeType: "application/zip" }).share();
    const backupFile = new File(jest.mocked(shareAsync).mock.lastCall[0]);
    const { dialogs } = await signIn({ "POST /sync": timeOut });
    expect(backupFile.exists).toBe(true);
    await pressControl("Sign out");
    await dialogs.answerDialog("Sign out and erase it");
    await dialogs.answerDialog("Erase");
    await screen.findByText("Signed out");
    expect(backupFile.exists).toBe(false);
  });

  it("deletes the account only after confirmation", async () => {
    const deleteAccount = jest.fn(() => ({ status: 204 }));
    const { dialogs } = await signIn({ "DELETE /account": deleteAccount });
    await pressControl("Delete account");
    await dialogs.answerDialog(null);
    await pressControl("Delete account");
    await dialogs.answerDialog("Delete account");
    await screen.findByText("Signed out");
    expect(deleteAccount).toHaveBeenCalledTimes(1);
  });

  it("stays signed in when the deletion fails", async () => {
    const { dialogs } = await signIn({ "DELETE /account": timeOut });
    await pressControl("Delete account");
    await dialogs.answerDialog("Delete account");
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });
});
