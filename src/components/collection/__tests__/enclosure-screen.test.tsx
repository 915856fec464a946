import { screen } from "expo-router/testing-library";

import { updateAnimal } from "@/state/animals/animal-writes";
import { listSchedules, pauseSchedules } from "@/state/care/schedules";
import { completeTasks } from "@/state/care/task-actions";
import { updateEnclosure } from "@/state/collection/layout-writes";
import { getRow } from "@/state/database/record-rows";
import { deleteRecord } from "@/state/database/record-writes";
import { createTestEnclosure, type TestEnclosureOptions } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { pressControl, renderApp, selectMenuItem, typeText } from "@dev/testing/render-app";

function createFixture(options?: TestEnclosureOptions) {
  const store = createTestStore("2027-03-03T12:00:00");
  const records = createTestEnclosure(store, options);
  return {
    store,
    ...records,
    openEnclosure: () => renderApp(`/enclosures/${records.enclosure.id}`, { store }),
  };
}

describe("comparison with the guide", () => {
  async function openPythonEnclosure(fields) {
    const { store, enclosure, animals, openEnclosure } = createFixture();
    updateAnimal(store, animals[0].id, { speciesId: "python-regius", speciesName: "Ball Python" });
    updateEnclosure(store, enclosure.id, fields);
    await openEnclosure();
    await screen.findByText("View guide");
  }

  it("shows a skeleton while the guides load", async () => {
    const { store, enclosure, animals } = createFixture();
    updateAnimal(store, animals[0].id, { speciesId: "python-regius" });
    const routes = { "GET /species/summaries": () => new Promise(() => {}) };
    await renderApp(`/enclosures/${enclosure.id}`, { store, routes });
    expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
  });

  it("shows the target temperature and humidity", async () => {
    await openPythonEnclosure({});
    expect(screen.getByText("26–30 °C")).toBeOnTheScreen();
    expect(screen.getByText("50–60 %")).toBeOnTheScreen();
  });

  it("warns when one dimension is below the minimum", async () => {
    await openPythonEnclosure({ lengthCm: 200, widthCm: 60, heightCm: 45 });
    expect(screen.getByText(/Below the minimum for Ball Python.*120×60×60 cm/)).toBeOnTheScreen();
  });

  it("accepts exactly the minimum", async () => {
    await openPythonEnclosure({ lengthCm: 120, widthCm: 60, heightCm: 60 });
    expect(screen.getByText("Meets the minimum of 120×60×60 cm.")).toBeOnTheScreen();
  });

  it("raises no warning while the size is unknown", async () => {
    await openPythonEnclosure({});
    expect(screen.queryByText(/Below the minimum/)).toBeNull();
  });

  it("warns about an incompatible type", async () => {
    await openPythonEnclosure({ type: "aquaterrarium" });
    expect(screen.getByText("Ball Python needs a terrarium.")).toBeOnTheScreen();
  });
});

describe("schedules", () => {
  it("shows a changed interval after an edit", async () => {
    await createFixture().openEnclosure();

    await pressControl("Food, Every 7 days, 2 days overdue");
    await typeText("Repeat every", "10");
    await pressControl("Save");

    expect(await screen.findByLabelText("Food, Every 10 days, 2 days overdue")).toBeOnTheScreen();
  });

  it("resumes a paused schedule without overdue days", async () => {
    const { store, schedule, openEnclosure } = createFixture();
    pauseSchedules(store, [schedule.id], "2027-04-01");
    await openEnclosure();

    await pressControl("Actions for Food");
    await pressControl("Resume");

    expect(await screen.findByLabelText("Food, Every 7 days, Due today")).toBeOnTheScreen();
  });

  it("deletes a schedule and offers undo", async () => {
    const { store, openEnclosure } = createFixture();
    await openEnclosure();

    await pressControl("Actions for Food");
    await pressControl("Delete");
    expect(listSchedules(store)).toHaveLength(0);

    await pressControl("Undo");
    expect(listSchedules(store)).toHaveLength(1);
  });
});

it("shows a completed feeding on the timeline", async () => {
  const { store, schedule, openEnclosure } = createFixture();
  completeTasks(store, [schedule.id]);
  await openEnclosure();

  expect(await screen.findByText("Fed")).toBeOnTheScreen();
});

it("explains that animals block the deletion", async () => {
  const { dialogs } = await createFixture().openEnclosure();

  await selectMenuItem("Delete");

  expect(await dialogs.findDialog()).toMatchObject({
    message: expect.stringContaining("1 animal"),
    choices: [],
  });
});

it("deletes an empty enclosure and its schedules only after a confirmation", async () => {
  const { store, enclosure, openEnclosure } = createFixture({ animalNames: [] });
  const { dialogs } = await openEnclosure();

  await selectMenuItem("Delete");
  expect(listSchedules(store)).toHaveLength(1);
  await dialogs.answerDialog("Delete");

  expect(listSchedules(store)).toHaveLength(0);
  expect(getRow(store, "enclosure", enclosure.id).deleted).toBe(true);
});

it("explains an enclosure that was deleted elsewhere while it holds an animal, and can keep it", async () => {
  const { store, enclosure, openEnclosure } = createFixture();
  deleteRecord(store, "enclosure", enclosure.id);
  await openEnclosure();
  expect(await screen.findByText(/deleted on another device, and its schedules with it/)).toBeOnTheScreen();

  await pressControl("Keep this enclosure");

  expect(screen.queryByText(/deleted on another device/)).toBeNull();
});

it("swaps an animal with one from another enclosure", async () => {
  const { store, openEnclosure } = createFixture();
  createTestEnclosure(store, { roomName: "Attic", enclosureName: "Tub", animalNames: ["Olive"] });
  await openEnclosure();

  await pressControl("Actions for Nyx");
  await pressControl("Swap with another animal");
  await pressControl("Swap with: Not set");
  await pressControl("Olive, Attic · Tub");
  await pressControl("Swap");

  expect(await screen.findByLabelText("Actions for Olive")).toBeOnTheScreen();
});

it("shows a not-found state for an unknown id", async () => {
  await renderApp("/enclosures/unknown");
  expect(await screen.findByText("Enclosure not found")).toBeOnTheScreen();
});
