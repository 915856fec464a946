import type { Animal } from "../records";
import { filterByWords } from "../search-text";

/** Returns the animals whose name, species or morph together contain every word of `query`. */
export function filterAnimals<Item extends Animal>(animals: readonly Item[], query: string): Item[] {
  // speciesId is the slug of the scientific name.
  return filterByWords(animals, query, ({ name, speciesName, speciesId, morph }) => [
    name,
    speciesName,
    speciesId,
    morph,
  ]);
}
