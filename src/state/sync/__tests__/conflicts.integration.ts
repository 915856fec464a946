import { createAnimal, deleteAnimal, updateAnimal } from "@/state/animals/animal-writes";
import { createSchedule, deleteSchedules, updateSchedule } from "@/state/care/schedules";
import { completeTasks, snoozeTask } from "@/state/care/task-actions";
import { deleteContainer } from "@/state/collection/layout-deletion";
import { findRouteStop, readLayout } from "@/state/collection/layout-queries";
import { createEnclosure, createRoom, reorderRoom, updateRoom } from "@/state/collection/layout-writes";
import { getRow, selectRows } from "@/state/database/record-rows";
import { updateRecord } from "@/state/database/record-writes";
import { getToday } from "@/state/database/store-clock";

import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createDevicePair, readAllRows, readRoomNames, syncInOrder } from "./sync-test-helpers";

const LATER = "2027-03-03T13:00:00";
const LATEST = "2027-03-03T14:00:00";

/** Two devices that share a room "Study" with an enclosure, an animal and a weekly food schedule. */
async function createSharedCollection(animalNames = ["Nyx"]) {
  const { phone, tablet } = await createDevicePair();
  const records = createTestEnclosure(phone.store, { animalNames });
  await syncInOrder(phone, tablet);

  /** Syncs the phone first, and checks that both devices end with the same rows. */
  async function converge() {
    await syncInOrder(phone, tablet, phone);
    expect(readAllRows(tablet)).toEqual(readAllRows(phone));
  }
  return { phone, tablet, converge, ...records };
}

it("delivers an animal added in the evening to the other device, with its hatch date", async () => {
  const { phone, tablet } = await createDevicePair();
  phone.setNow("2026-03-10T18:00:00");
  const { id } = createAnimal(phone.store, { name: "Nyx", hatchDate: getToday(phone.store) });
  await syncInOrder(phone, tablet);
  expect(getRow(tablet.store, "animal", id)).toMatchObject({ name: "Nyx", hatchDate: "2026-03-10" });
});

describe("clocks", () => {
  it("keeps a later rename from a device whose clock is an hour slow", async () => {
    const { phone, tablet, converge, room } = await createSharedCollection();
    tablet.setNow("2027-03-03T11:00:00");
    updateRoom(phone.store, room.id, { name: "First" });
    await converge();
    updateRoom(tablet.store, room.id, { name: "Second" });
    await converge();
    expect(readRoomNames(phone)).toEqual(["Second"]);
  });

  it("keeps an edit that follows one from a clock in 2099, and leaves other records in the present", async () => {
    const { phone, tablet, converge, room } = await createSharedCollection();
    phone.setNow("2099-01-01T00:00:00");
    updateRoom(phone.store, room.id, { name: "Future" });
    await converge();
    updateRoom(tablet.store, room.id, { name: "Present" });
    const otherRoom = createRoom(tablet.store, { name: "Shed" });
    await converge();
    expect(readRoomNames(phone)).toEqual(["Present", "Shed"]);
    expect(getRow(phone.store, "room", otherRoom.id).updatedAt).toMatch(/^2027/);
  });

  it("keeps the first write to reach the server when updatedAt is equal", async () => {
    const { phone, tablet, converge, room } = await createSharedCollection();
    updateRoom(tablet.store, room.id, { name: "Tablet" });
    updateRoom(phone.store, room.id, { name: "Phone" });
    await converge();
    expect(readRoomNames(tablet)).toEqual(["Phone"]);
  });

  it.each([
    ["in the same millisecond", "2027-03-03T12:00:00"],
    ["after the clock moved back", "2020-01-01T00:00:00"],
  ])("keeps a second edit made %s", async (_description, dateTime) => {
    const { phone, tablet, converge, room } = await createSharedCollection();
    updateRoom(phone.store, room.id, { name: "First" });
    await phone.sync();
    phone.setNow(dateTime);
    updateRoom(phone.store, room.id, { name: "Second" });
    await converge();
    expect(readRoomNames(tablet)).toEqual(["Second"]);
  });

  it("delivers week-old offline edits to a device that has synced since", async () => {
    const { phone, tablet, converge } = await createSharedCollection();
    createRoom(phone.store, { name: "Offline" });
    tablet.setNow("2027-03-10T12:00:00");
    createRoom(tablet.store, { name: "Recent" });
    await tablet.sync();
    await converge();
    expect(readRoomNames(tablet)).toEqual(["Offline", "Recent", "Study"]);
  });
});

