import { z } from "zod";

export const speciesIdSchema = z
  .string()
  .max(100)
  .regex(/^[a-z]+(-[a-z]+)+$/, "Expected the slug of a scientific name, such as python-regius");

export const speciesGroupSchema = z
  .enum([
    "geckos",
    "monitors",
    "agamas",
    "chameleons",
    "iguanas",
    "skinks",
    "snakes",
    "turtles_and_tortoises",
    "frogs",
    "poison_dart_frogs",
    "salamanders",
    "other",
  ])
  .meta({ id: "SpeciesGroup" });
export const habitatSchema = z
  .enum(["desert", "savanna", "rainforest", "temperate_forest", "mountain", "wetland"])
  .meta({ id: "Habitat" });
export const activityPeriodSchema = z
  .enum(["diurnal", "nocturnal", "crepuscular"])
  .meta({ id: "ActivityPeriod" });
export const lifestyleSchema = z
  .enum(["terrestrial", "arboreal", "semi_arboreal", "burrowing", "rock_dwelling", "semi_aquatic", "aquatic"])
  .meta({ id: "Lifestyle" });
export const enclosureTypeSchema = z
  .enum(["terrarium", "paludarium", "aquaterrarium"])
  .meta({ id: "EnclosureType" });
export const reproductiveModeSchema = z.enum(["eggs", "live"]).meta({ id: "ReproductiveMode" });
export const citesAppendixSchema = z.enum(["I", "II", "III", "II/I"]).meta({ id: "CitesAppendix" });
export const uvbZoneSchema = z.literal([1, 2, 3, 4]).meta({ description: "Ferguson zone." });
export const careTopicSchema = z
  .enum(["temperature", "humidity", "enclosure", "uvb", "diet", "breeding", "health"])
  .meta({ id: "CareTopic" });
const sourceTypeSchema = z.enum(["published", "derived", "estimate"]).meta({ id: "SourceType" });

/** Like `z.record`, but with each key as a named property, so that generated clients know that it exists. */
function createKeyedSchema<Key extends string, Value extends z.ZodType>(
  keySchema: { options: Key[] },
  valueSchema: Value,
): z.ZodObject<Record<Key, Value>> {
  return z.object(
    Object.fromEntries(keySchema.options.map((key) => [key, valueSchema])) as Record<Key, Value>,
  );
}

const celsiusSchema = z.number().meta({ description: "°C" });
const percentSchema = z.number().meta({ description: "% relative humidity" });
const centimetersSchema = z.number().meta({ description: "cm" });

const provenanceSchema = z
  .object({
    sourceType: sourceTypeSchema,
    sourceNumber: z.int().nullable().meta({ description: "The source that gives the figures or the rule." }),
    note: z.string().nullable().meta({ description: "For derived figures: the rule or related species." }),
  })
  .meta({ id: "Provenance" });

const linkSchema = z.object({ title: z.string(), url: z.url() });

const sourceSchema = linkSchema
  .extend({
    number: z.int().meta({ description: "Position in `sources`, from 1." }),
    supports: z.array(
      z
        .enum(["names", "range", "cites", "temperature", "humidity", "enclosure", "uvb"])
        .meta({ id: "SourceSubject" }),
    ),
  })
  .meta({ id: "Source" });

export const webUrlSchema = z.url({ protocol: /^https?$/ });

export const photoCreditSchema = z
  .object({
    author: z.string().min(1),
    license: z.string().min(1),
    licenseUrl: webUrlSchema,
    sourceUrl: webUrlSchema,
  })
  .meta({ id: "PhotoCredit", description: "Every photo is resized, and its thumbnail may be cropped." });

export const cropPositionSchema = z.enum(["top", "bottom", "left", "right"]).meta({
  id: "CropPosition",
  description: "The edge of the photo that a crop keeps, to show the animal's head. Without it, the center.",
});

