import { act, screen } from "expo-router/testing-library";

import { createAnimal, createAnimals, deleteAnimal } from "@/state/animals/animal-writes";
import { findClutchDetail, listClutches } from "@/state/breeding/clutch-queries";
import { updateClutch } from "@/state/breeding/clutch-writes";
import { setSetting } from "@/state/settings";
import { createTestClutch } from "@dev/database/create-test-clutch";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { HATCHED, INCUBATING, LAID } from "@dev/testing/clutch-fixtures";
import { pressControl, renderApp, selectMenuItem, typeText } from "@dev/testing/render-app";

let store;
beforeEach(() => {
  store = createTestStore("2027-03-03T12:00:00");
});

async function renderClutch(fields) {
  const records = createTestClutch(store, fields);
  const { dialogs } = await renderApp("/breeding", { store });
  await pressControl(/^Nyx × Atlas/);
  return { ...records, dialogs, getDetail: () => findClutchDetail(store, records.clutch.id) };
}

describe("eggs", () => {
  it("rejects 9 fertile eggs in a clutch of 8", async () => {
    const { getDetail } = await renderClutch(LAID);
    await pressControl(/^Edit eggs/);
    await typeText("Fertile eggs", "9");
    await pressControl("Save");
    expect(await screen.findByText("This cannot be more than the 8 eggs laid.")).toBeOnTheScreen();
    expect(getDetail().clutch.fertileCount).toBeNull();
  });

  it("moves the expected hatch date with the lay date", async () => {
    await renderClutch(LAID);
    await pressControl(/^Edit eggs/);
    await typeText("Lay date", "2027-01-01");
    expect(screen.getByLabelText("Expected hatch")).toHaveDisplayValue("2027-03-02");
  });

  it("takes the guide's incubation time in one tap", async () => {
    const { getDetail } = await renderClutch({});
    await pressControl("Record eggs");
    await typeText("Eggs laid", "6");
    await pressControl("From the guide: 58 days");
    await pressControl("Save");
    expect(await screen.findByText("Day 0 of 58")).toBeOnTheScreen();
    expect(getDetail().clutch).toMatchObject({ state: "laid", expectedHatch: "2027-04-30" });
  });

  it("stores an incubation temperature typed in Fahrenheit as Celsius", async () => {
    setSetting("temperatureUnit", "fahrenheit");
    const { getDetail } = await renderClutch(LAID);
    await pressControl("Start incubation");
    await typeText("Incubation temperature", "88.7");
    await pressControl("Save");
    expect(await screen.findByText("88.7 °F")).toBeOnTheScreen();
    expect(getDetail().clutch).toMatchObject({ state: "incubating", incubationTempC: 31.5 });
  });

  it("reveals the hatchling count when a lower egg count invalidates it", async () => {
    await renderClutch(HATCHED);
    await pressControl(/^Edit eggs/);
    await typeText("Eggs laid", "2");
    await pressControl("Save");
    expect(await screen.findByText("This cannot be more than the 2 eggs laid.")).toBeOnTheScreen();
  });

  it("keeps a field that changed while the form was open", async () => {
    const { clutch, getDetail } = await renderClutch(LAID);
    await selectMenuItem("Edit clutch");
    await act(async () => updateClutch(store, clutch.id, { incubationTempC: 30 }));
    await typeText("Fertile eggs", "7");
    await pressControl("Save");
    await screen.findByText("7 of 8 fertile");
    expect(getDetail().clutch.incubationTempC).toBe(30);
  });
});

