import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { findAnimalDetail } from "../../animals/animal-queries";
import { getRow, selectRows, upsertRows } from "../../database/record-rows";
import { RECORD_TYPES } from "../../database/record-tables";
import { logAnimalEvent } from "../animal-care";
import { readAnimalTimeline } from "../event-queries";
import { createSchedule, pauseSchedules, resumeSchedules, updateSchedule } from "../schedules";
import { completeTasks, skipTask, snoozeTask } from "../task-actions";
import { createCareFixture } from "./care-test-helpers";

describe("completeTasks", () => {
  it("writes one enclosure event when there is no animal, and sets nextDue from today", () => {
    const { store, schedule, describeEvents, getNextDue } = createCareFixture({ animalNames: [] });
    completeTasks(store, [schedule.id]);
    expect(describeEvents()).toEqual(["2027-03-03 fed -"]);
    expect(getNextDue()).toBe("2027-03-10");
  });

  it("shows a food task on each animal's timeline and on the enclosure's", () => {
    const { store, schedule, animals, describeEvents } = createCareFixture({ animalNames: ["Ada", "Bo"] });
    completeTasks(store, [schedule.id]);
    expect(animals.map(({ id }) => readAnimalTimeline(store, id, 10).events.length)).toEqual([1, 1]);
    expect(describeEvents()).toEqual(["2027-03-03 fed Ada", "2027-03-03 fed Bo"]);
  });

  it("writes one enclosure event for water, whatever the animal count", () => {
    const { store, schedule, describeEvents } = createCareFixture({
      kind: "water",
      animalNames: ["Ada", "Bo"],
    });
    completeTasks(store, [schedule.id]);
    expect(describeEvents()).toEqual(["2027-03-03 water -"]);
  });

  it("leaves out an animal that already refused that day", () => {
    const { store, schedule, animal, describeEvents } = createCareFixture({ animalNames: ["Ada", "Bo"] });
    logAnimalEvent(store, animal.id, { kind: "refused" });
    completeTasks(store, [schedule.id]);
    expect(describeEvents()).toEqual(["2027-03-03 fed Bo", "2027-03-03 refused Ada"]);
  });

  it("logs each of two food schedules on one day", () => {
    const { store, schedule, enclosure, listEvents } = createCareFixture({ itemName: "Crickets" });
    const greens = createSchedule(store, enclosure.id, {
      kind: "food",
      itemName: "Greens",
      intervalDays: 1,
      nextDue: "2027-03-03",
    });
    completeTasks(store, [schedule.id, greens.id]);
    expect(
      listEvents()
        .map((event) => event.itemName)
        .sort(),
    ).toEqual(["Crickets", "Greens"]);
  });

  it("restores the overdue task and removes its event on undo", () => {
    const { store, schedule, describeEvents, describeDueTasks } = createCareFixture();
    completeTasks(store, [schedule.id]).undo();
    expect(describeEvents()).toEqual([]);
    expect(describeDueTasks()).toEqual(["food +2"]);
  });

  it("revives the same event when completing after an undo", () => {
    const { store, schedule } = createCareFixture();
    completeTasks(store, [schedule.id]).undo();
    completeTasks(store, [schedule.id]);
    expect(selectRows(store, "careEvent").map((event) => event.deleted)).toEqual([false]);
  });

  it("writes one event for a double tap", () => {
    const { store, schedule, listEvents, getNextDue } = createCareFixture({ kind: "water" });
    completeTasks(store, [schedule.id]);
    expect(completeTasks(store, [schedule.id]).schedules).toEqual([]);
    expect(listEvents()).toHaveLength(1);
    expect(getNextDue()).toBe("2027-03-10");
  });

  it.each([
    ["the same id on the same day", "2027-03-03T19:00:00", true],
    ["different ids on different days", "2027-03-04T07:00:00", false],
  ])("gives the events of two devices %s", (_, otherNow, isSameId) => {
    const { store, schedule, listEvents } = createCareFixture();
    const otherStore = createTestStore(otherNow);
    for (const type of RECORD_TYPES) upsertRows(otherStore, type, selectRows(store, type));
    completeTasks(store, [schedule.id]);
    completeTasks(otherStore, [schedule.id]);
    expect(selectRows(otherStore, "careEvent")[0].id === listEvents()[0].id).toBe(isSameId);
  });

  it("completes ten tasks as of an earlier day", () => {
    const store = createTestStore("2027-03-03T12:00:00");
    const scheduleIds = Array.from({ length: 10 }, () => createTestEnclosure(store).schedule.id);
    const { schedules } = completeTasks(store, scheduleIds, { date: "2027-03-02" });
    expect(schedules.map((schedule) => schedule.nextDue)).toEqual(Array(10).fill("2027-03-09"));
    expect(selectRows(store, "careEvent").map((event) => event.at)).toEqual(
      Array(10).fill("2027-03-02T20:00:00.000Z"),
    );
  });

  it("records a refusal without changing the last meal", () => {
    const { store, schedule, animal, describeEvents, getNextDue } = createCareFixture();
    completeTasks(store, [schedule.id], { isRefused: true });
    expect(describeEvents()).toEqual(["2027-03-03 refused Nyx"]);
    expect(getNextDue()).toBe("2027-03-10");
    expect(findAnimalDetail(store, animal.id).lastFed).toBeNull();
  });

  it("uses the local date at the moment of the call", () => {
    const { store, schedule, getNextDue } = createCareFixture();
    store.setNow("2027-03-04T23:59:59");
    completeTasks(store, [schedule.id]);
    expect(getNextDue()).toBe("2027-03-11");
  });
});

