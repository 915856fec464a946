import { LRUCache } from "lru-cache";
import type { Database } from "../database/connection.ts";
import { getCatalogVersion } from "./repository.ts";

type BuildResponse = () => Promise<unknown>;
export type CatalogCache = (key: string, buildResponse: BuildResponse) => Promise<Buffer>;

/**
 * Caches JSON bodies that depend on the whole catalog. Each lookup reads the catalog version, so an
 * import shows on every instance at once. Concurrent misses share one `buildResponse` call.
 */
export function createCatalogCache(database: Database): CatalogCache {
  const bodies = new LRUCache<string, Buffer, BuildResponse>({
    max: 8,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleBody, { context: buildResponse }) =>
      Buffer.from(JSON.stringify(await buildResponse())),
  });
  return async (key, buildResponse) =>
    bodies.forceFetch(`${await getCatalogVersion(database)} ${key}`, { context: buildResponse });
}
