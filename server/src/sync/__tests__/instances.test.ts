import supertest from "supertest";
import { expect, it, onTestFinished } from "vitest";
import { startServerProcess } from "../../../benchmark/server-process.ts";
import { createRoomRecord } from "../../../dev/record-factories.ts";
import { waitForLockWaiters } from "../../../test/lock-waiters.ts";
import { createTestDatabase } from "../../../test/test-database.ts";
import { createSession } from "../../auth/sessions.ts";
import type { SyncRecord } from "../record-schemas.ts";

const WRITER_COUNT = 4;
const WRITES_PER_WRITER = 40;

/** Starts two production server processes on one database, with one account. */
async function startTwoInstances() {
  const database = await createTestDatabase();
  const environment = { DATABASE_URL: database.$client.options.connectionString };
  const instances = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  onTestFinished(async () => void (await Promise.all(instances.map((instance) => instance.stop()))));
  const { token } = await createSession(database, "keeper@example.com");

  async function postSync(instanceIndex: number, cursor: number, changes: SyncRecord[]) {
    const request = supertest(instances[instanceIndex]!.baseUrl)
      .post("/sync")
      .auth(token, { type: "bearer" });
    return (await request.send({ cursor, changes }).expect(200)).body;
  }

  /** Each writer follows its own cursor, and repeats a failed request on instance 1 as a device would. */
  async function runWriters(onWrite: (writeIndex: number) => void = () => {}) {
    const writers = Array.from({ length: WRITER_COUNT }, (_, writerIndex) => ({
      instanceIndex: writerIndex % 2,
      cursor: 0,
      receivedIds: [] as string[],
    }));
    const writtenIds: string[] = [];
    async function syncWriter(writer: (typeof writers)[number], changes: SyncRecord[]) {
      const page = await postSync(writer.instanceIndex, writer.cursor, changes).catch(() =>
        postSync(1, writer.cursor, changes),
      );
      writer.cursor = page.cursor;
      writer.receivedIds.push(...page.records.map((record: SyncRecord) => record.id));
    }
    await Promise.all(
      writers.map(async (writer) => {
        for (let index = 0; index < WRITES_PER_WRITER; index++) {
          const room = createRoomRecord();
          onWrite(writtenIds.push(room.id));
          await syncWriter(writer, [room]);
        }
      }),
    );
    for (const writer of writers) await syncWriter(writer, []);
    return {
      writtenIds: writtenIds.sort(),
      receivedIdLists: writers.map((writer) => writer.receivedIds.sort()),
    };
  }
  return { database, instances, postSync, runWriters };
}

it("delivers each record exactly once to concurrent writers on two instances", async () => {
  const { runWriters } = await startTwoInstances();
  const { writtenIds, receivedIdLists } = await runWriters();
  expect(receivedIdLists).toEqual(Array(WRITER_COUNT).fill(writtenIds));
}, 120_000);

it("delivers each record exactly once when an instance is killed among concurrent writers", async () => {
  const { instances, runWriters } = await startTwoInstances();
  const { writtenIds, receivedIdLists } = await runWriters((writeIndex) => {
    if (writeIndex === WRITES_PER_WRITER) void instances[0].stop("SIGKILL");
  });
  expect(receivedIdLists).toEqual(Array(WRITER_COUNT).fill(writtenIds));
}, 120_000);

it("rolls back and unlocks when an instance is killed inside its transaction", async () => {
  const { database, instances, postSync } = await startTwoInstances();
  const [interruptedRoom, laterRoom] = [createRoomRecord("Interrupted"), createRoomRecord("Later")];

  // The table lock stops instance 0 at its insert, after it has locked the account.
  await database.transaction(async (transaction) => {
    await transaction.execute("lock table records");
    const failure = expect(postSync(0, 0, [interruptedRoom])).rejects.toThrow();
    await waitForLockWaiters(database, 1);
    await instances[0].stop("SIGKILL");
    await failure;
  });

  expect((await postSync(1, 0, [laterRoom])).records).toEqual([laterRoom]);
  expect((await postSync(1, 1, [interruptedRoom])).records).toEqual([interruptedRoom]);
}, 120_000);
