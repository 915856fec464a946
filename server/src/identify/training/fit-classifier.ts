import { countBy, sortBy, uniq } from "es-toolkit";
import { normalizeFeatures, type Classifier, type SpeciesModel } from "../classifier/classifier.ts";
import { isMostKept, type ReferenceSpecies } from "../classifier/reference-species.ts";
import { averageVectors, type Vector } from "../vectors.ts";
import type { Method } from "./methods.ts";
import { fitRidge } from "./ridge.ts";
import type { Sample } from "./samples.ts";

const RARELY_KEPT_RANK = 1500;
/** Flattens the differences among the first ranks. */
const RANK_OFFSET = 10;
const INT8_MAX = 127;

function getGenus({ scientificName }: ReferenceSpecies): string {
  return scientificName.slice(0, scientificName.indexOf(" "));
}

function quantizeWeights(weights: Vector): Pick<SpeciesModel, "quantizedWeights" | "scale"> {
  const scale = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0) / INT8_MAX;
  return { scale, quantizedWeights: new Int8Array(weights.map((weight) => Math.round(weight / scale))) };
}

/** Returns each species' regression target: 1 for its own photos, plus a fraction for those of its genus. */
function createTargets(speciesList: ReferenceSpecies[], samples: Sample[], genusWeight: number): Vector[] {
  const genusSizes = countBy(speciesList, getGenus);
  return speciesList.map((species) => {
    const genus = getGenus(species);
    const genusTarget = genusWeight / Math.sqrt(genusSizes[genus]!);
    return Float32Array.from(
      samples,
      (sample) => Number(sample.species === species) + (getGenus(sample.species) === genus ? genusTarget : 0),
    );
  });
}

function computeBias(species: ReferenceSpecies, photoCount: number, method: Method): number {
  const rankPenalty =
    method.keepingRankWeight * Math.log((species.keepingRank ?? RARELY_KEPT_RANK) + RANK_OFFSET);
  const photoCountPenalty = method.photoCountWeight * Math.log(photoCount);
  return (isMostKept(species) ? method.mostKeptBonus : 0) - rankPenalty - photoCountPenalty;
}

/** Fits a model for each species in `samples`. The result is uncalibrated; see `fitCalibration`. */
export async function fitClassifier(samples: Sample[], method: Method): Promise<Classifier> {
  const speciesList = sortBy(uniq(samples.map(({ species }) => species)), ["scientificName"]);
  const photoCounts = countBy(samples, ({ species }) => species.scientificName);
  const layers = method.layerWeights.map((weight, layerIndex) => ({
    weight,
    mean: averageVectors(samples.map(({ features }) => features.layers[layerIndex]!)),
  }));
  const coefficients = await fitRidge(
    samples.map(({ features }) => normalizeFeatures(layers, features)),
    samples.map(
      ({ species }) => method.ridgeAlpha * photoCounts[species.scientificName]! ** method.balanceExponent,
    ),
    createTargets(speciesList, samples, method.genusWeight),
  );
  const speciesModels = speciesList.map((species, index) => ({
    species,
    ...quantizeWeights(coefficients[index]!),
    bias: computeBias(species, photoCounts[species.scientificName]!, method),
  }));
  return {
    layers,
    speciesModels,
    imagenetWeight: method.imagenetWeight,
    calibration: { temperature: 1, otherSpeciesScore: 0 },
  };
}
