import type { ReferenceSpecies } from "../classifier/reference-species.ts";

export function buildReferenceSpecies(
  scientificName: string,
  overrides: Partial<ReferenceSpecies> = {},
): ReferenceSpecies {
  return {
    scientificName,
    commonName: `Common ${scientificName}`,
    group: "snakes",
    keepingRank: null,
    isVenomous: false,
    imagenetClasses: [62],
    ...overrides,
  };
}
