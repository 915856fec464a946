import { kebabCase } from "es-toolkit";
import type { Database } from "../database/connection.ts";
import { findGuide } from "../species/repository.ts";
import type { Candidate } from "./classifier/classifier.ts";
import { getConfidenceLabel } from "./classifier/confidence-label.ts";
import type { Suggestion } from "./schemas.ts";

/** Looks the guide up for each request, so that a new guide is linked without retraining. */
export async function createSuggestion(
  database: Database,
  { species, confidence }: Candidate,
): Promise<Suggestion> {
  const guide = (await findGuide(database, kebabCase(species.scientificName)))?.guide;
  return {
    speciesName: guide?.commonName ?? species.commonName,
    speciesId: guide?.id ?? null,
    scientificName: species.scientificName,
    group: species.group,
    confidence,
    confidenceLabel: getConfidenceLabel(confidence),
    isVenomous: species.isVenomous,
  };
}
