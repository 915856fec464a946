import { sumBy } from "es-toolkit";
import { averageVectors, computeDotProduct, computeSoftmax, type Vector } from "../vectors.ts";
import {
  ANIMAL_CLASSES,
  averagePlanes,
  computeAttention,
  findAnimalRegion,
  type AttentionMap,
} from "./attention.ts";
import { createView, type RgbImage } from "./image.ts";
import type { FeatureMap, RunNetwork } from "./network.ts";

export interface PhotoFeatures {
  /** One pooled vector for each feature layer. */
  layers: Vector[];
  /** The probabilities of the 1,000 ImageNet classes. */
  classProbabilities: Vector;
  /** The probability that the photo shows a reptile or amphibian. */
  animalProbability: number;
}

export type ExtractFeatures = (runNetwork: RunNetwork, image: RgbImage) => Promise<PhotoFeatures>;

const FEATURE_LAYERS = ["block21", "block25", "head"] as const;

export function computeAnimalProbability(logits: Vector): number {
  const probabilities = computeSoftmax(logits);
  return sumBy(ANIMAL_CLASSES, (classIndex) => probabilities[classIndex]!);
}

/** Returns each channel's root mean square under `attention`, which suppresses the background. */
function poolWithAttention({ planes }: FeatureMap, attention: AttentionMap): Vector {
  return Float32Array.from(planes, (plane) => {
    const squares = plane.map((value) => value ** 2);
    return Math.sqrt(computeDotProduct(squares, attention.weights));
  });
}

async function analyzeView(
  runNetwork: RunNetwork,
  view: RgbImage,
): Promise<{ attention: AttentionMap; logits: Vector; layers: Vector[] }> {
  const output = await runNetwork(view);
  const attention = computeAttention(output.classScores);
  const layers = FEATURE_LAYERS.map((name) => poolWithAttention(output[name], attention));
  return { attention, logits: averagePlanes(output.classScores), layers };
}

/** Averages the features of two views: the whole image, and a mirrored crop around the animal. */
export const extractFeatures: ExtractFeatures = async (runNetwork, image) => {
  const wholeRegion = { left: 0, top: 0, width: image.width, height: image.height };
  const whole = await analyzeView(runNetwork, await createView(image, wholeRegion));
  const animalRegion = findAnimalRegion(whole.attention, image);
  const crop = await analyzeView(runNetwork, await createView(image, animalRegion, { isMirrored: true }));
  return {
    layers: whole.layers.map((layer, index) => averageVectors([layer, crop.layers[index]!])),
    classProbabilities: computeSoftmax(averageVectors([whole.logits, crop.logits])),
    // The crop is chosen for looking like an animal, so it would bias this probability.
    animalProbability: computeAnimalProbability(whole.logits),
  };
};
