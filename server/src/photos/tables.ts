import { pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { accountsTable } from "../auth/tables.ts";
import { bytea } from "../database/columns.ts";

/** Keepers' own photos as JPEG. `id` is an animal record's `photoId`, and its bytes never change. */
export const animalPhotosTable = pgTable(
  "animal_photos",
  {
    ownerId: uuid("owner_id")
      .notNull()
      .references(() => accountsTable.id, { onDelete: "cascade" }),
    id: text("id").notNull(),
    content: bytea("content").notNull(),
    uploadedAt: timestamp("uploaded_at", { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
