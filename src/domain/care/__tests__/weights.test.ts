import { getDisplayWeight, getWeightChangePercent, isUnusualWeightChange } from "../weights";

it.each([
  [0.45, "g", 0.45],
  [0.45, "oz", 0.016],
  [52, "oz", 1.8],
  [1323.456, "g", 1323.46],
])("shows %d g in %s as %d", (grams, unit, expected) => {
  expect(getDisplayWeight(grams, unit)).toBe(expected);
});

it.each([
  [1250, 12500, true],
  [1250, 125, true],
  [1250, 1400, false],
  [null, 12500, false],
])("rates a change from %s g to %d g as unusual: %s", (previousGrams, grams, expected) => {
  expect(isUnusualWeightChange(previousGrams, grams)).toBe(expected);
});

it("reports a loss as a negative percentage", () => {
  expect(getWeightChangePercent(200, 190)).toBe(-5);
});
