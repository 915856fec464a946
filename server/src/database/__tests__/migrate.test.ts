import { sql } from "drizzle-orm";
import { expect, it, onTestFinished } from "vitest";
import { createTemporaryDatabase } from "../../../dev/temporary-database.ts";
import { migrateDatabase } from "../migrate.ts";

it("applies each migration once when several instances start together", async () => {
  const { database, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  await Promise.all([migrateDatabase(database), migrateDatabase(database), migrateDatabase(database)]);
  const { rows } = await database.execute(
    sql`select distinct count(*)::integer from drizzle.__drizzle_migrations group by hash`,
  );
  expect(rows).toEqual([{ count: 1 }]);
});
