import { extractFeatures, type ExtractFeatures } from "../network/features.ts";
import { extractBaselineFeatures } from "./baseline.ts";

export interface Method {
  name: string;
  extractFeatures: ExtractFeatures;
  layerWeights: number[];
  ridgeAlpha: number;
  /** A photo's weight is its species' photo count to the power of minus this. */
  balanceExponent: number;
  /** How much a photo counts for every species of its genus. */
  genusWeight: number;
  /** Multiplies the log probability of the species' ImageNet classes. */
  imagenetWeight: number;
  /** Multiplies the log of the keeping rank, because commonly kept species are photographed most. */
  keepingRankWeight: number;
  /** Added to the scores of the 30 most kept species. */
  mostKeptBonus: number;
  /** Multiplies the log of a species' photo count, because species with many photos attract false matches. */
  photoCountWeight: number;
}

/** The method of the committed classifier. Change its values only on the evidence of the validation split. */
export const CURRENT_METHOD: Method = {
  name: "current",
  extractFeatures,
  layerWeights: [1, 1, 1],
  ridgeAlpha: 0.3,
  balanceExponent: 0.5,
  genusWeight: 0.3,
  imagenetWeight: 0.015,
  keepingRankWeight: 0.015,
  mostKeptBonus: 0.06,
  photoCountWeight: 0.02,
};

/** The single-view method that `identify:evaluate` reports for comparison. */
export const BASELINE_METHOD: Method = {
  name: "baseline",
  extractFeatures: extractBaselineFeatures,
  layerWeights: [0.7, 1],
  ridgeAlpha: 1,
  balanceExponent: 1,
  genusWeight: 0,
  imagenetWeight: 0.02,
  keepingRankWeight: 0.02,
  mostKeptBonus: 0,
  photoCountWeight: 0,
};
