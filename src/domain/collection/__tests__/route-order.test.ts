import { compareRoutePositions, planReorder } from "../route-order";

const createSiblings = (...routeIndexes) =>
  routeIndexes.map((routeIndex, index) => ({ id: "abc"[index], routeIndex }));

it("breaks a tie by id", () => {
  expect(
    createSiblings(5, 5, 5)
      .reverse()
      .sort(compareRoutePositions)
      .map(({ id }) => id),
  ).toEqual(["a", "b", "c"]);
});

it("places the moved record midway between its new neighbors", () => {
  expect(planReorder(createSiblings(0, 10, 20), "c", 1)).toEqual([{ id: "c", routeIndex: 5 }]);
});

it("renumbers every sibling when the gap is used up", () => {
  expect(planReorder(createSiblings(0, 1, 2), "c", 1)).toEqual([
    { id: "a", routeIndex: 1024 },
    { id: "c", routeIndex: 2048 },
    { id: "b", routeIndex: 3072 },
  ]);
});

it.each([
  ["a", -1],
  ["b", 1],
  ["c", 3],
])("plans no write for moving %s to index %d", (id, targetIndex) => {
  expect(planReorder(createSiblings(0, 10, 20), id, targetIndex)).toEqual([]);
});
