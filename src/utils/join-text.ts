type TextParts = readonly (string | null | undefined | false)[];

const MAX_LISTED_NAME_COUNT = 4;

/** Joins the non-empty `parts` into one line: "Rack A · A2". */
export function joinTextParts(parts: TextParts): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the non-empty `parts` with commas, at which a screen reader pauses. */
export function joinLabelParts(parts: TextParts): string {
  return parts.filter(Boolean).join(", ");
}

export function joinSentences(sentences: TextParts): string {
  return sentences.filter(Boolean).join(" ");
}

/** Returns the first four of `names`, followed by the number of the others: "Nyx, Sky, Pico, Atlas +2". */
export function formatNameList(names: readonly string[]): string {
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return names.slice(0, MAX_LISTED_NAME_COUNT).join(", ") + (omittedCount > 0 ? ` +${omittedCount}` : "");
}

/** Replaces each space in `text` with a no-break space, so that a date or a quantity wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00A0");
}
