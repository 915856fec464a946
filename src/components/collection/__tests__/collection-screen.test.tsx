import { screen } from "expo-router/testing-library";

import { createAnimal } from "@/state/animals/animal-writes";
import { listSchedules } from "@/state/care/schedules";
import { readLayout } from "@/state/collection/layout-queries";
import { createRoom } from "@/state/collection/layout-writes";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { loadSampleCollection } from "@dev/sample-data/load-sample-collection";
import { pressControl, renderApp, typeSearch } from "@dev/testing/render-app";

async function renderSampleCollection() {
  const store = createTestStore("2027-03-03T12:00:00");
  loadSampleCollection(store);
  return renderApp("/collection", { store });
}

it("shows the empty state and no sample data on a fresh install", async () => {
  const { store } = await renderApp("/collection");

  expect(await screen.findByText("Add your first room")).toBeOnTheScreen();
  expect(readLayout(store)).toEqual({
    rooms: [],
    unplacedItems: [],
    unplacedAnimals: [],
    activeAnimalCount: 0,
  });
});

it("names each tub's animal and due care", async () => {
  await renderSampleCollection();

  expect(await screen.findByLabelText("Rack A, A2, Nyx, Food overdue")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rack A, A3, Juniper, Water due")).toBeOnTheScreen();
  expect(screen.getByText("5 of 6 in use")).toBeOnTheScreen();
});

it("lists an animal without an enclosure as unplaced", async () => {
  const store = createTestStore();
  createAnimal(store, { name: "Pico" });
  await renderApp("/collection", { store });

  expect(await screen.findByText("Unplaced")).toBeOnTheScreen();
  expect(screen.getByLabelText("Pico")).toBeOnTheScreen();
});

it.each([
  ["Reptile room", "It still holds 1 rack and 1 enclosure."],
  ["Rack A", "It still holds 6 enclosures."],
])("explains why %s cannot be deleted", async (name, expectedText) => {
  const { dialogs } = await renderSampleCollection();

  await pressControl(`Actions for ${name}`);
  await pressControl("Delete");

  expect(await dialogs.findDialog()).toMatchObject({
    message: expect.stringContaining(expectedText),
    choices: [],
  });
});

it("deletes an empty room after a confirmation, and restores it on undo", async () => {
  const store = createTestStore();
  createRoom(store, { name: "Attic" });
  const { dialogs } = await renderApp("/collection", { store });

  await pressControl("Actions for Attic");
  await pressControl("Delete");
  await dialogs.answerDialog("Delete");
  expect(await screen.findByText("Add your first room")).toBeOnTheScreen();

  await pressControl("Undo");
  expect(await screen.findByText("Attic")).toBeOnTheScreen();
});

it("deletes only the empty tubs of a rack", async () => {
  const { dialogs } = await renderSampleCollection();

  await pressControl("Actions for Rack A");
  await pressControl("Delete empty tubs");
  await dialogs.answerDialog("Delete");

  expect(await screen.findByText("5 of 5 in use")).toBeOnTheScreen();
});

it("pauses only the food of a whole rack", async () => {
  const { store } = await renderSampleCollection();

  await pressControl("Actions for Rack A");
  await pressControl("Pause care");
  await pressControl("Food");
  await pressControl("Save");

  await screen.findByLabelText("Rack A, A2, Nyx, Paused");
  const pausedSchedules = listSchedules(store).filter(({ pausedUntil }) => pausedUntil === "2027-03-10");
  expect(pausedSchedules.map(({ kind }) => kind)).toEqual(Array(5).fill("food"));
});

it("finds an animal by morph and shows where it lives", async () => {
  await renderSampleCollection();

  await pressControl("11 animals");
  await typeSearch("Name, species or morph", "mojave");

  expect(screen.getAllByLabelText(/, Ball Python/)).toHaveLength(1);
  expect(
    screen.getByLabelText("Juniper, Ball Python · Mojave, Reptile room · Rack A · A3"),
  ).toBeOnTheScreen();
});

it("lists only sold and deceased animals in the archive", async () => {
  const store = createTestStore();
  createTestEnclosure(store);
  createAnimal(store, { name: "Ember", status: "sold" });
  await renderApp("/collection", { store });

  await pressControl("Archive · 1");

  expect(await screen.findByLabelText("Ember, Sold")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Nyx/)).toBeNull();
});

describe("reordering without a gesture", () => {
  it("moves a room", async () => {
    const { store } = await renderSampleCollection();

    await pressControl("Reorder rooms");
    await pressControl("Move Living room up");

    expect(readLayout(store).rooms.map(({ name }) => name)).toEqual(["Living room", "Reptile room"]);
  });

  it("moves a tub", async () => {
    const { store } = await renderSampleCollection();

    await pressControl("Actions for Rack A");
    await pressControl("Reorder");
    await pressControl("A1, Atlas");
    await pressControl("Move later");

    expect(readLayout(store).rooms[0].items[0]).toMatchObject({
      enclosures: ["A2", "A1", "A3", "A4", "A5", "A6"].map((name) => ({ name })),
    });
  });

  it("moves an animal", async () => {
    const store = createTestStore();
    const { enclosure } = createTestEnclosure(store, { animalNames: ["Cobalt", "Sky"] });
    await renderApp(`/reorder?enclosureId=${enclosure.id}`, { store });

    await pressControl("Move Cobalt down");

    expect(readLayout(store).rooms[0].items[0]).toMatchObject({
      animals: [{ name: "Sky" }, { name: "Cobalt" }],
    });
  });
});
