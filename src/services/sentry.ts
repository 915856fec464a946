import { captureException, type ErrorEvent, type Exception, init } from "@sentry/react-native";
import { pick } from "es-toolkit/object/pick";

import { consoleCrashReporter, type CrashReporter } from "./crash-reporter";

/**
 * Keeps the error's class and stack, and drops its message: Drizzle quotes query parameters there, and
 * parsers quote their input. The stack parser reads further lines of a message as frames, so a name in a
 * frame is dropped too when the message contains it.
 */
function redactException({ type, value = "", mechanism, stacktrace }: Exception): Exception {
  const redactName = (name: string | undefined): string | undefined =>
    name && !value.includes(name.replace(/^app:\/\/\//, "")) ? name : undefined;
  const frames = stacktrace?.frames?.map((frame) => ({
    ...pick(frame, ["lineno", "colno", "in_app", "platform", "instruction_addr"]),
    function: redactName(frame.function),
    filename: redactName(frame.filename),
  }));
  return {
    type,
    mechanism: mechanism && pick(mechanism, ["type", "handled"]),
    stacktrace: frames && { frames },
  };
}

/** Copies only the listed fields, so that one added by a later SDK is not sent unnoticed. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    ...pick(event, [
      "type",
      "event_id",
      "timestamp",
      "level",
      "platform",
      "release",
      "dist",
      "environment",
      "sdk",
      "debug_meta",
    ]),
    contexts: {
      os: os && pick(os, ["name", "version"]),
      device: device && pick(device, ["family", "model"]),
    },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

/** Sends uncaught and reported errors to the Sentry project of `dsn`. Without `dsn`, Sentry never starts. */
export function startCrashReporting(dsn: string | undefined): CrashReporter {
  if (!dsn) return consoleCrashReporter;
  init({
    dsn,
    beforeSend: redactEvent,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
  return { sendsReports: true, reportError: (error) => void captureException(error) };
}