describe("young", () => {
  it("hatches an incubating clutch and adds 3 linked animals", async () => {
    const { getDetail } = await renderClutch(INCUBATING);
    await pressControl("Record hatch");
    await pressControl("Save");
    await pressControl("Add young to collection");
    await typeText("How many", "3");
    await pressControl("Add");
    expect(await screen.findByLabelText(/^Nyx 2027 #3, Unsexed/)).toBeOnTheScreen();
    expect(getDetail()).toMatchObject({ clutch: { state: "hatched" }, young: { length: 3 } });
  });

  it("places a batch in the selected enclosure", async () => {
    const { enclosure } = createTestEnclosure(store, { animalNames: [] });
    const { getDetail } = await renderClutch(HATCHED);
    await pressControl("Add young to collection");
    await typeText("How many", "2");
    await pressControl(/^Enclosure: /);
    await pressControl(/^Vivarium/);
    await pressControl("Add");
    await screen.findByText("2 of 3 added");
    expect(getDetail().young.map((animal) => animal.enclosureId)).toEqual([enclosure.id, enclosure.id]);
  });

  it("rejects more young than remain", async () => {
    await renderClutch(HATCHED);
    await pressControl("Add young to collection");
    await typeText("How many", "4");
    await pressControl("Add");
    expect(await screen.findByText("Only 3 are left to add.")).toBeOnTheScreen();
  });

  it("keeps the young that two devices added, and warns about their count", async () => {
    const { clutch } = await renderClutch(HATCHED);
    const young = [1, 2, 3, 1, 2, 3].map((number) => ({ name: `Nyx 2027 #${number}`, clutchId: clutch.id }));
    await act(async () => createAnimals(store, young));
    expect(screen.getByText(/^6 young are linked to this clutch, but its count is 3/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Nyx 2027 #/)).toHaveLength(6);
  });
});

describe("pairings", () => {
  it("records a live birth for a live-bearing species, with no egg step", async () => {
    createAnimal(store, { name: "Luna", sex: "female", speciesId: "boa-constrictor" });
    await renderApp("/collection", { store });
    await pressControl("Breeding");
    await pressControl("New pairing");
    await pressControl("Female: Not set");
    await pressControl(/^Luna/);
    await pressControl("Save");
    await pressControl("Open");
    await pressControl("Record birth");
    await typeText("Young born", "24");
    await pressControl("Save");
    expect(await screen.findByText("24 young")).toBeOnTheScreen();
    expect(listClutches(store)).toMatchObject([
      { state: "hatched", isLiveBirth: true, eggCount: null, maleId: null },
    ]);
  });

  it("repeats the pairing in the next clutch", async () => {
    const { female, male } = await renderClutch(HATCHED);
    await selectMenuItem("Next clutch");
    await pressControl("Save");
    await screen.findByText("Pairing recorded.");
    expect(listClutches(store)[0]).toMatchObject({ state: "mated", femaleId: female.id, maleId: male.id });
  });

  it("shows a deleted female's name without a link", async () => {
    const { female } = await renderClutch(LAID);
    await act(async () => deleteAnimal(store, female.id));
    expect(screen.getByText("Nyx")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Nyx, /)).toBeNull();
  });
});

it.each(["Undo", "Reopen clutch"])("returns a failed clutch to its stage with %s", async (label) => {
  const { getDetail } = await renderClutch(INCUBATING);
  await selectMenuItem("Mark as failed");
  expect(getDetail().clutch.state).toBe("failed");
  await pressControl(label);
  expect(getDetail().clutch.state).toBe("incubating");
});

it("deletes a clutch after confirmation", async () => {
  const { dialogs } = await renderClutch(LAID);
  await selectMenuItem("Delete clutch");
  await dialogs.answerDialog("Delete");
  expect(await screen.findByText("No clutches yet")).toBeOnTheScreen();
});

it("opens a clutch near its hatch date from Today", async () => {
  createTestClutch(store, { ...INCUBATING, laidOn: "2027-01-05" });
  await renderApp("/today", { store });
  await pressControl(/^Nyx × Atlas, .*In 3 days$/);
  expect(await screen.findByText("Day 57 of 60")).toBeOnTheScreen();
});

it("links one of the young to its parents, and a parent to its clutches", async () => {
  const { clutch } = createTestClutch(store, HATCHED);
  const hatchling = createAnimal(store, { name: "Pip", clutchId: clutch.id });
  await renderApp(`/animals/${hatchling.id}`, { store });
  await pressControl(/^Atlas, Male/);
  expect(await screen.findByText("Clutches")).toBeOnTheScreen();
  await pressControl(/^Nyx × Atlas/);
  expect(await screen.findByText("1 of 3 added")).toBeOnTheScreen();
});

it("says when a clutch does not exist", async () => {
  await renderApp("/clutches/unknown", { store });
  expect(await screen.findByText("Clutch not found")).toBeOnTheScreen();
});

it("opens a parent's page from its clutch", async () => {
  await renderClutch(LAID);
  await pressControl("Atlas, Male · Ball Python");
  expect(await screen.findByRole("heading", { name: "Atlas" })).toBeOnTheScreen();
});
