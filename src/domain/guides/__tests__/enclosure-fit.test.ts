import { createSpecies } from "@dev/testing/guide-fixtures";

import { convertMinimumFromCentimeters, convertToCentimeters } from "../../units";
import { findFittingSpecies, isTypeCompatible, meetsMinimumSize } from "../enclosure-fit";

function createSpeciesOfLength(minEnclosureL) {
  return createSpecies({
    id: `length-${minEnclosureL}`,
    minEnclosureL,
    minEnclosureW: 45,
    minEnclosureH: 45,
  });
}

const ENCLOSURE = { lengthCm: 90, widthCm: 45, heightCm: 45, type: "terrarium" };
const SUMMARIES = [90, 45, 100, 60, 200].map(createSpeciesOfLength);
const getIds = (fits) => fits.map(({ species }) => species.id);

it("sorts matches by volume ratio, largest first", () => {
  expect(getIds(findFittingSpecies(SUMMARIES, ENCLOSURE, "mostRoom").matches)).toEqual([
    "length-45",
    "length-60",
    "length-90",
  ]);
});

it("sorts matches by closest fit", () => {
  expect(getIds(findFittingSpecies(SUMMARIES, ENCLOSURE, "closestFit").matches)).toEqual([
    "length-90",
    "length-60",
    "length-45",
  ]);
});

it("lists a species that almost fits as a near miss", () => {
  expect(getIds(findFittingSpecies(SUMMARIES, ENCLOSURE, "mostRoom").nearMisses)).toEqual(["length-100"]);
});

it("rejects an enclosure of ample volume with one short dimension", () => {
  expect(meetsMinimumSize({ lengthCm: 300, widthCm: 300, heightCm: 44 }, createSpeciesOfLength(90))).toBe(
    false,
  );
});

it("accepts 36 in for a minimum of 91.44 cm", () => {
  expect(
    meetsMinimumSize(
      { ...ENCLOSURE, lengthCm: convertToCentimeters(36, "in") },
      createSpeciesOfLength(91.44),
    ),
  ).toBe(true);
});

it.each([
  [90, 35.5],
  [91.44, 36],
])("displays a minimum of %d cm as %d in", (centimeters, expectedInches) => {
  expect(convertMinimumFromCentimeters(centimeters, "in")).toBe(expectedInches);
});

it.each([
  ["paludarium", "terrarium", 60, true],
  ["paludarium", "terrarium", 59, false],
  ["paludarium", "aquaterrarium", 80, false],
  ["aquaterrarium", "paludarium", 50, true],
  ["aquaterrarium", "terrarium", 80, false],
  ["terrarium", "paludarium", 80, false],
])(
  "decides whether a %s suits a %s species from %d percent humidity",
  (type, enclosureType, humidityMin, expected) => {
    expect(isTypeCompatible(type, createSpecies({ enclosureType, humidityMin }))).toBe(expected);
  },
);
