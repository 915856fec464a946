import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";
import type { Config } from "./config.ts";

export type { Logger };

const EMAIL_ADDRESS_PATTERN = /[^\s@<>"]{1,64}@[^\s@<>"]+/g;

/**
 * Keeps only the fields of `error` that hold no user data. Libraries attach request bodies, recipients
 * and query parameters to their errors, and Drizzle also puts the parameters in its message.
 */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const message = error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message;
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    message: message.replace(EMAIL_ADDRESS_PATTERN, "[redacted]"),
    stack: error.stack?.replace(error.message, ""),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates the JSON logger. Log a failure as `logger.error({ err: error }, "What failed")`. */
export function createLogger(level: Config["LOG_LEVEL"], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
