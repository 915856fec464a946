import { z } from "zod";
import {
  activityPeriodSchema,
  citesAppendixSchema,
  cropPositionSchema,
  enclosureTypeSchema,
  habitatSchema,
  lifestyleSchema,
  photoCreditSchema,
  reproductiveModeSchema,
  speciesGroupSchema,
  speciesIdSchema,
  uvbZoneSchema,
  webUrlSchema,
} from "../species/schemas.ts";

export const FIGURE_TOPICS = ["temperature", "humidity", "enclosure", "uvb"] as const;
export const TEXT_TOPICS = ["diet", "breeding", "health"] as const;

const textSchema = z.string().trim().min(1);
const nameSchema = textSchema.max(80);
const taxonNameSchema = z.string().regex(/^[A-Z][a-z]+$/, "Expected one capitalized Latin word");
const sourceKeySchema = z.string().regex(/^[a-z0-9_]+$/, "Expected a key of sources.yaml");
const topicTextsSchema = z.partialRecord(z.enum(TEXT_TOPICS), textSchema);
const celsiusSchema = z.number().min(0).max(70);
const dimensionSchema = z.number().positive().max(1000);

function createRangeSchema(boundSchema: z.ZodNumber): z.ZodType<[number, number]> {
  return z
    .tuple([boundSchema, boundSchema])
    .refine(([minimum, maximum]) => minimum <= maximum, "The minimum exceeds the maximum");
}

const citationSchema = z
  .strictObject({
    published: sourceKeySchema.optional(),
    derived: textSchema.optional(),
    derivedFrom: sourceKeySchema.optional(),
  })
  .refine(({ published, derived }) => !(published && derived), "Give `published` or `derived`, not both")
  .refine(({ derived, derivedFrom }) => derived || !derivedFrom, "`derivedFrom` requires `derived`");

const speciesEntrySchema = z
  .strictObject({
    id: speciesIdSchema,
    scientificName: z.string().regex(/^[A-Z][a-z]+ [a-z-]+$/, "Expected a genus and a species epithet"),
    commonName: nameSchema,
    aliases: z.array(nameSchema).default([]),
    keepingRank: z.int32().positive(),
    taxonUrl: webUrlSchema,
    habitat: habitatSchema,
    activityPeriod: activityPeriodSchema,
    lifestyle: lifestyleSchema,
    adultLengthCm: dimensionSchema,
    lifespanYears: createRangeSchema(z.number().positive().max(200)).optional(),
    reproductiveMode: reproductiveModeSchema,
    incubationDays: z.int().min(1).max(730).optional(),
    citesAppendix: citesAppendixSchema.optional(),
    temperature: citationSchema.safeExtend({
      day: createRangeSchema(celsiusSchema),
      night: createRangeSchema(celsiusSchema),
      baskingMax: celsiusSchema.nullable(),
      water: createRangeSchema(celsiusSchema).optional(),
    }),
    humidity: citationSchema.safeExtend({ percent: createRangeSchema(z.number().min(0).max(100)) }),
    enclosure: citationSchema.safeExtend({
      sizeCm: z.tuple([dimensionSchema, dimensionSchema, dimensionSchema]),
      type: enclosureTypeSchema,
    }),
    uvb: citationSchema.safeExtend({ zone: uvbZoneSchema, indexMax: z.number().min(0).max(10) }),
    range: z.strictObject({
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
      label: nameSchema,
      source: sourceKeySchema.optional(),
    }),
    cautions: z.array(textSchema).default([]),
    text: topicTextsSchema.optional(),
    notes: topicTextsSchema.optional(),
    exceptions: z.record(z.string(), textSchema).default({}),
  })
  .refine((entry) => entry.reproductiveMode === "eggs" || entry.incubationDays === undefined, {
    path: ["incubationDays"],
    message: "A live-bearing species has no incubation time",
  });

export const genusFileSchema = z.strictObject({
  genus: taxonNameSchema,
  family: taxonNameSchema,
  text: topicTextsSchema.optional(),
  species: z.array(speciesEntrySchema).min(1),
});

export const familyFileSchema = z.strictObject({
  family: taxonNameSchema,
  commonName: nameSchema,
  order: taxonNameSchema,
  group: speciesGroupSchema,
  text: topicTextsSchema.optional(),
});

export const taxaFileSchema = z.array(
  z.strictObject({
    class: taxonNameSchema,
    commonName: nameSchema,
    nameSource: sourceKeySchema,
    furtherReading: z.array(sourceKeySchema),
    orders: z.array(z.strictObject({ order: taxonNameSchema, commonName: nameSchema })),
  }),
);

export const sourcesFileSchema = z.record(
  sourceKeySchema,
  z.strictObject({
    title: textSchema,
    url: webUrlSchema,
    license: textSchema,
    access: z.enum(["data", "opening_only", "second_hand", "link_only"]),
  }),
);

export const photoCreditsFileSchema = z.record(
  speciesIdSchema,
  photoCreditSchema.extend({ cropPosition: cropPositionSchema.optional() }).strict(),
);

export type Citation = z.infer<typeof citationSchema>;
export type FamilyFile = z.infer<typeof familyFileSchema>;
export type GenusFile = z.infer<typeof genusFileSchema>;
export type PhotoCreditsFile = z.infer<typeof photoCreditsFileSchema>;
export type SourcesFile = z.infer<typeof sourcesFileSchema>;
export type SpeciesEntry = z.infer<typeof speciesEntrySchema>;
export type TaxaFile = z.infer<typeof taxaFileSchema>;
export type TextTopic = (typeof TEXT_TOPICS)[number];
