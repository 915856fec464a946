import { pgTable, text } from "drizzle-orm/pg-core";
import { bytea } from "../database/columns.ts";

/** Public photos as WebP. `id` is a hash of the source file, so the bytes behind a URL never change. */
export const speciesPhotosTable = pgTable("species_photos", {
  id: text("id").primaryKey(),
  full: bytea("full").notNull(),
  thumbnail: bytea("thumbnail").notNull(),
});
