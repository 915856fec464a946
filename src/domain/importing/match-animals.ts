import type { Animal } from "../records";
import type { ParsedRow, SheetAnimal } from "./parse-animals";
import { createSpeciesKey, type FindSpecies } from "./species-names";

/** `match` is the animal in the collection that the row stands for. */
export type MatchedRow = ParsedRow & { match: Animal | null };

type Identity = Pick<Animal, "name" | "speciesId" | "speciesName" | "hatchDate" | "externalId">;

/** A row matches an animal with the same key. Null excludes the row or the animal from the rule. */
type MatchRule = {
  getRowKey: (animal: SheetAnimal) => string | null;
  getAnimalKey: (animal: Animal) => string | null;
};

function listMatchRules(findSpecies: FindSpecies): MatchRule[] {
  function getNameKey({ name, speciesId, speciesName }: Identity): string {
    // An animal that was saved before the guides were downloaded has only the name of its species.
    const [species, otherSpecies] = !speciesId && speciesName ? findSpecies(speciesName) : [];
    const speciesKey =
      speciesId ?? (species && !otherSpecies ? species.id : createSpeciesKey(speciesName ?? ""));
    return `${name.toLowerCase()}\n${speciesKey}`;
  }
  const getDatedKey = (animal: Identity): string => `${getNameKey(animal)}\n${animal.hatchDate}`;
  const getIdKey = (animal: Identity): string | null => animal.externalId?.toLowerCase() ?? null;
  const getNamedIdKey = (animal: Identity): string | null =>
    animal.externalId && `${getIdKey(animal)}\n${animal.name.toLowerCase()}`;
  const getKeyWithoutId = (animal: Identity): string | null =>
    animal.externalId ? null : getDatedKey(animal);

  return [
    { getRowKey: (animal) => animal.recordId, getAnimalKey: (animal) => animal.id },
    // The name tells apart the rows of a sheet that repeats an ID.
    { getRowKey: getNamedIdKey, getAnimalKey: getNamedIdKey },
    { getRowKey: getIdKey, getAnimalKey: getIdKey },
    // Two different IDs are two animals, so one side must have none.
    { getRowKey: getDatedKey, getAnimalKey: getKeyWithoutId },
    { getRowKey: getKeyWithoutId, getAnimalKey: getDatedKey },
    // The sheet has gained a hatch date since an earlier import, or an unreadable one was corrected.
    {
      getRowKey: getNameKey,
      getAnimalKey: (animal) => (animal.hatchDate || animal.externalId ? null : getNameKey(animal)),
    },
  ];
}

/** Pairs each row with at most one animal and the reverse, so that two identical rows are two animals. */
export function matchAnimals(
  rows: readonly ParsedRow[],
  animals: readonly Animal[],
  findSpecies: FindSpecies,
): MatchedRow[] {
  const matchedRows: MatchedRow[] = rows.map((row) => ({ ...row, match: null }));
  const unmatchedAnimals = new Set(animals);

  for (const { getRowKey, getAnimalKey } of listMatchRules(findSpecies)) {
    const animalsByKey = new Map<string | null, Animal[]>();
    for (const animal of unmatchedAnimals) {
      const key = getAnimalKey(animal);
      if (key === null) continue;
      if (!animalsByKey.has(key)) animalsByKey.set(key, []);
      animalsByKey.get(key)?.push(animal);
    }
    if (animalsByKey.size === 0) continue;
    for (const row of matchedRows) {
      if (!row.animal || row.match) continue;
      row.match = animalsByKey.get(getRowKey(row.animal))?.pop() ?? null;
      if (row.match) unmatchedAnimals.delete(row.match);
    }
  }
  return matchedRows;
}

export function isNewRow(row: MatchedRow): row is MatchedRow & { animal: SheetAnimal } {
  return row.animal !== null && row.match === null;
}
