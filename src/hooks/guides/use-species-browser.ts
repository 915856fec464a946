import { useDeferredValue, useState } from "react";

import type { SpeciesGroup, SpeciesSummary } from "@/api/generated-types";
import { searchSpecies } from "@/domain/guides/species-search";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { saveSearch } from "@/state/guides/search-history";
import { openGuide } from "@/utils/navigation";

import { useCatalog } from "./use-catalog";
import type { RemoteStatus } from "./use-remote-data";

export type SpeciesBrowser = {
  status: RemoteStatus;
  retry: () => void;
  query: string;
  setQuery: (query: string) => void;
  group: SpeciesGroup | null;
  setGroup: (group: SpeciesGroup | null) => void;
  isSearching: boolean;
  results: SpeciesSummary[];
  openResult: (speciesId: string) => void;
};

export function useSpeciesBrowser(): SpeciesBrowser {
  const { searchIndex, status, retry } = useCatalog();
  const store = useCollectionStore();
  const { runWrite } = useWriteFeedback();
  const [query, setQuery] = useState("");
  const [group, setGroup] = useState<SpeciesGroup | null>(null);
  const deferredQuery = useDeferredValue(query);
  const results = searchSpecies(searchIndex, deferredQuery).filter(
    (species) => !group || species.group === group,
  );

  return {
    status,
    retry,
    query,
    setQuery,
    group,
    setGroup,
    isSearching: deferredQuery.trim() !== "",
    results,
    openResult(speciesId) {
      openGuide(speciesId);
      runWrite(() => saveSearch(store, query));
    },
  };
}
