import { sortBy } from "es-toolkit/array/sortBy";

import type { Animal, Sex } from "../records";

export type ParentSex = Exclude<Sex, "unknown">;

function getSpeciesKey({ speciesId, speciesName }: Animal): string | undefined {
  return speciesId ?? speciesName?.toLowerCase();
}

/**
 * Returns the active animals that can be the parent of `sex`: those of `partner`'s species first,
 * and within each part the sexed before the unsexed. Ties keep the order of `animals`.
 */
export function listParentCandidates(
  animals: readonly Animal[],
  sex: ParentSex,
  partner: Animal | undefined,
): Animal[] {
  const candidates = animals.filter(
    (animal) =>
      animal.status === "active" && animal.id !== partner?.id && [sex, "unknown"].includes(animal.sex),
  );
  return sortBy(candidates, [
    (animal) => (partner && getSpeciesKey(animal) === getSpeciesKey(partner) ? 0 : 1),
    (animal) => (animal.sex === sex ? 0 : 1),
  ]);
}
