import { randomBytes } from "node:crypto";
import path from "node:path";

import Sqlite from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";
import { migrate } from "drizzle-orm/better-sqlite3/migrator";

import {
  type CollectionStore,
  CONNECTION_PRAGMAS,
  createCollectionStore,
  type StoreDependencies,
} from "@/state/database/collection-store";

const MIGRATIONS_DIRECTORY = path.resolve(__dirname, "../../src/state/migrations");

export type NodeStore = CollectionStore & { close: () => void };
export type NodeStoreOptions = Partial<Omit<StoreDependencies, "database">> & { filePath?: string };

/** Opens the app's schema on better-sqlite3: in memory and on the system clock by default. */
export function openNodeStore({
  filePath = ":memory:",
  getNow = () => new Date(),
  getRandomBytes = randomBytes,
}: NodeStoreOptions = {}): NodeStore {
  const connection = new Sqlite(filePath);
  connection.exec(CONNECTION_PRAGMAS);
  const database = drizzle(connection);
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  return { ...createCollectionStore({ database, getNow, getRandomBytes }), close: () => connection.close() };
}
