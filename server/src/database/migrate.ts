import path from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { SERVER_DIRECTORY } from "../config.ts";
import { ADVISORY_LOCK_KEYS } from "./advisory-locks.ts";
import type { DatabasePool } from "./connection.ts";

/** Applies pending migrations. Instances that start together take turns through an advisory lock. */
export async function migrateDatabase(database: DatabasePool): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [ADVISORY_LOCK_KEYS.migration]);
    await migrate(drizzle(client), { migrationsFolder: path.join(SERVER_DIRECTORY, "migrations") });
  } finally {
    // Destroying the connection releases its session lock.
    client.release(true);
  }
}
