import { pgEnum, pgTable, text, type AnyPgColumn } from "drizzle-orm/pg-core";
import { TAXON_RANKS } from "./schemas.ts";

export const taxonRank = pgEnum("taxon_rank", TAXON_RANKS);

export const taxaTable = pgTable("taxa", {
  id: text("id").primaryKey(),
  rank: taxonRank("rank").notNull(),
  name: text("name").notNull(),
  commonName: text("common_name").notNull(),
  parentId: text("parent_id").references((): AnyPgColumn => taxaTable.id),
});
