import type { SpeciesSummary, Taxon } from "@/api/generated-types";

export type TaxonEntry = { taxon: Taxon; speciesCount: number; mostKeptSpecies: SpeciesSummary };

export type TaxonomyLevel = {
  /** From the class down to the selected taxon; empty at the top level. */
  path: Taxon[];
  children: TaxonEntry[];
  /** Empty unless the selected taxon is a family. */
  species: SpeciesSummary[];
};

/** Returns the contents of the taxon `taxonId`, or the classes when it is null or unknown. */
export function getTaxonomyLevel(
  taxa: readonly Taxon[],
  summaries: readonly SpeciesSummary[],
  taxonId: string | null,
): TaxonomyLevel {
  const taxaById = new Map(taxa.map((taxon) => [taxon.id, taxon]));

  function getPath(id: string | null): Taxon[] {
    const taxon = id === null ? undefined : taxaById.get(id);
    return taxon ? [...getPath(taxon.parentId), taxon] : [];
  }

  const path = getPath(taxonId);
  const selectedId = path.at(-1)?.id ?? null;

  const entriesById = new Map<string, TaxonEntry>();
  for (const species of summaries) {
    const taxon = getPath(species.familyId).find((ancestor) => ancestor.parentId === selectedId);
    if (!taxon) continue;
    const entry = entriesById.get(taxon.id) ?? { taxon, speciesCount: 0, mostKeptSpecies: species };
    entry.speciesCount += 1;
    if (species.keepingRank < entry.mostKeptSpecies.keepingRank) entry.mostKeptSpecies = species;
    entriesById.set(taxon.id, entry);
  }

  return {
    path,
    children: [...entriesById.values()].sort((first, second) => second.speciesCount - first.speciesCount),
    species: summaries
      .filter((species) => species.familyId === selectedId)
      .sort((first, second) => (first.scientificName < second.scientificName ? -1 : 1)),
  };
}
