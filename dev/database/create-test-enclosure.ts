import type { Animal, Enclosure, Room, Schedule } from "@/domain/records";
import { createAnimals } from "@/state/animals/animal-writes";
import { createSchedule, type ScheduleFields } from "@/state/care/schedules";
import { createEnclosure, createRoom } from "@/state/collection/layout-writes";
import type { CollectionStore } from "@/state/database/collection-store";
import { updateRecord } from "@/state/database/record-writes";

export type TestEnclosureOptions = {
  roomName?: string;
  roomRouteIndex?: number;
  enclosureName?: string;
  animalNames?: string[];
} & Partial<ScheduleFields>;

/** Creates a room with one enclosure, its animals and one schedule: weekly food due on 2027-03-01 by default. */
export function createTestEnclosure(
  store: CollectionStore,
  {
    roomName = "Study",
    roomRouteIndex,
    enclosureName = "Vivarium",
    animalNames = ["Nyx"],
    ...scheduleFields
  }: TestEnclosureOptions = {},
): { room: Room; enclosure: Enclosure; animals: Animal[]; schedule: Schedule } {
  const { id: roomId } = createRoom(store, { name: roomName });
  const room = updateRecord(store, "room", roomId, { routeIndex: roomRouteIndex });
  const enclosure = createEnclosure(store, { roomId, rackId: null }, { name: enclosureName });
  const animals = createAnimals(
    store,
    animalNames.map((name) => ({ name, enclosureId: enclosure.id })),
  );
  const schedule = createSchedule(store, enclosure.id, {
    kind: "food",
    intervalDays: 7,
    nextDue: "2027-03-01",
    ...scheduleFields,
  });
  return { room, enclosure, animals, schedule };
}
