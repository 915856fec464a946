import { round } from "es-toolkit/math/round";

import type { Instant } from "../records";
import { convertFromGrams, type WeightUnit } from "../units";

export type WeightPoint = { at: Instant; grams: number };

/** Exclusive. */
export const MAX_WEIGHT_GRAMS = 100_000;

/** A change by this factor or more is more likely a typing error than growth. */
const UNUSUAL_WEIGHT_RATIO = 2;

/** Converts `grams` for display, with enough decimals that a small weight never reads as 0. */
export function getDisplayWeight(grams: number, unit: WeightUnit): number {
  const weight = convertFromGrams(grams, unit);
  return weight < 1 ? Number(weight.toPrecision(2)) : round(weight, unit === "g" ? 2 : 1);
}

export function isUnusualWeightChange(previousGrams: number | null, grams: number): boolean {
  if (previousGrams === null) return false;
  return Math.max(grams / previousGrams, previousGrams / grams) >= UNUSUAL_WEIGHT_RATIO;
}

/** Returns the signed change as a whole percentage of `previousGrams`. */
export function getWeightChangePercent(previousGrams: number, grams: number): number {
  return Math.round((grams / previousGrams - 1) * 100);
}
