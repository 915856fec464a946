import type { TestProject } from "vitest/node";
import { getDatabaseName } from "../dev/database-admin.ts";
import { createTemporaryDatabase } from "../dev/temporary-database.ts";
import { migrateDatabase } from "../src/database/migrate.ts";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database for the run. Each test clones it. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.database);
  // PostgreSQL clones only a database without connections.
  await template.database.$client.end();
  project.provide("templateDatabaseName", getDatabaseName(template.url));
  return template.drop;
}
