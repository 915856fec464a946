import {
  convertFromCelsius,
  convertFromCentimeters,
  convertFromGrams,
  convertToCelsius,
  convertToCentimeters,
  convertToGrams,
} from "../units";

it.each([
  ["fahrenheit", 88.7, 31.5, convertToCelsius, convertFromCelsius],
  ["celsius", 31.5, 31.5, convertToCelsius, convertFromCelsius],
  ["in", 36, 91.44, convertToCentimeters, convertFromCentimeters],
  ["cm", 90, 90, convertToCentimeters, convertFromCentimeters],
  ["oz", 16, 453.59237, convertToGrams, convertFromGrams],
  ["g", 52, 52, convertToGrams, convertFromGrams],
])("converts %s in both directions", (unit, displayedValue, storedValue, convertTo, convertFrom) => {
  expect(convertTo(displayedValue, unit)).toBeCloseTo(storedValue, 6);
  expect(convertFrom(storedValue, unit)).toBeCloseTo(displayedValue, 6);
});
