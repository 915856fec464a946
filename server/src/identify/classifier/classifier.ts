import { meanBy } from "es-toolkit";
import type { PhotoFeatures } from "../network/features.ts";
import {
  computeDotProduct,
  computeSoftmax,
  concatenateVectors,
  scaleToUnitLength,
  type Vector,
} from "../vectors.ts";
import type { ReferenceSpecies } from "./reference-species.ts";

export const MAX_SUGGESTION_COUNT = 3;
/** Below this, the photo is taken to show no reptile or amphibian. */
const MIN_ANIMAL_PROBABILITY = 0.1;
/** Bounds the penalty for a species whose ImageNet classes are improbable. */
const CLASS_PROBABILITY_FLOOR = 0.001;

export interface LayerNormalization {
  mean: Vector;
  weight: number;
}

/** One species' linear model. Its coefficients are `scale` × `quantizedWeights`. */
export interface SpeciesModel {
  species: ReferenceSpecies;
  quantizedWeights: Int8Array;
  scale: number;
  bias: number;
}

/** Confidences are a softmax over the suggestions' scores and one score for all other species. */
export interface Calibration {
  temperature: number;
  otherSpeciesScore: number;
}

export interface Classifier {
  layers: LayerNormalization[];
  speciesModels: SpeciesModel[];
  imagenetWeight: number;
  calibration: Calibration;
}

export interface Candidate {
  species: ReferenceSpecies;
  confidence: number;
}

/** Centers and normalizes each layer, then joins the layers into one unit vector. */
export function normalizeFeatures(layers: LayerNormalization[], features: PhotoFeatures): Vector {
  const normalizedLayers = layers.map(({ mean, weight }, layerIndex) => {
    const centered = features.layers[layerIndex]!.map((value, index) => value - mean[index]!);
    return scaleToUnitLength(centered).map((value) => value * weight);
  });
  return scaleToUnitLength(concatenateVectors(normalizedLayers));
}

/** Returns the best-scoring species first, or none when the photo shows no reptile or amphibian. */
export function rankSpecies(
  classifier: Classifier,
  features: PhotoFeatures,
): { species: ReferenceSpecies; score: number }[] {
  if (features.animalProbability < MIN_ANIMAL_PROBABILITY) return [];
  const input = normalizeFeatures(classifier.layers, features);
  return classifier.speciesModels
    .map(({ species, quantizedWeights, scale, bias }) => {
      const classProbability = meanBy(
        species.imagenetClasses,
        (index) => features.classProbabilities[index]!,
      );
      const imagenetScore = classifier.imagenetWeight * Math.log(classProbability + CLASS_PROBABILITY_FLOOR);
      return { species, score: scale * computeDotProduct(input, quantizedWeights) + imagenetScore + bias };
    })
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns a probability for each of `scores`, followed by the probability that none of them is right. */
export function computeConfidences(
  scores: number[],
  { temperature, otherSpeciesScore }: Calibration,
): Vector {
  return computeSoftmax(Float32Array.of(...scores, otherSpeciesScore), temperature);
}

export function classifyFeatures(classifier: Classifier, features: PhotoFeatures): Candidate[] {
  const ranking = rankSpecies(classifier, features);
  const confidences = computeConfidences(
    ranking.map(({ score }) => score),
    classifier.calibration,
  );
  return ranking.map(({ species }, index) => ({ species, confidence: confidences[index]! }));
}
