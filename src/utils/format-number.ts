import { getLocales } from "expo-localization";

const { languageTag, decimalSeparator } = getLocales()[0];

export const DEVICE_LOCALE = languageTag;
export const DECIMAL_SEPARATOR = decimalSeparator === "," ? "," : ".";

// Constructing an Intl formatter is slow on Hermes, so each one is reused.
const formattersByDigitCount = new Map<number, Intl.NumberFormat>();

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  const formatter =
    formattersByDigitCount.get(maximumFractionDigits) ??
    new Intl.NumberFormat(DEVICE_LOCALE, { maximumFractionDigits });
  formattersByDigitCount.set(maximumFractionDigits, formatter);
  return formatter.format(value);
}

/** Formats `value` as the text of an input: without grouping, so that it parses back unambiguously. */
export function formatNumberInput(value: number, maximumFractionDigits: number): string {
  return String(Number(value.toFixed(maximumFractionDigits))).replace(".", DECIMAL_SEPARATOR);
}
