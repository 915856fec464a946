import pretty from "pino-pretty";
import { connectDatabase } from "../src/database/connection.ts";
import { migrateDatabase } from "../src/database/migrate.ts";
import { createLogger } from "../src/logger.ts";
import { runEntryPoint } from "../src/operator-error.ts";
import { serveUntilShutdown } from "../src/serve.ts";
import { createDatabaseIfAbsent } from "./database-admin.ts";
import { parseDevelopmentConfig } from "./development-config.ts";

await runEntryPoint(async () => {
  const config = parseDevelopmentConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL, pretty({ singleLine: true, ignore: "pid,hostname" }));
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);

  await serveUntilShutdown({
    config,
    database,
    logger,
  });
  await database.$client.end();
});
