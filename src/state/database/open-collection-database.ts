import { drizzle } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { memoize } from "es-toolkit/function/memoize";
import { getRandomValues } from "expo-crypto";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import migrations from "../migrations/migrations";
import { type CollectionStore, CONNECTION_PRAGMAS, createCollectionStore } from "./collection-store";

/**
 * Returns a client that prepares each SQL text once. Drizzle prepares a statement per query and finalizes
 * none, and expo-sqlite keeps each in native memory until the connection closes.
 */
function cacheStatements(connection: SQLiteDatabase): SQLiteDatabase {
  const prepareSync = memoize((source: string) => connection.prepareSync(source));
  return Object.create(connection, { prepareSync: { value: prepareSync } });
}

/** Opens and migrates the device's database. Call it once per launch. */
export async function openCollectionDatabase(): Promise<CollectionStore> {
  const connection = await openDatabaseAsync("collection.db");
  await connection.execAsync(CONNECTION_PRAGMAS);
  const database = drizzle(cacheStatements(connection));
  await migrate(database, migrations);
  return createCollectionStore({
    database,
    getNow: () => new Date(),
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  });
}
