import type { Locator, Page } from "@playwright/test";

import { API_URL } from "../support/environment";
import { dragWithTouch, expect, getVisibleText, selectMenuItem, tapButton, test } from "../support/fixtures";
import { callConsole, openWithSampleCollection } from "../support/sample-data";

const LONG_PRESS_MS = 600;
const MAX_ITEM_HEIGHT = 100;

/** The sortable list ignores touches until it has measured its items and positioned each absolutely. */
async function waitUntilSortable(locator: Locator) {
  const getPositionedParentHeight = (element: HTMLElement) => {
    while (getComputedStyle(element).position !== "absolute") element = element.parentElement!;
    return element.offsetHeight;
  };
  await expect.poll(() => locator.evaluate(getPositionedParentHeight)).toBeLessThan(MAX_ITEM_HEIGHT);
  await locator.tap({ trial: true });
}

async function dragFirstHandleDown(page: Page) {
  const handle = page.getByTestId("drag-handle").first();
  await waitUntilSortable(handle);
  await dragWithTouch(handle, { x: 0, y: 80 }, LONG_PRESS_MS);
}

test("a fresh install shows the empty Collection and no sample data", async ({ page, context }) => {
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/collection");
  await expect(getVisibleText(page, "Add your first room")).toBeVisible();

  await page.goto("/animal-search");
  await expect(getVisibleText(page, "No animals yet")).toBeVisible();
});

test("a room, an enclosure and a schedule that are added offline survive a reload", async ({
  page,
  context,
}) => {
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/collection");
  await expect(getVisibleText(page, "Add your first room")).toBeVisible();
  await context.setOffline(true);

  await tapButton(page, "Add a room");
  await page.getByRole("textbox", { name: "Name" }).fill("Study");
  await tapButton(page, "Save");

  await tapButton(page, /^Add an enclosure/);
  for (const [name, text] of Object.entries({ Name: "Vivarium", Length: "90", Width: "45", Height: "60" })) {
    await page.getByRole("textbox", { name }).fill(text);
  }
  await tapButton(page, "Save");

  await tapButton(page, /^Vivarium, Empty/);
  await tapButton(page, "Add a schedule");
  await page.getByRole("radio", { name: "Water" }).tap();
  await page.getByRole("textbox", { name: "Repeat every" }).fill("2");
  await tapButton(page, "Save");
  const scheduleRow = page.getByRole("button", { name: "Water, Every 2 days, Due today" });
  await expect(scheduleRow).toBeVisible();

  // The browser needs the network to load the app itself; the API stays unreachable.
  await context.setOffline(false);
  await page.goto("/collection");
  await expect(page.getByRole("heading", { name: "Study" })).toBeVisible();
  await tapButton(page, "Vivarium, Empty · 90×45×60 cm, Water due");
  await expect(scheduleRow).toBeVisible();
});

test("dragging a room changes the route and survives a reload", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await tapButton(page, "Reorder rooms");

  await dragFirstHandleDown(page);

  await expect(page.getByRole("button", { name: "Move Living room up" })).toBeDisabled();
  await page.goto("/collection");
  await expect(page.getByRole("heading", { name: /room$/ })).toHaveText(["Living room", "Reptile room"]);
});

test("dragging a rack moves it after a free-standing enclosure", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await selectMenuItem(page, "Actions for Reptile room", "Reorder");

  await dragFirstHandleDown(page);

  await expect(page.getByRole("button", { name: "Move Desert vivarium up" })).toBeDisabled();
});

test("dragging a tub moves it within its rack", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await selectMenuItem(page, "Actions for Rack A", "Reorder");
  const tub = page.getByRole("radio", { name: "A1, Atlas" });
  await waitUntilSortable(tub);

  await dragWithTouch(tub, { x: 240, y: 0 }, LONG_PRESS_MS);

  await tapButton(page, "Back");
  await expect(page.getByRole("button", { name: /^Rack A, A/ })).toHaveText([
    /A2/,
    /A3/,
    /A1/,
    /A4/,
    /A5/,
    /A6/,
  ]);
});

test("dragging an animal moves it within its enclosure", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await tapButton(page, /^Frog vivarium/);
  await selectMenuItem(page, "More actions", "Reorder animals");

  await dragFirstHandleDown(page);

  await expect(page.getByRole("button", { name: "Move Indigo up" })).toBeDisabled();
});

test("a collection of 500 animals renders only the racks near the viewport", async ({ page }) => {
  await page.goto("/collection");
  await callConsole(page, "generateCollection", { seed: 1, animalCount: 500, eventCount: 0 });
  await expect(getVisibleText(page, "Tub 1")).toBeVisible();

  expect(await page.getByText(/^Tub \d+$/).count()).toBeLessThan(200);
});
