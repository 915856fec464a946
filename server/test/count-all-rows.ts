import { sql } from "drizzle-orm";
import type { Database } from "../src/database/connection.ts";

export async function countAllRows(database: Database): Promise<number> {
  const { rows } = await database.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowCounts = await Promise.all(
    rows.map((row) => database.$count(sql`${sql.identifier(row.tablename)}`)),
  );
  return rowCounts.reduce((total, rowCount) => total + rowCount);
}
