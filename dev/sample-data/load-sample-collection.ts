import { range } from "es-toolkit/math";

import { addCalendarDays, moveInstantToDate } from "@/domain/calendar-date";
import { createEventData } from "@/domain/care/event-data";
import type {
  Animal,
  CalendarDate,
  CareEventKind,
  Enclosure,
  RecordData,
  ScheduleKind,
} from "@/domain/records";
import { createAnimal, type AnimalFields } from "@/state/animals/animal-writes";
import { createSchedule } from "@/state/care/schedules";
import { completeTasks } from "@/state/care/task-actions";
import { createEnclosure, createRack, createRoom } from "@/state/collection/layout-writes";
import type { CollectionStore } from "@/state/database/collection-store";
import { insertRecord, insertRecords } from "@/state/database/record-writes";
import { getToday } from "@/state/database/store-clock";

const BALL_PYTHON = { speciesId: "python-regius", speciesName: "Ball Python" };
const LEOPARD_GECKO = { speciesId: "eublepharis-macularius", speciesName: "Leopard Gecko" };
const DART_FROG = {
  speciesId: "dendrobates-tinctorius",
  speciesName: "Dyeing Dart Frog",
  morph: "Azureus",
};
const CHAMELEON = { speciesId: "chamaeleo-calyptratus", speciesName: "Veiled Chameleon" };

const PYTHONS = [
  { name: "Atlas", sex: "male", morph: "Pastel", grams: 940, foodDueOffset: 0, waterDueOffset: 2 },
  { name: "Nyx", sex: "female", morph: null, grams: 1323, foodDueOffset: -2, waterDueOffset: 1 },
  { name: "Juniper", sex: "female", morph: "Mojave", grams: 1105, foodDueOffset: 1, waterDueOffset: 0 },
  { name: "Ember", sex: "female", morph: "Enchi", grams: 760, foodDueOffset: 1, waterDueOffset: 2 },
  { name: "Olive", sex: "unknown", morph: "Pied", grams: 410, foodDueOffset: 4, waterDueOffset: 1 },
] as const;

/** Days before today, and the fraction of the current weight on that day. */
const GROWTH_CURVE = [
  [315, 0.72],
  [262, 0.77],
  [225, 0.79],
  [150, 0.88],
  [98, 0.96],
  [13, 1],
] as const;

function getDate(store: CollectionStore, dayOffset: number): CalendarDate {
  return addCalendarDays(getToday(store), dayOffset);
}

function addSchedule(
  store: CollectionStore,
  enclosure: Enclosure,
  kind: ScheduleKind,
  { itemName, intervalDays, dueOffset }: { itemName?: string; intervalDays: number; dueOffset: number },
): string {
  return createSchedule(store, enclosure.id, {
    kind,
    itemName,
    intervalDays,
    nextDue: getDate(store, dueOffset),
  }).id;
}

type History = { grams: number; itemName: string; daysSinceMeal: number };

function addAnimal(
  store: CollectionStore,
  fields: AnimalFields,
  { grams, itemName, daysSinceMeal }: History,
): Animal {
  const animal = createAnimal(store, {
    hatchDate: getDate(store, -1220),
    acquiredOn: getDate(store, -900),
    ...fields,
  });
  const createEvent = (kind: CareEventKind, daysAgo: number, details = {}): RecordData["careEvent"] =>
    createEventData({
      kind,
      animalId: animal.id,
      enclosureId: animal.enclosureId,
      at: moveInstantToDate(store.getNow(), getDate(store, -daysAgo)),
      ...details,
    });
  insertRecords(store, "careEvent", [
    ...range(12).map((week) =>
      createEvent(week === 4 ? "refused" : "fed", daysSinceMeal + week * 7, { itemName }),
    ),
    ...GROWTH_CURVE.map(([daysAgo, fraction]) =>
      createEvent("weight", daysAgo, { value: Math.round(grams * fraction * 10) / 10 }),
    ),
    ...[24, 71, 118].map((daysAgo) => createEvent("shed", daysAgo)),
    createEvent("note", 27, { text: "Colours dull, a shed is coming. Raised the humidity." }),
  ]);
  return animal;
}

