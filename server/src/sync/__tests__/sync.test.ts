import { chunk } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { createAnimalRecord, createRoomRecord, createSearchRecord } from "../../../dev/record-factories.ts";
import { waitForLockWaiters } from "../../../test/lock-waiters.ts";
import { signInTestAccount } from "../../../test/test-account.ts";
import { createTestApp } from "../../../test/test-app.ts";
import { runWithAccountLock } from "../../auth/accounts.ts";
import { accountsTable } from "../../auth/tables.ts";
import { MAX_RECORDS_PER_ACCOUNT, storeRecords } from "../repository.ts";

const LATER = "2027-03-01T12:00:00.001Z";

async function createSyncApp() {
  const app = await createTestApp();
  return { app, ...(await signInTestAccount(app)) };
}

function createRoomRecords(recordCount: number) {
  return Array.from({ length: recordCount }, () => createRoomRecord());
}

describe("writing", () => {
  it("returns the caller's own write unchanged", async () => {
    const { sync } = await createSyncApp();
    const animal = createAnimalRecord(null);
    await sync([animal]).expect(200, { records: [animal], cursor: 1, hasMore: false, rejected: [] });
  });

  it("replaces a record with a greater updatedAt", async () => {
    const { sync } = await createSyncApp();
    const room = createRoomRecord();
    const renamedRoom = createRoomRecord("Cellar", { id: room.id, updatedAt: LATER });
    await sync([room]);
    expect((await sync([renamedRoom], 1)).body).toMatchObject({ records: [renamedRoom], cursor: 2 });
  });

  it("ignores an older request that arrives after a newer one", async () => {
    const { sync } = await createSyncApp();
    const room = createRoomRecord("Newer", { updatedAt: LATER });
    await sync([room]);
    expect((await sync([createRoomRecord("Older", { id: room.id })])).body.records).toEqual([room]);
  });

  it("keeps the first of two writes with equal updatedAt", async () => {
    const { sync } = await createSyncApp();
    const room = createRoomRecord("First");
    await sync([room]);
    expect((await sync([createRoomRecord("Second", { id: room.id })])).body.records).toEqual([room]);
  });

  it("assigns no new version to a repeated request", async () => {
    const { sync } = await createSyncApp();
    const changes = createRoomRecords(3);
    const firstResponse = await sync(changes);
    await sync(changes).expect(200, firstResponse.body);
  });

  it("keeps the most recent of two changes to one record in one request", async () => {
    const { sync } = await createSyncApp();
    const room = createRoomRecord("Newer", { updatedAt: LATER });
    expect((await sync([room, createRoomRecord("Older", { id: room.id })])).body.records).toEqual([room]);
  });

  it("keeps no query in a deleted search entry", async () => {
    const { sync } = await createSyncApp();
    const response = await sync([createSearchRecord("gecko", { deleted: true })]);
    expect(response.body.records[0].data.query).toBe("");
  });

  it("stores another account's record id and ownerId under the caller", async () => {
    const { app, ...owner } = await createSyncApp();
    const caller = await signInTestAccount(app);
    const room = createRoomRecord("Original");
    await owner.sync([room]);
    const copy = createRoomRecord("Copy", { id: room.id, updatedAt: LATER });
    const ownerId = owner.accountId;
    const response = await caller.sync([{ ...copy, ownerId, data: { ...copy.data, ownerId } }]);
    expect(response.body.records).toEqual([copy]);
    expect((await owner.sync()).body.records).toEqual([room]);
  });
});

describe("validation", () => {
  it.each([
    ["U+0000", createRoomRecord("a\0b"), "data.name"],
    ["a truncated emoji", createRoomRecord("\ud83e"), "data.name"],
    ["a name of 81 characters", createRoomRecord("a".repeat(81)), "data.name"],
    [
      "an updatedAt without milliseconds",
      createRoomRecord("a", { updatedAt: "2027-03-01T12:00:00Z" }),
      "updatedAt",
    ],
    ["an unknown type", { ...createRoomRecord(), type: "shelf" }, "type"],
  ])("rejects only the record with %s", async (_description, invalidRecord, field) => {
    const { sync } = await createSyncApp();
    const room = createRoomRecord("Gecko room 🦎");
    const { body } = await sync([invalidRecord, room]).expect(200);
    expect(body.records).toEqual([room]);
    expect(body.rejected).toEqual([
      { type: invalidRecord.type, id: invalidRecord.id, reason: expect.stringContaining(field) },
    ]);
  });

  it("rejects a change that is not an object", async () => {
    const { sync } = await createSyncApp();
    expect((await sync([null]).expect(200)).body.rejected).toHaveLength(1);
  });

  it("refuses 201 changes and stores none", async () => {
    const { sync } = await createSyncApp();
    await sync(createRoomRecords(201)).expect(400);
    expect((await sync()).body.records).toEqual([]);
  });

  it("refuses a request that exceeds the account's record limit and stores none of it", async () => {
    const { app, sync } = await createSyncApp();
    await app.database.update(accountsTable).set({ recordCount: MAX_RECORDS_PER_ACCOUNT - 1 });
    expect((await sync(createRoomRecords(2)).expect(413)).body.code).toBe("record_limit_reached");
    expect((await sync()).body.records).toEqual([]);
  });

  it("accepts an edit in a full account", async () => {
    const { app, sync } = await createSyncApp();
    const room = createRoomRecord();
    await sync([room]);
    await app.database.update(accountsTable).set({ recordCount: MAX_RECORDS_PER_ACCOUNT });
    await sync([{ ...room, updatedAt: LATER }]).expect(200);
  });
});

describe("reading", () => {
  it("returns pages of 500 records in version order", async () => {
    const { sync } = await createSyncApp();
    const rooms = createRoomRecords(501);
    for (const batch of chunk(rooms, 200)) await sync(batch);
    await sync().expect(200, { records: rooms.slice(0, 500), cursor: 500, hasMore: true, rejected: [] });
    await sync([], 500).expect(200, { records: rooms.slice(500), cursor: 501, hasMore: false, rejected: [] });
  });

  it("returns a smaller page on request", async () => {
    const { client } = await createSyncApp();
    const changes = createRoomRecords(2);
    const response = await client.post("/sync").send({ cursor: 0, changes, pageSize: 1 });
    expect(response.body).toMatchObject({ records: [changes[0]], cursor: 1, hasMore: true });
  });

  it("answers 401 to a cursor above the account's version", async () => {
    const { sync } = await createSyncApp();
    expect((await sync([createRoomRecord()], 1).expect(401)).body.code).toBe("cursor_ahead");
  });

  it("makes a second writer wait, so that no version is skipped", async () => {
    const { app, sync, accountId } = await createSyncApp();
    const [firstRoom, secondRoom] = [createRoomRecord("First"), createRoomRecord("Second")];
    const { pendingBody } = await runWithAccountLock(
      app.database,
      accountId,
      async (transaction, account) => {
        await storeRecords(transaction, account, [firstRoom]);
        const pendingBody = sync([secondRoom]).then((response) => response.body);
        await waitForLockWaiters(app.database, 1);
        return { pendingBody };
      },
    );
    expect(await pendingBody).toMatchObject({ records: [firstRoom, secondRoom], cursor: 2 });
  });
});
