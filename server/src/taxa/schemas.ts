import { z } from "zod";

export const TAXON_RANKS = ["class", "order", "family"] as const;

export const taxonSchema = z
  .object({
    id: z.string().meta({ description: "The name in lower case.", example: "pythonidae" }),
    rank: z.enum(TAXON_RANKS).meta({ id: "TaxonRank" }),
    name: z.string(),
    commonName: z.string(),
    parentId: z.string().nullable(),
  })
  .meta({ id: "Taxon" });

export type Taxon = z.infer<typeof taxonSchema>;
