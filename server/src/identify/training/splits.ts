import { createHash } from "node:crypto";

const FOLD_COUNT = 20;
const TEST_FOLD_COUNT = 6;

/** Photographers who are credited in several ways: a key that matches the pattern becomes the name. */
const PHOTOGRAPHER_ALIASES = {
  paplanus: /paplanus|ndpeter/,
  rushen: /rushen/,
  tonge: /tonge/,
  dawson: /dawson/,
  zyskowski: /zyskowski/,
  tunsch: /tunsch/,
  liquidghoul: /liquidghoul/,
  jameshunt: /jameshunt/,
  joshuatree: /joshuatree/,
  usfws: /usfws|fishandwildlife/,
  stateparksstaff: /stateparksstaff/,
  mattreinbold: /mattreinbold|furryscaly/,
};

/** Reduces a credit to one key for each photographer: no year, home town, punctuation or case. */
export function getPhotographerKey(author: string): string {
  const key = author.toLowerCase().replace(/ from .*|^user:|\P{L}/gu, "");
  return Object.entries(PHOTOGRAPHER_ALIASES).find(([, pattern]) => pattern.test(key))?.[0] ?? key;
}

/** All photos of one photographer share a fold, and adding photos moves nobody to another fold. */
export function getFoldIndex(author: string): number {
  return createHash("sha256").update(getPhotographerKey(author)).digest().readUInt32BE() % FOLD_COUNT;
}

export function isTestFold(foldIndex: number): boolean {
  return foldIndex < TEST_FOLD_COUNT;
}
