import path from "node:path";
import { omitBy } from "es-toolkit";
import { z } from "zod";
import { OperatorError } from "./operator-error.ts";

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, "..");

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ""));
const smtpUrlSchema = z.url({ protocol: /^smtps?$/ });

/** Every environment variable of the server. `.env.example` documents them. */
export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: baseUrlSchema.optional(),
  TRUST_PROXY_HOPS: z.string().pipe(z.coerce.number<string>().int().min(0)),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  SIGN_IN_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(20),
  SIGN_IN_SECRET: z.string().min(32),
  SMTP_URL: smtpUrlSchema.optional(),
  MAIL_FROM: z.string().includes("@"),
  LOG_LEVEL: z.enum(["silent", "fatal", "error", "warn", "info", "debug", "trace"]).default("info"),
  ASSET_DIRECTORY: z.string().default(path.join(SERVER_DIRECTORY, "assets")),
  IDENTIFY_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(20),
  IDENTIFY_THREAD_COUNT: z.coerce.number().int().min(1).max(16).default(2),
  WEATHER_BASE_URL: baseUrlSchema.optional(),
  WEATHER_API_KEY: z.string().optional(),
});

/** Production has no stand-in or fallback for the settings that development may omit. */
export const productionConfigSchema = configSchema.extend({
  PUBLIC_URL: baseUrlSchema,
  SMTP_URL: smtpUrlSchema,
  WEATHER_BASE_URL: baseUrlSchema,
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function parseConfig<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(
    omitBy(environment, (value) => value === ""),
    { error: (issue) => (issue.input === undefined ? "Required" : undefined) },
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new OperatorError(["Invalid configuration (see server/.env.example):", ...lines].join("\n"));
}
