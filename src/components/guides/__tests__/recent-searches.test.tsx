import { screen, waitFor } from "expo-router/testing-library";

import { listRecentSearches, saveSearch } from "@/state/guides/search-history";
import { createTestStore, failWrites } from "@dev/database/create-test-store";
import { pressControl, renderApp, typeSearch } from "@dev/testing/render-app";

async function renderWithSearch(query: string) {
  const store = createTestStore();
  saveSearch(store, query);
  await renderApp("/guides", { store });
  await screen.findByText("Leopard Gecko");
  return store;
}

it("saves a search when one of its results is opened, and not before", async () => {
  const { store } = await renderApp("/guides");
  await screen.findByText("Leopard Gecko");
  await typeSearch("Common or scientific name", "royal");
  expect(listRecentSearches(store)).toEqual([]);

  await pressControl("Ball Python, Python regius");

  expect(listRecentSearches(store)).toEqual(["royal"]);
});

it("repeats a recent search", async () => {
  await renderWithSearch("royal");
  await pressControl("royal");
  await waitFor(() => expect(screen.queryByText("Leopard Gecko")).toBeNull());
  expect(screen.getByText("Ball Python")).toBeOnTheScreen();
});

it("clears the recent searches", async () => {
  await renderWithSearch("royal");
  await pressControl("Clear recent searches");
  expect(screen.queryByText("royal")).toBeNull();
});

it("opens the guide when the search cannot be saved", async () => {
  const store = await renderWithSearch("gecko");
  await typeSearch("Common or scientific name", "royal");
  failWrites(store);
  await pressControl("Ball Python, Python regius");
  expect(await screen.findByText("One rodent every two weeks.")).toBeOnTheScreen();
});

it("shows an error when the searches cannot be cleared", async () => {
  const store = await renderWithSearch("royal");
  failWrites(store);
  await pressControl("Clear recent searches");
  expect(screen.getByText(/That could not be saved/)).toBeOnTheScreen();
});
