import { listParentCandidates } from "../parent-candidates";

const createAnimal = (id, sex, speciesId, status = "active") => ({ id, sex, speciesId, status });

const ANIMALS = [
  createAnimal("gecko male", "male", "gecko"),
  createAnimal("unsexed python", "unknown", "python"),
  createAnimal("python male", "male", "python"),
  createAnimal("sold python male", "male", "python", "sold"),
  createAnimal("python female", "female", "python"),
];

const listIds = (sex, partner) => listParentCandidates(ANIMALS, sex, partner).map(({ id }) => id);

it("offers active males of the female's species first", () => {
  expect(listIds("male", ANIMALS[4])).toEqual(["python male", "unsexed python", "gecko male"]);
});

it("offers females before unsexed animals", () => {
  expect(listIds("female", undefined)).toEqual(["python female", "unsexed python"]);
});

it("does not pair an animal with itself", () => {
  expect(listIds("male", ANIMALS[1])).not.toContain("unsexed python");
});
