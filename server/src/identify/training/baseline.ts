import { averagePlanes } from "../network/attention.ts";
import { computeAnimalProbability, type ExtractFeatures } from "../network/features.ts";
import { createView } from "../network/image.ts";
import { computeSoftmax } from "../vectors.ts";

const CENTER_CROP_FRACTION = 300 / 332;

/** One central square crop, with global average pooling of two layers. */
export const extractBaselineFeatures: ExtractFeatures = async (runNetwork, image) => {
  const side = Math.round(Math.min(image.width, image.height) * CENTER_CROP_FRACTION);
  const left = Math.floor((image.width - side) / 2);
  const top = Math.floor((image.height - side) / 2);
  const output = await runNetwork(await createView(image, { left, top, width: side, height: side }));
  const logits = averagePlanes(output.classScores);
  return {
    layers: [averagePlanes(output.block21), averagePlanes(output.head)],
    classProbabilities: computeSoftmax(logits),
    animalProbability: computeAnimalProbability(logits),
  };
};
