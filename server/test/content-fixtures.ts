import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { dump } from "js-yaml";
import sharp from "sharp";
import { onTestFinished } from "vitest";
import { importCatalog } from "../src/content/import-catalog.ts";
import { loadCatalog } from "../src/content/load-catalog.ts";
import { CONTENT_DIRECTORY } from "../src/content/read-content.ts";
import type { Database } from "../src/database/connection.ts";

export const PHOTO_CREDIT = {
  author: "Test author",
  license: "CC BY 4.0",
  licenseUrl: "https://creativecommons.org/licenses/by/4.0/",
  sourceUrl: "https://photos.example/1",
};

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "scute-test-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function createImage(background = "green") {
  return sharp({ create: { width: 2000, height: 1000, channels: 3, background } }).jpeg();
}

/** Returns a valid species entry of the genus Python. `epithet` determines its id and names. */
export function buildSpecies(epithet = "regius", overrides: object = {}) {
  return {
    id: `python-${epithet}`,
    scientificName: `Python ${epithet}`,
    commonName: `Snake ${epithet}`,
    keepingRank: 200,
    taxonUrl: `https://taxa.example/${epithet}`,
    habitat: "savanna",
    activityPeriod: "nocturnal",
    lifestyle: "terrestrial",
    adultLengthCm: 120,
    reproductiveMode: "eggs",
    temperature: { day: [26, 30], night: [22, 25], baskingMax: 32 },
    humidity: { percent: [50, 60] },
    enclosure: { sizeCm: [120, 60, 60], type: "terrarium" },
    uvb: { zone: 1, indexMax: 1 },
    range: { lat: 7.75, lon: 8.25, label: "Benue, Nigeria" },
    ...overrides,
  };
}

export interface ContentFixture {
  species?: object[];
  genus?: object;
  family?: object;
  photoCredits?: object;
  assetDirectory?: string;
}

/** Writes a content directory with one family, one genus and the project's taxa and sources. */
export function writeContent({
  species = [buildSpecies()],
  genus,
  family,
  photoCredits = {},
}: ContentFixture = {}) {
  const directory = createTemporaryDirectory();
  const documents = {
    "photo-credits.yaml": photoCredits,
    "species/python.yaml": { genus: "Python", family: "Pythonidae", species, ...genus },
    "families/pythonidae.yaml": {
      family: "Pythonidae",
      commonName: "Pythons",
      order: "Squamata",
      group: "snakes",
      text: { diet: "Family diet.", breeding: "Family breeding.", health: "Family health." },
      ...family,
    },
  };
  for (const [file, document] of Object.entries(documents)) {
    mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    writeFileSync(path.join(directory, file), dump(document));
  }
  for (const file of ["taxa.yaml", "sources.yaml"]) {
    cpSync(path.join(CONTENT_DIRECTORY, file), path.join(directory, file));
  }
  return directory;
}

export function importContent(database: Database, fixture: ContentFixture = {}) {
  return importCatalog(
    database,
    loadCatalog(writeContent(fixture)),
    fixture.assetDirectory ?? createTemporaryDirectory(),
  );
}
