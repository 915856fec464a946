import type { AnimalStatus, Sex } from "../records";
import { indexSpellings, normalizeKeyword } from "./cell-text";

const SEXES_BY_SPELLING = indexSpellings<Sex>({
  male: "male, m, boy, ♂, mannlich",
  female: "female, f, fem, girl, ♀, w, weiblich",
  unknown: "unsexed, u, undetermined, unsure, not sexed, mixed, unbekannt",
});

/** The `male.female.unsexed` notation of keepers. */
const SEXES_BY_COUNTS = indexSpellings<Sex>({
  male: "1.0, 1.0.0",
  female: "0.1, 0.1.0",
  unknown: "0.0.1",
});

/** `archived` and `deleted` are states of a marketplace's listings. */
export type SheetStatus = AnimalStatus | "archived" | "deleted";

const STATUSES_BY_SPELLING = indexSpellings<SheetStatus>({
  active:
    "active, alive, current, in your care, for sale, not for sale, nfs, available, on hold, reserved, breeder, " +
    "breeding, holdback, hold back, keeper, pet, loaned, on loan, quarantine, retired",
  sold: "sold, rehomed, traded, given away, adopted out, verkauft",
  deceased: "deceased, dead, died, passed, passed away, rip, verstorben",
  archived: "archived",
  deleted: "deleted",
});

export function parseSexCounts(cell: string): Sex | undefined {
  const text = normalizeKeyword(cell).replaceAll(",", ".");
  // A spreadsheet takes two counts for a number, and can save "0.1" as "0.10" or "1.00E-01".
  const isNumberFormat = /^\d[.e][\de+-]+$/.test(text) && [0.1, 1].includes(Number(text));
  return SEXES_BY_COUNTS.get(isNumberFormat ? Number(text).toFixed(1) : text);
}

/** A spreadsheet saves the count "1.0" as "1", which is male only in a column that `usesCounts`. */
export function parseSex(cell: string, usesCounts: boolean): Sex | undefined {
  if (usesCounts && cell === "1") return "male";
  return SEXES_BY_SPELLING.get(normalizeKeyword(cell).replace("\uFE0F", "")) ?? parseSexCounts(cell);
}

export function parseStatus(cell: string): SheetStatus | undefined {
  return STATUSES_BY_SPELLING.get(normalizeKeyword(cell).replace(/[-_]/g, " "));
}
