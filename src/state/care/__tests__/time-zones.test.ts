import { formatTime } from "@/utils/format-date";
import { setTimeZone } from "@dev/testing/set-time-zone";

import { detectRepeatedEvent, logAnimalEvent } from "../animal-care";
import { completeTasks } from "../task-actions";
import { createCareFixture } from "./care-test-helpers";

describe("in Berlin", () => {
  beforeEach(() => setTimeZone("Europe/Berlin"));

  it.each(["2026-10-25T00:30:00+02:00", "2026-10-25T23:30:00+01:00"])(
    "makes a daily task done at %s, on a 25-hour day, due the next day",
    (now) => {
      const { store, schedule, getNextDue } = createCareFixture({ intervalDays: 1, nextDue: "2026-10-25" });
      store.setNow(now);
      completeTasks(store, [schedule.id]);
      expect(getNextDue()).toBe("2026-10-26");
    },
  );

  it("counts one overdue day after a 23-hour day", () => {
    const { store, describeDueTasks } = createCareFixture({ nextDue: "2026-03-29" });
    store.setNow("2026-03-30T00:30:00+02:00");
    expect(describeDueTasks()).toEqual(["food +1"]);
  });

  it("finds a meal in the last hour of a 25-hour day", () => {
    const { store, animal } = createCareFixture();
    store.setNow("2026-10-25T23:10:00+01:00");
    logAnimalEvent(store, animal.id, { kind: "fed" });
    store.setNow("2026-10-25T23:50:00+01:00");
    expect(detectRepeatedEvent(store, animal.id, "fed")).toBe("loggedToday");
  });
});

describe("after the time zone changes", () => {
  it("completes a task on the new zone's date", () => {
    const { store, schedule, getNextDue } = createCareFixture({ intervalDays: 7 });
    store.setNow("2027-03-03T18:00:00-08:00");
    setTimeZone("Europe/Berlin");
    completeTasks(store, [schedule.id]);
    expect(getNextDue()).toBe("2027-03-11");
  });

  it("formats a time in the new zone", () => {
    setTimeZone("Europe/Berlin");
    expect(formatTime(new Date("2027-03-03T18:05:00-08:00"))).toMatch(/^3:05\sAM$/);
  });
});
