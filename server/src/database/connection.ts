import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "../logger.ts";
import { OperatorError } from "../operator-error.ts";

/** The pool or a transaction. Repository functions take it as their first parameter. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type DatabasePool = NodePgDatabase & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 10_000;

/** Opens a connection pool. Throws an `OperatorError` when `databaseUrl` does not accept a connection. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<DatabasePool> {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without listeners, a connection that PostgreSQL closes would terminate the process.
  pool.on("error", (error) => logger.debug({ err: error }, "Idle database connection removed"));
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ err: error }, "Database connection lost"));
  });
  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). ` +
        "Start PostgreSQL, or set DATABASE_URL in server/.env.",
      { cause: error },
    );
  }
  return drizzle(pool);
}
