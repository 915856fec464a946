import type { Animal, CalendarDate } from "../records";
import { normalizeSearchText } from "../search-text";
import { projectDueOffsets } from "./due-dates";
import type { Task } from "./tasks";

/** `itemName` is null for the schedules that name no food. */
export type FoodTotal = { itemName: string | null; portionCount: number };
export type FoodPreparation = { today: FoodTotal[]; tomorrow: FoodTotal[] };

/** Totals portions by item, largest first. Spellings that differ only in case or spacing are one item. */
function sumPortions(tasks: readonly Task[], listAnimalsToFeed: (task: Task) => Animal[]): FoodTotal[] {
  const totalsByItem = new Map<string, FoodTotal>();
  for (const task of tasks) {
    const { itemName } = task.schedule;
    const key = normalizeSearchText(itemName ?? "");
    const total = totalsByItem.get(key) ?? { itemName, portionCount: 0 };
    // An enclosure without recorded animals, such as a feeder colony, takes one portion.
    total.portionCount += task.enclosure.animals.length === 0 ? 1 : listAnimalsToFeed(task).length;
    totalsByItem.set(key, total);
  }
  return [...totalsByItem.values()]
    .filter((total) => total.portionCount > 0)
    .sort((first, second) => second.portionCount - first.portionCount);
}

/** Returns the food due today and tomorrow, at one portion per animal that still has to be fed. */
export function getFoodPreparation(
  tasks: readonly Task[],
  today: CalendarDate,
  listUnfedAnimals: (task: Task) => Animal[],
): FoodPreparation {
  const listFoodTasksOn = (dayOffset: number): Task[] =>
    tasks.filter(
      ({ schedule }) =>
        schedule.kind === "food" && projectDueOffsets(schedule, today, dayOffset).includes(dayOffset),
    );
  return {
    today: sumPortions(listFoodTasksOn(0), listUnfedAnimals),
    tomorrow: sumPortions(listFoodTasksOn(1), (task) => task.enclosure.animals),
  };
}
