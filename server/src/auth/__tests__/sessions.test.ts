import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createRoomRecord, createSearchRecord } from "../../../dev/record-factories.ts";
import { countAllRows } from "../../../test/count-all-rows.ts";
import { waitForLockWaiters } from "../../../test/lock-waiters.ts";
import { signInTestAccount } from "../../../test/test-account.ts";
import { createTestApp } from "../../../test/test-app.ts";
import { createTestDatabase } from "../../../test/test-database.ts";
import { SERVER_DIRECTORY } from "../../config.ts";
import type { Database } from "../../database/connection.ts";
import { runMaintenance } from "../../maintenance.ts";
import { storePhoto } from "../../photos/repository.ts";
import { deleteAccount, runWithAccountLock } from "../accounts.ts";
import { issueCode } from "../sign-in-codes.ts";
import { sessionsTable } from "../tables.ts";

function advanceIdleTime(database: Database, dayCount: number) {
  return database
    .update(sessionsTable)
    .set({ lastUsedAt: sql`last_used_at - make_interval(days => ${dayCount})` });
}

describe("sessions", () => {
  it.each([
    ["post", "/sync"],
    ["post", "/auth/logout"],
    ["delete", "/account"],
    ["get", "/photos/missing"],
    ["get", `/photos/${randomUUID()}`],
    ["put", `/photos/${randomUUID()}`],
  ] as const)("%s %s requires a valid token", async (method, path) => {
    const { api } = await createTestApp();
    await api[method](path).expect(401);
    await api[method](path).auth("unknown", { type: "bearer" }).expect(401);
  });

  it("signing out revokes only that device's token", async () => {
    const app = await createTestApp();
    const phone = await signInTestAccount(app);
    const tablet = await signInTestAccount(app, phone.email);
    await phone.client.post("/auth/logout").expect(204);
    await phone.sync().expect(401);
    await tablet.sync().expect(200);
  });

  it("a token expires after 180 idle days", async () => {
    const app = await createTestApp();
    const { sync } = await signInTestAccount(app);
    await advanceIdleTime(app.database, 181);
    await sync().expect(401);
    await runMaintenance(app.database);
    expect(await app.database.$count(sessionsTable)).toBe(0);
  });

  it("use of a token restarts its idle time", async () => {
    const app = await createTestApp();
    const { sync } = await signInTestAccount(app);
    await advanceIdleTime(app.database, 179);
    await sync().expect(200);
    await advanceIdleTime(app.database, 179);
    await sync().expect(200);
  });

  it("tokens:revoke signs out every device", async () => {
    const database = await createTestDatabase();
    const { sync } = await signInTestAccount(await createTestApp({ database }));
    const { stdout } = await promisify(execFile)(process.execPath, ["src/cli/revoke-tokens.ts"], {
      cwd: SERVER_DIRECTORY,
      env: { DATABASE_URL: database.$client.options.connectionString },
    });
    expect(stdout).toBe("Revoked tokens: 1\n");
    await sync().expect(401);
  });
});

describe("DELETE /account", () => {
  it("leaves no row in any table", async () => {
    const app = await createTestApp();
    const { client, sync, accountId, email } = await signInTestAccount(app);
    await signInTestAccount(app, email);
    await issueCode(app.database, app.config.SIGN_IN_SECRET, email);
    await sync([createRoomRecord(), createSearchRecord("gecko")]).expect(200);
    await storePhoto(app.database, accountId, randomUUID(), Buffer.from("photo"));
    await client.delete("/account").expect(204);
    expect(await countAllRows(app.database)).toBe(0);
  });

  it("keeps other accounts", async () => {
    const app = await createTestApp();
    const [deletedAccount, otherAccount] = [await signInTestAccount(app), await signInTestAccount(app)];
    await otherAccount.sync([createRoomRecord()]);
    await deletedAccount.client.delete("/account").expect(204);
    expect((await otherAccount.sync()).body.records).toHaveLength(1);
  });

  it("answers 401 to a sync that waits for the deletion", async () => {
    const app = await createTestApp();
    const { sync, accountId } = await signInTestAccount(app);
    const { pendingStatus } = await runWithAccountLock(app.database, accountId, async (transaction) => {
      const pendingStatus = sync([createRoomRecord()]).then((response) => response.status);
      await waitForLockWaiters(app.database, 1);
      await deleteAccount(transaction, app.config.SIGN_IN_SECRET, accountId);
      return { pendingStatus };
    });
    expect(await pendingStatus).toBe(401);
    expect(await countAllRows(app.database)).toBe(0);
  });
});
