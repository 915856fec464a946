import supertest from "supertest";
import { parseDevelopmentConfig } from "../dev/development-config.ts";
import { sampleWeatherProvider } from "../dev/sample-weather.ts";
import { createApp, type AppDependencies } from "../src/app.ts";
import type { Config } from "../src/config.ts";
import { createGuideViewCounter } from "../src/guide-views/counter.ts";
import { createLogger } from "../src/logger.ts";
import { startLocalServer } from "./local-server.ts";
import { createTestDatabase } from "./test-database.ts";

type TestAppOverrides = Partial<Omit<AppDependencies, "config">> & { config?: Partial<Config> };

/** Serves the app on its own database for the current test. `api` is a Supertest client for it. */
export async function createTestApp(overrides: TestAppOverrides = {}) {
  const database = overrides.database ?? (await createTestDatabase());
  const logger = createLogger("silent");
  const dependencies: AppDependencies = {
    database,
    logger,
    guideViewCounter: createGuideViewCounter(database, logger),
    weatherProvider: sampleWeatherProvider,
    identifier: { identify: () => Promise.reject(new Error("The test app has no identifier.")) },
    mailer: { sendMail: () => Promise.reject(new Error("The test app has no mailer.")) },
    ...overrides,
    config: { ...parseDevelopmentConfig({}), RATE_LIMIT_PER_MINUTE: 1_000_000, ...overrides.config },
  };
  const baseUrl = await startLocalServer(createApp(dependencies));
  return { ...dependencies, baseUrl, api: supertest(baseUrl) };
}
