import { getFoodPreparation } from "../food-preparation";
import { planReminders } from "../reminders";
import { listTaskFilters, listUpcomingDays } from "../tasks";

const TODAY = "2027-03-03";

function createTask({ animalCount = 1, ...schedule } = {}) {
  return {
    enclosure: { animals: Array(animalCount).fill({}) },
    schedule: {
      kind: "food",
      itemName: null,
      intervalDays: 7,
      nextDue: TODAY,
      pausedUntil: null,
      snoozedUntil: null,
      ...schedule,
    },
  };
}

const listAllAnimals = (task) => task.enclosure.animals;

describe("getFoodPreparation", () => {
  it("totals one portion per animal by item, whatever its letter case", () => {
    const tasks = [
      createTask({ itemName: "Chick" }),
      createTask({ itemName: "Small rat", animalCount: 2 }),
      createTask({ itemName: "small  Rat", nextDue: "2027-03-01" }),
      createTask({ itemName: "Calcium", kind: "supplement" }),
    ];
    expect(getFoodPreparation(tasks, TODAY, listAllAnimals).today).toEqual([
      { itemName: "Small rat", portionCount: 3 },
      { itemName: "Chick", portionCount: 1 },
    ]);
  });

  it("lists daily and snoozed food for tomorrow, and no paused food", () => {
    const tasks = [
      createTask({ itemName: "Greens", intervalDays: 1 }),
      createTask({ itemName: "Rat", snoozedUntil: "2027-03-04" }),
      createTask({ itemName: "Mouse", pausedUntil: "2027-04-01" }),
    ];
    const { today, tomorrow } = getFoodPreparation(tasks, TODAY, listAllAnimals);
    expect([today, tomorrow].map((totals) => totals.map((total) => total.itemName))).toEqual([
      ["Greens"],
      ["Greens", "Rat"],
    ]);
  });
});

describe("planReminders", () => {
  it("skips a time that has passed, and stays within 30 days", () => {
    const reminders = planReminders([createTask()], new Date(`${TODAY}T19:00:00`), "18:00");
    expect(reminders).toHaveLength(29);
    expect(reminders[0].deliverAt).toEqual(new Date("2027-03-04T18:00:00"));
  });

  it("keeps the local time across a daylight saving change", () => {
    const reminders = planReminders([createTask()], new Date(`${TODAY}T07:00:00`), "08:00");
    expect(new Set(reminders.map(({ deliverAt }) => deliverAt.getHours()))).toEqual(new Set([8]));
  });

  it("plans nothing while every task is paused", () => {
    expect(
      planReminders([createTask({ pausedUntil: "2027-06-01" })], new Date(`${TODAY}T07:00:00`), "08:00"),
    ).toEqual([]);
  });
});

it("projects an overdue task over the next seven days from today", () => {
  const days = listUpcomingDays([createTask({ intervalDays: 3, nextDue: "2027-02-20" })], TODAY);
  expect(days.map((day) => day.tasks.length)).toEqual([0, 0, 1, 0, 0, 1, 0]);
});

it("offers the misting filter only once a schedule has that kind", () => {
  expect(listTaskFilters([])).toEqual(["all", "water", "food", "supplement"]);
  expect(listTaskFilters([createTask({ kind: "misting" })])).toContain("misting");
});
