import { groupBy } from "es-toolkit/array/groupBy";
import { uniqBy } from "es-toolkit/array/uniqBy";

import type { Rack, Room } from "../records";
import type { Task } from "./tasks";

/** `room` is null for the tasks of unplaced enclosures. */
export type RoomTasks = { room: Room | null; tasks: Task[] };
export type RackTasks = { rack: Rack; tasks: Task[] };

/** Groups `tasks` by room and keeps their order. */
export function groupTasksByRoom(tasks: readonly Task[]): RoomTasks[] {
  const getRoomId = (task: Task): string => task.room?.id ?? "";
  const tasksByRoom = groupBy(tasks, getRoomId);
  return uniqBy(tasks, getRoomId).map((task) => ({ room: task.room, tasks: tasksByRoom[getRoomId(task)]! }));
}

/** Groups the tasks of racked enclosures by rack and keeps their order. */
export function groupTasksByRack(tasks: readonly Task[]): RackTasks[] {
  const racks = uniqBy(
    tasks.flatMap((task) => task.rack ?? []),
    (rack) => rack.id,
  );
  return racks.map((rack) => ({ rack, tasks: tasks.filter((task) => task.rack?.id === rack.id) }));
}
