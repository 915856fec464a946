import { chunk } from "es-toolkit/array";
import { range } from "es-toolkit/math";

import { addCalendarDays, MILLISECONDS_PER_DAY } from "@/domain/calendar-date";
import { createEventData } from "@/domain/care/event-data";
import type { Animal, CareEventKind, Enclosure } from "@/domain/records";
import { createAnimals } from "@/state/animals/animal-writes";
import { createSchedule } from "@/state/care/schedules";
import { createEnclosures, createRack, createRoom } from "@/state/collection/layout-writes";
import type { CollectionStore } from "@/state/database/collection-store";
import { insertRecords } from "@/state/database/record-writes";
import { getToday } from "@/state/database/store-clock";
import { createSeededRandom, type SeededRandom } from "@/utils/seeded-random";

const TUBS_PER_RACK = 25;
const RACKS_PER_ROOM = 4;
const EVENT_BATCH_SIZE = 20_000;

const HISTORY_DURATION_MS = 3650 * MILLISECONDS_PER_DAY;
const FOOD_ITEMS = ["Pinky mouse", "Adult mouse", "Small rat", "Medium rat"];
/** Repeats set the fraction of each kind. */
const EVENT_KINDS: CareEventKind[] = [
  "fed",
  "fed",
  "fed",
  "fed",
  "water",
  "water",
  "refused",
  "weight",
  "shed",
  "note",
];

export type GeneratorOptions = { seed: number; animalCount: number; eventCount: number };

function generateTubs(store: CollectionStore, tubCount: number): Enclosure[] {
  const tubsByRack = chunk(range(tubCount), TUBS_PER_RACK);
  return chunk(tubsByRack, RACKS_PER_ROOM).flatMap((racks, roomIndex) => {
    const roomId = createRoom(store, { name: `Room ${roomIndex + 1}` }).id;
    return racks.flatMap((tubIndexes, rackIndex) => {
      const rack = createRack(store, { roomId, name: `Rack ${rackIndex + 1}`, columnCount: 5 });
      return createEnclosures(
        store,
        { roomId, rackId: rack.id },
        tubIndexes.map((index) => ({ name: `Tub ${index + 1}` })),
      );
    });
  });
}

function generateSchedules(store: CollectionStore, random: SeededRandom, enclosureId: string): void {
  const pickDueDate = (intervalDays: number): string =>
    addCalendarDays(getToday(store), random.getInteger(intervalDays + 1) - 1);
  const itemName = FOOD_ITEMS[random.getInteger(FOOD_ITEMS.length)];
  createSchedule(store, enclosureId, { kind: "food", itemName, intervalDays: 7, nextDue: pickDueDate(7) });
  createSchedule(store, enclosureId, { kind: "water", intervalDays: 3, nextDue: pickDueDate(3) });
}

/** Spreads the events evenly over the ten years before yesterday. */
function generateEvents(
  store: CollectionStore,
  random: SeededRandom,
  animals: Animal[],
  eventCount: number,
): void {
  const startTime = store.getNow().getTime() - MILLISECONDS_PER_DAY - HISTORY_DURATION_MS;
  for (const eventIndexes of chunk(range(eventCount), EVENT_BATCH_SIZE)) {
    const events = eventIndexes.map((index) => {
      const animal = animals[random.getInteger(animals.length)]!;
      const kind = EVENT_KINDS[random.getInteger(EVENT_KINDS.length)]!;
      return createEventData({
        kind,
        at: new Date(startTime + (index / eventCount) * HISTORY_DURATION_MS).toISOString(),
        animalId: kind === "water" ? null : animal.id,
        enclosureId: animal.enclosureId,
        value: kind === "weight" ? 100 + random.getInteger(1500) : null,
        text: kind === "note" ? "Active in the evening, spent the day in the cool hide." : null,
      });
    });
    insertRecords(store, "careEvent", events);
  }
}

/** Fills `store` with a breeder's collection: one animal per tub, with food and water schedules. `seed` decides every id. */
export function generateCollection(
  store: CollectionStore,
  { seed, animalCount, eventCount }: GeneratorOptions,
): { animals: Animal[]; enclosures: Enclosure[] } {
  const random = createSeededRandom(seed);
  const seededStore = { ...store, getRandomBytes: random.getBytes };
  return store.transact(() => {
    const enclosures = generateTubs(seededStore, animalCount);
    const animals = createAnimals(
      seededStore,
      enclosures.map((enclosure, index) => ({
        name: `Python ${index + 1}`,
        enclosureId: enclosure.id,
        speciesId: "python-regius",
        speciesName: "Ball Python",
        sex: index % 3 === 0 ? "male" : "female",
      })),
    );
    for (const enclosure of enclosures) generateSchedules(seededStore, random, enclosure.id);
    generateEvents(seededStore, random, animals, eventCount);
    return { animals, enclosures };
  });
}
