import { sql } from "drizzle-orm";
import { connectDatabase, type Database } from "../src/database/connection.ts";
import { createLogger } from "../src/logger.ts";
import { OperatorError } from "../src/operator-error.ts";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `action` in the maintenance database of the PostgreSQL server that `databaseUrl` names. */
async function runOnServer(
  databaseUrl: string,
  action: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await connectDatabase(
    replaceDatabaseName(databaseUrl, "postgres"),
    createLogger("silent"),
  );
  try {
    await action(database);
  } finally {
    await database.$client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string, templateName = "template0"): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runOnServer(databaseUrl, async (database) => {
    const { rowCount } = await database.execute(sql`select 1 from pg_database where datname = ${name}`);
    if (rowCount) return;
    try {
      await database.execute(
        sql`create database ${sql.identifier(name)} template ${sql.identifier(templateName)} encoding 'UTF8'`,
      );
    } catch (error) {
      throw new OperatorError(
        `Cannot create the database "${name}" (${String((error as Error).cause)}). ` +
          "Create it, or grant CREATEDB to the role in DATABASE_URL.",
      );
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runOnServer(databaseUrl, async (database) => {
    const name = getDatabaseName(databaseUrl);
    // WITH (FORCE) fails for a role that is not a superuser whenever autovacuum is connected.
    await database.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name} and usename = current_user`,
    );
    await database.execute(sql`drop database if exists ${sql.identifier(name)}`);
  });
}
