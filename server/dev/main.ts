import pretty from "pino-pretty";
import { createMailer } from "../src/auth/mailer.ts";
import { connectDatabase } from "../src/database/connection.ts";
import { migrateDatabase } from "../src/database/migrate.ts";
import { createLogger } from "../src/logger.ts";
import { scheduleMaintenance } from "../src/maintenance.ts";
import { runEntryPoint } from "../src/operator-error.ts";
import { serveUntilShutdown } from "../src/serve.ts";
import { createDatabaseIfAbsent } from "./database-admin.ts";
import { parseDevelopmentConfig } from "./development-config.ts";
import { startMailInbox } from "./mail-inbox.ts";

await runEntryPoint(async () => {
  const config = parseDevelopmentConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL, pretty({ singleLine: true, ignore: "pid,hostname" }));
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  scheduleMaintenance(database, logger);
  const inbox = await startMailInbox(logger);

  await serveUntilShutdown({
    config,
    database,
    logger,
    mailer: createMailer(config.SMTP_URL ?? inbox.smtpUrl, config.MAIL_FROM),
    additionalRouters: [inbox.router],
  });
  await inbox.close();
  await database.$client.end();
});