export const speciesSummarySchema = z
  .object({
    id: speciesIdSchema,
    commonName: z.string(),
    scientificName: z.string(),
    aliases: z.array(z.string()).meta({ description: "Trade names, other names and former names." }),
    group: speciesGroupSchema,
    familyId: z.string(),
    keepingRank: z.int().meta({ description: "1 is the most kept species." }),
    habitat: habitatSchema,
    activityPeriod: activityPeriodSchema,
    lifestyle: lifestyleSchema,
    minEnclosureL: centimetersSchema,
    minEnclosureW: centimetersSchema,
    minEnclosureH: centimetersSchema,
    enclosureType: enclosureTypeSchema,
    tempDayMin: celsiusSchema,
    tempDayMax: celsiusSchema,
    tempNightMin: celsiusSchema,
    tempNightMax: celsiusSchema,
    baskingMax: z.number().nullable().meta({ description: "°C; null when no basking spot is needed." }),
    humidityMin: percentSchema,
    humidityMax: percentSchema,
    reproductiveMode: reproductiveModeSchema,
    incubationDays: z.int().nullable(),
    thumbnailUrl: z.url().nullable(),
    cropPosition: cropPositionSchema.optional(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: "SpeciesSummary" });

export const speciesSchema = speciesSummarySchema
  .extend({
    adultLengthCm: centimetersSchema,
    lengthMeasure: z.enum(["total", "shell", "snout_vent"]).meta({ id: "LengthMeasure" }),
    lifespanYearsMin: z.number().nullable(),
    lifespanYearsMax: z.number().nullable(),
    citesAppendix: citesAppendixSchema.nullable(),
    tempWaterMin: celsiusSchema.nullable(),
    tempWaterMax: celsiusSchema.nullable(),
    uvbZone: uvbZoneSchema,
    uvbIndexMax: z.number(),
    diet: z.string().meta({ description: "Plain text; a blank line separates paragraphs." }),
    breeding: z.string(),
    health: z.string(),
    cautions: z.array(z.string()),
    photoUrl: z.url().nullable(),
    photoCredit: photoCreditSchema.nullable(),
    rangeLat: z.number(),
    rangeLon: z.number(),
    rangeLabel: z.string(),
    provenance: createKeyedSchema(careTopicSchema, provenanceSchema),
    sources: z.array(sourceSchema),
    furtherReading: z.array(linkSchema).meta({ description: "Pages that support no figure of this guide." }),
  })
  .meta({ id: "Species" });

const sourceTypeCountsSchema = createKeyedSchema(sourceTypeSchema, z.int()).meta({ id: "SourceTypeCounts" });

export const speciesStatisticsSchema = z
  .object({
    guideCount: z.int(),
    sourceTypeCounts: sourceTypeCountsSchema.meta({ description: "Over the care topics of all guides." }),
    sourceTypeCountsByTopic: createKeyedSchema(careTopicSchema, sourceTypeCountsSchema),
  })
  .meta({ id: "SpeciesStatistics" });

export const speciesParametersSchema = z.object({ id: speciesIdSchema });
export const speciesQuerySchema = z.object({
  prefetch: z
    .literal("true")
    .optional()
    .meta({ description: "The request fills a cache and is not counted as a view." }),
});

export const speciesListQuerySchema = z.object({
  updatedSince: z
    .union([z.iso.datetime({ offset: true }), z.iso.date()], "Expected an ISO 8601 date or instant")
    .transform((text) => new Date(text))
    .refine(
      (date) => date.getUTCFullYear() >= 1 && date.getUTCFullYear() <= 9999,
      "Expected a year from 1 to 9999",
    )
    .optional(),
});
export const speciesSearchQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .min(1)
    .max(100)
    .regex(/^[^\0]*$/, "Expected text without NUL characters"),
});

export type CareTopic = z.infer<typeof careTopicSchema>;
export type CropPosition = z.infer<typeof cropPositionSchema>;
export type PhotoCredit = z.infer<typeof photoCreditSchema>;
export type Provenance = z.infer<typeof provenanceSchema>;
export type Source = z.infer<typeof sourceSchema>;
export type SourceType = z.infer<typeof sourceTypeSchema>;
export type Species = z.infer<typeof speciesSchema>;
export type SpeciesGroup = z.infer<typeof speciesGroupSchema>;
export type SpeciesStatistics = z.infer<typeof speciesStatisticsSchema>;
export type SpeciesSummary = z.infer<typeof speciesSummarySchema>;
