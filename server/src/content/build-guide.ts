import { groupBy, omit } from "es-toolkit";
import type { Provenance, Source, SpeciesGroup } from "../species/schemas.ts";
import type { Guide } from "../species/tables.ts";
import { formatTaxonId } from "./build-taxa.ts";
import { findTopicText, type CatalogEntry } from "./catalog.ts";
import { listSourceReferences } from "./citations.ts";
import type { Citation, PhotoCreditsFile, SourcesFile, TextTopic } from "./file-schemas.ts";

const ESTIMATE: Provenance = { sourceType: "estimate", sourceNumber: null, note: null };

const LENGTH_MEASURES: Partial<Record<SpeciesGroup, Guide["lengthMeasure"]>> = {
  turtles_and_tortoises: "shell",
  frogs: "snout_vent",
  poison_dart_frogs: "snout_vent",
};

function buildLink(sources: SourcesFile, key: string): Pick<Source, "title" | "url"> {
  const source = sources[key];
  if (!source) throw new Error(`The source key "${key}" is not in sources.yaml.`);
  const title =
    source.access === "second_hand" ? `${source.title} (as quoted by a third party)` : source.title;
  return { title, url: source.url };
}

function buildProvenance({ published, derived, derivedFrom }: Citation, citedKeys: string[]): Provenance {
  const key = published ?? derivedFrom;
  const sourceNumber = key ? citedKeys.indexOf(key) + 1 : null;
  if (published) return { sourceType: "published", sourceNumber, note: null };
  return derived ? { sourceType: "derived", sourceNumber, note: derived } : ESTIMATE;
}

function buildCitations(
  entry: CatalogEntry,
  sources: SourcesFile,
): Pick<Guide, "provenance" | "sources" | "furtherReading"> {
  const { species, taxonClass } = entry;
  const referencesByKey = groupBy(listSourceReferences(entry), ({ key }) => key);
  const citedKeys = Object.keys(referencesByKey);
  return {
    provenance: {
      temperature: buildProvenance(species.temperature, citedKeys),
      humidity: buildProvenance(species.humidity, citedKeys),
      enclosure: buildProvenance(species.enclosure, citedKeys),
      uvb: buildProvenance(species.uvb, citedKeys),
      diet: ESTIMATE,
      breeding: ESTIMATE,
      health: ESTIMATE,
    },
    sources: Object.entries(referencesByKey).map(([key, references], index) => ({
      number: index + 1,
      ...buildLink(sources, key),
      ...(key === taxonClass.nameSource && { url: species.taxonUrl }),
      supports: references.map(({ subject }) => subject),
    })),
    furtherReading: taxonClass.furtherReading
      .filter((key) => !citedKeys.includes(key))
      .map((key) => buildLink(sources, key)),
  };
}

function buildText(entry: CatalogEntry, topic: TextTopic): string {
  return [findTopicText(entry, topic), entry.species.notes?.[topic]].filter(Boolean).join("\n\n");
}

/** Flattens a checked catalog entry into the guide that the API serves. */
export function buildGuide(
  entry: CatalogEntry,
  sources: SourcesFile,
  photo: PhotoCreditsFile[string] | null,
): Guide {
  const { species, family } = entry;
  const { temperature, humidity, enclosure, uvb, range } = species;
  return {
    id: species.id,
    commonName: species.commonName,
    scientificName: species.scientificName,
    aliases: species.aliases,
    group: family.group,
    familyId: formatTaxonId(family.family),
    keepingRank: species.keepingRank,
    habitat: species.habitat,
    activityPeriod: species.activityPeriod,
    lifestyle: species.lifestyle,
    adultLengthCm: species.adultLengthCm,
    lengthMeasure: LENGTH_MEASURES[family.group] ?? "total",
    lifespanYearsMin: species.lifespanYears?.[0] ?? null,
    lifespanYearsMax: species.lifespanYears?.[1] ?? null,
    reproductiveMode: species.reproductiveMode,
    incubationDays: species.incubationDays ?? null,
    citesAppendix: species.citesAppendix ?? null,
    tempDayMin: temperature.day[0],
    tempDayMax: temperature.day[1],
    tempNightMin: temperature.night[0],
    tempNightMax: temperature.night[1],
    baskingMax: temperature.baskingMax,
    tempWaterMin: temperature.water?.[0] ?? null,
    tempWaterMax: temperature.water?.[1] ?? null,
    humidityMin: humidity.percent[0],
    humidityMax: humidity.percent[1],
    minEnclosureL: enclosure.sizeCm[0],
    minEnclosureW: enclosure.sizeCm[1],
    minEnclosureH: enclosure.sizeCm[2],
    enclosureType: enclosure.type,
    uvbZone: uvb.zone,
    uvbIndexMax: uvb.indexMax,
    diet: buildText(entry, "diet"),
    breeding: buildText(entry, "breeding"),
    health: buildText(entry, "health"),
    cautions: species.cautions,
    rangeLat: range.lat,
    rangeLon: range.lon,
    rangeLabel: range.label,
    photoCredit: photo && omit(photo, ["cropPosition"]),
    cropPosition: photo?.cropPosition,
    ...buildCitations(entry, sources),
  };
}
