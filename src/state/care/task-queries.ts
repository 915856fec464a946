import { listTasks, type Task } from "@/domain/care/tasks";
import type { RecordType } from "@/domain/records";

import { LAYOUT_TYPES, readLayout } from "../collection/layout-queries";
import type { CollectionStore } from "../database/collection-store";
import { listSchedules, SCHEDULE_TYPES } from "./schedules";

/** The record types that `readTasks` reads. */
export const TASK_TYPES = [...LAYOUT_TYPES, ...SCHEDULE_TYPES] as const satisfies RecordType[];

/** Returns a task for every schedule, due or not, in route order. */
export function readTasks(store: CollectionStore): Task[] {
  return listTasks(readLayout(store), listSchedules(store));
}
