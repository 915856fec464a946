import { sql } from "drizzle-orm";

import { createRoom, updateRoom } from "@/state/collection/layout-writes";
import { selectRows } from "@/state/database/record-rows";

import { dropRequest, dropResponse, passRequest, runBeforeResponse } from "@dev/sync/test-device";
import { readSyncState, startFullResync } from "../sync-state";
import {
  createDevicePair,
  getSession,
  getStatus,
  insertNotes,
  readAllRows,
  readRoomNames,
  server,
  syncInOrder,
} from "./sync-test-helpers";

const OVERLONG_NAME = "a".repeat(81);

describe("failures", () => {
  it("keeps the records pending while the server is unreachable", async () => {
    const { phone } = await createDevicePair();
    createRoom(phone.store, { name: "Study" });
    phone.interceptors.push(dropRequest);
    await phone.sync();
    expect(getStatus(phone)).toMatchObject({ phase: "pending", failure: "unreachable", pendingCount: 1 });
    await phone.sync();
    expect(getStatus(phone)).toMatchObject({ phase: "upToDate", failure: null, pendingCount: 0 });
  });

  it("becomes clean without a new version after a lost response", async () => {
    const { phone } = await createDevicePair();
    createRoom(phone.store, { name: "Study" });
    phone.interceptors.push(dropResponse);
    await syncInOrder(phone, phone);
    expect(getStatus(phone).pendingCount).toBe(0);
    expect(readSyncState(phone.store).cursor).toBe(1);
  });

  it("resumes at the page that was being applied when the app stopped", async () => {
    const { phone, tablet } = await createDevicePair();
    const notes = insertNotes(phone, 1201);
    await phone.sync();
    // The temporary trigger fails page 2 after its rows were written, and ends with the connection.
    tablet.store.database.run(sql`
      CREATE TEMP TRIGGER fail_second_page BEFORE UPDATE ON sync_state WHEN new.cursor > 100
      BEGIN SELECT raise(FAIL, 'interrupted'); END`);
    await tablet.sync();
    expect(getStatus(tablet).failure).toBe("unexpected");
    tablet.restart();
    expect(readAllRows(tablet)).toHaveLength(100);

    await tablet.sync();
    expect(tablet.requests.map((request) => request.cursor)).toEqual([
      0, 100, 100, 200, 300, 400, 500, 600, 700, 800, 900, 1000, 1100, 1200,
    ]);
    expect(readAllRows(tablet)).toHaveLength(notes.length);
  });

  it("uploads the records that a restored server backup lacks", async () => {
    const { email, phone, tablet } = await createDevicePair();
    await server.createBackup();
    createRoom(tablet.store, { name: "Lost" });
    await tablet.sync();
    await server.restoreBackup();
    for (const name of ["First", "Second"]) createRoom(phone.store, { name });

    await syncInOrder(phone, tablet);
    expect([getSession(phone), getSession(tablet)]).toEqual([null, null]);
    for (const device of [phone, tablet]) await device.signIn(email);
    await syncInOrder(phone, tablet, phone);
    expect(readRoomNames(phone)).toEqual(["First", "Lost", "Second"]);
    expect(readAllRows(tablet)).toEqual(readAllRows(phone));
  });
});

describe("during a request", () => {
  it("sends an edit next", async () => {
    const { phone, tablet } = await createDevicePair();
    const room = createRoom(phone.store, { name: "Sent" });
    phone.interceptors.push(runBeforeResponse(() => updateRoom(phone.store, room.id, { name: "Edited" })));
    await syncInOrder(phone, tablet);
    expect(readRoomNames(tablet)).toEqual(["Edited"]);
  });

  it("starts no second request, and runs again afterwards", async () => {
    const { phone } = await createDevicePair();
    let requestCountDuringFirst = 0;
    phone.interceptors.push(
      runBeforeResponse(() => {
        void phone.sync();
        requestCountDuringFirst = phone.requests.length;
      }),
    );
    await phone.sync();
    expect([requestCountDuringFirst, phone.requests.length]).toEqual([1, 2]);
  });

  it("keeps the cursor of a full resync", async () => {
    const { phone } = await createDevicePair();
    createRoom(phone.store, { name: "Study" });
    phone.interceptors.push(
      passRequest,
      runBeforeResponse(() => startFullResync(phone.store)),
    );
    await syncInOrder(phone, phone);
    expect(phone.requests.map((request) => request.cursor)).toEqual([0, 1, 0]);
    expect(getStatus(phone).phase).toBe("upToDate");
  });
});

describe("batches", () => {
  it("uploads 5,000 events in requests of 200", async () => {
    const { phone, tablet } = await createDevicePair();
    insertNotes(phone, 5000);
    await syncInOrder(phone, tablet);
    expect(phone.requests.map((request) => request.changes.length)).toEqual(Array(25).fill(200));
    expect(readAllRows(tablet)).toEqual(readAllRows(phone));
  });

  it("keeps each request under 1 MB when the notes are long", async () => {
    const { phone } = await createDevicePair();
    insertNotes(phone, 200, "蛇".repeat(5000));
    await phone.sync();
    const byteCounts = phone.requests.map((request) => Buffer.byteLength(JSON.stringify(request)));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    expect(getStatus(phone).phase).toBe("upToDate");
  });

  it("refreshes no query for the acknowledgement of its own write", async () => {
    const { phone } = await createDevicePair();
    insertNotes(phone, 1);
    const listener = jest.fn();
    phone.store.subscribe(listener);
    await phone.sync();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe("invalid records", () => {
  async function createRejectedRoom() {
    const devices = await createDevicePair();
    const room = createRoom(devices.phone.store, { name: OVERLONG_NAME });
    await devices.phone.sync();
    return { ...devices, room };
  }

  it("syncs a note that was typed with U+0000 and a truncated emoji", async () => {
    const { phone, tablet } = await createDevicePair();
    insertNotes(phone, 1, "Shed\0 well 🦎\ud83e");
    await syncInOrder(phone, tablet);
    expect(selectRows(tablet.store, "careEvent")).toMatchObject([{ text: "Shed well 🦎" }]);
  });

  it("counts a rejected record and sends only the others", async () => {
    const { phone } = await createRejectedRoom();
    const { id } = createRoom(phone.store, { name: "Valid" });
    await phone.sync();
    expect(phone.requests.at(-1)?.changes).toMatchObject([{ id }]);
    expect(getStatus(phone)).toMatchObject({ phase: "pending", pendingCount: 1, rejectedCount: 1 });
  });

  it("continues after a batch that was rejected whole", async () => {
    const { phone, tablet } = await createDevicePair();
    for (let index = 0; index < 200; index++) createRoom(phone.store, { name: OVERLONG_NAME });
    insertNotes(phone, 1);
    await syncInOrder(phone, tablet);
    expect(readAllRows(tablet)).toHaveLength(1);
  });

  it("sends a rejected record again after an edit", async () => {
    const { phone, room } = await createRejectedRoom();
    updateRoom(phone.store, room.id, { name: "Valid" });
    await phone.sync();
    expect(getStatus(phone)).toMatchObject({ phase: "upToDate", rejectedCount: 0 });
  });

  it("sends a rejected record again after a restart", async () => {
    const { phone, room } = await createRejectedRoom();
    phone.restart();
    await phone.sync();
    expect(phone.requests).toMatchObject([{ changes: [{ id: room.id }] }, { changes: [{ id: room.id }] }]);
  });
});
