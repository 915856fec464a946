import { z } from "zod";
import { speciesGroupSchema } from "../species/schemas.ts";
import { MAX_SUGGESTION_COUNT } from "./classifier/classifier.ts";
import { CONFIDENCE_LABELS } from "./classifier/confidence-label.ts";

export const identifyRequestSchema = z.object({
  photo: z
    .string()
    .meta({ format: "binary", description: "JPEG, PNG or WebP; at most 10 MB and 50 megapixels." }),
});

const suggestionSchema = z
  .object({
    speciesName: z.string().meta({ description: "The common name, or the scientific name without one." }),
    speciesId: z.string().nullable().meta({ description: "Null when the species has no guide." }),
    scientificName: z.string(),
    group: speciesGroupSchema,
    confidence: z.number().min(0).max(1),
    confidenceLabel: z.enum(CONFIDENCE_LABELS).meta({ id: "ConfidenceLabel" }),
    isVenomous: z.boolean().meta({
      description:
        "Whether the suggested species has venom, however mild. False never means that the animal is safe.",
    }),
  })
  .meta({ id: "Suggestion" });

export const suggestionsSchema = z.array(suggestionSchema).max(MAX_SUGGESTION_COUNT);

export type Suggestion = z.infer<typeof suggestionSchema>;
