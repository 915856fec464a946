import { listRouteStops } from "@/domain/collection/layout";

import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { createAnimal } from "../../animals/animal-writes";
import { createSchedule, createSchedules, listSchedules } from "../../care/schedules";
import { readTasks } from "../../care/task-queries";
import { getRow } from "../../database/record-rows";
import { deleteRecord } from "../../database/record-writes";
import { deleteContainer } from "../layout-deletion";
import { findRouteStop, listEnclosureAnimals, readLayout } from "../layout-queries";
import {
  createEnclosure,
  createEnclosures,
  createLabelCodes,
  createRack,
  createRoom,
  moveEnclosure,
  reorderAnimal,
  reorderItem,
  reorderRoom,
  updateRack,
} from "../layout-writes";

const WATER = { kind: "water", intervalDays: 1, nextDue: "2027-03-03" };

function createRackWithTubs(store, roomId, name) {
  const rack = createRack(store, { roomId, name, columnCount: 2 });
  const tubs = createEnclosures(store, { roomId, rackId: rack.id }, [
    { name: `${name}1` },
    { name: `${name}2` },
  ]);
  return { rack, tubs };
}

function describeRoute(store) {
  return listRouteStops(readLayout(store)).map(
    ({ room, enclosure }) => `${room?.name ?? "-"}/${enclosure.name}`,
  );
}

describe("route order", () => {
  it("lists every task of the first rack before those of the second", () => {
    const store = createTestStore();
    const room = createRoom(store, { name: "Study" });
    const tubs = ["A", "B"].flatMap((name) => createRackWithTubs(store, room.id, name).tubs);
    createSchedules(store, tubs.map((tub) => tub.id).reverse(), WATER);
    expect(readTasks(store).map((task) => task.enclosure.name)).toEqual(["A1", "A2", "B1", "B2"]);
  });

  it("orders racks and free-standing enclosures together", () => {
    const store = createTestStore();
    const { room, enclosure } = createTestEnclosure(store);
    for (const name of ["A", "B"]) createRackWithTubs(store, room.id, name);
    reorderItem(store, { roomId: room.id, rackId: null }, enclosure.id, 1);
    expect(describeRoute(store)).toEqual(["Study/A1", "Study/A2", "Study/Vivarium", "Study/B1", "Study/B2"]);
  });

  it("rewrites only the dragged room", () => {
    const store = createTestStore();
    const [first, second] = ["Study", "Attic"].map((name) => createRoom(store, { name }));
    reorderRoom(store, second.id, 0);
    expect(readLayout(store).rooms.map((room) => room.name)).toEqual(["Attic", "Study"]);
    expect(getRow(store, "room", first.id)).toEqual(first);
  });

  it("reorders the animals of an enclosure", () => {
    const store = createTestStore();
    const { enclosure, animals } = createTestEnclosure(store, { animalNames: ["Ada", "Bo", "Cy"] });
    reorderAnimal(store, enclosure.id, animals[0].id, 2);
    expect(listEnclosureAnimals(store, enclosure.id).map((animal) => animal.name)).toEqual([
      "Bo",
      "Cy",
      "Ada",
    ]);
  });

  it("moves an enclosure to the end of a rack", () => {
    const store = createTestStore();
    const { room, enclosure } = createTestEnclosure(store);
    const { rack } = createRackWithTubs(store, room.id, "A");
    moveEnclosure(store, enclosure.id, { roomId: room.id, rackId: rack.id });
    expect(describeRoute(store)).toEqual(["Study/A1", "Study/A2", "Study/Vivarium"]);
  });
});

describe("references", () => {
  it("shows a rack's enclosures in the rack's room", () => {
    const store = createTestStore();
    const [study, attic] = ["Study", "Attic"].map((name) => createRoom(store, { name }));
    const { rack, tubs } = createRackWithTubs(store, study.id, "A");
    updateRack(store, rack.id, { roomId: attic.id });
    expect(describeRoute(store)).toEqual(["Attic/A1", "Attic/A2"]);
    expect(findRouteStop(store, tubs[0].id).room.name).toBe("Attic");
  });

  it("keeps a deleted enclosure and room visible while they contain an animal", () => {
    const store = createTestStore();
    const { room, enclosure } = createTestEnclosure(store, { animalNames: [] });
    deleteContainer(store, "enclosure", enclosure.id);
    deleteContainer(store, "room", room.id);
    createAnimal(store, { name: "Nyx", enclosureId: enclosure.id });
    expect(describeRoute(store)).toEqual(["Study/Vivarium"]);
    expect(findRouteStop(store, enclosure.id).enclosure.deleted).toBe(true);
  });

  it("lists no task for a schedule of a deleted enclosure", () => {
    const store = createTestStore();
    const { enclosure } = createTestEnclosure(store, { animalNames: [] });
    deleteRecord(store, "enclosure", enclosure.id);
    createSchedule(store, enclosure.id, WATER);
    expect(readTasks(store)).toEqual([]);
    expect(findRouteStop(store, enclosure.id)).toBeUndefined();
  });

  it("lists records whose parent has not arrived as unplaced", () => {
    const store = createTestStore();
    const room = createRoom(store, { name: "Study" });
    createRack(store, { roomId: "absent", name: "Rack", columnCount: 1 });
    createEnclosure(store, { roomId: room.id, rackId: "absent" }, { name: "Tub" });
    createAnimal(store, { name: "Nyx", enclosureId: "absent" });
    expect(readLayout(store)).toMatchObject({
      unplacedItems: [{ name: "Rack" }, { name: "Tub" }],
      unplacedAnimals: [{ name: "Nyx" }],
    });
  });
});

describe("deleteContainer", () => {
  it("reports what a room, rack or enclosure still contains", () => {
    const store = createTestStore();
    const { room, enclosure } = createTestEnclosure(store);
    const { rack } = createRackWithTubs(store, room.id, "A");
    expect(deleteContainer(store, "room", room.id).blocker).toEqual({
      rackCount: 1,
      enclosureCount: 1,
      animalCount: 0,
    });
    expect(deleteContainer(store, "rack", rack.id).blocker).toMatchObject({ enclosureCount: 2 });
    expect(deleteContainer(store, "enclosure", enclosure.id).blocker).toMatchObject({ animalCount: 1 });
  });

  it("deletes an enclosure's schedules with it, and restores both on undo", () => {
    const store = createTestStore();
    const { enclosure } = createTestEnclosure(store, { animalNames: [] });
    const { undo } = deleteContainer(store, "enclosure", enclosure.id);
    expect(listSchedules(store)).toEqual([]);
    undo();
    expect(readTasks(store)).toHaveLength(1);
  });
});

it("draws another label code when the first is in use", () => {
  const store = createTestStore();
  store.getRandomBytes = (byteCount) => new Uint8Array(byteCount);
  expect(createEnclosure(store, { roomId: "room", rackId: null }, { name: "Tub" }).labelCode).toBe(
    "0000000000",
  );
  store.getRandomBytes = jest
    .fn()
    .mockReturnValueOnce(new Uint8Array(10))
    .mockReturnValue(new Uint8Array(10).fill(255));
  expect(createLabelCodes(store, 1)).toEqual(["ZZZZZZZZZZ"]);
});
