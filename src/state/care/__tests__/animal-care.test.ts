import { createAnimal } from "../../animals/animal-writes";
import { detectRepeatedEvent, logAnimalEvent } from "../animal-care";
import { listWeights, readAnimalTimeline } from "../event-queries";
import { deleteEvent, reopenTask, updateEvent } from "../event-writes";
import { createSchedule, pauseSchedules } from "../schedules";
import { completeTasks, skipTask } from "../task-actions";
import { createCareFixture } from "./care-test-helpers";

describe("logAnimalEvent", () => {
  it("completes a food task that is not yet due", () => {
    const { store, animal, getNextDue } = createCareFixture({ nextDue: "2027-03-05" });
    logAnimalEvent(store, animal.id, { kind: "fed" });
    expect(getNextDue()).toBe("2027-03-10");
  });

  it("stores a deliberate second meal as its own event", () => {
    const { store, animal, listEvents, getNextDue } = createCareFixture();
    logAnimalEvent(store, animal.id, { kind: "fed" });
    logAnimalEvent(store, animal.id, { kind: "fed" });
    expect(listEvents()).toHaveLength(2);
    expect(getNextDue()).toBe("2027-03-10");
  });

  it("completes the task only once every animal has eaten or refused", () => {
    const { store, animals, getNextDue } = createCareFixture({ animalNames: ["Ada", "Bo"] });
    expect(logAnimalEvent(store, animals[0].id, { kind: "fed" }).completedSchedule).toBeNull();
    logAnimalEvent(store, animals[1].id, { kind: "refused" });
    expect(getNextDue()).toBe("2027-03-10");
  });

  it("counts toward the unpaused food schedule that is due first", () => {
    const { store, animal, enclosure, schedule } = createCareFixture();
    pauseSchedules(store, [schedule.id], "2027-04-01");
    createSchedule(store, enclosure.id, {
      kind: "food",
      itemName: "Chick",
      intervalDays: 7,
      nextDue: "2027-03-09",
    });
    createSchedule(store, enclosure.id, {
      kind: "food",
      itemName: "Rat",
      intervalDays: 7,
      nextDue: "2027-03-04",
    });
    expect(logAnimalEvent(store, animal.id, { kind: "fed" }).event.itemName).toBe("Rat");
  });

  it("keeps nextDue when an older meal is added", () => {
    const { store, animal, schedule, getNextDue } = createCareFixture();
    completeTasks(store, [schedule.id], { date: "2027-03-02" });
    logAnimalEvent(store, animal.id, { kind: "fed", date: "2027-02-20" });
    expect(getNextDue()).toBe("2027-03-09");
  });

  it("logs a meal for an unplaced animal", () => {
    const { store } = createCareFixture();
    const { id } = createAnimal(store, { name: "Pico" });
    expect(logAnimalEvent(store, id, { kind: "fed" }).event).toMatchObject({
      enclosureId: null,
      scheduleId: null,
    });
  });

  it("lists weights oldest first, at their full precision", () => {
    const { store, animal } = createCareFixture();
    logAnimalEvent(store, animal.id, { kind: "weight", value: 52 });
    logAnimalEvent(store, animal.id, { kind: "weight", value: 0.45, date: "2026-01-01" });
    expect(listWeights(store, animal.id).map((point) => point.grams)).toEqual([0.45, 52]);
  });
});

it.each([
  ["2027-03-03T12:00:00.300", "doubleTap"],
  ["2027-03-03T18:00:00", "loggedToday"],
  ["2027-03-04T00:00:00", null],
])("classifies a second tap on Fed at %s as %s", (now, expected) => {
  const { store, animal } = createCareFixture();
  logAnimalEvent(store, animal.id, { kind: "fed" });
  store.setNow(now);
  expect(detectRepeatedEvent(store, animal.id, "fed")).toBe(expected);
});

it("pages a timeline from the newest event", () => {
  const { store, animal } = createCareFixture();
  for (const day of [1, 3, 2])
    logAnimalEvent(store, animal.id, { kind: "note", text: `${day}`, date: `2027-02-0${day}` });
  expect(readAnimalTimeline(store, animal.id, 2)).toMatchObject({
    events: [{ text: "3" }, { text: "2" }],
    hasMore: true,
  });
  expect(readAnimalTimeline(store, animal.id, 3).hasMore).toBe(false);
});

describe("deleteEvent", () => {
  it("offers to make the completed task due again", () => {
    const { store, schedule, listEvents, describeDueTasks } = createCareFixture();
    completeTasks(store, [schedule.id]);
    store.setNow("2027-03-03T13:00:00");
    const { reopenableTask } = deleteEvent(store, listEvents()[0].id);
    expect(listEvents()).toEqual([]);
    reopenTask(store, reopenableTask);
    expect(describeDueTasks()).toEqual(["food +2"]);
  });

  it("makes no offer when the task has been completed again since", () => {
    const { store, animal } = createCareFixture();
    const { event } = logAnimalEvent(store, animal.id, { kind: "fed" });
    store.setNow("2027-03-10T12:00:00");
    logAnimalEvent(store, animal.id, { kind: "fed" });
    expect(deleteEvent(store, event.id).reopenableTask).toBeNull();
  });

  it("makes no offer while a second meal of that day remains", () => {
    const { store, animal } = createCareFixture();
    const { event } = logAnimalEvent(store, animal.id, { kind: "fed" });
    logAnimalEvent(store, animal.id, { kind: "fed" });
    expect(deleteEvent(store, event.id).reopenableTask).toBeNull();
  });
});

describe("updateEvent", () => {
  it("moves nextDue with the backdated meal that completed the task", () => {
    const { store, animal, describeEvents, getNextDue } = createCareFixture();
    const { event } = logAnimalEvent(store, animal.id, { kind: "fed" });
    updateEvent(store, event.id, { date: "2027-03-01" });
    expect(describeEvents()).toEqual(["2027-03-01 fed Nyx"]);
    expect(getNextDue()).toBe("2027-03-08");
  });

  it("does not move nextDue before the date that an earlier meal had set", () => {
    const { store, animal, getNextDue } = createCareFixture();
    const { event } = logAnimalEvent(store, animal.id, { kind: "fed" });
    updateEvent(store, event.id, { date: "2027-01-01" });
    expect(getNextDue()).toBe("2027-03-01");
  });

  it("follows a second correction of the same meal", () => {
    const { store, animal, getNextDue } = createCareFixture();
    const { event } = logAnimalEvent(store, animal.id, { kind: "fed" });
    updateEvent(store, event.id, { date: "2027-01-01" });
    updateEvent(store, event.id, { date: "2027-03-02" });
    expect(getNextDue()).toBe("2027-03-09");
  });

  it("keeps a nextDue that a skip has set since the meal", () => {
    const { store, animal, schedule, getNextDue } = createCareFixture();
    const { event } = logAnimalEvent(store, animal.id, { kind: "fed" });
    store.setNow("2027-03-10T12:00:00");
    skipTask(store, schedule.id);
    updateEvent(store, event.id, { date: "2027-03-02" });
    expect(getNextDue()).toBe("2027-03-17");
  });

  it("keeps nextDue while another animal's meal stays on that day", () => {
    const { store, schedule, listEvents, getNextDue } = createCareFixture({ animalNames: ["Ada", "Bo"] });
    completeTasks(store, [schedule.id]);
    updateEvent(store, listEvents()[0].id, { date: "2027-03-01" });
    expect(getNextDue()).toBe("2027-03-10");
  });
});
