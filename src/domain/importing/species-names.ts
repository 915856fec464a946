import { memoize } from "es-toolkit/function/memoize";

import type { SpeciesSummary } from "@/api/generated-types";

import { normalizeSearchText } from "../search-text";

export type NamedSpecies = Pick<SpeciesSummary, "id" | "commonName" | "scientificName" | "aliases">;

/** Returns every species that is known by `name`. More than one means that the name is ambiguous. */
export type FindSpecies = (name: string) => NamedSpecies[];

export function createSpeciesKey(name: string): string {
  return normalizeSearchText(name.normalize("NFKC")).replace(/[ _]/g, "");
}

function indexByName(
  speciesList: readonly NamedSpecies[],
  listNames: (species: NamedSpecies) => string[],
): Map<string, NamedSpecies[]> {
  const speciesByKey = new Map<string, NamedSpecies[]>();
  for (const species of speciesList) {
    for (const key of new Set(listNames(species).map(createSpeciesKey))) {
      speciesByKey.set(key, [...(speciesByKey.get(key) ?? []), species]);
    }
  }
  return speciesByKey;
}

/** A guide's own common or scientific name wins over the same name as an alias of another species. */
export function createSpeciesFinder(speciesList: readonly NamedSpecies[]): FindSpecies {
  const speciesByName = indexByName(speciesList, (species) => [species.commonName, species.scientificName]);
  const speciesByAlias = indexByName(speciesList, (species) => species.aliases);

  function findByName(name: string): NamedSpecies[] {
    const key = createSpeciesKey(name);
    const keys = [key, key.replace(/s$/, ""), key.replace(/es$/, ""), key.replace(/ies$/, "y")];
    return keys.map((form) => speciesByName.get(form) ?? speciesByAlias.get(form)).find(Boolean) ?? [];
  }

  return memoize((name: string) => {
    const matches = findByName(name);
    const [, outerName, innerName] = /^(.+)\((.+)\)$/.exec(name) ?? [];
    if (matches.length > 0 || !outerName || !innerName) return matches;
    // Both parts of "Ball Python (Python regius)" must name the species.
    const innerMatches = findByName(innerName);
    return findByName(outerName).filter((species) => innerMatches.includes(species));
  });
}
