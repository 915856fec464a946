import { deleteIdleSessions } from "./auth/sessions.ts";
import { deleteExpiredCodes } from "./auth/sign-in-codes.ts";
import type { Database } from "./database/connection.ts";
import type { Logger } from "./logger.ts";
import { deleteUnreferencedPhotos } from "./photos/repository.ts";

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired rows. It is idempotent, so every instance can run it. */
export async function runMaintenance(database: Database): Promise<void> {
  await deleteIdleSessions(database);
  await deleteExpiredCodes(database);
  await deleteUnreferencedPhotos(database);
}

/** Runs the maintenance hourly, without keeping the process alive. */
export function scheduleMaintenance(database: Database, logger: Logger): void {
  setInterval(() => {
    runMaintenance(database).catch((error: unknown) => logger.error({ err: error }, "Maintenance failed"));
  }, MAINTENANCE_INTERVAL_MS).unref();
}
