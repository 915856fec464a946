import {
  convertFromCelsius,
  convertFromCentimetres,
  convertFromGrams,
  convertToCelsius,
  convertToCentimetres,
  convertToGrams,
} from "../units";

it.each([
  ["fahrenheit", 88.7, 31.5, convertToCelsius, convertFromCelsius],
  ["celsius", 31.5, 31.5, convertToCelsius, convertFromCelsius],
  ["in", 36, 91.44, convertToCentimetres, convertFromCentimetres],
  ["cm", 90, 90, convertToCentimetres, convertFromCentimetres],
  ["oz", 16, 453.59237, convertToGrams, convertFromGrams],
  ["g", 52, 52, convertToGrams, convertFromGrams],
])("converts %s in both directions", (unit, displayedValue, storedValue, convertTo, convertFrom) => {
  expect(convertTo(displayedValue, unit)).toBeCloseTo(storedValue, 6);
  expect(convertFrom(storedValue, unit)).toBeCloseTo(displayedValue, 6);
});