describe("snoozeTask", () => {
  it("hides the task until tomorrow and keeps counting overdue days", () => {
    const { store, schedule, describeDueTasks } = createCareFixture();
    snoozeTask(store, schedule.id);
    expect(describeDueTasks()).toEqual([]);
    store.setNow("2027-03-04T00:00:00");
    expect(describeDueTasks()).toEqual(["food +3"]);
  });

  it("does not write the schedule", () => {
    const { store, schedule } = createCareFixture();
    snoozeTask(store, schedule.id);
    expect(getRow(store, "schedule", schedule.id).updatedAt).toBe(schedule.updatedAt);
  });

  it("shows the task again on undo", () => {
    const { store, schedule, describeDueTasks } = createCareFixture();
    snoozeTask(store, schedule.id)();
    expect(describeDueTasks()).toEqual(["food +2"]);
  });

  it("is cleared by completing and restored by undoing that", () => {
    const { store, schedule } = createCareFixture();
    snoozeTask(store, schedule.id);
    const { undo } = completeTasks(store, [schedule.id]);
    expect(getRow(store, "scheduleSnooze", schedule.id).snoozedUntil).toBeNull();
    undo();
    expect(getRow(store, "scheduleSnooze", schedule.id).snoozedUntil).toBe("2027-03-04");
  });

  it("ends when the keeper sets a due date", () => {
    const { store, schedule, describeDueTasks } = createCareFixture();
    snoozeTask(store, schedule.id);
    updateSchedule(store, schedule.id, { nextDue: "2027-03-03" });
    expect(describeDueTasks()).toEqual(["food +0"]);
  });
});

describe("skipTask", () => {
  it("counts the interval from today for an overdue task and writes no event", () => {
    const { store, schedule, listEvents } = createCareFixture();
    store.setNow("2027-03-17T12:00:00");
    expect(skipTask(store, schedule.id).schedule.nextDue).toBe("2027-03-24");
    expect(listEvents()).toEqual([]);
  });

  it("counts the interval from a future due date", () => {
    const { store, schedule } = createCareFixture({ nextDue: "2027-03-05" });
    expect(skipTask(store, schedule.id).schedule.nextDue).toBe("2027-03-12");
  });
});

describe("pauseSchedules", () => {
  it("keeps other care going, and returns the task as due but not overdue", () => {
    const { store, schedule, enclosure, describeDueTasks } = createCareFixture({ nextDue: "2026-11-15" });
    createSchedule(store, enclosure.id, { kind: "water", intervalDays: 1, nextDue: "2027-02-28" });
    pauseSchedules(store, [schedule.id], "2027-03-01");
    store.setNow("2027-02-28T12:00:00");
    expect(describeDueTasks()).toEqual(["water +0"]);
    store.setNow("2027-03-01T12:00:00");
    expect(describeDueTasks()).toEqual(["water +1", "food +0"]);
  });

  it("does not count paused days as overdue after an early resume", () => {
    const { store, schedule, describeDueTasks } = createCareFixture({ nextDue: "2026-11-15" });
    pauseSchedules(store, [schedule.id], "2027-04-01");
    resumeSchedules(store, [schedule.id]);
    expect(describeDueTasks()).toEqual(["food +0"]);
  });
});
