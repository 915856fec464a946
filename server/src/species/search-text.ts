import { deburr } from "es-toolkit/string";

/** Normalizes names and queries exactly as the app's on-device search does (src/domain/search-text.ts). */
export function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’]/g, "")
    .replace(/[\s\-‐–—.,()]+/g, " ")
    .trim();
}
