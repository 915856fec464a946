import { QueryClient, type QueryKey } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";

import { getResponseStatus } from "@/api/client";
import type { Species, SpeciesStatistics, SpeciesSummary, Taxon } from "@/api/generated-types";
import { fetchSpecies, fetchSpeciesStatistics, fetchSpeciesSummaries, fetchTaxa } from "@/api/guide-api";

const CATALOG_STALE_TIME_MS = 60 * 60 * 1000;

/** The first element of the key of every query that persists across launches. */
export const CATALOG_KEY = "catalog";
export const GUIDE_KEY = "guide";

type GuideQuery<Data> = { queryKey: QueryKey; queryFn: () => Promise<Data>; staleTime?: number };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Guides must stay readable offline however long ago they were fetched.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && (getResponseStatus(error) ?? 500) >= 500,
      },
    },
  });
}

function createCatalogQuery<Data>(name: string, queryFn: () => Promise<Data>): GuideQuery<Data> {
  return { queryKey: [CATALOG_KEY, name], queryFn, staleTime: CATALOG_STALE_TIME_MS };
}

export function createSummariesQuery(client: AxiosInstance): GuideQuery<SpeciesSummary[]> {
  return createCatalogQuery("summaries", () => fetchSpeciesSummaries(client));
}

export function createTaxaQuery(client: AxiosInstance): GuideQuery<Taxon[]> {
  return createCatalogQuery("taxa", () => fetchTaxa(client));
}

export function createStatisticsQuery(client: AxiosInstance): GuideQuery<SpeciesStatistics> {
  return createCatalogQuery("statistics", () => fetchSpeciesStatistics(client));
}

/** Refetched on every view, so its `dataUpdatedAt` is the time of the last online view. */
export function createGuideQuery(client: AxiosInstance, speciesId: string): GuideQuery<Species> {
  return { queryKey: [GUIDE_KEY, speciesId], queryFn: () => fetchSpecies(client, speciesId) };
}

/** Fills the cache entry of `createGuideQuery` without counting as a view. */
export function createGuidePrefetchQuery(client: AxiosInstance, speciesId: string): GuideQuery<Species> {
  return {
    queryKey: [GUIDE_KEY, speciesId],
    queryFn: () => fetchSpecies(client, speciesId, { prefetch: true }),
  };
}
