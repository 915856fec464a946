import { date, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

/** Anonymous by construction: no account, address or device. Counts outlive a deleted guide. */
export const guideViewsTable = pgTable(
  "guide_views",
  {
    /** UTC calendar date. */
    day: date("day", { mode: "string" }).notNull(),
    speciesId: text("species_id").notNull(),
    viewCount: integer("view_count").notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.speciesId] })],
);
