import { getUnusedRackLetter, listTubNames } from "../rack-plan";

it.each([
  ["A", ["A1", "A2"]],
  ["Tub", ["Tub 1", "Tub 2"]],
  ["R2-", ["R2-1", "R2-2"]],
  ["", ["1", "2"]],
])("numbers tubs after the prefix %p", (prefix, expectedNames) => {
  expect(listTubNames(prefix, 2)).toEqual(expectedNames);
});

it("suggests the first letter that no rack uses", () => {
  expect(getUnusedRackLetter(["Rack A", "Hatchlings", "Rack C"])).toBe("B");
});
