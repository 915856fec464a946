import { parseDecimal } from "../decimal-input";

it.each([
  ["1,5", ".", 1.5],
  ["1.5", ",", 1.5],
  [" .5 ", ".", 0.5],
  ["1,250", ".", 1250],
  ["1,250", ",", 1.25],
  ["1.250", ".", 1.25],
  ["1.250", ",", 1250],
  ["0,125", ".", 0.125],
  ["0.125", ",", 0.125],
  ["1,250.5", ",", 1250.5],
  ["1.250,5", ".", 1250.5],
])("reads %j with the locale separator %j as %d", (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});

it.each(["", ".", "1e3", "0x10", "12abc", "-1", "1,2,3", "Infinity"])("rejects %j", (text) => {
  expect(parseDecimal(text, ".")).toBeNull();
});