function addPythonRack(store: CollectionStore, roomId: string): void {
  const parent = { roomId, rackId: createRack(store, { roomId, name: "Rack A", columnCount: 3 }).id };
  const size = { lengthCm: 120, widthCm: 60, heightCm: 45, type: "terrarium" } as const;
  const [male, female] = PYTHONS.map(({ grams, foodDueOffset, waterDueOffset, ...fields }, index) => {
    const tub = createEnclosure(store, parent, { name: `A${index + 1}`, ...size });
    const itemName = grams > 800 ? "Small rat" : "Adult mouse";
    const history = { grams, itemName, daysSinceMeal: 7 - foodDueOffset };
    const animal = addAnimal(store, { ...BALL_PYTHON, ...fields, enclosureId: tub.id }, history);
    const foodId = addSchedule(store, tub, "food", { itemName, intervalDays: 7, dueOffset: foodDueOffset });
    addSchedule(store, tub, "water", { intervalDays: 3, dueOffset: waterDueOffset });
    if (foodDueOffset === 0) completeTasks(store, [foodId]);
    return animal;
  });
  createEnclosure(store, parent, { name: "A6", ...size });
  insertRecord(store, "clutch", {
    femaleId: female!.id,
    maleId: male!.id,
    matedOn: getDate(store, -100),
    laidOn: getDate(store, -41),
    eggCount: 8,
    fertileCount: 7,
    incubationTempC: 31.5,
    expectedHatch: getDate(store, 19),
    isExpectedHatchEdited: false,
    hatchedOn: null,
    hatchlingCount: null,
    state: "incubating",
    isLiveBirth: false,
  });
}

function addGeckoVivarium(store: CollectionStore, roomId: string): void {
  const fields = {
    name: "Desert vivarium",
    lengthCm: 120,
    widthCm: 60,
    heightCm: 60,
    type: "terrarium",
  } as const;
  const enclosure = createEnclosure(store, { roomId, rackId: null }, fields);
  const history = { grams: 68, itemName: "Dubia roaches", daysSinceMeal: 1 };
  addAnimal(
    store,
    { ...LEOPARD_GECKO, name: "Mango", sex: "female", morph: "Tangerine", enclosureId: enclosure.id },
    history,
  );
  addSchedule(store, enclosure, "food", { itemName: history.itemName, intervalDays: 3, dueOffset: 2 });
  addSchedule(store, enclosure, "supplement", { itemName: "Calcium", intervalDays: 7, dueOffset: 0 });
  completeTasks(store, [addSchedule(store, enclosure, "water", { intervalDays: 2, dueOffset: 0 })]);
}

function addFrogVivarium(store: CollectionStore, roomId: string): void {
  const fields = {
    name: "Frog vivarium",
    lengthCm: 90,
    widthCm: 45,
    heightCm: 60,
    type: "paludarium",
  } as const;
  const enclosure = createEnclosure(store, { roomId, rackId: null }, fields);
  const history = { grams: 6, itemName: "Fruit flies", daysSinceMeal: 2 };
  for (const name of ["Cobalt", "Indigo", "Lapis", "Sky"]) {
    addAnimal(store, { ...DART_FROG, name, enclosureId: enclosure.id }, history);
  }
  addSchedule(store, enclosure, "food", { itemName: history.itemName, intervalDays: 2, dueOffset: 0 });
  completeTasks(store, [addSchedule(store, enclosure, "misting", { intervalDays: 1, dueOffset: 0 })]);
}

function addChameleonTerrarium(store: CollectionStore, roomId: string): void {
  const fields = {
    name: "Tall terrarium",
    lengthCm: 60,
    widthCm: 60,
    heightCm: 120,
    type: "terrarium",
  } as const;
  const enclosure = createEnclosure(store, { roomId, rackId: null }, fields);
  const history = { grams: 152, itemName: "Crickets", daysSinceMeal: 1 };
  addAnimal(store, { ...CHAMELEON, name: "Pico", sex: "male", enclosureId: enclosure.id }, history);
  addSchedule(store, enclosure, "water", { intervalDays: 1, dueOffset: 0 });
  addSchedule(store, enclosure, "food", { itemName: history.itemName, intervalDays: 2, dueOffset: 1 });
}

/** Adds two rooms with eleven animals, their history, a clutch and a half-finished day of tasks, dated from today. */
export function loadSampleCollection(store: CollectionStore): void {
  store.transact(() => {
    const reptileRoomId = createRoom(store, { name: "Reptile room" }).id;
    addPythonRack(store, reptileRoomId);
    addGeckoVivarium(store, reptileRoomId);
    const livingRoomId = createRoom(store, { name: "Living room" }).id;
    addFrogVivarium(store, livingRoomId);
    addChameleonTerrarium(store, livingRoomId);
  });
}
