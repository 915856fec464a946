import { describe, expect, it } from "vitest";
import { createTemporaryDirectory } from "../../../test/content-fixtures.ts";
import { readClassifier, writeClassifier } from "../classifier/classifier-files.ts";
import { classifyFeatures } from "../classifier/classifier.ts";
import { readReferenceSpecies, type ReferenceSpecies } from "../classifier/reference-species.ts";
import { MODEL_DIRECTORY } from "../network/weights.ts";
import { holdOutTestFolds, holdOutValidationFolds, isSpeciesKnown } from "../training/cross-validation.ts";
import { fitClassifier } from "../training/fit-classifier.ts";
import { CURRENT_METHOD } from "../training/methods.ts";
import { computeMetrics } from "../training/metrics.ts";
import { fitRidge } from "../training/ridge.ts";
import { getPhotographerKey } from "../training/splits.ts";
import { buildReferenceSpecies } from "./fixtures.ts";

const METHOD = { ...CURRENT_METHOD, layerWeights: [1] };
const TEST_FOLD = 0;
const VALIDATION_FOLD = 10;

const python = buildReferenceSpecies("Python regius");
const boa = buildReferenceSpecies("Boa constrictor");
const viper = buildReferenceSpecies("Vipera berus");
const cobra = buildReferenceSpecies("Naja atra");

function buildFeatures(values: number[], animalProbability = 1) {
  return {
    layers: [Float32Array.from(values)],
    classProbabilities: new Float32Array(1000),
    animalProbability,
  };
}

/** Returns one sample for each species, each along its own feature axis. */
function buildSamples(speciesList: ReferenceSpecies[], foldIndex = VALIDATION_FOLD) {
  return speciesList.map((species, index) => ({
    species,
    foldIndex,
    features: buildFeatures([0, 0, 0, 0].with(index, 1)),
  }));
}

describe("fitRidge", () => {
  it("matches the closed-form solution", async () => {
    // (XᵀX + I)⁻¹ Xᵀy = [[3, 1], [1, 3]]⁻¹ × [4, 5] = [7/8, 11/8]
    const inputs = [Float32Array.of(1, 0), Float32Array.of(0, 1), Float32Array.of(1, 1)];
    const [coefficients] = await fitRidge(inputs, [1, 1, 1], [Float32Array.of(1, 2, 3)]);
    expect([...coefficients!]).toEqual([expect.closeTo(7 / 8, 5), expect.closeTo(11 / 8, 5)]);
  });
});

describe("classifyFeatures", async () => {
  const classifier = await fitClassifier(buildSamples([python, boa, viper, cobra]), METHOD);

  it("returns the three most similar species in order", () => {
    const candidates = classifyFeatures(classifier, buildFeatures([0, 0.5, 1, 0.2]));
    expect(candidates.map(({ species }) => species)).toEqual([viper, boa, cobra]);
  });

  it("returns nothing for a photo without a reptile or amphibian", () => {
    expect(classifyFeatures(classifier, buildFeatures([1, 0, 0, 0], 0.05))).toEqual([]);
  });

  it("leaves confidence for other species when no score is high", () => {
    const calibrated = { ...classifier, calibration: { temperature: 0.1, otherSpeciesScore: 0.5 } };
    const [candidate] = classifyFeatures(calibrated, buildFeatures([1, 1, 0.9, 0]));
    expect(candidate?.confidence).toBeLessThan(0.2);
  });

  it("prefers the more commonly kept of two equally similar species", async () => {
    const keptPython = { ...python, keepingRank: 2 };
    const rankedClassifier = await fitClassifier(buildSamples([boa, keptPython, viper]), METHOD);
    expect(classifyFeatures(rankedClassifier, buildFeatures([1, 1, 0, 0]))[0]?.species).toBe(keptPython);
  });
});

describe("classifier files", () => {
  it("restore a classifier that gives the same suggestions", async () => {
    const findSpecies = await readReferenceSpecies();
    const speciesList = [python, boa, viper, cobra].map(({ scientificName }) => findSpecies(scientificName));
    const classifier = await fitClassifier(buildSamples(speciesList), METHOD);
    const directory = createTemporaryDirectory();
    await writeClassifier(directory, classifier);
    const features = buildFeatures([0.3, 1, 0, 0.1]);
    expect(classifyFeatures(await readClassifier(directory), features)).toEqual(
      classifyFeatures(classifier, features),
    );
  });

  it("flag every committed viper, elapid and other dangerous genus as venomous", async () => {
    const dangerousGenus =
      /^(Agkistrodon|Bitis|Bothriechis|Bungarus|Calliophis|Calloselasma|Cerastes|Crotalus|Daboia|Dendroaspis|Dispholidus|Echis|Heloderma|Laticauda|Micrurus|Naja|Notechis|Ophiophagus|Oxyuranus|Pseudonaja|Rhabdophis|Trimeresurus|Tropidolaemus|Vipera) /;
    const { speciesModels } = await readClassifier(MODEL_DIRECTORY);
    const dangerousModels = speciesModels.filter(({ species }) =>
      dangerousGenus.test(species.scientificName),
    );
    expect(new Set(dangerousModels.map(({ species }) => species.isVenomous))).toEqual(new Set([true]));
  });
});

describe("evaluation", () => {
  const samples = [
    ...buildSamples([python, boa, viper], TEST_FOLD),
    ...buildSamples([python, boa], VALIDATION_FOLD),
    ...buildSamples([python, boa], VALIDATION_FOLD + 1),
  ];

  it("keeps test photos out of validation", async () => {
    const speciesCounts = (await holdOutValidationFolds(samples, METHOD)).map(
      ({ classifier }) => classifier.speciesModels.length,
    );
    expect(speciesCounts).toEqual([2, 2, 2, 2]);
  });

  it("does not know a species that only the held-out photographer shows", async () => {
    expect((await holdOutTestFolds(samples, METHOD)).map(isSpeciesKnown)).toEqual([true, true, false]);
  });

  it("counts a photo without a match as wrong", async () => {
    const rejectedSample = {
      species: python,
      foldIndex: TEST_FOLD,
      features: buildFeatures([1, 0, 0, 0], 0),
    };
    const metrics = computeMetrics(await holdOutTestFolds([...samples, rejectedSample], METHOD), {
      temperature: 0.05,
      otherSpeciesScore: 0,
    });
    expect(metrics["Top-1"]).toBe("66.7% (2/3)");
  });

  it.each([
    ["Brian Gratwicke from DC, USA", "brian.gratwicke"],
    ["2006 Maciej Bonk", "2010 Maciej Bonk"],
    ["User:Rstanton13", "Rstanton13"],
    ["Rushenb", "Rushen"],
  ])("treats %s and %s as one photographer", (author, otherAuthor) => {
    expect(getPhotographerKey(author)).toBe(getPhotographerKey(otherAuthor));
  });
});
