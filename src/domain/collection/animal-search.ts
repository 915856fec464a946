import type { Animal } from "../records";
import { normalizeSearchText } from "../search-text";

/** Returns the animals whose name, species or morph together contain every word of `query`. */
export function filterAnimals<Item extends Animal>(animals: readonly Item[], query: string): Item[] {
  const words = normalizeSearchText(query).split(" ");
  return animals.filter((animal) => {
    // speciesId is the slug of the scientific name.
    const text = normalizeSearchText(
      [animal.name, animal.speciesName, animal.speciesId, animal.morph].join(" "),
    );
    return words.every((word) => text.includes(word));
  });
}
