import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { updateAnimal } from "@/state/animals/animal-writes";
import { logAnimalEvent } from "@/state/care/animal-care";
import { readEnclosureTimeline } from "@/state/care/event-queries";
import { deleteSchedules } from "@/state/care/schedules";
import { getRow } from "@/state/database/record-rows";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore, failWrites } from "@dev/database/create-test-store";
import { generateCollection } from "@dev/sample-data/generate-collection";
import { loadSampleCollection } from "@dev/sample-data/load-sample-collection";
import { pressControl, renderApp, setOnline, typeText } from "@dev/testing/render-app";
import { setTimeZone } from "@dev/testing/set-time-zone";

const listTaskLabels = () => screen.queryAllByRole("checkbox").map((row) => row.props.accessibilityLabel);
const advanceTime = (durationMs = 1000) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderOneTask(options, now = "2027-03-03T12:00:00") {
  const store = createTestStore(now);
  const records = createTestEnclosure(store, { nextDue: "2027-03-03", ...options });
  await renderApp("/today", { store });
  return {
    store,
    ...records,
    getSchedule: () => getRow(store, "schedule", records.schedule.id),
    listEventKinds: () =>
      readEnclosureTimeline(store, records.enclosure.id, 10).events.map((event) => event.kind),
  };
}

async function renderSample() {
  const store = createTestStore("2027-03-03T12:00:00");
  loadSampleCollection(store);
  await renderApp("/today", { store });
}

async function selectTaskMenuItem(label) {
  await pressControl(/^More for Vivarium/);
  await pressControl(label);
}

describe("completing", () => {
  it("removes a tapped task, sets its next date and logs the meal, offline", async () => {
    const { getSchedule, listEventKinds } = await renderOneTask();
    await setOnline(false);
    await pressControl("Vivarium, Food · Nyx");
    await advanceTime();
    expect(listTaskLabels()).toEqual([]);
    expect(screen.getByText("Fed Nyx. Next on Mar 10.")).toBeOnTheScreen();
    expect(screen.getByText("Nothing due")).toBeOnTheScreen();
    expect(getSchedule().nextDue).toBe("2027-03-10");
    expect(listEventKinds()).toEqual(["fed"]);
  });

  it("brings the overdue task back on undo", async () => {
    const { listEventKinds } = await renderOneTask({ nextDue: "2027-03-01" });
    await pressControl(/^Vivarium, Food/);
    await pressControl("Undo");
    expect(listTaskLabels()).toEqual(["Vivarium, Food · Nyx, 2 days overdue"]);
    expect(listEventKinds()).toEqual([]);
  });

  it("ignores a touch that traveled across the row", async () => {
    const { listEventKinds } = await renderOneTask();
    const row = screen.getByRole("checkbox");
    await fireEvent(row, "pressIn", { nativeEvent: { pageX: 200, pageY: 300 } });
    await fireEvent.press(row, { nativeEvent: { pageX: 175, pageY: 320 } });
    expect(listEventKinds()).toEqual([]);
  });

  it("keeps the task and says so when the write fails", async () => {
    const { store } = await renderOneTask();
    failWrites(store);
    await pressControl(/^Vivarium, Food/);
    expect(screen.getByText(/That could not be saved/)).toBeOnTheScreen();
    expect(listTaskLabels()).toHaveLength(1);
  });

  it("completes a whole room", async () => {
    await renderSample();
    await pressControl("Mark all done in Reptile room");
    expect(listTaskLabels()).toEqual([
      "Frog vivarium, Fruit flies · 4 animals",
      "Tall terrarium, Water · Pico",
    ]);
    expect(screen.getByText("2 to go")).toBeOnTheScreen();
  });

  it("ticks the rows of a large room, and then removes them", async () => {
    const store = createTestStore("2027-03-03T12:00:00");
    generateCollection(store, { seed: 1, animalCount: 25, eventCount: 0 });
    await renderApp("/today", { store });
    const listTickedRows = () =>
      screen.queryAllByRole("checkbox", { checked: true, includeHiddenElements: true });
    await pressControl("Mark all done in Room 1");
    expect(listTickedRows().length).toBeGreaterThan(8);
    await advanceTime();
    expect(listTickedRows()).toEqual([]);
  });

  it("completes one rack of a room", async () => {
    await renderSample();
    await pressControl("More for Reptile room");
    await pressControl("Mark Rack A done");
    expect(screen.getByText("2 tasks done in Rack A.")).toBeOnTheScreen();
    expect(listTaskLabels()[0]).toBe("Desert vivarium, Calcium · Mango");
  });
});

