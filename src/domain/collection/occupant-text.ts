import { i18n } from "@/i18n";

import type { Animal } from "../records";

const MAX_NAMED_ANIMAL_COUNT = 2;

/** Returns "Empty", the names of one or two animals, or the count of more. */
export function formatOccupants(animals: readonly Animal[]): string {
  if (animals.length === 0) return i18n.t("collection.emptyEnclosure");
  if (animals.length > MAX_NAMED_ANIMAL_COUNT)
    return i18n.t("collection.animalCount", { count: animals.length });
  return animals.map((animal) => animal.name).join(", ");
}
