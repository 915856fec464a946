import type { DehydratedState, QueryKey } from "@tanstack/react-query";
import { hashKey } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { GUIDE_KEY } from "./guide-queries";

/** AsyncStorage on Android cannot read an entry of more than 2 MB. */
export const MAX_CACHE_BYTE_COUNT = 2_000_000;
export const MAX_RECENT_GUIDE_COUNT = 300;

type DehydratedQuery = DehydratedState["queries"][number];

/** A query without its error, which may hold request headers, and without its fetch state. */
type CacheEntry = { queryKey: QueryKey; data: unknown; dataUpdatedAt: number };

/** Orders queries by priority: the catalog, the guides of kept species, then recently viewed guides. */
function selectQueries(queries: DehydratedQuery[], keptSpeciesIds: ReadonlySet<unknown>): DehydratedQuery[] {
  const guides = queries
    .filter(({ queryKey }) => queryKey[0] === GUIDE_KEY)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return [
    ...queries.filter(({ queryKey }) => queryKey[0] !== GUIDE_KEY),
    ...guides.filter(({ queryKey }) => keptSpeciesIds.has(queryKey[1])),
    ...guides.filter(({ queryKey }) => !keptSpeciesIds.has(queryKey[1])).slice(0, MAX_RECENT_GUIDE_COUNT),
  ];
}

/** Serializes as many queries as fit in `MAX_CACHE_BYTE_COUNT`, in order of priority. */
export function serializeGuideCache(
  { clientState }: PersistedClient,
  keptSpeciesIds: readonly string[],
): string {
  const encoder = new TextEncoder();
  const entries: string[] = [];
  let byteCount = "[]".length;
  for (const { queryKey, state } of selectQueries(clientState.queries, new Set(keptSpeciesIds))) {
    const entry = JSON.stringify({
      queryKey,
      data: state.data,
      dataUpdatedAt: state.dataUpdatedAt,
    } satisfies CacheEntry);
    byteCount += encoder.encode(`${entry},`).length;
    if (byteCount > MAX_CACHE_BYTE_COUNT) break;
    entries.push(entry);
  }
  return `[${entries.join(",")}]`;
}

export function deserializeGuideCache(json: string): PersistedClient {
  const queries = (JSON.parse(json) as CacheEntry[]).map(
    ({ queryKey, data, dataUpdatedAt }): DehydratedQuery => ({
      queryKey,
      queryHash: hashKey(queryKey),
      dehydratedAt: dataUpdatedAt,
      state: {
        data,
        dataUpdatedAt,
        dataUpdateCount: 1,
        error: null,
        errorUpdateCount: 0,
        errorUpdatedAt: 0,
        fetchFailureCount: 0,
        fetchFailureReason: null,
        fetchMeta: null,
        fetchStatus: "idle",
        // Stale at each launch, so that a changed or deleted guide is noticed at the first connection.
        isInvalidated: true,
        status: "success",
      },
    }),
  );
  return { timestamp: Date.now(), buster: "", clientState: { queries, mutations: [] } };
}
