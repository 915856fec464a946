import { planSchedules } from "@/domain/collection/care-scope";
import { listCollectionItems } from "@/domain/collection/list-items";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";

import { createAnimal } from "../../animals/animal-writes";
import { swapAnimals } from "../../animals/swap-animals";
import { createSchedule, listEnclosureSchedules, listSchedules } from "../../care/schedules";
import { getRow } from "../../database/record-rows";
import { createRackWithTubs, saveEnclosureEdit } from "../layout-form-writes";
import { listEnclosureAnimals, readLayout } from "../layout-queries";
import { createRoom, moveEnclosure, updateEnclosure } from "../layout-writes";

const UNKNOWN_SIZE = { lengthCm: null, widthCm: null, heightCm: null };

function createTestRack(store, rowCount) {
  return createRackWithTubs(store, {
    name: "Rack A",
    location: { newRoomName: "Cellar" },
    rowCount,
    columnCount: 10,
    tubPrefix: "A",
    size: UNKNOWN_SIZE,
    type: null,
  });
}

describe("schedule plan", () => {
  function getPlan(store, scope, kind, itemName = null) {
    return planSchedules(readLayout(store), listSchedules(store), scope, { kind, itemName });
  }

  it("omits empty enclosures", () => {
    const store = createTestStore();
    const { enclosure } = createTestEnclosure(store);
    createTestEnclosure(store, { animalNames: [] });

    expect(getPlan(store, {}, "water")).toEqual({
      enclosureIds: [enclosure.id],
      emptyCount: 1,
      duplicateCount: 0,
    });
  });

  it("omits an enclosure that has a food schedule for another item", () => {
    const store = createTestStore();
    createTestEnclosure(store, { itemName: "Small rat" });

    expect(getPlan(store, {}, "food", "Mouse")).toMatchObject({ enclosureIds: [], duplicateCount: 1 });
  });

  it("distinguishes supplements by name, ignoring case", () => {
    const store = createTestStore();
    createTestEnclosure(store, { kind: "supplement", itemName: "Calcium" });

    expect(getPlan(store, {}, "supplement", "calcium").enclosureIds).toHaveLength(0);
    expect(getPlan(store, {}, "supplement", "Multivitamin").enclosureIds).toHaveLength(1);
  });

  it("covers only the selected room", () => {
    const store = createTestStore();
    createTestEnclosure(store);
    const { room, enclosure } = createTestEnclosure(store, { roomName: "Attic" });

    expect(getPlan(store, { roomId: room.id }, "water").enclosureIds).toEqual([enclosure.id]);
  });

  it("covers a single enclosure even when it is empty", () => {
    const store = createTestStore();
    const { enclosure } = createTestEnclosure(store, { animalNames: [] });

    expect(getPlan(store, { enclosureId: enclosure.id }, "food").enclosureIds).toEqual([enclosure.id]);
  });
});

describe("swap", () => {
  function createPair() {
    const store = createTestStore();
    const first = createTestEnclosure(store, { animalNames: ["Nyx"], itemName: "Rat" });
    const second = createTestEnclosure(store, { animalNames: ["Olive"], itemName: "Mouse" });
    createSchedule(store, first.enclosure.id, { kind: "water", intervalDays: 2, nextDue: "2027-03-01" });
    const swap = (movesSchedules) =>
      swapAnimals(store, {
        animalId: first.animals[0].id,
        otherAnimalId: second.animals[0].id,
        movesSchedules,
      });
    const readFirstEnclosure = () => [
      ...listEnclosureAnimals(store, first.enclosure.id).map(({ name }) => name),
      ...listEnclosureSchedules(store, first.enclosure.id).map(({ kind, itemName }) => itemName ?? kind),
    ];
    return { store, second, swap, readFirstEnclosure };
  }

  it("moves food schedules with the animals and leaves water", () => {
    const { swap, readFirstEnclosure } = createPair();
    swap(true);
    expect(readFirstEnclosure()).toEqual(["Olive", "water", "Mouse"]);
  });

  it("leaves the schedules on request", () => {
    const { swap, readFirstEnclosure } = createPair();
    swap(false);
    expect(readFirstEnclosure()).toEqual(["Olive", "water", "Rat"]);
  });

  it("leaves the schedules when an enclosure has another animal", () => {
    const { store, second, swap, readFirstEnclosure } = createPair();
    createAnimal(store, { name: "Ember", enclosureId: second.enclosure.id });
    swap(true);
    expect(readFirstEnclosure()).toEqual(["Olive", "water", "Rat"]);
  });

  it("restores animals and schedules on undo", () => {
    const { swap, readFirstEnclosure } = createPair();
    const undo = swap(true);
    undo();
    expect(readFirstEnclosure()).toEqual(["Nyx", "water", "Rat"]);
  });
});

it("splits a large rack into several list items without losing a tub", () => {
  const store = createTestStore();
  createTestRack(store, 25);

  const rackItems = listCollectionItems(readLayout(store)).filter((item) => item.type === "rack");

  expect(rackItems.map((item) => item.shelves.flat().length)).toEqual([100, 100, 50]);
});

it("keeps a rename and a move that happened while the enclosure form was open", () => {
  const store = createTestStore();
  const { room, enclosure } = createTestEnclosure(store);
  const attic = createRoom(store, { name: "Attic" });
  updateEnclosure(store, enclosure.id, { name: "Renamed" });
  moveEnclosure(store, enclosure.id, { roomId: attic.id, rackId: null });

  saveEnclosureEdit(store, enclosure, {
    name: enclosure.name,
    location: { roomId: room.id, rackId: null },
    size: UNKNOWN_SIZE,
    type: "paludarium",
  });

  expect(getRow(store, "enclosure", enclosure.id)).toMatchObject({
    name: "Renamed",
    roomId: attic.id,
    type: "paludarium",
  });
});
