import type { CollectionStore, Database } from "./collection-store";

/**
 * Returns an accessor that calls `prepare` once per database. Building and compiling a query costs more
 * than running an indexed one, so the queries that run on every tap are prepared.
 */
export function definePreparedQuery<Query>(
  prepare: (database: Database) => Query,
): (store: CollectionStore) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return ({ database }) => {
    const query = queriesByDatabase.get(database) ?? prepare(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}
