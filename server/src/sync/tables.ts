import { bigint, boolean, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { accountsTable } from "../auth/tables.ts";

/** There is no constraint between records: a child can arrive before its parent. Tombstones are kept. */
export const recordsTable = pgTable(
  "records",
  {
    ownerId: uuid("owner_id")
      .notNull()
      .references(() => accountsTable.id, { onDelete: "cascade" }),
    type: text("type").notNull(),
    id: text("id").notNull(),
    /** The device's `updatedAt`, in milliseconds since the Unix epoch. */
    updatedAtMs: bigint("updated_at_ms", { mode: "number" }).notNull(),
    deleted: boolean("deleted").notNull(),
    data: jsonb("data").notNull(),
    /** Increases in commit order within one account. */
    version: bigint("version", { mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.type, table.id] }),
    uniqueIndex("records_owner_version").on(table.ownerId, table.version),
  ],
);
