import compression from "compression";
import cors from "cors";
import express, { type Express, type Router } from "express";
import helmet from "helmet";
import type { Mailer } from "./auth/mailer.ts";
import { createAuthRouter } from "./auth/router.ts";
import type { Config } from "./config.ts";
import type { Database } from "./database/connection.ts";
import type { GuideViewCounter } from "./guide-views/counter.ts";
import { createHealthRouter } from "./health/router.ts";
import { handleError, handleUnknownRoute } from "./http/error-handler.ts";
import { createRateLimiter } from "./http/rate-limit.ts";
import { createRequestLogger } from "./http/request-logger.ts";
import type { Identifier } from "./identify/identifier.ts";
import { createIdentifyRouter } from "./identify/router.ts";
import type { Logger } from "./logger.ts";
import { createMediaRouter } from "./media/router.ts";
import { createSpeciesRouter } from "./species/router.ts";
import { createTaxaRouter } from "./taxa/router.ts";
import type { WeatherProvider } from "./weather/provider.ts";
import { createWeatherRouter } from "./weather/router.ts";
import { createPhotosRouter } from "./photos/router.ts";
import { createSyncRouter } from "./sync/router.ts";

export interface AppDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  guideViewCounter: GuideViewCounter;
  weatherProvider: WeatherProvider;
  mailer: Mailer;
  identifier: Identifier;
  /** Routers that an entry point mounts after the API's own. */
  additionalRouters?: Router[];
}

const JSON_BODY_LIMIT = "1mb";

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger, additionalRouters = [] } = dependencies;
  const app = express();
  app.set("trust proxy", config.TRUST_PROXY_HOPS);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  // Any origin may call the API: the guides are public, and accounts use bearer tokens, not cookies.
  app.use(cors({ exposedHeaders: ["ETag", "Retry-After"], maxAge: 7200 }));
  app.use(createHealthRouter(dependencies));
  app.use(createRateLimiter(config.RATE_LIMIT_PER_MINUTE));
  app.use(compression());
  app.use(express.json({ limit: JSON_BODY_LIMIT }));

  app.use(createSpeciesRouter(dependencies));
  app.use(createTaxaRouter(dependencies));
  app.use(createMediaRouter(dependencies));
  app.use(createWeatherRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createSyncRouter(dependencies));
  app.use(createPhotosRouter(dependencies));
  app.use(createIdentifyRouter(dependencies));
  for (const router of additionalRouters) app.use(router);

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
