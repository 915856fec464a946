export const DECIMAL_SEPARATORS = [".", ","] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** One separator that could be a thousands separator: "1,250" or "12.500", but not "0,125". */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const PLAIN_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const PERIOD_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;

/**
 * Parses an unsigned decimal number written with either separator, or returns null.
 * `localeSeparator` decides only when exactly three digits follow a single separator.
 */
export function parseDecimal(text: string, localeSeparator: DecimalSeparator): number | null {
  const trimmedText = text.trim();
  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(trimmedText)?.[1];
  if (ambiguousSeparator && ambiguousSeparator !== localeSeparator) {
    return Number(trimmedText.replace(ambiguousSeparator, ""));
  }
  if (PLAIN_PATTERN.test(trimmedText)) return Number(trimmedText.replace(",", "."));
  if (COMMA_GROUPED_PATTERN.test(trimmedText)) return Number(trimmedText.replaceAll(",", ""));
  if (PERIOD_GROUPED_PATTERN.test(trimmedText)) {
    return Number(trimmedText.replaceAll(".", "").replace(",", "."));
  }
  return null;
}
