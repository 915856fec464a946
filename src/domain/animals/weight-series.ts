import { toCalendarDate } from "../calendar-date";
import type { WeightPoint } from "../care/weights";
import type { CalendarDate, Instant } from "../records";

/** Both coordinates run from 0 to 1: `x` over the elapsed time, and `y` from the lowest weight to the highest. */
export type PlotPoint = { x: number; y: number };

/** Returns each value's position between the least and the greatest, or 0.5 when all are equal. */
function normalizeValues(values: number[]): number[] {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return values.map((value) => (range === 0 ? 0.5 : (value - minimum) / range));
}

export function plotWeights(weights: readonly WeightPoint[]): PlotPoint[] {
  const yValues = normalizeValues(weights.map(({ grams }) => grams));
  return normalizeValues(weights.map(({ at }) => Date.parse(at))).map((x, index) => ({
    x,
    y: yValues[index]!,
  }));
}

/** Returns the dates at the start, middle and end of the time axis, without repeating one. */
export function listAxisDates(start: Instant, end: Instant): CalendarDate[] {
  const middle = new Date((Date.parse(start) + Date.parse(end)) / 2);
  return [...new Set([start, middle, end].map(toCalendarDate))];
}

/** Returns the weight to check a new one on `date` against: the last until then, or else the first after it. */
export function findReferenceGrams(weights: readonly WeightPoint[], date: CalendarDate): number | null {
  const weight = weights.findLast(({ at }) => toCalendarDate(at) <= date) ?? weights[0];
  return weight?.grams ?? null;
}
