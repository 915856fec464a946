import { minBy, partition, range, sumBy, uniq } from "es-toolkit";
import {
  computeConfidences,
  rankSpecies,
  type Calibration,
  type Classifier,
} from "../classifier/classifier.ts";
import { fitClassifier } from "./fit-classifier.ts";
import type { Method } from "./methods.ts";
import type { Sample } from "./samples.ts";
import { isTestFold } from "./splits.ts";

const CALIBRATION_GRID: Calibration[] = range(20, 151, 5).flatMap((temperatureThousandths) =>
  range(-30, 51).map((scoreHundredths) => ({
    temperature: temperatureThousandths / 1000,
    otherSpeciesScore: scoreHundredths / 100,
  })),
);

/** A sample with a classifier that was fitted without any photo of the sample's photographer. */
export interface HeldOutSample extends Sample {
  classifier: Classifier;
}

async function holdOut(
  samples: Sample[],
  isHeldOut: (foldIndex: number) => boolean,
  method: Method,
): Promise<HeldOutSample[]> {
  const [heldOutSamples, trainingSamples] = partition(samples, ({ foldIndex }) => isHeldOut(foldIndex));
  const classifier = await fitClassifier(trainingSamples, method);
  return heldOutSamples.map((sample) => ({ ...sample, classifier }));
}

async function holdOutEachFold(
  samples: Sample[],
  heldOutSamples: Sample[],
  method: Method,
): Promise<HeldOutSample[]> {
  const results: HeldOutSample[] = [];
  for (const heldOutFold of uniq(heldOutSamples.map(({ foldIndex }) => foldIndex))) {
    results.push(...(await holdOut(samples, (foldIndex) => foldIndex === heldOutFold, method)));
  }
  return results;
}

/** Cross-validates over the validation folds. It uses no test photo. */
export function holdOutValidationFolds(samples: Sample[], method: Method): Promise<HeldOutSample[]> {
  const validationSamples = samples.filter(({ foldIndex }) => !isTestFold(foldIndex));
  return holdOutEachFold(validationSamples, validationSamples, method);
}

/** Holds out each test fold in turn, so that training has nearly the photos of the committed classifier. */
export function holdOutTestFolds(samples: Sample[], method: Method): Promise<HeldOutSample[]> {
  const testSamples = samples.filter(({ foldIndex }) => isTestFold(foldIndex));
  return holdOutEachFold(samples, testSamples, method);
}

/** Holds out all test folds at once. */
export function holdOutTestSplit(samples: Sample[], method: Method): Promise<HeldOutSample[]> {
  return holdOut(samples, isTestFold, method);
}

/** False when the sample's species has no photo by another photographer. */
export function isSpeciesKnown({ classifier, species }: HeldOutSample): boolean {
  return classifier.speciesModels.some((model) => model.species === species);
}

/** Minimizes the log loss of `samples`. It includes unknown species, because keepers photograph those too. */
export function fitCalibration(samples: HeldOutSample[]): Calibration {
  const rankings = samples.map((sample) => {
    const ranking = rankSpecies(sample.classifier, sample.features);
    // An index of -1 selects the last confidence, which is that of all other species.
    const correctIndex = ranking.findIndex(({ species }) => species === sample.species);
    return { scores: ranking.map(({ score }) => score), correctIndex };
  });
  return minBy(CALIBRATION_GRID, (calibration) =>
    sumBy(
      rankings,
      ({ scores, correctIndex }) => -Math.log(computeConfidences(scores, calibration).at(correctIndex)!),
    ),
  )!;
}