describe("task menu", () => {
  it.each([
    ["Refused", "Nyx refused. Next on Mar 10.", ["refused"]],
    ["Skip this time", "Skipped. Next on Mar 10.", []],
    ["Snooze until tomorrow", "Snoozed until tomorrow.", []],
  ])("%s removes the task", async (label, message, eventKinds) => {
    const { listEventKinds } = await renderOneTask();
    await selectTaskMenuItem(label);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listTaskLabels()).toEqual([]);
    expect(listEventKinds()).toEqual(eventKinds);
  });

  it("completes a task as of an earlier day", async () => {
    const { getSchedule } = await renderOneTask();
    await selectTaskMenuItem("Done on an earlier day…");
    await typeText("Done on", "2027-03-01");
    await pressControl("Save");
    expect(await screen.findByText("1 task logged for Mar 1.")).toBeOnTheScreen();
    expect(getSchedule().nextDue).toBe("2027-03-08");
  });

  it("pauses a task for a suggested duration", async () => {
    const { getSchedule } = await renderOneTask();
    await selectTaskMenuItem("Pause…");
    await pressControl("4 weeks");
    await pressControl("Save");
    expect(await screen.findByText("Nothing due")).toBeOnTheScreen();
    expect(getSchedule().pausedUntil).toBe("2027-03-31");
  });

  it("rejects a pause that ends today", async () => {
    await renderOneTask();
    await selectTaskMenuItem("Pause…");
    await typeText("Resume on", "2027-03-03");
    await pressControl("Save");
    expect(await screen.findByText("Choose a date after today.")).toBeOnTheScreen();
  });
});

describe("listing", () => {
  it("lists the room with the lower routeIndex first", async () => {
    const store = createTestStore();
    const options = { animalNames: [], nextDue: "2027-03-03" };
    createTestEnclosure(store, { ...options, enclosureName: "Second", roomRouteIndex: 1 });
    createTestEnclosure(store, { ...options, enclosureName: "First", roomRouteIndex: 0 });
    await renderApp("/today", { store });
    expect(listTaskLabels()).toEqual(["First, Food", "Second, Food"]);
  });

  it("filters by kind", async () => {
    await renderSample();
    await pressControl("Filter tasks");
    await pressControl("Water");
    expect(listTaskLabels()).toEqual(["Rack A · A3, Water · Juniper", "Tall terrarium, Water · Pico"]);
    await pressControl("Water only");
    expect(listTaskLabels()).toHaveLength(5);
  });

  it("shows a task at midnight without a tap", async () => {
    const { store } = await renderOneTask({ nextDue: "2027-03-04" }, "2027-03-03T23:59:58");
    expect(listTaskLabels()).toEqual([]);
    store.setNow("2027-03-04T00:00:00");
    await advanceTime(2000);
    expect(listTaskLabels()).toHaveLength(1);
  });

  it("shows the tasks of a new time zone's date on returning to the foreground", async () => {
    const addEventListener = jest.spyOn(AppState, "addEventListener");
    addEventListener.mockClear();
    await renderOneTask({ nextDue: "2027-03-04" }, "2027-03-03T18:00:00-08:00");
    expect(listTaskLabels()).toEqual([]);
    setTimeZone("Europe/Berlin");
    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
    expect(listTaskLabels()).toHaveLength(1);
  });

  it("prepares no second meal for a fed animal whose unfed companion has left", async () => {
    const { store, animals } = await renderOneTask({ itemName: "Chick", animalNames: ["Ada", "Bo"] });
    await act(async () => {
      logAnimalEvent(store, animals[0].id, { kind: "fed" });
      updateAnimal(store, animals[1].id, { status: "sold" });
    });
    expect(listTaskLabels()).toEqual(["Vivarium, Chick · Already offered today"]);
    expect(screen.queryByLabelText(/^To prepare/)).toBeNull();
  });

  it("leaves an animal that was fed on its own page out of the task and the food to prepare", async () => {
    const { store, animals } = await renderOneTask({ itemName: "Chick", animalNames: ["Ada", "Bo", "Cy"] });
    await act(async () => void logAnimalEvent(store, animals[0].id, { kind: "fed" }));
    expect(listTaskLabels()).toEqual(["Vivarium, Chick · 2 of 3 to feed"]);
    expect(screen.getByLabelText("To prepare, 2 × Chick")).toBeOnTheScreen();
  });

  it("lists the tasks of a selected day of the coming week", async () => {
    const { store } = await renderOneTask({ nextDue: "2027-03-05" });
    await act(async () => void createTestEnclosure(store, { enclosureName: "Tank", nextDue: "2027-03-06" }));
    await pressControl("Sat 1 task, Mar 6");
    expect(screen.getByRole("button", { name: "Sat Mar 6, Tank, Food · Nyx" })).toBeOnTheScreen();
  });

  // The window of a Jest test has the width of a tablet.
  it("lists the next day with a task on a tablet, without a tap", async () => {
    await renderOneTask({ nextDue: "2027-03-05" });
    expect(screen.getByRole("button", { name: "Fri Mar 5, Vivarium, Food · Nyx" })).toBeOnTheScreen();
  });

  it("summarizes the food to prepare as three items and a count", async () => {
    const store = createTestStore("2027-03-03T12:00:00");
    for (const itemName of ["Chick", "Cricket", "Mouse", "Rat", "Worm"]) {
      createTestEnclosure(store, { itemName, nextDue: "2027-03-03" });
    }
    await renderApp("/today", { store });
    expect(screen.getByLabelText(/^To prepare(, 1 × \w+){3} and 2 more$/)).toBeOnTheScreen();
  });

  it("leads to Collection on a fresh install", async () => {
    await renderApp("/today");
    await pressControl("Set up your collection");
    expect(screen).toHavePathname("/collection");
  });

  it("prompts for a schedule when there is none", async () => {
    const { store, schedule } = await renderOneTask();
    await act(async () => void deleteSchedules(store, [schedule.id]));
    expect(screen.getByText("Nothing due")).toBeOnTheScreen();
    await pressControl("Add a schedule");
    expect(screen).toHavePathname("/forms/schedule");
  });
});
