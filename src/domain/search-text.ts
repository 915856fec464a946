import { deburr } from "es-toolkit/string";

export const MAX_SEARCH_QUERY_LENGTH = 100;

/** Returns `text` in lower case without diacritics or apostrophes, with one space between words. */
export function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’]/g, "")
    .replace(/[\s\-‐–—.,()]+/g, " ")
    .trim();
}
