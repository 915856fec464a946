import { randomUUID } from "node:crypto";

import { sortBy } from "es-toolkit/array";

import { createEventData } from "@/domain/care/event-data";
import { selectRows } from "@/state/database/record-rows";
import { RECORD_TYPES } from "@/state/database/record-tables";
import { insertRecords } from "@/state/database/record-writes";
import { startSyncTestServer, type SyncTestServer } from "@dev/sync/sync-test-server";
import { createTestDevice, type TestDevice } from "@dev/sync/test-device";

export let server: SyncTestServer;
const openDevices: TestDevice[] = [];

beforeAll(async () => {
  server = await startSyncTestServer();
});
afterEach(disposeDevices);
afterAll(() => server.stop());

export function disposeDevices() {
  for (const device of openDevices.splice(0)) device.dispose();
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a new device, signed in when `email` is given. */
export async function createDevice(email?: string, apiOverrides?: Parameters<typeof createTestDevice>[1]) {
  const device = createTestDevice(server, apiOverrides);
  openDevices.push(device);
  if (email) await device.signIn(email);
  return device;
}

/** Returns two devices that are signed in to one new account. */
export async function createDevicePair() {
  const email = createEmail();
  return { email, phone: await createDevice(email), tablet: await createDevice(email) };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync();
}

/** Returns every row of the device, tombstones included, in a stable order. */
export function readAllRows({ store }: TestDevice) {
  return RECORD_TYPES.flatMap((type) => sortBy(selectRows(store, type), ["id"]));
}

export function readRoomNames({ store }: TestDevice) {
  return selectRows(store, "room")
    .filter((room) => !room.deleted)
    .map((room) => room.name)
    .sort();
}

export function insertNotes({ store }: TestDevice, noteCount: number, text = "Basking") {
  const note = createEventData({ kind: "note", text, at: store.getNow().toISOString() });
  return insertRecords(store, "careEvent", Array(noteCount).fill(note));
}

export function getSession({ account }: TestDevice) {
  return account.sessionState.getValue().session;
}

export function getStatus({ account }: TestDevice) {
  return account.syncStatus.getValue();
}
