import { i18n } from "@/i18n";
import { joinTextParts } from "@/utils/join-text";

import type { Task } from "./tasks";

function formatAnimals({ enclosure: { animals }, schedule }: Task, unfedCount: number): string | undefined {
  const count = animals.length;
  if (schedule.kind === "food" && unfedCount < count) {
    return i18n.t(unfedCount === 0 ? "today.task.alreadyFed" : "today.task.partlyFed", { unfedCount, count });
  }
  return count <= 1 ? animals[0]?.name : i18n.t("collection.animalCount", { count });
}

/** Returns what to give and to whom, such as "Small rat · Nyx". */
export function formatTaskDetail(task: Task, unfedCount = task.enclosure.animals.length): string {
  const { itemName, kind } = task.schedule;
  return joinTextParts([
    itemName ?? i18n.t(`collection.scheduleKinds.${kind}`),
    formatAnimals(task, unfedCount),
  ]);
}
