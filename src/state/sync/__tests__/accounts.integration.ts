import { createRoom } from "@/state/collection/layout-writes";
import { deleteRecord, insertRecord } from "@/state/database/record-writes";

import { runBeforeResponse } from "@dev/sync/test-device";
import { readSyncState } from "../sync-state";
import {
  createDevice,
  createDevicePair,
  createEmail,
  getSession,
  getStatus,
  readAllRows,
  readRoomNames,
  syncInOrder,
} from "./sync-test-helpers";

/** Two devices on one account that both hold the room "Study". */
async function createSyncedPair() {
  const devices = await createDevicePair();
  createRoom(devices.phone.store, { name: "Study" });
  await syncInOrder(devices.phone, devices.tablet);
  return devices;
}

describe("signing in", () => {
  it("joins an anonymous collection with the account's", async () => {
    const { email, phone } = await createSyncedPair();
    const newPhone = await createDevice();
    createRoom(newPhone.store, { name: "Cellar" });
    expect(await newPhone.signIn(email)).toBe("signedIn");
    await syncInOrder(newPhone, phone);
    expect([readRoomNames(phone), readRoomNames(newPhone)]).toEqual(Array(2).fill(["Cellar", "Study"]));
  });

  it("stays signed out when the code is refused", async () => {
    const device = await createDevice();
    await expect(device.account.signIn(createEmail(), "00000000")).rejects.toThrow("401");
    expect(getSession(device)).toBeNull();
  });

  it("survives a restart", async () => {
    const { email, phone } = await createDevicePair();
    phone.restart();
    expect(getSession(phone)?.email).toBe(email);
  });

  it("ignores a session that the keychain kept through a reinstall", async () => {
    const { phone } = await createDevicePair();
    const reinstalledPhone = await createDevice();
    await reinstalledPhone.secureStorage.setItem("session", JSON.stringify(getSession(phone)));
    reinstalledPhone.restart();
    expect(getSession(reinstalledPhone)).toBeNull();
  });
});

describe("a different account", () => {
  /** The phone holds the first account's room, search and tombstone; the second account has "Cellar". */
  async function startAccountChange() {
    const { phone, tablet } = await createSyncedPair();
    insertRecord(phone.store, "searchEntry", { query: "gecko", searchedAt: "2027-03-03T12:00:00.000Z" });
    deleteRecord(phone.store, "room", createRoom(phone.store, { name: "Deleted" }).id);
    await phone.account.signOut();

    const otherEmail = createEmail();
    const otherDevice = await createDevice(otherEmail);
    createRoom(otherDevice.store, { name: "Cellar" });
    await otherDevice.sync();
    expect(await phone.signIn(otherEmail)).toBe("choiceRequired");
    phone.requests.length = 0;
    return { phone, tablet, otherDevice };
  }

  it("syncs nothing before the choice, even after a restart", async () => {
    const { phone } = await startAccountChange();
    await phone.sync();
    phone.restart();
    await phone.sync();
    expect(phone.requests).toEqual([]);
  });

  it("adds the records from cursor 0, without searches and tombstones", async () => {
    const { phone, otherDevice } = await startAccountChange();
    await phone.account.resolveAccountChoice("add");
    await syncInOrder(phone, otherDevice);
    expect(phone.requests[0]).toMatchObject({ cursor: 0, changes: [{ data: { name: "Study" } }] });
    expect(readRoomNames(otherDevice)).toEqual(["Cellar", "Study"]);
  });

  it("erases the records from this device only", async () => {
    const { phone, tablet } = await startAccountChange();
    await phone.account.resolveAccountChoice("erase");
    await syncInOrder(phone, tablet);
    expect(readAllRows(phone)).toMatchObject([{ name: "Cellar" }]);
    expect(readRoomNames(tablet)).toEqual(["Study"]);
  });

  it("changes nothing when the choice is cancelled", async () => {
    const { phone } = await startAccountChange();
    const rows = readAllRows(phone);
    await phone.account.resolveAccountChoice("cancel");
    expect(phone.account.sessionState.getValue()).toMatchObject({ session: null, pendingSession: null });
    expect(readAllRows(phone)).toEqual(rows);
  });

  it("passes on no search when there is no collection to ask about", async () => {
    const { phone } = await createDevicePair();
    insertRecord(phone.store, "searchEntry", { query: "gecko", searchedAt: "2027-03-03T12:00:00.000Z" });
    expect(await phone.signIn(createEmail())).toBe("signedIn");
    expect(readAllRows(phone)).toEqual([]);
  });

  it("discards the previous account's response", async () => {
    const { email } = await createSyncedPair();
    const device = await createDevice(email);
    device.interceptors.push(runBeforeResponse(() => device.signIn(createEmail())));
    await device.sync();
    expect(readAllRows(device)).toEqual([]);
    expect(readSyncState(device.store).cursor).toBe(0);
  });

  it("is not signed out by a 401 for the previous account", async () => {
    const { phone, tablet } = await createDevicePair();
    const otherEmail = createEmail();
    await tablet.account.deleteAccount();
    phone.interceptors.push((send) => send().finally(() => phone.signIn(otherEmail)));
    await phone.sync();
    expect(getSession(phone)?.email).toBe(otherEmail);
  });
});

describe("signing out", () => {
  it("removes the token and keeps the unsynced records while offline", async () => {
    const phone = await createDevice(createEmail(), {
      revokeToken: () => Promise.reject(new Error("Offline")),
    });
    createRoom(phone.store, { name: "Study" });
    await phone.account.signOut();
    expect(phone.secureStorage.getItem("session")).toBeNull();
    expect(readAllRows(phone)).toMatchObject([{ name: "Study", isDirty: true }]);
  });

  it("and erasing loses nothing on any device after the next sign-in", async () => {
    const { email, phone, tablet } = await createSyncedPair();
    const rows = readAllRows(tablet);
    await phone.account.eraseDevice();
    expect(readAllRows(phone)).toEqual([]);
    await phone.signIn(email);
    await syncInOrder(phone, tablet);
    expect([readAllRows(phone), readAllRows(tablet)]).toEqual([rows, rows]);
  });
});

describe("deleting the account", () => {
  it("signs out the other device, which keeps its copy", async () => {
    const { phone, tablet } = await createSyncedPair();
    await phone.account.deleteAccount();
    await tablet.sync();
    expect(tablet.account.sessionState.getValue()).toMatchObject({ session: null, hasExpired: true });
    expect(readRoomNames(tablet)).toEqual(["Study"]);
  });

  it("makes the same address a different account", async () => {
    const { email, phone, tablet } = await createSyncedPair();
    await phone.account.deleteAccount();
    expect(await tablet.signIn(email)).toBe("choiceRequired");
  });

  it("counts every record on this device as unsynced", async () => {
    const { phone } = await createSyncedPair();
    await phone.account.deleteAccount();
    expect(getStatus(phone).pendingCount).toBe(1);
  });
});
