import type { EnclosureType, SpeciesSummary } from "@/api/generated-types";

export type EnclosureSize = { lengthCm: number; widthCm: number; heightCm: number };
type FinderEnclosure = EnclosureSize & { type: EnclosureType };
export type FitOrder = "mostRoom" | "closestFit";

/** `volumeRatio` is the enclosure's volume divided by the species' minimum volume. */
export type SpeciesFit = { species: SpeciesSummary; volumeRatio: number };
export type FinderResult = { matches: SpeciesFit[]; nearMisses: SpeciesFit[] };

const MIN_PALUDARIUM_HUMIDITY_PERCENT = 60;
/** A near miss has at least this fraction of the minimum in every dimension. */
const NEAR_MISS_FRACTION = 0.85;

/** Compares whole hundredths of a centimeter, so that 36 in meets a minimum of 91.44 cm. */
function isAtLeast(actualCm: number, minimumCm: number): boolean {
  return Math.round(actualCm * 100) >= Math.round(minimumCm * 100);
}

export function meetsMinimumSize(size: EnclosureSize, species: SpeciesSummary, minimumFraction = 1): boolean {
  return (
    isAtLeast(size.lengthCm, species.minEnclosureL * minimumFraction) &&
    isAtLeast(size.widthCm, species.minEnclosureW * minimumFraction) &&
    isAtLeast(size.heightCm, species.minEnclosureH * minimumFraction)
  );
}

export function isTypeCompatible(type: EnclosureType, species: SpeciesSummary): boolean {
  if (type === species.enclosureType) return true;
  if (type === "aquaterrarium") return species.enclosureType === "paludarium";
  return (
    type === "paludarium" &&
    species.enclosureType === "terrarium" &&
    species.humidityMin >= MIN_PALUDARIUM_HUMIDITY_PERCENT
  );
}

export function getMinimumSize(
  species: SpeciesSummary,
): [lengthCm: number, widthCm: number, heightCm: number] {
  return [species.minEnclosureL, species.minEnclosureW, species.minEnclosureH];
}

/** Returns the species that fit `enclosure` in `order`, and apart from them those that almost fit. */
export function findFittingSpecies(
  summaries: readonly SpeciesSummary[],
  enclosure: FinderEnclosure,
  order: FitOrder,
): FinderResult {
  const volume = enclosure.lengthCm * enclosure.widthCm * enclosure.heightCm;
  const direction = order === "mostRoom" ? -1 : 1;
  const result: FinderResult = { matches: [], nearMisses: [] };

  for (const species of summaries) {
    if (
      !isTypeCompatible(enclosure.type, species) ||
      !meetsMinimumSize(enclosure, species, NEAR_MISS_FRACTION)
    )
      continue;
    const volumeRatio = volume / (species.minEnclosureL * species.minEnclosureW * species.minEnclosureH);
    (meetsMinimumSize(enclosure, species) ? result.matches : result.nearMisses).push({
      species,
      volumeRatio,
    });
  }

  result.matches.sort(
    (first, second) =>
      direction * (first.volumeRatio - second.volumeRatio) || compareKeepingRank(first, second),
  );
  result.nearMisses.sort(compareKeepingRank);
  return result;
}

function compareKeepingRank(first: SpeciesFit, second: SpeciesFit): number {
  return first.species.keepingRank - second.species.keepingRank;
}
