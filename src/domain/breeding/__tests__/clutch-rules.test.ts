import { createClutchRule } from "../clutch-rules";

const INPUT = {
  femaleId: "female",
  maleId: null,
  isLiveBirth: false,
  matedOn: "2026-11-01",
  laidOn: "2027-01-01",
  eggCount: "8",
  fertileCount: "",
  incubationTempC: "31.5",
  expectedHatch: "2027-03-02",
  isExpectedHatchEdited: false,
  hatchedOn: null,
  hatchlingCount: "",
};

function parseInput(changes, options = {}) {
  return createClutchRule({
    today: "2027-03-03",
    temperatureUnit: "celsius",
    decimalSeparator: ".",
    currentTempC: null,
    ...options,
  }).safeParse({ ...INPUT, ...changes });
}

const listErrors = (result) => result.error?.issues.map(({ path, message }) => [path[0], message]) ?? [];

it.each([
  [{ fertileCount: "9" }, "fertileCount", "This cannot be more than the 8 eggs laid."],
  [
    { hatchedOn: "2027-03-01", hatchlingCount: "9" },
    "hatchlingCount",
    "This cannot be more than the 8 eggs laid.",
  ],
  [{ laidOn: "2026-10-31" }, "laidOn", "This cannot be before the mating date."],
  [{ hatchedOn: "2026-12-31" }, "hatchedOn", "This cannot be before the lay date."],
  [{ expectedHatch: "2026-12-31" }, "expectedHatch", "This cannot be before the lay date."],
  [{ hatchedOn: "2027-03-04" }, "hatchedOn", "Choose today or an earlier date."],
  [{ eggCount: "" }, "eggCount", "Enter the number of eggs."],
  [{ eggCount: "1.5" }, "eggCount", "Enter a whole number from 1 to 50000."],
  [{ laidOn: null }, "laidOn", "Choose a date."],
  [{ hatchedOn: "2027-03-01", incubationTempC: "" }, "incubationTempC", "Enter the incubation temperature."],
  [{ incubationTempC: "88" }, "incubationTempC", "Enter a temperature from 4 to 40 °C."],
  [{ incubationTempC: "3e1" }, "incubationTempC", "Enter a temperature from 4 to 40 °C."],
  [{ femaleId: "" }, "femaleId", "Choose the female."],
])("rejects %j at %s", (changes, field, message) => {
  expect(listErrors(parseInput(changes))).toEqual([[field, message]]);
});

it("accepts counts equal to the egg count", () => {
  const { data } = parseInput({ fertileCount: "8", hatchedOn: "2027-03-03", hatchlingCount: "8" });
  expect(data).toMatchObject({ fertileCount: 8, hatchlingCount: 8 });
});

it("converts Fahrenheit to Celsius", () => {
  const { data } = parseInput({ incubationTempC: "88,7" }, { temperatureUnit: "fahrenheit" });
  expect(data.incubationTempC).toBe(31.5);
});

it("applies the temperature limits after conversion", () => {
  expect(listErrors(parseInput({ incubationTempC: "31.5" }, { temperatureUnit: "fahrenheit" }))).toEqual([
    ["incubationTempC", "Enter a temperature from 39.2 to 104 °F."],
  ]);
});

it("keeps the stored temperature when its displayed value is saved unchanged", () => {
  const { data } = parseInput(
    { incubationTempC: "88.2" },
    { temperatureUnit: "fahrenheit", currentTempC: 31.2 },
  );
  expect(data.incubationTempC).toBe(31.2);
});

describe("a live birth", () => {
  const BIRTH = { isLiveBirth: true, hatchedOn: "2027-03-01" };

  it("takes 200 young and has no egg values", () => {
    expect(parseInput({ ...BIRTH, hatchlingCount: "200" }).data).toMatchObject({
      laidOn: null,
      eggCount: null,
      incubationTempC: null,
      hatchlingCount: 200,
    });
  });

  it.each([
    ["201", "Enter a whole number from 1 to 200."],
    ["0", "Enter a whole number from 1 to 200."],
    ["", "Enter the number of young."],
  ])("rejects the count %j", (hatchlingCount, message) => {
    expect(listErrors(parseInput({ ...BIRTH, hatchlingCount }))).toEqual([["hatchlingCount", message]]);
  });
});
