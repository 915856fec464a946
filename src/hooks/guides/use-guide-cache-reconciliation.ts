import { useQuery, useQueryClient } from "@tanstack/react-query";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect } from "react";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useIsOnline } from "@/hooks/ui/use-is-online";
import { useServices } from "@/services/services";
import { listKeptSpeciesIds } from "@/state/animals/animal-queries";
import { reconcileGuideCache } from "@/state/guides/guide-cache";
import { createStatisticsQuery, createTaxaQuery } from "@/state/guides/guide-queries";

import { useCatalog } from "./use-catalog";

/** Keeps the cached guides in step with the catalog and with the species in the collection. */
export function useGuideCacheReconciliation(): void {
  const queryClient = useQueryClient();
  const store = useCollectionStore();
  const isOnline = useIsOnline();
  const { apiClient } = useServices();
  const { speciesById } = useCatalog();

  // Fetched with the summaries, so that their screens work offline without a first visit.
  useQuery(createTaxaQuery(apiClient));
  useQuery(createStatisticsQuery(apiClient));

  useEffect(() => {
    if (!isOnline || speciesById.size === 0) return;
    let reconciledSpeciesIds: string[] | undefined;
    function reconcile(): void {
      const keptSpeciesIds = listKeptSpeciesIds(store);
      if (isEqual(keptSpeciesIds, reconciledSpeciesIds)) return;
      reconciledSpeciesIds = keptSpeciesIds;
      void reconcileGuideCache({ queryClient, apiClient, speciesById, keptSpeciesIds });
    }
    reconcile();
    return store.subscribe(({ types }) => {
      if (types.has("animal")) reconcile();
    });
  }, [queryClient, apiClient, store, speciesById, isOnline]);
}
