import type { CalendarDate, Room } from "../records";
import { isDue } from "./due-dates";
import { groupTasksByRoom } from "./task-groups";
import type { Task, UpcomingDay } from "./tasks";

/** "completed" shows a tick while the row collapses. "completedInBulk" shows a tick, and the row keeps its height. */
export type TaskExit = "completed" | "completedInBulk" | "postponed";

type RowPosition = { task: Task; isFirst: boolean; isLast: boolean };

/** `routeNumber` is the room's 1-based position on the whole route; `tasks` are those still due. */
export type RoomHeaderItem = { type: "room"; room: Room | null; routeNumber: number; tasks: Task[] };
export type DueTaskItem = { type: "dueTask"; exit: TaskExit | null } & RowPosition;
export type UpcomingTaskItem = { type: "upcomingTask"; date: CalendarDate } & RowPosition;

export type TodayListItem = { key: string } & (
  RoomHeaderItem | DueTaskItem | UpcomingTaskItem | { type: "nothingDue" } | { type: "week" }
);

type RouteSource = {
  today: CalendarDate;
  rooms: Room[];
  tasks: Task[];
  exits: ReadonlyMap<string, TaskExit>;
};

function getRowPosition(task: Task, index: number, tasks: Task[]): RowPosition {
  return { task, isFirst: index === 0, isLast: index === tasks.length - 1 };
}

/** Flattens the due tasks and their rooms into the rows of a virtualized list. */
export function buildRouteItems({ today, rooms, tasks, exits }: RouteSource): TodayListItem[] {
  const listedTasks = tasks.filter(({ schedule }) => isDue(schedule, today) || exits.has(schedule.id));
  const routeItems = groupTasksByRoom(listedTasks).flatMap(({ room, tasks: roomTasks }): TodayListItem[] => [
    {
      type: "room",
      key: `room/${room?.id}`,
      room,
      routeNumber: rooms.findIndex(({ id }) => id === room?.id) + 1,
      tasks: roomTasks.filter(({ schedule }) => isDue(schedule, today)),
    },
    ...roomTasks.map((task, index): TodayListItem => ({
      type: "dueTask",
      key: `due/${task.schedule.id}`,
      exit: isDue(task.schedule, today) ? null : (exits.get(task.schedule.id) ?? null),
      ...getRowPosition(task, index, roomTasks),
    })),
  ]);
  return routeItems.length > 0 ? routeItems : [{ type: "nothingDue", key: "nothingDue" }];
}

/** Returns the rows of the coming week, followed by the tasks of `selectedDay`. */
export function buildWeekItems(selectedDay: UpcomingDay | undefined): TodayListItem[] {
  const weekItem: TodayListItem = { type: "week", key: "week" };
  if (!selectedDay) return [weekItem];
  const { date, tasks } = selectedDay;
  return [
    weekItem,
    ...tasks.map((task, index): TodayListItem => ({
      type: "upcomingTask",
      key: `upcoming/${task.schedule.id}`,
      date,
      ...getRowPosition(task, index, tasks),
    })),
  ];
}
