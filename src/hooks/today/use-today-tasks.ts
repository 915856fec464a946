import { type FoodPreparation, getFoodPreparation } from "@/domain/care/food-preparation";
import { listUnfedAnimals } from "@/domain/care/meals";
import {
  type DayProgress,
  filterTasks,
  getDayProgress,
  listTaskFilters,
  listTasks,
  listUpcomingDays,
  type Task,
  type TaskFilter,
  type UpcomingDay,
} from "@/domain/care/tasks";
import type { Layout } from "@/domain/collection/layout";
import type { Animal, CalendarDate } from "@/domain/records";
import { useCollectionLayout } from "@/hooks/collection/use-collection-layout";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useToday } from "@/hooks/database/use-today";
import { listMealsOfDueEnclosures } from "@/state/care/event-queries";
import { listSchedules, SCHEDULE_TYPES } from "@/state/care/schedules";

export type TodayTasks = {
  today: CalendarDate;
  layout: Layout;
  hasSchedules: boolean;
  filters: TaskFilter[];
  /** Every task that matches the filter, due or not. */
  tasks: Task[];
  progress: DayProgress;
  foodPreparation: FoodPreparation;
  upcomingDays: UpcomingDay[];
  listAnimalsToFeed: (task: Task) => Animal[];
};

export function useTodayTasks(filter: TaskFilter): TodayTasks {
  const today = useToday();
  // Separate queries, so that completing a task does not read the layout again.
  const layout = useCollectionLayout();
  const schedules = useCollectionQuery(SCHEDULE_TYPES, listSchedules);
  const meals = useCollectionQuery(["animal", "schedule", "careEvent"], listMealsOfDueEnclosures, today);

  const allTasks = listTasks(layout, schedules);
  const tasks = filterTasks(allTasks, filter);
  const listAnimalsToFeed = (task: Task): Animal[] =>
    listUnfedAnimals(task.enclosure.animals, meals, task.schedule);
  return {
    today,
    layout,
    hasSchedules: allTasks.length > 0,
    filters: listTaskFilters(allTasks),
    tasks,
    progress: getDayProgress(tasks, today),
    foodPreparation: getFoodPreparation(tasks, today, listAnimalsToFeed),
    upcomingDays: listUpcomingDays(tasks, today),
    listAnimalsToFeed,
  };
}
