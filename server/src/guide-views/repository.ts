import { desc, gte, sql, sum } from "drizzle-orm";
import { chunk, sortBy } from "es-toolkit";
import type { Database } from "../database/connection.ts";
import { guideViewsTable } from "./tables.ts";

export type GuideViews = typeof guideViewsTable.$inferSelect;

const INSERT_BATCH_SIZE = 5000;

export async function addGuideViews(database: Database, views: GuideViews[]): Promise<void> {
  const { day, speciesId, viewCount } = guideViewsTable;
  await database.transaction(async (transaction) => {
    // One lock order on every instance prevents deadlocks.
    for (const batch of chunk(sortBy(views, ["day", "speciesId"]), INSERT_BATCH_SIZE)) {
      await transaction
        .insert(guideViewsTable)
        .values(batch)
        .onConflictDoUpdate({
          target: [day, speciesId],
          set: { viewCount: sql`${viewCount} + excluded.view_count` },
        });
    }
  });
}

/** Returns each guide's views from `firstDay` on, most viewed first. */
export function sumGuideViews(database: Database, firstDay: string): Promise<Omit<GuideViews, "day">[]> {
  const { day, speciesId } = guideViewsTable;
  const viewCount = sum(guideViewsTable.viewCount).mapWith(Number);
  return database
    .select({ speciesId, viewCount })
    .from(guideViewsTable)
    .where(gte(day, firstDay))
    .groupBy(speciesId)
    .orderBy(desc(viewCount), speciesId);
}
