/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNSTORABLE_PATTERN = /[\0\uD800-\uDFFF]/gu;

/** Removes U+0000 and unpaired surrogates (a truncated emoji), which PostgreSQL's `jsonb` rejects. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_PATTERN, "");
}
