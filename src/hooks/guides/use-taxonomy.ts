import { getTaxonomyLevel, type TaxonomyLevel } from "@/domain/guides/taxonomy";
import { useServices } from "@/services/services";
import { createTaxaQuery } from "@/state/guides/guide-queries";

import { useCatalog } from "./use-catalog";
import { useRemoteData, type RemoteStatus } from "./use-remote-data";

type Taxonomy = TaxonomyLevel & { status: RemoteStatus; retry: () => void };

export function useTaxonomy(taxonId: string | null): Taxonomy {
  const { apiClient } = useServices();
  const catalog = useCatalog();
  const taxa = useRemoteData(createTaxaQuery(apiClient));
  return {
    ...getTaxonomyLevel(taxa.data ?? [], catalog.summaries, taxonId),
    status: catalog.status === "ready" ? taxa.status : catalog.status,
    retry: () => {
      catalog.retry();
      taxa.retry();
    },
  };
}
