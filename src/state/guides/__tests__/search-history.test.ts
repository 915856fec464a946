import { createTestStore } from "@dev/database/create-test-store";

import { selectRows } from "@/state/database/record-rows";
import { insertRecord } from "@/state/database/record-writes";

import { clearSearchHistory, listRecentSearches, saveSearch } from "../search-history";

/** Saves `queries` one minute apart. */
function createStoreWithSearches(queries: string[]) {
  const store = createTestStore();
  for (const query of queries) {
    store.setNow(new Date(store.getNow().getTime() + 60_000).toISOString());
    saveSearch(store, query);
  }
  return store;
}

it("moves a repeated search to the front, ignoring case and diacritics", () => {
  const store = createStoreWithSearches(["gunther", "python", " Günther "]);
  expect(listRecentSearches(store)).toEqual(["Günther", "python"]);
});

it("ignores a blank search", () => {
  expect(listRecentSearches(createStoreWithSearches(["  "]))).toEqual([]);
});

it("keeps the text of only the latest 20 searches", () => {
  const queries = Array.from({ length: 22 }, (_, index) => `query ${index}`);
  const store = createStoreWithSearches(queries);
  expect(listRecentSearches(store)).toEqual(queries.slice(2).reverse());
  expect(selectRows(store, "searchEntry").filter((entry) => entry.query !== "")).toHaveLength(20);
});

it("lists a query once when another device saved it too", () => {
  const store = createStoreWithSearches(["gecko"]);
  insertRecord(store, "searchEntry", { query: "Gecko", searchedAt: "2027-01-01T00:00:00.000Z" });
  expect(listRecentSearches(store)).toEqual(["gecko"]);
});

it("clears to tombstones that sync and keep no text", () => {
  const store = createStoreWithSearches(["gecko"]);
  clearSearchHistory(store);
  expect(selectRows(store, "searchEntry")).toMatchObject([{ query: "", deleted: true, isDirty: true }]);
});
