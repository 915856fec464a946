import { act, screen } from "expo-router/testing-library";

import { listAnimals } from "@/state/animals/animal-queries";
import { updateAnimal } from "@/state/animals/animal-writes";
import { failWrites } from "@dev/database/create-test-store";
import { pressControl, renderApp, selectMenuItem, setOnline, typeText } from "@dev/testing/render-app";

import { createNyx } from "./animal-test-helpers";

async function openNewAnimalForm() {
  const { store, enclosure } = createNyx();
  await renderApp(`/forms/animal?enclosureId=${enclosure.id}`, { store });
  await typeText("Name", "Atlas");
  return { store, enclosure, findAtlas: () => listAnimals(store).find(({ name }) => name === "Atlas") };
}

async function saveAtlas() {
  await pressControl("Save");
  await screen.findByText("Added Atlas to your collection.");
}

async function setDate(label: string, date: string) {
  await pressControl(`${label}: Set date`);
  await typeText(label, date);
}

it("saves an animal from a guide as unplaced on a fresh install, and offers a room and enclosure", async () => {
  const { store, dialogs } = await renderApp("/species/python-regius");
  await pressControl("Add to collection");
  expect(await screen.findByLabelText("Species: Ball Python")).toBeOnTheScreen();
  await typeText("Name", "Nyx");
  await pressControl("Save");

  expect((await dialogs.findDialog()).choices).toMatchObject([{ label: "Add room and enclosure" }]);
  expect(listAnimals(store)).toMatchObject([
    { name: "Nyx", speciesId: "python-regius", speciesName: "Ball Python", enclosureId: null },
  ]);
});

it("saves a new animal in the enclosure that the form was opened from", async () => {
  const { enclosure, findAtlas } = await openNewAnimalForm();
  await pressControl("Male");
  await typeText("Morph or locality", " Pastel ");
  await saveAtlas();
  expect(findAtlas()).toMatchObject({ enclosureId: enclosure.id, sex: "male", morph: "Pastel" });
});

it("opens the new animal from the confirmation", async () => {
  await openNewAnimalForm();
  await saveAtlas();
  await pressControl("View");
  expect(await screen.findByText("Last fed")).toBeOnTheScreen();
});

it("requires a name", async () => {
  await renderApp("/forms/animal");
  await pressControl("Save");
  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
});

it("finds a species by its scientific name while offline", async () => {
  const { findAtlas } = await openNewAnimalForm();
  await pressControl("Species: Not set");
  await screen.findByText("Ball Python");
  await setOnline(false);
  await typeText("Common or scientific name", "regius");
  await pressControl("Ball Python, Python regius");
  await saveAtlas();
  expect(findAtlas()).toMatchObject({ speciesId: "python-regius", speciesName: "Ball Python" });
});

it("accepts a species that has no guide", async () => {
  const { findAtlas } = await openNewAnimalForm();
  await pressControl("Species: Not set");
  await typeText("Common or scientific name", "Tuatara");
  await pressControl("Use “Tuatara”, No care guide");
  await saveAtlas();
  expect(findAtlas()).toMatchObject({ speciesId: null, speciesName: "Tuatara" });
});

it("stores a hatch date that is known only to the year", async () => {
  const { findAtlas } = await openNewAnimalForm();
  await setDate("Hatch date", "2021-06-15");
  await pressControl("Year");
  await saveAtlas();
  expect(findAtlas()).toMatchObject({ hatchDate: "2021-01-01", hatchDatePrecision: "year" });
});

it("refuses an acquisition before the hatch date", async () => {
  await openNewAnimalForm();
  await setDate("Hatch date", "2021-06-15");
  await setDate("Acquired on", "2021-06-14");
  await pressControl("Save");
  expect(await screen.findByText("Choose a date on or after the hatch date.")).toBeOnTheScreen();
});

it("keeps the typed name when the write fails", async () => {
  const { store } = await openNewAnimalForm();
  failWrites(store);
  await pressControl("Save");
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Atlas")).toBeOnTheScreen();
});

it("keeps a field that sync changed while the form was open", async () => {
  const nyx = createNyx();
  await nyx.openPage();
  await selectMenuItem("Edit");
  await typeText("Name", "Nox");
  await act(async () => updateAnimal(nyx.store, nyx.id, { morph: "Mojave" }));
  await pressControl("Save");
  await screen.findByText("Nox");
  expect(nyx.readAnimal()).toMatchObject({ name: "Nox", morph: "Mojave" });
});

it("corrects the date of a sale", async () => {
  const nyx = createNyx();
  updateAnimal(nyx.store, nyx.id, { status: "sold" });
  await nyx.openPage();
  await selectMenuItem("Edit");
  await typeText("Sold on", "2027-02-14");
  await pressControl("Save");
  expect(await screen.findByText(/^Sold on Feb 14, 2027/)).toBeOnTheScreen();
});
