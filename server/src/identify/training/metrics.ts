import { meanBy, uniq } from "es-toolkit";
import { classifyFeatures, type Calibration, type Candidate } from "../classifier/classifier.ts";
import {
  CONFIDENCE_LABELS,
  getConfidenceLabel,
  type ConfidenceLabel,
} from "../classifier/confidence-label.ts";
import { isMostKept } from "../classifier/reference-species.ts";
import { isSpeciesKnown, type HeldOutSample } from "./cross-validation.ts";

type Outcome = HeldOutSample & { candidates: Candidate[] };

function formatPercentage<Item>(items: Item[], predicate: (item: Item) => boolean): string {
  if (items.length === 0) return "no photos";
  const matchCount = items.filter(predicate).length;
  return `${((100 * matchCount) / items.length).toFixed(1)}% (${matchCount}/${items.length})`;
}

function isFirstCorrect({ candidates, species }: Outcome): boolean {
  return candidates[0]?.species === species;
}

function isAnyCorrect({ candidates, species }: Outcome): boolean {
  return candidates.some((candidate) => candidate.species === species);
}

function measureLabelPrecision(outcomes: Outcome[], label: ConfidenceLabel): string {
  const matches = outcomes.flatMap(({ candidates, species }) =>
    candidates
      .filter(({ confidence }) => getConfidenceLabel(confidence) === label)
      .map((candidate) => candidate.species === species),
  );
  return formatPercentage(matches, Boolean);
}

/** Returns the report's rows. A photo that is answered with no match counts as wrong. */
export function computeMetrics(
  samples: HeldOutSample[],
  calibration: Calibration,
): Record<string, string | number> {
  const outcomes = samples.map((sample) => ({
    ...sample,
    candidates: classifyFeatures({ ...sample.classifier, calibration }, sample.features),
  }));
  const known = outcomes.filter(isSpeciesKnown);
  const mostKept = known.filter(({ species }) => isMostKept(species));
  const rarelyKept = known.filter(({ species }) => species.keepingRank === null);
  const venomous = outcomes.filter(({ species }) => species.isVenomous);
  return {
    "Photos held out": outcomes.length,
    "Photos of known species": known.length,
    "Species in those photos": uniq(known.map(({ species }) => species)).length,
    "Species to choose from (mean)": Math.round(
      meanBy(samples, ({ classifier }) => classifier.speciesModels.length),
    ),
    "Top-1": formatPercentage(known, isFirstCorrect),
    "Top-3": formatPercentage(known, isAnyCorrect),
    "Top-1, 30 most kept": formatPercentage(mostKept, isFirstCorrect),
    "Top-3, 30 most kept": formatPercentage(mostKept, isAnyCorrect),
    "Top-3, rarely kept": formatPercentage(rarelyKept, isAnyCorrect),
    ...Object.fromEntries(
      CONFIDENCE_LABELS.map((label) => [
        `Precision of ${label}, all photos`,
        measureLabelPrecision(outcomes, label),
      ]),
    ),
    "Precision of likely, known species": measureLabelPrecision(known, "likely"),
    "First group right, all photos": formatPercentage(
      outcomes,
      ({ candidates, species }) => candidates[0]?.species.group === species.group,
    ),
    "No match, all photos": formatPercentage(outcomes, ({ candidates }) => candidates.length === 0),
    "Venom warning for venomous species": formatPercentage(venomous, ({ candidates }) =>
      candidates.some(({ species }) => species.isVenomous),
    ),
  };
}
