import type { Animal, CalendarDate, CareEvent, Schedule, ScheduleKind } from "../records";
import { isPaused } from "./due-dates";

/** A refused meal completes a food task just as an eaten one does. */
export const MEAL_KINDS = ["fed", "refused"] as const;
export type MealKind = (typeof MEAL_KINDS)[number];

export function isMeal({ kind }: Pick<CareEvent, "kind">): boolean {
  return MEAL_KINDS.some((mealKind) => mealKind === kind);
}

/** Food and supplements have an `itemName`, and are for the animals and not for the enclosure itself. */
export function isDietKind(kind: ScheduleKind): kind is "food" | "supplement" {
  return kind === "food" || kind === "supplement";
}

/** Returns the schedule that a meal counts toward: the unpaused food schedule that is due first. */
export function findMealSchedule(schedules: readonly Schedule[], today: CalendarDate): Schedule | undefined {
  return schedules
    .filter((schedule) => schedule.kind === "food" && !isPaused(schedule, today))
    .sort((first, second) => (first.nextDue + first.id < second.nextDue + second.id ? -1 : 1))[0];
}

/**
 * Returns the animals that have no meal for `schedule` among one day's `events`. A meal of another
 * food schedule of the enclosure (insects beside greens) does not count.
 */
export function listUnfedAnimals(
  animals: readonly Animal[],
  events: readonly CareEvent[],
  schedule: Schedule,
): Animal[] {
  const countsTowardSchedule = (event: CareEvent): boolean =>
    isMeal(event) &&
    (event.scheduleId === schedule.id ||
      event.scheduleId === null ||
      event.enclosureId !== schedule.enclosureId);
  return animals.filter(
    (animal) => !events.some((event) => event.animalId === animal.id && countsTowardSchedule(event)),
  );
}
