import { readFile } from "node:fs/promises";
import path from "node:path";
import { load } from "js-yaml";
import { z } from "zod";
import { OperatorError } from "../../operator-error.ts";
import { speciesGroupSchema } from "../../species/schemas.ts";
import { MODEL_DIRECTORY } from "../network/weights.ts";

const MOST_KEPT_COUNT = 30;

const referenceSpeciesSchema = z.strictObject({
  scientificName: z.string(),
  commonName: z.string(),
  group: speciesGroupSchema,
  keepingRank: z.int().positive().nullable(),
  isVenomous: z.boolean(),
  imagenetClasses: z.array(z.int().min(0).max(999)).nonempty(),
});

/** A species that the classifier can suggest, with or without a guide. */
export type ReferenceSpecies = z.infer<typeof referenceSpeciesSchema>;

export function isMostKept({ keepingRank }: ReferenceSpecies): boolean {
  return keepingRank !== null && keepingRank <= MOST_KEPT_COUNT;
}

export type FindReferenceSpecies = (scientificName: string) => ReferenceSpecies;

/** Reads species.yaml and returns a lookup that throws for a name that the file does not list. */
export async function readReferenceSpecies(): Promise<FindReferenceSpecies> {
  const text = await readFile(path.join(MODEL_DIRECTORY, "species.yaml"), "utf8");
  const speciesList = z.array(referenceSpeciesSchema).parse(load(text));
  const speciesByName = new Map(speciesList.map((species) => [species.scientificName, species]));
  return (scientificName) => {
    const species = speciesByName.get(scientificName);
    if (!species) throw new OperatorError(`identify-model/species.yaml does not list ${scientificName}.`);
    return species;
  };
}
