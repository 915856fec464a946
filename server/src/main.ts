import { createMailer } from "./auth/mailer.ts";
import { parseConfig, productionConfigSchema } from "./config.ts";
import { connectDatabase } from "./database/connection.ts";
import { migrateDatabase } from "./database/migrate.ts";
import { createGuideViewCounter } from "./guide-views/counter.ts";
import { createWorkerIdentifier } from "./identify/identifier.ts";
import { createLogger } from "./logger.ts";
import { scheduleMaintenance } from "./maintenance.ts";
import { runEntryPoint } from "./operator-error.ts";
import { serveUntilShutdown } from "./serve.ts";
import { createOpenMeteoProvider } from "./weather/open-meteo.ts";

await runEntryPoint(async () => {
  const config = parseConfig(productionConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  scheduleMaintenance(database, logger);

  await serveUntilShutdown({
    config,
    database,
    logger,
    guideViewCounter: createGuideViewCounter(database, logger),
    weatherProvider: createOpenMeteoProvider({
      baseUrl: config.WEATHER_BASE_URL,
      apiKey: config.WEATHER_API_KEY,
    }),
    identifier: createWorkerIdentifier(config, logger),
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
  });
  await database.$client.end();
});
