import { i18n } from "@/i18n";
import { joinTextParts } from "@/utils/join-text";

import type { Task } from "./tasks";

function formatAnimals({ enclosure: { animals }, schedule }: Task, unfedCount: number): string | undefined {
  const count = animals.length;
  if (count <= 1) return animals[0]?.name;
  const isPartlyFed = schedule.kind === "food" && unfedCount > 0 && unfedCount < count;
  return isPartlyFed
    ? i18n.t("today.task.partlyFed", { unfedCount, count })
    : i18n.t("collection.animalCount", { count });
}

/** Returns what to give and to whom, such as "Small rat · Nyx". */
export function formatTaskDetail(task: Task, unfedCount = task.enclosure.animals.length): string {
  const { itemName, kind } = task.schedule;
  return joinTextParts([
    itemName ?? i18n.t(`collection.scheduleKinds.${kind}`),
    formatAnimals(task, unfedCount),
  ]);
}
