import type { Animal, Enclosure, Room, Schedule } from "@/domain/records";
import { createAnimals } from "@/state/animals/animal-writes";
import { createSchedule, type ScheduleFields } from "@/state/care/schedules";
import { createEnclosure, createRoom } from "@/state/collection/layout-writes";
import type { CollectionStore } from "@/state/database/collection-store";

export type TestEnclosureOptions = {
  roomName?: string;
  enclosureName?: string;
  animalNames?: string[];
} & Partial<ScheduleFields>;

/** Creates a room with one enclosure, its animals and one schedule: weekly food due on 2027-03-01 by default. */
export function createTestEnclosure(
  store: CollectionStore,
  {
    roomName = "Study",
    enclosureName = "Vivarium",
    animalNames = ["Nyx"],
    ...scheduleFields
  }: TestEnclosureOptions = {},
): { room: Room; enclosure: Enclosure; animals: Animal[]; schedule: Schedule } {
  const room = createRoom(store, { name: roomName });
  const enclosure = createEnclosure(store, { roomId: room.id, rackId: null }, { name: enclosureName });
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
