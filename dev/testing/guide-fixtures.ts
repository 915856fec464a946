import type { Provenance, Species, Taxon, Weather } from "@/api/generated-types";

import type { FakeRoutes } from "./fake-api";

const ESTIMATE: Provenance = { sourceType: "estimate", sourceNumber: null, note: null };

export function createSpecies(overrides: Partial<Species> = {}): Species {
  return {
    id: "python-regius",
    commonName: "Ball Python",
    scientificName: "Python regius",
    aliases: [],
    group: "snakes",
    familyId: "pythonidae",
    keepingRank: 2,
    habitat: "savanna",
    activityPeriod: "nocturnal",
    lifestyle: "terrestrial",
    minEnclosureL: 120,
    minEnclosureW: 60,
    minEnclosureH: 60,
    enclosureType: "terrarium",
    tempDayMin: 26,
    tempDayMax: 30,
    tempNightMin: 22,
    tempNightMax: 25,
    baskingMax: 32,
    tempWaterMin: null,
    tempWaterMax: null,
    humidityMin: 50,
    humidityMax: 60,
    reproductiveMode: "eggs",
    incubationDays: 58,
    adultLengthCm: 120,
    lengthMeasure: "total",
    lifespanYearsMin: 20,
    lifespanYearsMax: 30,
    citesAppendix: "II",
    uvbZone: 1,
    uvbIndexMax: 1,
    diet: "One rodent every two weeks.",
    breeding: "Pairs in the cool season.",
    health: "Watch for wheezing.",
    cautions: [],
    thumbnailUrl: null,
    photoUrl: null,
    photoCredit: null,
    rangeLat: 7.75,
    rangeLon: 8.25,
    rangeLabel: "Nigeria",
    provenance: {
      temperature: ESTIMATE,
      humidity: { sourceType: "published", sourceNumber: 1, note: null },
      enclosure: ESTIMATE,
      uvb: ESTIMATE,
      diet: ESTIMATE,
      breeding: ESTIMATE,
      health: ESTIMATE,
    },
    sources: [
      { number: 1, title: "Test care sheet", url: "https://example.org/care", supports: ["humidity"] },
    ],
    furtherReading: [],
    updatedAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  };
}

export const TEST_SPECIES: Species[] = [
  createSpecies({ aliases: ["Royal Python"] }),
  createSpecies({
    id: "eublepharis-macularius",
    commonName: "Leopard Gecko",
    scientificName: "Eublepharis macularius",
    group: "geckos",
    familyId: "eublepharidae",
    keepingRank: 1,
    minEnclosureL: 90,
    minEnclosureW: 45,
    minEnclosureH: 45,
    humidityMin: 30,
    humidityMax: 40,
    incubationDays: 50,
  }),
  createSpecies({
    id: "boa-constrictor",
    commonName: "Boa Constrictor",
    scientificName: "Boa constrictor",
    familyId: "boidae",
    keepingRank: 3,
    minEnclosureL: 240,
    minEnclosureW: 120,
    minEnclosureH: 120,
    reproductiveMode: "live",
    incubationDays: null,
  }),
];

const TEST_TAXA: Taxon[] = [
  { id: "reptilia", rank: "class", name: "Reptilia", commonName: "Reptiles", parentId: null },
  { id: "squamata", rank: "order", name: "Squamata", commonName: "Lizards and snakes", parentId: "reptilia" },
  { id: "boidae", rank: "family", name: "Boidae", commonName: "Boas", parentId: "squamata" },
  {
    id: "eublepharidae",
    rank: "family",
    name: "Eublepharidae",
    commonName: "Eyelid geckos",
    parentId: "squamata",
  },
  { id: "pythonidae", rank: "family", name: "Pythonidae", commonName: "Pythons", parentId: "squamata" },
];

const TEST_WEATHER: Weather = {
  temperatureC: 31,
  humidityPercent: 18,
  condition: "partly_cloudy",
  isDay: true,
  localTime: "2027-03-03T14:05:00+01:00",
  utcOffsetSeconds: 3600,
  isSample: false,
};

export function createGuideRoutes(guides: Species[] = TEST_SPECIES): FakeRoutes {
  return {
    "GET /species/summaries": () => ({ data: guides }),
    "GET /taxa": () => ({ data: TEST_TAXA }),
    "GET /weather": () => ({ data: TEST_WEATHER }),
    ...Object.fromEntries(guides.map((guide) => [`GET /species/${guide.id}`, () => ({ data: guide })])),
  };
}
