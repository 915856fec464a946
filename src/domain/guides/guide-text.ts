import { convertFromCelsius, convertFromCentimeters, type Units } from "../units";

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** One figure, a range ("24 to 26") or a size ("120 × 40"), followed by its unit. */
const MEASUREMENT_PATTERN = new RegExp(
  String.raw`(${NUMBER}(?:(?: to |[-–]| × )${NUMBER})*) (°C|cm)(?![a-z²])`,
  "g",
);
/** The words around a temperature difference: "lower nights by 3 °C", "a 5 °C drop", "2 °C cooler". */
const DIFFERENCE_PREFIX_PATTERN = /\b(by|(drop|fall|rise|difference) of) (about |around |at least |only )?$/;
const DIFFERENCE_SUFFIX_PATTERN = /^ (cooler|colder|warmer|lower|higher|more|less|drop)\b/;
const UNIT_SPACE_PATTERN = /(\d) (°[CF]|mm|cm|m|g|kg|in(?=\)))(?![a-z])/g;

function convertNumbers(figures: string, convert: (value: number) => number): string {
  return figures.replace(new RegExp(NUMBER, "g"), (figure) => String(convert(Number(figure))));
}

/** Adds the keeper's unit after each metric temperature and length in a guide's `text`. */
export function addConvertedUnits(text: string, units: Units): string {
  return text.replace(MEASUREMENT_PATTERN, (match, figures: string, unit: string, offset: number) => {
    if (unit === "cm") {
      if (units.length === "cm") return match;
      return `${match} (${convertNumbers(figures, (value) => Number(convertFromCentimeters(value, "in").toFixed(1)))} in)`;
    }
    if (units.temperature === "celsius") return match;
    const isDifference =
      DIFFERENCE_PREFIX_PATTERN.test(text.slice(0, offset)) ||
      DIFFERENCE_SUFFIX_PATTERN.test(text.slice(offset + match.length));
    const zeroPoint = isDifference ? convertFromCelsius(0, "fahrenheit") : 0;
    return `${match} (${convertNumbers(figures, (value) => Math.round(convertFromCelsius(value, "fahrenheit") - zeroPoint))} °F)`;
  });
}

/** Returns `text` with the keeper's units added, and a no-break space between each figure and its unit. */
export function formatGuideText(text: string, units: Units): string {
  return addConvertedUnits(text, units).replace(UNIT_SPACE_PATTERN, "$1\u00A0$2");
}
