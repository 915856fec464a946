import { deleteAnimal, updateAnimal } from "@/state/animals/animal-writes";
import { createTestClutch } from "@dev/database/create-test-clutch";
import { createTestStore } from "@dev/database/create-test-store";
import { HATCHED, INCUBATING, LAID } from "@dev/testing/clutch-fixtures";

import { findClutch, findClutchDetail, listClutches, listClutchesNearHatch } from "../clutch-queries";
import { addYoung, deleteClutch, setClutchFailed, updateClutch } from "../clutch-writes";

let store;
beforeEach(() => {
  store = createTestStore("2027-03-03T12:00:00");
});

const addBatch = (clutch, count) =>
  addYoung(store, clutch.id, { count, namePrefix: "Nyx 2027", enclosureId: null });
const listYoungNames = (clutch) => findClutchDetail(store, clutch.id).young.map(({ name }) => name);

describe("state", () => {
  it.each([
    [{}, "mated"],
    [{ laidOn: "2027-01-21" }, "mated"],
    [LAID, "laid"],
    [{ ...LAID, hatchedOn: "2027-03-02" }, "laid"],
    [INCUBATING, "incubating"],
    [HATCHED, "hatched"],
    [{ isLiveBirth: true }, "mated"],
    [{ isLiveBirth: true, hatchedOn: "2027-03-02" }, "hatched"],
  ])("follows from %j as %s", (fields, state) => {
    expect(createTestClutch(store, fields).clutch.state).toBe(state);
  });

  it("stays failed through an edit, and reopens at the state that its fields imply", () => {
    const { clutch } = createTestClutch(store, LAID);
    setClutchFailed(store, clutch.id, true);
    expect(updateClutch(store, clutch.id, { incubationTempC: 31 }).state).toBe("failed");
    setClutchFailed(store, clutch.id, false);
    expect(findClutch(store, clutch.id).state).toBe("incubating");
  });
});

describe("expected hatch date", () => {
  it("is 60 days after a corrected lay date", () => {
    const { clutch } = createTestClutch(store, LAID);
    expect(updateClutch(store, clutch.id, { laidOn: "2027-01-01" }).expectedHatch).toBe("2027-03-02");
  });

  it("keeps an edited value when the lay date is corrected", () => {
    const { clutch } = createTestClutch(store, {
      ...LAID,
      expectedHatch: "2027-04-01",
      isExpectedHatchEdited: true,
    });
    expect(updateClutch(store, clutch.id, { laidOn: "2027-01-01" }).expectedHatch).toBe("2027-04-01");
  });

  it("is near from seven days before it until the clutch hatches", () => {
    const { clutch } = createTestClutch(store, INCUBATING);
    const countNearClutches = (today) => listClutchesNearHatch(store, today).length;
    expect(["2027-03-14", "2027-03-15", "2027-04-30"].map(countNearClutches)).toEqual([0, 1, 1]);
    updateClutch(store, clutch.id, { hatchedOn: "2027-03-03" });
    expect(countNearClutches("2027-03-15")).toBe(0);
  });
});

it("lists active clutches by hatch date, then pairings, then finished clutches", () => {
  createTestClutch(store, { femaleName: "Hatched", ...HATCHED });
  createTestClutch(store, { femaleName: "Mated" });
  createTestClutch(store, { femaleName: "Later", ...LAID });
  createTestClutch(store, { femaleName: "Sooner", ...LAID, laidOn: "2027-01-01" });
  expect(listClutches(store).map(({ female }) => female.name)).toEqual([
    "Sooner",
    "Later",
    "Mated",
    "Hatched",
  ]);
});

it("keeps the names of a deleted female and a sold male", () => {
  const { female, male } = createTestClutch(store);
  deleteAnimal(store, female.id);
  updateAnimal(store, male.id, { status: "sold" });
  expect(listClutches(store)).toMatchObject([{ female: { name: "Nyx" }, male: { name: "Atlas" } }]);
});

describe("young", () => {
  it("get the species, hatch date and clutch", () => {
    const { clutch } = createTestClutch(store, HATCHED);
    expect(addBatch(clutch, 1).result).toMatchObject([
      {
        speciesId: "python-regius",
        speciesName: "Ball Python",
        hatchDate: "2027-03-02",
        clutchId: clutch.id,
      },
    ]);
  });

  it("are numbered across batches", () => {
    const { clutch } = createTestClutch(store, HATCHED);
    addBatch(clutch, 2);
    addBatch(clutch, 1);
    expect(listYoungNames(clutch)).toEqual(["Nyx 2027 #1", "Nyx 2027 #2", "Nyx 2027 #3"]);
  });

  it("do not repeat the names of an earlier clutch", () => {
    addBatch(createTestClutch(store, HATCHED).clutch, 2);
    expect(addBatch(createTestClutch(store, HATCHED).clutch, 1).result[0].name).toBe("Nyx 2027 #3");
  });

  it("never exceed the remaining count, which includes sold young", () => {
    const { clutch } = createTestClutch(store, HATCHED);
    updateAnimal(store, addBatch(clutch, 2).result[0].id, { status: "sold" });
    expect(() => addBatch(clutch, 2)).toThrow("count 2 exceeds the 1 remaining young.");
    expect(listYoungNames(clutch)).toHaveLength(2);
  });

  it("are limited by the egg count when the hatchlings were not counted", () => {
    const { clutch } = createTestClutch(store, { ...HATCHED, hatchlingCount: null });
    expect(() => addBatch(clutch, 9)).toThrow("count 9 exceeds the 8 remaining young.");
  });

  it("can be added again after an undo", () => {
    const { clutch } = createTestClutch(store, HATCHED);
    addBatch(clutch, 3).undo();
    addBatch(clutch, 1);
    expect(listYoungNames(clutch)).toEqual(["Nyx 2027 #1"]);
  });

  it("are linked again when the clutch's deletion is undone", () => {
    const { clutch } = createTestClutch(store, HATCHED);
    addBatch(clutch, 3);
    deleteClutch(store, clutch.id)();
    expect(listYoungNames(clutch)).toHaveLength(3);
  });
});
