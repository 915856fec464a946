import { scheduleFormRule } from "../care/form-rules";
import {
  createDimensionRule,
  createOptionalRule,
  createPastDateRule,
  createWeightRule,
  nameRule,
  noteRule,
  optionalNameRule,
} from "../input-rules";

const getError = (rule, input) => rule.safeParse(input).error?.issues[0].message;

it.each(["", "0", "1.5", "-1", "366"])("rejects the interval %j and names the range", (text) => {
  expect(getError(scheduleFormRule.shape.intervalDays, text)).toBe("Enter a whole number from 1 to 365.");
});

it.each(["1", "365"])("accepts the interval %j", (text) => {
  expect(scheduleFormRule.shape.intervalDays.parse(text)).toBe(Number(text));
});

it.each(["", "0", "1e3", "0x10", "12abc", "100000", "0.0001"])("rejects the weight %j g", (text) => {
  expect(getError(createWeightRule("g", "."), text)).toBe("Enter a weight above 0 and below 100000 g.");
});

it("applies the weight limit after conversion", () => {
  expect(getError(createWeightRule("oz", "."), "3,528")).toBe("Enter a weight above 0 and below 3527 oz.");
  expect(createWeightRule("oz", ".").parse("16")).toBe(453.592);
});

it.each([
  [52, "1.8"],
  [0.45, "0.016"],
])("keeps %d g when it is saved unchanged as %s oz", (grams, text) => {
  expect(createWeightRule("oz", ".", grams).parse(text)).toBe(grams);
});

it("applies the dimension limit after conversion", () => {
  expect(getError(createDimensionRule("in", "."), "394")).toBe("Enter a size above 0 and up to 393.7 in.");
  expect(createDimensionRule("in", ".").parse("36")).toBe(91.44);
});

it("keeps 90 cm when it is saved unchanged in inches", () => {
  expect(createDimensionRule("in", ".", 90).parse("35.4")).toBe(90);
});

it("parses a blank optional field to null and still checks other text", () => {
  const rule = createOptionalRule(createDimensionRule("cm", "."));
  expect([rule.parse(" "), optionalNameRule.parse(" ")]).toEqual([null, null]);
  expect(getError(rule, "0")).toBe("Enter a size above 0 and up to 1000 cm.");
});

it("rejects a name that is blank after cleaning", () => {
  expect(getError(nameRule, " \u0000 ")).toBe("Enter a name.");
});

it("rejects text above its length limit", () => {
  expect(getError(nameRule, "a".repeat(81))).toBe("Use 80 characters or fewer.");
  expect(getError(noteRule, "a".repeat(5001))).toBe("Use 5000 characters or fewer.");
});

it("rejects a future date for something that has happened", () => {
  expect(getError(createPastDateRule("2027-03-03"), "2027-03-04")).toBe("Choose today or an earlier date.");
});
