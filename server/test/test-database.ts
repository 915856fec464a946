import { inject, onTestFinished } from "vitest";
import { createTemporaryDatabase } from "../dev/temporary-database.ts";

/** Returns a migrated, empty database that is dropped when the current test finishes. */
export async function createTestDatabase() {
  const { database, drop } = await createTemporaryDatabase(inject("templateDatabaseName"));
  onTestFinished(drop);
  return database;
}
