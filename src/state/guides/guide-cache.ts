import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import type { AxiosInstance } from "axios";

import type { Species, SpeciesSummary } from "@/api/generated-types";

import { deserializeGuideCache, serializeGuideCache } from "./guide-cache-format";
import { CATALOG_KEY, createGuidePrefetchQuery, GUIDE_KEY } from "./guide-queries";

export function createPersistOptions(
  getKeptSpeciesIds: () => string[],
): Omit<PersistQueryClientOptions, "queryClient"> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: "guide-cache",
      serialize: (client) => serializeGuideCache(client, getKeptSpeciesIds()),
      deserialize: deserializeGuideCache,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default keeps successful queries only, so one failed refetch would evict a viewed guide.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        (queryKey[0] === CATALOG_KEY || queryKey[0] === GUIDE_KEY) && state.data !== undefined,
    },
  };
}

type Reconciliation = {
  queryClient: QueryClient;
  apiClient: AxiosInstance;
  speciesById: ReadonlyMap<string, SpeciesSummary>;
  keptSpeciesIds: readonly string[];
};

/** Drops cached guides that left the catalog, refreshes changed ones, and adds those of kept species. */
export async function reconcileGuideCache({
  queryClient,
  apiClient,
  speciesById,
  keptSpeciesIds,
}: Reconciliation): Promise<void> {
  const cachedGuides = new Map(
    queryClient
      .getQueriesData<Species>({ queryKey: [GUIDE_KEY] })
      .flatMap(([, guide]) => (guide ? [[guide.id, guide] as const] : [])),
  );
  for (const speciesId of new Set([...keptSpeciesIds, ...cachedGuides.keys()])) {
    const query = createGuidePrefetchQuery(apiClient, speciesId);
    const summary = speciesById.get(speciesId);
    if (!summary) queryClient.removeQueries({ queryKey: query.queryKey, type: "inactive" });
    else if (summary.updatedAt > (cachedGuides.get(speciesId)?.updatedAt ?? ""))
      await queryClient.prefetchQuery(query);
  }
}
