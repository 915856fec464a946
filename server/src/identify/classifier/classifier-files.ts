import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import type { Classifier } from "./classifier.ts";
import { readReferenceSpecies } from "./reference-species.ts";

const METADATA_FILE = "classifier.json";
/** The int8 weights of each species in turn, in the order of the metadata's `speciesModels`. */
const WEIGHTS_FILE = "classifier.bin";
const MEAN_DECIMAL_COUNT = 4;

const metadataSchema = z.object({
  calibration: z.object({ temperature: z.number().positive(), otherSpeciesScore: z.number() }),
  imagenetWeight: z.number(),
  speciesModels: z.array(z.object({ scientificName: z.string(), scale: z.number(), bias: z.number() })),
  layers: z.array(z.object({ weight: z.number(), mean: z.array(z.number()) })),
});

export async function writeClassifier(outputDirectory: string, classifier: Classifier): Promise<void> {
  const metadata: z.infer<typeof metadataSchema> = {
    calibration: classifier.calibration,
    imagenetWeight: classifier.imagenetWeight,
    speciesModels: classifier.speciesModels.map(({ species, scale, bias }) => ({
      scientificName: species.scientificName,
      scale,
      bias,
    })),
    layers: classifier.layers.map(({ weight, mean }) => ({
      weight,
      mean: Array.from(mean, (value) => Number(value.toFixed(MEAN_DECIMAL_COUNT))),
    })),
  };
  await writeFile(path.join(outputDirectory, METADATA_FILE), `${JSON.stringify(metadata)}\n`);
  await writeFile(
    path.join(outputDirectory, WEIGHTS_FILE),
    classifier.speciesModels.map(({ quantizedWeights }) => quantizedWeights),
  );
}

export async function readClassifier(directory: string): Promise<Classifier> {
  const metadata = metadataSchema.parse(
    JSON.parse(await readFile(path.join(directory, METADATA_FILE), "utf8")),
  );
  const weights = new Int8Array(await readFile(path.join(directory, WEIGHTS_FILE)));
  const featureCount = weights.length / metadata.speciesModels.length;
  const findSpecies = await readReferenceSpecies();
  return {
    ...metadata,
    layers: metadata.layers.map(({ weight, mean }) => ({ weight, mean: Float32Array.from(mean) })),
    speciesModels: metadata.speciesModels.map(({ scientificName, scale, bias }, index) => ({
      species: findSpecies(scientificName),
      quantizedWeights: weights.subarray(index * featureCount, (index + 1) * featureCount),
      scale,
      bias,
    })),
  };
}
