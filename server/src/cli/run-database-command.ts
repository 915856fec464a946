import { configSchema, parseConfig } from "../config.ts";
import { connectDatabase, type Database } from "../database/connection.ts";
import { migrateDatabase } from "../database/migrate.ts";
import { createLogger } from "../logger.ts";
import { runEntryPoint } from "../operator-error.ts";

/** Runs `command` on the migrated database of DATABASE_URL, which has no default. */
export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runEntryPoint(async () => {
    const { DATABASE_URL } = parseConfig(configSchema.pick({ DATABASE_URL: true }), process.env);
    const database = await connectDatabase(DATABASE_URL, createLogger("warn"));
    try {
      await migrateDatabase(database);
      await command(database);
    } finally {
      await database.$client.end();
    }
  });
}
