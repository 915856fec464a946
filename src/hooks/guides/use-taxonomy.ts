import { getTaxonomyLevel, type TaxonomyLevel } from "@/domain/guides/taxonomy";
import { useServices } from "@/services/services";
import { createTaxaQuery } from "@/state/guides/guide-queries";

import { useCatalogue } from "./use-catalogue";
import { useRemoteData, type RemoteStatus } from "./use-remote-data";

type Taxonomy = TaxonomyLevel & { status: RemoteStatus; retry: () => void };

export function useTaxonomy(taxonId: string | null): Taxonomy {
  const { apiClient } = useServices();
  const catalogue = useCatalogue();
  const taxa = useRemoteData(createTaxaQuery(apiClient));
  return {
    ...getTaxonomyLevel(taxa.data ?? [], catalogue.summaries, taxonId),
    status: catalogue.status === "ready" ? taxa.status : catalogue.status,
    retry: () => {
      catalogue.retry();
      taxa.retry();
    },
  };
}
