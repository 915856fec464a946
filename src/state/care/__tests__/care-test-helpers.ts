import { toCalendarDate } from "@/domain/calendar-date";
import { countOverdueDays } from "@/domain/care/due-dates";
import { listDueTasks } from "@/domain/care/tasks";

import { createTestEnclosure, type TestEnclosureOptions } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { getRow } from "../../database/record-rows";
import { getToday } from "../../database/store-clock";
import { readEnclosureTimeline } from "../event-queries";
import { readTasks } from "../task-queries";

/** Creates an enclosure on 2027-03-03, with accessors for what the keeper would see. */
export function createCareFixture(options?: TestEnclosureOptions) {
  const store = createTestStore("2027-03-03T12:00:00");
  const records = createTestEnclosure(store, options);
  const listEvents = () => readEnclosureTimeline(store, records.enclosure.id, 100).events;
  return {
    store,
    ...records,
    animal: records.animals[0],
    listEvents,
    describeEvents: () =>
      listEvents()
        .map((event) => `${toCalendarDate(event.at)} ${event.kind} ${event.animalName ?? "-"}`)
        .sort(),
    getNextDue: () => getRow(store, "schedule", records.schedule.id).nextDue,
    describeDueTasks: () =>
      listDueTasks(readTasks(store), getToday(store)).map(
        ({ schedule }) => `${schedule.kind} +${countOverdueDays(schedule, getToday(store))}`,
      ),
  };
}
