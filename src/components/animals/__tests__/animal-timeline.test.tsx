import { pressControl, typeText } from "@dev/testing/render-app";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { addCalendarDays } from "@/domain/calendar-date";
import { logAnimalEvent } from "@/state/care/animal-care";
import { TIMELINE_PAGE_SIZE } from "@/state/care/event-queries";
import { updateEvent } from "@/state/care/event-writes";
import { setSetting } from "@/state/settings";

import { createNyx, typeIntoSheet } from "./animal-test-helpers";

it("backdates an event", async () => {
  const nyx = createNyx();
  logAnimalEvent(nyx.store, nyx.id, { kind: "shed" });
  await nyx.openPage();
  await pressControl("Shed, Today");
  await typeText("Date", "2027-02-27");
  await pressControl("Save");
  expect(await screen.findByText("4 days ago")).toBeOnTheScreen();
});

it("refuses a date in the future", async () => {
  const nyx = createNyx();
  logAnimalEvent(nyx.store, nyx.id, { kind: "shed" });
  await nyx.openPage();
  await pressControl("Shed, Today");
  await typeText("Date", "2027-03-04");
  await pressControl("Save");
  expect(await screen.findByText("Choose today or an earlier date.")).toBeOnTheScreen();
});

it("turns a meal into a refusal", async () => {
  const nyx = createNyx();
  logAnimalEvent(nyx.store, nyx.id, { kind: "fed" });
  await nyx.openPage();
  await pressControl("Fed, Today");
  await pressControl("Refused");
  await pressControl("Save");
  expect(await screen.findByLabelText("Refused, Today")).toBeOnTheScreen();
});

it("keeps 52 g when it is opened in ounces and saved unchanged", async () => {
  const nyx = createNyx();
  logAnimalEvent(nyx.store, nyx.id, { kind: "weight", value: 52 });
  setSetting("weightUnit", "oz");
  await nyx.openPage();
  await pressControl("Weighed, 1.8 oz, Today");
  expect(await screen.findByDisplayValue("1.8")).toBeOnTheScreen();
  await pressControl("Save");
  await screen.findByLabelText("Weighed, 1.8 oz, Today");
  expect(nyx.listEvents()).toMatchObject([{ value: 52 }]);
});

it("keeps a field that changed elsewhere while the form was open", async () => {
  const nyx = createNyx();
  const { event } = logAnimalEvent(nyx.store, nyx.id, { kind: "note", text: "First" });
  await nyx.openPage();
  await pressControl("Note, First, Today");
  await act(async () => updateEvent(nyx.store, event.id, { text: "Second" }));
  await typeText("Date", "2027-03-01");
  await pressControl("Save");
  expect(await screen.findByLabelText("Note, Second, Mar 1")).toBeOnTheScreen();
});

it("offers to make the task due again when its meal is deleted", async () => {
  const nyx = createNyx();
  logAnimalEvent(nyx.store, nyx.id, { kind: "fed" });
  nyx.store.setNow("2027-03-03T13:00:00");
  const { dialogs } = await nyx.openPage();
  await pressControl("Fed, Today");
  await pressControl("Delete entry");
  await dialogs.answerDialog("Make it due again");
  expect(await screen.findByText(/Nothing logged yet/)).toBeOnTheScreen();
  expect(nyx.readSchedule().nextDue).toBe("2027-03-01");
});

it("deletes an edited event without asking to discard, and undoes that", async () => {
  const nyx = createNyx();
  logAnimalEvent(nyx.store, nyx.id, { kind: "note", text: "First" });
  await nyx.openPage();
  await pressControl("Note, First, Today");
  await typeIntoSheet("Note", "Edited");
  await pressControl("Delete entry");
  await screen.findByText(/Nothing logged yet/);
  await pressControl("Undo");
  expect(await screen.findByLabelText("Note, First, Today")).toBeOnTheScreen();
});

it("reaches events beyond the first page by scrolling", async () => {
  const nyx = createNyx();
  for (let index = 0; index <= TIMELINE_PAGE_SIZE; index++) {
    const date = addCalendarDays("2027-03-03", -index);
    logAnimalEvent(nyx.store, nyx.id, { kind: "note", text: `Entry ${index}`, date });
  }
  await nyx.openPage();
  await fireEvent.scroll(await screen.findByLabelText("Note, Entry 0, Today"), {
    nativeEvent: { contentOffset: { x: 0, y: 1000 } },
  });
  expect(await screen.findByLabelText(new RegExp(`Entry ${TIMELINE_PAGE_SIZE},`))).toBeOnTheScreen();
});
