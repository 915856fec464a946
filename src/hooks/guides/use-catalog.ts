import type { SpeciesSummary } from "@/api/generated-types";
import { getCatalog, type Catalog } from "@/domain/guides/catalog";
import { useServices } from "@/services/services";
import { createSummariesQuery } from "@/state/guides/guide-queries";

import { useRemoteData, type RemoteStatus } from "./use-remote-data";

const NO_SUMMARIES: SpeciesSummary[] = [];

/** Returns the species summaries that are cached on the device: empty until they have loaded once. */
export function useCatalog(): Catalog & { status: RemoteStatus; retry: () => void } {
  const { apiClient } = useServices();
  const { data = NO_SUMMARIES, status, retry } = useRemoteData(createSummariesQuery(apiClient));
  return { ...getCatalog(data), status, retry };
}

export function useSpeciesSummary(speciesId: string | null | undefined): SpeciesSummary | undefined {
  const { speciesById } = useCatalog();
  return speciesId ? speciesById.get(speciesId) : undefined;
}
