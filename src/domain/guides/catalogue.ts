import type { SpeciesSummary } from "@/api/generated-types";

import { createSpeciesSearchIndex, type SpeciesSearchIndex } from "./species-search";

export type Catalogue = {
  summaries: readonly SpeciesSummary[];
  speciesById: ReadonlyMap<string, SpeciesSummary>;
  searchIndex: SpeciesSearchIndex;
};

const cataloguesBySummaries = new WeakMap<readonly SpeciesSummary[], Catalogue>();

/** Returns the lookup structures of `summaries`, which are built once for all screens. */
export function getCatalogue(summaries: readonly SpeciesSummary[]): Catalogue {
  const catalogue = cataloguesBySummaries.get(summaries) ?? {
    summaries,
    speciesById: new Map(summaries.map((species) => [species.id, species])),
    searchIndex: createSpeciesSearchIndex(summaries),
  };
  cataloguesBySummaries.set(summaries, catalogue);
  return catalogue;
}
