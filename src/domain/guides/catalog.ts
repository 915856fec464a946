import type { SpeciesSummary } from "@/api/generated-types";

import { createSpeciesSearchIndex, type SpeciesSearchIndex } from "./species-search";

export type Catalog = {
  summaries: readonly SpeciesSummary[];
  speciesById: ReadonlyMap<string, SpeciesSummary>;
  searchIndex: SpeciesSearchIndex;
};

const catalogsBySummaries = new WeakMap<readonly SpeciesSummary[], Catalog>();

/** Returns the lookup structures of `summaries`, which are built once for all screens. */
export function getCatalog(summaries: readonly SpeciesSummary[]): Catalog {
  const catalog = catalogsBySummaries.get(summaries) ?? {
    summaries,
    speciesById: new Map(summaries.map((species) => [species.id, species])),
    searchIndex: createSpeciesSearchIndex(summaries),
  };
  catalogsBySummaries.set(summaries, catalog);
  return catalog;
}
