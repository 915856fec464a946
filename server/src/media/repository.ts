import { eq } from "drizzle-orm";
import type { Database } from "../database/connection.ts";
import type { PhotoSize } from "./schemas.ts";
import { speciesPhotosTable } from "./tables.ts";

export async function findSpeciesPhoto(
  database: Database,
  id: string,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  const [row] = await database
    .select({ image: speciesPhotosTable[size] })
    .from(speciesPhotosTable)
    .where(eq(speciesPhotosTable.id, id));
  return row?.image;
}
