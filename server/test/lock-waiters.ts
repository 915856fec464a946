import { sql } from "drizzle-orm";
import { expect } from "vitest";
import type { Database } from "../src/database/connection.ts";

/** Resolves once `expectedCount` connections to this database are blocked on a lock. */
export async function waitForLockWaiters(database: Database, expectedCount: number) {
  const countWaiters = () =>
    database.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`);
  await expect.poll(countWaiters, { timeout: 20_000 }).toBe(expectedCount);
}
