import type { Database } from "../database/connection.ts";
import type { Taxon } from "./schemas.ts";
import { taxaTable } from "./tables.ts";

export function listTaxa(database: Database): Promise<Taxon[]> {
  return database.select().from(taxaTable).orderBy(taxaTable.rank, taxaTable.name);
}
