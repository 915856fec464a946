import { filterAnimals } from "@/domain/collection/animal-search";

import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { logAnimalEvent } from "../../care/animal-care";
import { createSchedule } from "../../care/schedules";
import { readLayout } from "../../collection/layout-queries";
import { findAnimalDetail, listAnimals, listArchivedAnimals } from "../animal-queries";
import { createAnimal, createAnimals, deleteAnimal, updateAnimal } from "../animal-writes";

it("saves an animal as unplaced on a fresh install", () => {
  const store = createTestStore();
  createAnimal(store, { name: "Nyx", speciesId: "python-regius", morph: undefined });
  expect(readLayout(store).unplacedAnimals).toMatchObject([{ name: "Nyx", morph: null, status: "active" }]);
});

it("archives a sold animal with its history", () => {
  const store = createTestStore("2027-03-03T18:00:00");
  const [animal] = createTestEnclosure(store).animals;
  logAnimalEvent(store, animal.id, { kind: "shed" });
  updateAnimal(store, animal.id, { status: "sold" });
  expect(listArchivedAnimals(store)).toMatchObject([{ enclosureId: null, statusChangedOn: "2027-03-03" }]);
  expect(readLayout(store).activeAnimalCount).toBe(0);
  expect(findAnimalDetail(store, animal.id).lastShed).not.toBeNull();
});

it("reports the food schedule, not the water, when the last animal leaves", () => {
  const store = createTestStore();
  const { enclosure, animals, schedule } = createTestEnclosure(store, { animalNames: ["Ada", "Bo"] });
  createSchedule(store, enclosure.id, { kind: "water", intervalDays: 1, nextDue: "2027-03-03" });
  expect(deleteAnimal(store, animals[0].id).leftoverSchedules).toEqual([]);
  expect(updateAnimal(store, animals[1].id, { enclosureId: null }).leftoverSchedules).toMatchObject([
    { id: schedule.id },
  ]);
});

it("orders animals by name, with numbers by value", () => {
  const store = createTestStore();
  createAnimals(store, [{ name: "Young 10" }, { name: "Young 2" }, { name: "ada" }]);
  expect(listAnimals(store).map((animal) => animal.name)).toEqual(["ada", "Young 2", "Young 10"]);
});

it.each(["zoe", "ball pastel", "Python regius"])("finds an animal by the query %s", (query) => {
  const store = createTestStore();
  createAnimals(store, [
    { name: "Zoë", speciesId: "python-regius", speciesName: "Ball Python", morph: "Pastel" },
    { name: "Mango", speciesName: "Leopard Gecko" },
  ]);
  expect(filterAnimals(listAnimals(store), query).map((animal) => animal.name)).toEqual(["Zoë"]);
});
