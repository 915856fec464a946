import { screen, waitFor } from "expo-router/testing-library";

import { listRouteStops } from "@/domain/collection/layout";
import { createAnimal } from "@/state/animals/animal-writes";
import { listSchedules } from "@/state/care/schedules";
import { findRouteStop, readLayout } from "@/state/collection/layout-queries";
import { createRoom, updateEnclosure } from "@/state/collection/layout-writes";
import { getRow } from "@/state/database/record-rows";
import { setSetting } from "@/state/settings";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { pressControl, renderApp, typeText } from "@dev/testing/render-app";

describe("room form", () => {
  it("adds the first room from the empty state", async () => {
    await renderApp("/collection");

    await pressControl("Add a room");
    await typeText("Name", "Study");
    await pressControl("Save");

    expect(await screen.findByLabelText("Actions for Study")).toBeOnTheScreen();
  });

  it("keeps the typed name when the write fails", async () => {
    const { store } = await renderApp("/forms/room");
    jest.spyOn(store, "transact").mockImplementation(() => {
      throw new Error("database or disk is full");
    });

    await typeText("Name", "Study");
    await pressControl("Save");

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Study")).toBeOnTheScreen();
  });
});

describe("rack form", () => {
  it("creates a room, a rack and its named tubs in one step", async () => {
    const { store } = await renderApp("/forms/rack");

    await typeText("Room name", "Cellar");
    await typeText("Rows", "2");
    await typeText("Columns", "2");
    await typeText("Tub prefix", "H");
    await pressControl("Save");

    await waitFor(() =>
      expect(listRouteStops(readLayout(store)).map(({ enclosure }) => enclosure.name)).toEqual([
        "H1",
        "H2",
        "H3",
        "H4",
      ]),
    );
    expect(readLayout(store).rooms).toMatchObject([
      { name: "Cellar", items: [{ name: "Rack A", columnCount: 2 }] },
    ]);
  });

  it("rejects too many rows and creates nothing", async () => {
    const { store } = await renderApp("/forms/rack");

    await typeText("Room name", "Cellar");
    await typeText("Rows", "31");
    await pressControl("Save");

    expect(await screen.findByText("Enter a whole number from 1 to 30.")).toBeOnTheScreen();
    expect(readLayout(store).rooms).toEqual([]);
  });
});

describe("enclosure form", () => {
  it("creates the first room and places an unplaced animal", async () => {
    const store = createTestStore();
    const animal = createAnimal(store, { name: "Pico" });
    await renderApp(`/forms/enclosure?animalId=${animal.id}`, { store });

    await typeText("Name", "Tall terrarium");
    await typeText("Room name", "Study");
    await pressControl("Save");

    await waitFor(() =>
      expect(readLayout(store).rooms).toMatchObject([
        { name: "Study", items: [{ name: "Tall terrarium", animals: [{ name: "Pico" }] }] },
      ]),
    );
  });

  it("requires all three dimensions once one is entered", async () => {
    await renderApp("/forms/enclosure");

    await typeText("Length", "90");
    await pressControl("Save");

    expect(await screen.findByText("Enter all three, or leave all blank.")).toBeOnTheScreen();
  });

  it("converts inches and keeps unchanged dimensions exact", async () => {
    const store = createTestStore();
    const { enclosure } = createTestEnclosure(store);
    updateEnclosure(store, enclosure.id, { lengthCm: 90, widthCm: 45, heightCm: 45 });
    setSetting("lengthUnit", "in");
    await renderApp(`/forms/enclosure?id=${enclosure.id}`, { store });

    await typeText("Height", "24");
    await pressControl("Save");

    await waitFor(() =>
      expect(getRow(store, "enclosure", enclosure.id)).toMatchObject({
        lengthCm: 90,
        widthCm: 45,
        heightCm: 60.96,
      }),
    );
  });

  it("moves an enclosure to another room", async () => {
    const store = createTestStore();
    const { enclosure } = createTestEnclosure(store);
    createRoom(store, { name: "Attic" });
    await renderApp(`/forms/enclosure?id=${enclosure.id}`, { store });

    await pressControl("Location: Study");
    await pressControl("Attic");
    await pressControl("Save");

    await waitFor(() => expect(findRouteStop(store, enclosure.id)?.room?.name).toBe("Attic"));
  });
});

describe("schedule form", () => {
  it.each(["", "0", "1.5", "-1", "366"])("rejects the interval %p and names the range", async (interval) => {
    const store = createTestStore();
    const { enclosure } = createTestEnclosure(store);
    await renderApp(`/forms/schedule?enclosureId=${enclosure.id}`, { store });

    await typeText("Repeat every", interval);
    await pressControl("Save");

    expect(await screen.findByText("Enter a whole number from 1 to 365.")).toBeOnTheScreen();
    expect(listSchedules(store)).toHaveLength(1);
  });

  it("adds a schedule to the occupied enclosures of every room", async () => {
    const store = createTestStore("2027-03-03T12:00:00");
    for (const animalNames of [["Nyx"], ["Pico"], []]) createTestEnclosure(store, { animalNames });
    await renderApp("/forms/schedule", { store });

    await typeText("Food (optional)", "Small rat");
    await pressControl("Water");
    await pressControl("3 days");
    expect(screen.getByText("Covers 2 enclosures. Skips 1 that is empty.")).toBeOnTheScreen();
    await pressControl("Save");

    const expectedSchedule = { intervalDays: 3, nextDue: "2027-03-03", itemName: null };
    await waitFor(() =>
      expect(listSchedules(store).filter(({ kind }) => kind === "water")).toMatchObject([
        expectedSchedule,
        expectedSchedule,
      ]),
    );
  });

  it("stays open when every enclosure has the schedule already", async () => {
    const store = createTestStore();
    createTestEnclosure(store);
    await renderApp("/forms/schedule", { store });

    await pressControl("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "No enclosure here needs this schedule. Skips 1 that already has it.",
    );
    expect(listSchedules(store)).toHaveLength(1);
  });
});
