import { writeFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { buildSpecies, writeContent, type ContentFixture } from "../../../test/content-fixtures.ts";
import { loadCatalog } from "../load-catalog.ts";

const { temperature } = buildSpecies();
const smallEnclosure = { sizeCm: [60, 45, 45], type: "terrarium" };

function checkSpecies(overrides: object, fixture: ContentFixture = {}) {
  return () => loadCatalog(writeContent({ species: [buildSpecies("regius", overrides)], ...fixture }));
}

describe("a species entry", () => {
  it.each([
    ["an unknown value", { habitat: "moon" }, "habitat", "schema"],
    ["a misspelt field", { uvb: { zone: 1, indexMax: 1, publishd: "a" } }, "uvb", "schema"],
    ["an inverted range", { humidity: { percent: [60, 50] } }, "humidity.percent", "schema"],
    [
      "incubation of live young",
      { reproductiveMode: "live", incubationDays: 60 },
      "incubationDays",
      "schema",
    ],
    [
      "a source without a rule",
      { humidity: { percent: [50, 60], derivedFrom: "anage" } },
      "humidity",
      "schema",
    ],
    [
      "an unknown source",
      { humidity: { percent: [50, 60], published: "blog" } },
      "humidity.published",
      "unknown_source",
    ],
    [
      "an unread source",
      { humidity: { percent: [50, 60], published: "fbh_2022" } },
      "humidity.published",
      "unread_source",
    ],
    ["another genus", { scientificName: "Boa regius" }, "scientificName", "wrong_genus"],
    [
      "a warm night",
      { temperature: { ...temperature, night: [27, 28] } },
      "temperature.night",
      "night_warmer_than_day",
    ],
    [
      "a cool basking spot",
      { temperature: { ...temperature, baskingMax: 28 } },
      "temperature.baskingMax",
      "basking_cooler_than_day",
    ],
    ["implausible humidity", { humidity: { percent: [5, 60] } }, "humidity.percent", "implausible_humidity"],
    ["a UV index above its zone", { uvb: { zone: 1, indexMax: 3 } }, "uvb.indexMax", "implausible_uvb"],
    [
      "water without a temperature",
      { lifestyle: "aquatic" },
      "temperature.water",
      "missing_water_temperature",
    ],
    ["an aquatic animal on land", { lifestyle: "aquatic" }, "enclosure.type", "aquatic_in_terrarium"],
    ["a small enclosure", { enclosure: smallEnclosure }, "enclosure.sizeCm", "enclosure_too_small"],
    [
      "a low enclosure for a climber",
      { lifestyle: "arboreal", enclosure: { sizeCm: [120, 60, 30], type: "terrarium" } },
      "enclosure.sizeCm",
      "enclosure_too_low",
    ],
    ["shared text in the top 150", { keepingRank: 150 }, "text.diet", "text_too_short"],
    [
      "an exception that waives nothing",
      { exceptions: { implausible_uvb: "Reason" } },
      "exceptions.implausible_uvb",
      "unused_exception",
    ],
  ])("is rejected for %s, with the file and field", (_description, overrides, field, rule) => {
    expect(checkSpecies(overrides)).toThrow(
      new RegExp(`species/python.yaml: python-regius.${field}: .+ \\[${rule}\\]`),
    );
  });

  it("is rejected as a salamander above 26 °C", () => {
    expect(checkSpecies({}, { family: { group: "salamanders" } })).toThrow(
      "30 is outside 8 to 26 for salamanders",
    );
  });

  it("is rejected without text at any level", () => {
    expect(checkSpecies({}, { family: { text: {} } })).toThrow("[missing_text]");
  });

  it("passes with an exception to the rule that it breaks", () => {
    expect(
      checkSpecies({ enclosure: smallEnclosure, exceptions: { enclosure_too_small: "Reason" } }),
    ).not.toThrow();
  });

  it("cannot waive an unknown source", () => {
    const overrides = {
      humidity: { percent: [50, 60], published: "blog" },
      exceptions: { unknown_source: "Reason" },
    };
    expect(checkSpecies(overrides)).toThrow("blog is not in sources.yaml");
  });

  it("may count the height for an arboreal species", () => {
    expect(
      checkSpecies({ lifestyle: "arboreal", enclosure: { sizeCm: [60, 45, 90], type: "terrarium" } }),
    ).not.toThrow();
  });
});

describe("the catalog", () => {
  it("rejects common names that differ only in case and hyphens", () => {
    const species = [
      buildSpecies("regius", { commonName: "Ball Python" }),
      buildSpecies("sebae", { commonName: "ball-python" }),
    ];
    expect(() => loadCatalog(writeContent({ species }))).toThrow(
      /python-sebae.commonName: .+\[duplicate_name\]/,
    );
  });

  it("rejects a genus whose family has no file", () => {
    expect(checkSpecies({}, { genus: { family: "Boidae" } })).toThrow("family: Boidae has no valid file");
  });

  it("names a file that is not valid YAML", () => {
    const directory = writeContent();
    writeFileSync(path.join(directory, "species/boa.yaml"), "genus: [");
    expect(() => loadCatalog(directory)).toThrow("species/boa.yaml: ");
  });
});
