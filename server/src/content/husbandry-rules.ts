import type { CatalogEntry } from "./catalog.ts";
import type { ContentIssue } from "./content-issue.ts";
import { TEXT_TOPICS } from "./file-schemas.ts";
import {
  CLIMATE_LIMITS,
  getEnclosureFactors,
  UV_INDEX_BOUNDS_BY_ZONE,
  type Bounds,
} from "./husbandry-limits.ts";
import { createEntryIssue } from "./integrity-checks.ts";

type Violation = [field: string, message: string];
type Rule = (entry: CatalogEntry) => Iterable<Violation>;

const MAX_OWN_TEXT_RANK = 150;
const MIN_OWN_TEXT_WORD_COUNT = 60;

function* checkBounds(
  field: string,
  value: number | number[] | null | undefined,
  [minimum, maximum]: Bounds,
  scope: string,
): Iterable<Violation> {
  const outlier = [value ?? []].flat().find((figure) => figure < minimum || figure > maximum);
  if (outlier !== undefined) yield [field, `${outlier} is outside ${minimum} to ${maximum} for ${scope}`];
}

/** The rules that a species can waive, by name, in its `exceptions`. */
const HUSBANDRY_RULES: Record<string, Rule> = {
  *night_warmer_than_day({ species }) {
    const { day, night } = species.temperature;
    if (night[0] > day[0] || night[1] > day[1]) {
      yield ["temperature.night", `Night ${night.join(" to ")} °C is warmer than day ${day.join(" to ")} °C`];
    }
  },

  *basking_cooler_than_day({ species }) {
    const { day, baskingMax } = species.temperature;
    if (baskingMax !== null && baskingMax < day[1]) {
      yield ["temperature.baskingMax", `${baskingMax} °C is below the day maximum of ${day[1]} °C`];
    }
  },

  *implausible_temperature({ species: { temperature }, family: { group } }) {
    const limits = CLIMATE_LIMITS[group];
    yield* checkBounds("temperature.day", temperature.day, limits.dayCelsius, group);
    yield* checkBounds("temperature.night", temperature.night, limits.nightCelsius, group);
    yield* checkBounds("temperature.baskingMax", temperature.baskingMax, limits.baskingCelsius, group);
    yield* checkBounds("temperature.water", temperature.water, limits.waterCelsius, group);
  },

  *implausible_humidity({ species, family: { group } }) {
    yield* checkBounds(
      "humidity.percent",
      species.humidity.percent,
      CLIMATE_LIMITS[group].humidityPercent,
      group,
    );
  },

  *implausible_uvb({ species: { uvb }, family: { group } }) {
    yield* checkBounds("uvb.indexMax", uvb.indexMax, CLIMATE_LIMITS[group].uvIndex, group);
    yield* checkBounds("uvb.indexMax", uvb.indexMax, UV_INDEX_BOUNDS_BY_ZONE[uvb.zone], `zone ${uvb.zone}`);
  },

  *missing_water_temperature({ species: { lifestyle, enclosure, temperature } }) {
    if ((lifestyle === "aquatic" || enclosure.type === "aquaterrarium") && !temperature.water) {
      yield ["temperature.water", "Required for an aquatic species or an aquaterrarium"];
    }
  },

  *aquatic_in_terrarium({ species }) {
    if (species.lifestyle === "aquatic" && species.enclosure.type === "terrarium") {
      yield ["enclosure.type", "An aquatic species needs a paludarium or an aquaterrarium"];
    }
  },

  *enclosure_too_small(entry) {
    const { adultLengthCm, enclosure, lifestyle } = entry.species;
    const [length, width, height] = enclosure.sizeCm;
    const factors = getEnclosureFactors(entry);
    const isClimber =
      lifestyle === "arboreal" || lifestyle === "semi_arboreal" || lifestyle === "rock_dwelling";
    const sides = [
      ["longest usable side", Math.max(length, width, isClimber ? height : 0), factors.longSide],
      ["shorter floor side", Math.min(length, width), factors.shortSide],
    ] as const;
    for (const [sideName, sideCm, factor] of sides) {
      const minimumCm = Math.round(factor * adultLengthCm);
      if (sideCm < minimumCm) {
        yield [
          "enclosure.sizeCm",
          `The ${sideName} is ${sideCm} cm; a ${adultLengthCm} cm adult needs ${minimumCm} cm`,
        ];
      }
    }
  },

  *enclosure_too_low({ species }) {
    const [length, width, height] = species.enclosure.sizeCm;
    if (species.lifestyle === "arboreal" && height < Math.min(length, width)) {
      yield [
        "enclosure.sizeCm",
        `The height of ${height} cm is below both floor sides for an arboreal species`,
      ];
    }
  },

  *text_too_short({ species }) {
    if (species.keepingRank > MAX_OWN_TEXT_RANK) return;
    for (const topic of TEXT_TOPICS) {
      const wordCount = species.text?.[topic]?.split(/\s+/).length ?? 0;
      if (wordCount < MIN_OWN_TEXT_WORD_COUNT) {
        yield [
          `text.${topic}`,
          `${wordCount} own words; keepingRank ${species.keepingRank} requires ${MIN_OWN_TEXT_WORD_COUNT}`,
        ];
      }
    }
  },
};

/** Applies every husbandry rule to `entry`, and reports each exception that waives no violation. */
export function checkHusbandry(entry: CatalogEntry): ContentIssue[] {
  const exceptedRules = Object.keys(entry.species.exceptions);
  const violations = Object.entries(HUSBANDRY_RULES).flatMap(([ruleName, rule]) =>
    [...rule(entry)].map(([field, message]) => createEntryIssue(entry, field, ruleName, message)),
  );
  const unusedExceptions = exceptedRules
    .filter((ruleName) => !violations.some(({ rule }) => rule === ruleName))
    .map((ruleName) =>
      createEntryIssue(
        entry,
        `exceptions.${ruleName}`,
        "unused_exception",
        "No husbandry rule of this name fails",
      ),
    );
  return [...violations.filter(({ rule }) => !exceptedRules.includes(rule)), ...unusedExceptions];
}
