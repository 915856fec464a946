import { pauseSchedules } from "@/state/care/schedules";
import { readTasks } from "@/state/care/task-queries";
import { reorderRoom } from "@/state/collection/layout-writes";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { generateCollection } from "@dev/sample-data/generate-collection";
import { getPageTexts } from "@dev/testing/test-printing";

import { createChecklistRule, listChecklistWeeks } from "../checklist";
import { createChecklistDocument } from "../checklist-document";

const TODAY = "2027-03-03";

function listWeeks(store, startDate, endDate) {
  return listChecklistWeeks(readTasks(store), { startDate, endDate }, TODAY);
}

function listDueDates(weeks) {
  return weeks.map((week) => week.stops.flatMap((stop) => stop.rows.flatMap((row) => row.dueDates)));
}

it("repeats a task by its interval through each week of the range", () => {
  const store = createTestStore();
  createTestEnclosure(store, { intervalDays: 3, nextDue: "2027-03-04" });
  expect(listDueDates(listWeeks(store, "2027-03-06", "2027-03-16"))).toEqual([
    ["2027-03-07", "2027-03-10"],
    ["2027-03-13", "2027-03-16"],
  ]);
});

it("puts an overdue task on today", () => {
  const store = createTestStore();
  createTestEnclosure(store, { nextDue: "2027-02-20" });
  expect(listDueDates(listWeeks(store, TODAY, TODAY))).toEqual([[TODAY]]);
});

it("omits a task until its pause ends", () => {
  const store = createTestStore();
  const { schedule } = createTestEnclosure(store);
  pauseSchedules(store, [schedule.id], "2027-03-12");
  expect(listDueDates(listWeeks(store, "2027-03-04", "2027-03-17"))).toEqual([["2027-03-12"]]);
});

it("lists enclosures in route order", () => {
  const store = createTestStore();
  createTestEnclosure(store, { roomName: "Study" });
  reorderRoom(store, createTestEnclosure(store, { roomName: "Hall" }).room.id, 0);
  const [week] = listWeeks(store, TODAY, TODAY);
  expect(week.stops.map((stop) => stop.room.name)).toEqual(["Hall", "Study"]);
});

it("repeats the room heading on each page and prints each enclosure once", () => {
  const store = createTestStore();
  generateCollection(store, { seed: 1, animalCount: 40, eventCount: 0 });
  const weeks = listWeeks(store, "2027-03-04", "2027-03-10");
  const pageTexts = getPageTexts(createChecklistDocument(weeks, { note: "", paperSize: "a4", today: TODAY }));
  expect(pageTexts.length).toBeGreaterThan(1);
  for (const text of pageTexts) expect(text).toContain("Room 1");
  expect(pageTexts.join(" ").match(/Tub \d+/g)).toEqual(
    Array.from({ length: 40 }, (_, index) => `Tub ${index + 1}`),
  );
});

it.each([
  ["2027-03-02", "2027-03-05", "Choose today or a later day."],
  ["2027-03-06", "2027-03-05", "The last day cannot be before the first day."],
  ["2027-03-04", "2027-04-29", "A checklist covers up to 56 days."],
])("rejects the range from %s to %s", (startDate, endDate, expectedMessage) => {
  const { error } = createChecklistRule(TODAY).safeParse({ startDate, endDate, note: "" });
  expect(error.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});
