import { drizzle } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { getRandomValues } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";

import migrations from "../migrations/migrations";
import { type CollectionStore, CONNECTION_PRAGMAS, createCollectionStore } from "./collection-store";

/** Opens and migrates the device's database. Call it once per launch. */
export async function openCollectionDatabase(): Promise<CollectionStore> {
  const connection = await openDatabaseAsync("collection.db");
  await connection.execAsync(CONNECTION_PRAGMAS);
  const database = drizzle(connection);
  await migrate(database, migrations);
  return createCollectionStore({
    database,
    getNow: () => new Date(),
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  });
}
