import { createTestStore } from "@dev/database/create-test-store";
import { findRecord, findRow, selectRows, upsertRows } from "../record-rows";
import {
  deleteRecord,
  insertRecord,
  insertRecords,
  putRecord,
  runUndoable,
  updateRecord,
} from "../record-writes";

function createStoreWithRoom() {
  const store = createTestStore("2027-03-03T12:00:00Z");
  return { store, room: insertRecord(store, "room", { name: "Study", routeIndex: 0 }) };
}

it("stores a new record as dirty with the current time", () => {
  const { store, room } = createStoreWithRoom();
  expect(findRow(store, "room", room.id)).toEqual({
    id: room.id,
    name: "Study",
    routeIndex: 0,
    updatedAt: "2027-03-03T12:00:00.000Z",
    deleted: false,
    isDirty: true,
  });
});

it.each(["2027-03-03T12:00:00Z", "2020-01-01T00:00:00Z"])(
  "advances updatedAt by 1 ms when the clock reads %s",
  (now) => {
    const { store, room } = createStoreWithRoom();
    store.setNow(now);
    expect(updateRecord(store, "room", room.id, { name: "Attic" }).updatedAt).toBe(
      "2027-03-03T12:00:00.001Z",
    );
  },
);

it("keeps a field that sync changed while a form was open", () => {
  const { store, room } = createStoreWithRoom();
  upsertRows(store, "room", [{ ...room, routeIndex: 7, isDirty: false }]);
  updateRecord(store, "room", room.id, { name: "Attic", routeIndex: undefined });
  expect(findRow(store, "room", room.id)).toMatchObject({ name: "Attic", routeIndex: 7, isDirty: true });
});

it("writes nothing when no value differs", () => {
  const { store, room } = createStoreWithRoom();
  expect(updateRecord(store, "room", room.id, { name: "Study" }).updatedAt).toBe(room.updatedAt);
});

it("removes U+0000 and a truncated emoji, and keeps other text", () => {
  const { store, room } = createStoreWithRoom();
  updateRecord(store, "room", room.id, { name: `a\u0000 "🐍" \\ '${"🐍".slice(0, 1)}` });
  expect(findRow(store, "room", room.id)?.name).toBe(`a "🐍" \\ '`);
});

it("keeps a deleted record as a tombstone", () => {
  const { store, room } = createStoreWithRoom();
  deleteRecord(store, "room", room.id);
  expect(findRecord(store, "room", room.id)).toBeUndefined();
  expect(findRow(store, "room", room.id)).toMatchObject({ name: "Study", deleted: true });
});

it("revives a tombstone with a later updatedAt", () => {
  const { store, room } = createStoreWithRoom();
  deleteRecord(store, "room", room.id);
  putRecord(store, "room", room.id, { name: "Attic", routeIndex: 1 });
  expect(findRecord(store, "room", room.id)?.updatedAt).toBe("2027-03-03T12:00:00.002Z");
});

it("inserts more records than fit in one batch", () => {
  const store = createTestStore();
  insertRecords(
    store,
    "room",
    Array.from({ length: 2500 }, (_, index) => ({ name: "Room", routeIndex: index })),
  );
  expect(selectRows(store, "room")).toHaveLength(2500);
});

it("undoes only the fields that the operation changed", () => {
  const { store, room } = createStoreWithRoom();
  const { undo } = runUndoable(store, () => updateRecord(store, "room", room.id, { name: "Attic" }));
  updateRecord(store, "room", room.id, { routeIndex: 5 });
  undo();
  expect(findRow(store, "room", room.id)).toMatchObject({ name: "Study", routeIndex: 5 });
});

it("notifies subscribers once, after the outermost transaction commits", () => {
  const { store, room } = createStoreWithRoom();
  const listener = jest.fn();
  store.subscribe(listener);
  store.transact(() => {
    deleteRecord(store, "room", room.id);
    insertRecord(store, "scheduleSnooze", { snoozedUntil: null });
    expect(listener).not.toHaveBeenCalled();
  });
  expect(listener.mock.calls).toEqual([[{ types: new Set(["room", "scheduleSnooze"]), origin: "local" }]]);
});

it("rolls back and notifies nobody when a transaction throws", () => {
  const { store, room } = createStoreWithRoom();
  const listener = jest.fn();
  store.subscribe(listener);
  expect(() =>
    store.transact(() => {
      deleteRecord(store, "room", room.id);
      updateRecord(store, "room", "absent", { name: "Attic" });
    }),
  ).toThrow("No room row has the id absent.");
  expect(findRecord(store, "room", room.id)).toBeDefined();
  expect(listener).not.toHaveBeenCalled();
});
