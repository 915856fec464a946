import { findReferenceGrams, listAxisDates, plotWeights } from "../weight-series";

const WEIGHTS = [
  { at: "2027-01-01T12:00:00.000Z", grams: 100 },
  { at: "2027-01-02T12:00:00.000Z", grams: 200 },
  { at: "2027-01-11T12:00:00.000Z", grams: 150 },
];

it("spaces the points by elapsed time", () => {
  expect(plotWeights(WEIGHTS)).toEqual([
    { x: 0, y: 0 },
    { x: 0.1, y: 1 },
    { x: 1, y: 0.5 },
  ]);
});

it("centers a single weight", () => {
  expect(plotWeights(WEIGHTS.slice(0, 1))).toEqual([{ x: 0.5, y: 0.5 }]);
});

it("labels the start, middle and end of the time axis", () => {
  expect(listAxisDates(WEIGHTS[0]!.at, WEIGHTS[2]!.at)).toEqual(["2027-01-01", "2027-01-06", "2027-01-11"]);
});

it("compares a backdated weight with the last one before its date", () => {
  expect(findReferenceGrams(WEIGHTS, "2027-01-05")).toBe(200);
});

it("compares the earliest weight with the one after it", () => {
  expect(findReferenceGrams(WEIGHTS, "2026-12-01")).toBe(100);
});
