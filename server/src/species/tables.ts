import { doublePrecision, index, integer, jsonb, pgTable, text, timestamp } from "drizzle-orm/pg-core";
import { speciesPhotosTable } from "../media/tables.ts";
import { taxaTable } from "../taxa/tables.ts";
import type { Species } from "./schemas.ts";

/** The part of a `Species` that the content files determine. */
export type Guide = Omit<Species, "photoUrl" | "thumbnailUrl" | "updatedAt">;

/** A guide is always read and written whole, so it is one document; queried fields also have a column. */
export const speciesTable = pgTable(
  "species",
  {
    id: text("id").primaryKey(),
    familyId: text("family_id")
      .notNull()
      .references(() => taxaTable.id),
    keepingRank: integer("keeping_rank").notNull(),
    rangeLat: doublePrecision("range_lat").notNull(),
    rangeLon: doublePrecision("range_lon").notNull(),
    /** Every name of the species, normalized for search. */
    searchNames: text("search_names").array().notNull(),
    guide: jsonb("guide").$type<Guide>().notNull(),
    photoId: text("photo_id").references(() => speciesPhotosTable.id),
    /** Hash of `guide` and `photoId`; an import skips the rows whose hash is unchanged. */
    contentHash: text("content_hash").notNull(),
    updatedAt: timestamp("updated_at", { withTimezone: true, precision: 3 }).notNull(),
  },
  (table) => [
    index("species_range_point_index").on(table.rangeLat, table.rangeLon),
    index("species_updated_at_index").on(table.updatedAt),
  ],
);
