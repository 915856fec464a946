import { deburr } from "es-toolkit/string/deburr";

export const MAX_SEARCH_QUERY_LENGTH = 100;

/** Returns `text` in lower case without diacritics or apostrophes, with one space between words. */
export function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’]/g, "")
    .replace(/[\s\-‐–—.,()]+/g, " ")
    .trim();
}

/** Returns the `items` whose texts together contain every word of `query`. */
export function filterByWords<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => (string | null | undefined)[],
): Item[] {
  const words = normalizeSearchText(query).split(" ");
  return items.filter((item) => {
    const text = normalizeSearchText(getTexts(item).join(" "));
    return words.every((word) => text.includes(word));
  });
}
