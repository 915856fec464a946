import { randomBytes } from "node:crypto";
import { connectDatabase, type DatabasePool } from "../src/database/connection.ts";
import { createLogger } from "../src/logger.ts";
import { createDatabaseIfAbsent, dropDatabase, replaceDatabaseName } from "./database-admin.ts";
import { parseDevelopmentConfig } from "./development-config.ts";

export interface TemporaryDatabase {
  url: string;
  database: DatabasePool;
  drop: () => Promise<void>;
}

/** Creates a uniquely named database on the server of DATABASE_URL: empty, or a clone of `templateName`. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const { DATABASE_URL } = parseDevelopmentConfig(process.env);
  const url = replaceDatabaseName(DATABASE_URL, `scute_temporary_${randomBytes(8).toString("hex")}`);
  await createDatabaseIfAbsent(url, templateName);
  const database = await connectDatabase(url, createLogger("silent"));
  return {
    url,
    database,
    drop: async () => {
      if (!database.$client.ending) await database.$client.end();
      await dropDatabase(url);
    },
  };
}
