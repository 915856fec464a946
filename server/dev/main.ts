import pretty from "pino-pretty";
import { createMailer } from "../src/auth/mailer.ts";
import { importCatalog } from "../src/content/import-catalog.ts";
import { loadCatalog } from "../src/content/load-catalog.ts";
import { CONTENT_DIRECTORY } from "../src/content/read-content.ts";
import { connectDatabase } from "../src/database/connection.ts";
import { migrateDatabase } from "../src/database/migrate.ts";
import { createGuideViewCounter } from "../src/guide-views/counter.ts";
import { createWorkerIdentifier } from "../src/identify/identifier.ts";
import { createLogger } from "../src/logger.ts";
import { scheduleMaintenance } from "../src/maintenance.ts";
import { runEntryPoint } from "../src/operator-error.ts";
import { serveUntilShutdown } from "../src/serve.ts";
import { createOpenMeteoProvider } from "../src/weather/open-meteo.ts";
import { createDatabaseIfAbsent } from "./database-admin.ts";
import { parseDevelopmentConfig } from "./development-config.ts";
import { sampleWeatherProvider } from "./sample-weather.ts";
import { startMailInbox } from "./mail-inbox.ts";

await runEntryPoint(async () => {
  const config = parseDevelopmentConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL, pretty({ singleLine: true, ignore: "pid,hostname" }));
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  const importResult = await importCatalog(database, loadCatalog(CONTENT_DIRECTORY), config.ASSET_DIRECTORY);
  logger.info(importResult, "Content imported");
  scheduleMaintenance(database, logger);
  const inbox = await startMailInbox(logger);

  await serveUntilShutdown({
    config,
    database,
    logger,
    guideViewCounter: createGuideViewCounter(database, logger),
    weatherProvider: config.WEATHER_BASE_URL
      ? createOpenMeteoProvider({ baseUrl: config.WEATHER_BASE_URL, apiKey: config.WEATHER_API_KEY })
      : sampleWeatherProvider,
    identifier: createWorkerIdentifier(config, logger),
    mailer: createMailer(config.SMTP_URL ?? inbox.smtpUrl, config.MAIL_FROM),
    additionalRouters: [inbox.router],
  });
  await inbox.close();
  await database.$client.end();
});
