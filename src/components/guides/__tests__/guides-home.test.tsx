import { screen, waitFor } from "expo-router/testing-library";

import { TEST_SPECIES } from "@dev/testing/guide-fixtures";
import { pressControl, renderApp, setOnline, typeSearch } from "@dev/testing/render-app";

const SEARCH_PLACEHOLDER = "Common or scientific name";

it("opens the guide of a species found by another name", async () => {
  await renderApp("/guides");
  await screen.findByText("Leopard Gecko");

  await typeSearch(SEARCH_PLACEHOLDER, "royal");
  await waitFor(() => expect(screen.queryByText("Leopard Gecko")).toBeNull());
  await pressControl("Ball Python, Python regius");

  expect(await screen.findByText("One rodent every two weeks.")).toBeOnTheScreen();
});

it("filters by group", async () => {
  await renderApp("/guides");
  await screen.findByText("Ball Python");

  await pressControl("Geckos");

  expect(screen.getByText("Leopard Gecko")).toBeOnTheScreen();
  expect(screen.queryByText("Ball Python")).toBeNull();
});

it("explains a search without results", async () => {
  await renderApp("/guides");

  await typeSearch(SEARCH_PLACEHOLDER, "zebra");

  expect(await screen.findByText("No guide matches")).toBeOnTheScreen();
});

it("asks for a connection on a first launch offline", async () => {
  await setOnline(false);
  await renderApp("/guides");

  expect(await screen.findByText("You are offline")).toBeOnTheScreen();
});

it("loads the guides on retry after a server error", async () => {
  let response = { status: 429 };
  await renderApp("/guides", { routes: { "GET /species/summaries": () => response } });
  await screen.findByText("Could not reach Scute");

  response = { data: TEST_SPECIES };
  await pressControl("Try again");

  expect(await screen.findByText("Ball Python")).toBeOnTheScreen();
});
