import { existsSync } from "node:fs";
import path from "node:path";
import { pickBy } from "es-toolkit";
import { configSchema, parseConfig, SERVER_DIRECTORY, type Config, type Environment } from "../src/config.ts";

/** A checkout of the photos and model weights next to the repository, shared between clones. */
const SHARED_ASSET_DIRECTORY = path.resolve(SERVER_DIRECTORY, "../../shared");

const DEVELOPMENT_DEFAULTS: Environment = {
  DATABASE_URL: "postgres://scute:scute@localhost:5432/scute",
  TRUST_PROXY_HOPS: "0",
  SIGN_IN_RATE_LIMIT_PER_MINUTE: "600",
  SIGN_IN_SECRET: "development-only-sign-in-secret-value",
  MAIL_FROM: "Scute <scute@example.com>",
  ASSET_DIRECTORY: existsSync(SHARED_ASSET_DIRECTORY) ? SHARED_ASSET_DIRECTORY : undefined,
};

/** Validates `environment`, with a development default for each required setting. */
export function parseDevelopmentConfig(environment: Environment): Config {
  return parseConfig(configSchema, { ...DEVELOPMENT_DEFAULTS, ...pickBy(environment, Boolean) });
}