describe("deletion", () => {
  it.each([
    ["edit", LATER, LATEST, { name: "Renamed", deleted: false }],
    ["deletion", LATEST, LATER, { name: "Nyx", deleted: true }],
  ])("keeps the later %s of an animal", async (_description, deletedAt, editedAt, expectedFields) => {
    const { phone, tablet, converge, animals } = await createSharedCollection();
    phone.setNow(deletedAt);
    deleteAnimal(phone.store, animals[0].id);
    tablet.setNow(editedAt);
    updateAnimal(tablet.store, animals[0].id, { name: "Renamed" });
    await converge();
    expect(getRow(phone.store, "animal", animals[0].id)).toMatchObject(expectedFields);
  });

  it("shows an animal that was added to an enclosure deleted elsewhere", async () => {
    const { phone, tablet, converge, enclosure } = await createSharedCollection([]);
    deleteContainer(phone.store, "enclosure", enclosure.id);
    createAnimal(tablet.store, { name: "Pip", enclosureId: enclosure.id });
    await converge();
    expect(findRouteStop(phone.store, enclosure.id)?.enclosure.animals).toMatchObject([{ name: "Pip" }]);
  });

  it("stores a schedule that was added to an enclosure deleted elsewhere", async () => {
    const { phone, tablet, converge, enclosure } = await createSharedCollection([]);
    deleteContainer(phone.store, "enclosure", enclosure.id);
    const { id } = createSchedule(tablet.store, enclosure.id, {
      kind: "water",
      intervalDays: 1,
      nextDue: "2027-03-03",
    });
    await converge();
    expect(getRow(phone.store, "schedule", id).deleted).toBe(false);
  });
});

describe("reordering", () => {
  async function createThreeRooms() {
    const collection = await createSharedCollection();
    const [cellar, shed] = ["Cellar", "Shed"].map((name) => createRoom(collection.phone.store, { name }));
    await collection.converge();
    collection.tablet.setNow(LATER);
    return { ...collection, cellar, shed };
  }

  it("keeps a rename when a stale device drags another room past it", async () => {
    const { phone, tablet, converge, cellar, shed } = await createThreeRooms();
    updateRoom(phone.store, cellar.id, { name: "Basement" });
    reorderRoom(tablet.store, shed.id, 0);
    await converge();
    expect(readLayout(tablet.store).rooms.map((room) => room.name)).toEqual(["Shed", "Study", "Basement"]);
  });

  it("keeps a deletion when a stale device drags another room past it", async () => {
    const { phone, tablet, converge, cellar, shed } = await createThreeRooms();
    deleteContainer(phone.store, "room", cellar.id);
    reorderRoom(tablet.store, shed.id, 0);
    await converge();
    expect(readLayout(tablet.store).rooms.map((room) => room.name)).toEqual(["Shed", "Study"]);
  });

  it("ends in one order when both devices reorder", async () => {
    const { phone, tablet, converge, cellar, shed } = await createThreeRooms();
    reorderRoom(phone.store, cellar.id, 0);
    reorderRoom(tablet.store, shed.id, 0);
    await converge();
    expect(readLayout(tablet.store)).toEqual(readLayout(phone.store));
  });
});

describe("tasks", () => {
  it.each([
    ["one event on one day", LATER, 1, "2027-03-10"],
    ["two events on different days", "2027-03-04T12:00:00", 2, "2027-03-11"],
  ])("completed on both devices give %s", async (_description, tabletTime, eventCount, nextDue) => {
    const { phone, tablet, converge, schedule } = await createSharedCollection();
    completeTasks(phone.store, [schedule.id]);
    tablet.setNow(tabletTime);
    completeTasks(tablet.store, [schedule.id]);
    await converge();
    expect(selectRows(phone.store, "careEvent")).toHaveLength(eventCount);
    expect(getRow(phone.store, "schedule", schedule.id).nextDue).toBe(nextDue);
  });

  it("keep a completion when a stale device snoozes", async () => {
    const { phone, tablet, converge, schedule } = await createSharedCollection();
    completeTasks(phone.store, [schedule.id]);
    tablet.setNow(LATER);
    snoozeTask(tablet.store, schedule.id);
    await converge();
    expect(getRow(tablet.store, "schedule", schedule.id).nextDue).toBe("2027-03-10");
  });

  it("take the whole schedule from a stale device that completes it later", async () => {
    const { phone, tablet, converge, schedule } = await createSharedCollection();
    updateSchedule(phone.store, schedule.id, { intervalDays: 14 });
    deleteSchedules(phone.store, [schedule.id]);
    tablet.setNow(LATER);
    completeTasks(tablet.store, [schedule.id]);
    await converge();
    expect(getRow(phone.store, "schedule", schedule.id)).toMatchObject({ intervalDays: 7, deleted: false });
  });
});

it("syncs two enclosures that share a label code", async () => {
  const { phone, tablet, converge, room, enclosure } = await createSharedCollection();
  const { id } = createEnclosure(tablet.store, { roomId: room.id, rackId: null }, { name: "Tub" });
  updateRecord(tablet.store, "enclosure", id, { labelCode: enclosure.labelCode });
  await converge();
  const matches = selectRows(phone.store, "enclosure").filter((row) => row.labelCode === enclosure.labelCode);
  expect(matches).toHaveLength(2);
});
