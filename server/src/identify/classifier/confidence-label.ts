export const CONFIDENCE_LABELS = ["likely", "possible", "long_shot"] as const;
export type ConfidenceLabel = (typeof CONFIDENCE_LABELS)[number];

/** Chosen on the validation split, so that "likely" is right at least 80% of the time. */
const MIN_LIKELY_CONFIDENCE = 0.8;
const MIN_POSSIBLE_CONFIDENCE = 0.2;

export function getConfidenceLabel(confidence: number): ConfidenceLabel {
  if (confidence >= MIN_LIKELY_CONFIDENCE) return "likely";
  return confidence >= MIN_POSSIBLE_CONFIDENCE ? "possible" : "long_shot";
}
