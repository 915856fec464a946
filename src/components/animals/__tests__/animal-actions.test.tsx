import { screen } from "expo-router/testing-library";

import { updateAnimal } from "@/state/animals/animal-writes";
import { logAnimalEvent } from "@/state/care/animal-care";
import { createEnclosure } from "@/state/collection/layout-writes";
import { pressControl, renderApp, selectMenuItem } from "@dev/testing/render-app";

import { createNyx } from "./animal-test-helpers";

it("shows the sex, morph, age and hatch date", async () => {
  const nyx = createNyx();
  updateAnimal(nyx.store, nyx.id, { sex: "female", morph: "Pastel", hatchDate: "2023-10-20" });
  await nyx.openPage();
  expect(await screen.findByText("Female · Pastel · 3 yr 4 mo")).toBeOnTheScreen();
  expect(screen.getByText("Hatched Oct 20, 2023")).toBeOnTheScreen();
});

it("links the species to its guide", async () => {
  const nyx = createNyx();
  updateAnimal(nyx.store, nyx.id, { speciesId: "python-regius", speciesName: "Ball Python" });
  await nyx.openPage();
  await pressControl("Ball Python");
  expect(await screen.findByText("One rodent every two weeks.")).toBeOnTheScreen();
});

it("says when the animal does not exist", async () => {
  await renderApp("/animals/unknown");
  expect(await screen.findByText("Animal not found")).toBeOnTheScreen();
});

it("moves the last animal together with its food schedule", async () => {
  const nyx = createNyx();
  const tub = createEnclosure(nyx.store, { roomId: nyx.room.id, rackId: null }, { name: "Tub" });
  const { dialogs } = await nyx.openPage();
  await selectMenuItem("Move");
  await pressControl(/^Tub/);
  await dialogs.answerDialog("Move the schedule too");
  expect(nyx.readAnimal().enclosureId).toBe(tub.id);
  expect(nyx.readSchedule().enclosureId).toBe(tub.id);
});

it("archives a sold animal with its history and without the quick bar", async () => {
  const nyx = createNyx({ animalNames: ["Nyx", "Atlas"] });
  logAnimalEvent(nyx.store, nyx.id, { kind: "shed" });
  await nyx.openPage();
  await selectMenuItem("Mark as sold");
  expect(await screen.findByText(/^Sold on Mar 3, 2027/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Shed, Today")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Fed")).toBeNull();
});

it("undoes both the archiving and the deletion of the schedule", async () => {
  const nyx = createNyx();
  const { dialogs } = await nyx.openPage();
  await selectMenuItem("Mark as deceased");
  await dialogs.answerDialog("Delete the schedule");
  expect(nyx.readSchedule().deleted).toBe(true);

  await pressControl("Undo");
  expect(nyx.readAnimal()).toMatchObject({ status: "active", enclosureId: nyx.enclosure.id });
  expect(nyx.readSchedule().deleted).toBe(false);
});

it("restores an archived animal as unplaced", async () => {
  const nyx = createNyx();
  updateAnimal(nyx.store, nyx.id, { status: "sold" });
  await nyx.openPage();
  await pressControl("Restore to collection");
  expect(await screen.findByLabelText("Choose an enclosure")).toBeOnTheScreen();
});

it("deletes an animal only after a confirmation", async () => {
  const nyx = createNyx({ animalNames: ["Nyx", "Atlas"] });
  const { dialogs } = await nyx.openPage();
  await selectMenuItem("Delete");
  await dialogs.answerDialog(null);
  expect(nyx.readAnimal().deleted).toBe(false);

  await selectMenuItem("Delete");
  await dialogs.answerDialog("Delete");
  expect(await screen.findByText("Deleted Nyx.")).toBeOnTheScreen();
  expect(nyx.readAnimal().deleted).toBe(true);
});
