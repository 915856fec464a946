import { captureScreen, scrollScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, getVisibleText, selectMenuItem, tapButton, test } from "../support/fixtures";
import { callConsole, openWithSampleCollection } from "../support/sample-data";

const LONG_NAME = "The converted garage behind the house, north wall, second bay from the left door";

test("first room", async ({ page }) => {
  await page.goto("/collection");
  await expect(getVisibleText(page, "Add your first room")).toBeVisible();
  await captureScreen(page, "collection-empty");

  await tapButton(page, "Add a room");
  await page.getByRole("textbox", { name: "Name" }).fill("Study");
  await captureScreen(page, "room-form");
  await tapButton(page, "Save");
  await expect(getVisibleText(page, "Add a rack")).toBeVisible();
  await captureScreen(page, "collection-empty-room");
});

test("rack and enclosure forms", async ({ page }) => {
  await page.goto("/forms/enclosure");
  await page.getByRole("textbox", { name: "Length" }).fill("90");
  await tapButton(page, "Save");
  await captureScreen(page, "enclosure-form-errors");

  await page.goto("/forms/rack");
  await page.getByRole("textbox", { name: "Room name" }).fill("Cellar");
  await page.getByRole("textbox", { name: "Rows" }).fill("10");
  await page.getByRole("textbox", { name: "Columns" }).fill("6");
  await captureScreen(page, "rack-form");
  await tapButton(page, "Save");
  await expect(page.getByRole("textbox", { name: "Rows" })).toBeHidden();
  await page.goto("/collection");
  await expect(getVisibleText(page, "0 of 60 in use")).toBeVisible();
  await captureScreen(page, "collection-wide-rack");

  await selectMenuItem(page, "Actions for Rack A", "Reorder");
  await captureScreen(page, "reorder-wide-rack");
});

test("collection", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await expect(getVisibleText(page, "5 of 6 in use")).toBeVisible();
  await captureScreen(page, "collection");

  await selectMenuItem(page, "Actions for Reptile room", "Delete");
  await captureScreen(page, "collection-deletion-blocked");
  await tapButton(page, "OK");

  await tapButton(page, "11 animals");
  await captureScreen(page, "animal-search");
  await page.getByRole("searchbox").fill("axolotl");
  await captureScreen(page, "animal-search-no-match");
});

test("bulk care", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await selectMenuItem(page, "Actions for Rack A", "Pause care");
  await captureScreen(page, "pause-rack");
  await tapButton(page, "Save");

  await selectMenuItem(page, "Actions for Reptile room", "Add a schedule to all");
  await page.getByRole("radio", { name: "Supplement" }).tap();
  await captureScreen(page, "schedule-form");
  await tapButton(page, /^Applies to/);
  await captureScreen(page, "schedule-scope-picker");
});

test("reorder", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await selectMenuItem(page, "Actions for Reptile room", "Reorder");
  await captureScreen(page, "reorder-room");
  await tapButton(page, "Back");

  await selectMenuItem(page, "Actions for Rack A", "Reorder");
  await page.getByRole("radio", { name: "A2, Nyx" }).tap();
  await captureScreen(page, "reorder-rack");
});

test("enclosure", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await tapButton(page, /^Rack A, A2/);
  await expect(getVisibleText(page, "View guide")).toBeVisible();
  await captureScreen(page, "enclosure");

  await selectMenuItem(page, "Actions for Nyx", "Swap with another animal");
  await tapButton(page, /^Swap with/);
  await page.getByRole("radio", { name: /^Olive/ }).tap();
  await captureScreen(page, "swap-form");
  await tapButton(page, "Swap");

  await expect(getVisibleText(page, "Swapped Nyx and Olive.")).toBeVisible();
  await getVisibleText(page, "Schedules").evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, "enclosure-schedules");
});

test("enclosure without a catalog", async ({ page, context }) => {
  const catalogFailure = Promise.withResolvers<void>();
  await context.route(`${API_URL}/species/**`, (route) => catalogFailure.promise.then(() => route.abort()));
  await openWithSampleCollection(page, "/collection");
  await tapButton(page, /^Rack A, A2/);
  await page.getByRole("progressbar").scrollIntoViewIfNeeded();
  await captureScreen(page, "enclosure-loading");

  catalogFailure.resolve();
  await getVisibleText(page, "Try again").scrollIntoViewIfNeeded();
  await captureScreen(page, "enclosure-offline");
});

test("empty tub and its form", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await tapButton(page, /^Rack A, A6/);
  await captureScreen(page, "enclosure-empty");
  await tapButton(page, "Edit");
  await captureScreen(page, "enclosure-form");
});

test("long names", async ({ page }) => {
  await page.goto("/collection");
  await callConsole(page, "createTestEnclosure", {
    roomName: LONG_NAME,
    enclosureName: LONG_NAME,
    animalNames: [LONG_NAME],
    itemName: LONG_NAME,
  });
  await captureScreen(page, "collection-long-names");
  await tapButton(page, /^The converted garage/);
  await captureScreen(page, "enclosure-long-names");
});

test("500 animals", async ({ page }) => {
  await page.goto("/collection");
  await callConsole(page, "generateCollection", { seed: 1, animalCount: 500, eventCount: 0 });
  await expect(page.getByRole("button", { name: "500 animals" })).toBeVisible();
  await captureScreen(page, "collection-large");
});

test("unplaced animal", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await selectMenuItem(page, "Add to collection", "Add an animal");
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Clover");
  await tapButton(page, "Save");
  await expect(page.getByRole("textbox", { name: "Name", exact: true })).toBeHidden();
  await page.goto("/collection");
  await expect(getVisibleText(page, "Reptile room")).toBeVisible();
  await scrollScreen(page, 2000);
  await expect(getVisibleText(page, "Unplaced")).toBeVisible();
  await captureScreen(page, "collection-unplaced");
});

test("archived animal", async ({ page }) => {
  await page.goto("/archive");
  const { animals } = await callConsole(page, "createTestEnclosure");
  const changes = {
    status: "sold",
    statusChangedOn: "2026-11-02",
    enclosureId: null,
    speciesName: "Ball Python",
  };
  await callConsole(page, "updateRecord", { type: "animal", id: animals[0].id, changes });
  await expect(getVisibleText(page, "Nyx")).toBeVisible();
  await captureScreen(page, "archive");
});

test("enclosure deleted on another device", async ({ page }) => {
  await page.goto("/collection");
  const { enclosure, schedule } = await callConsole(page, "createTestEnclosure");
  await callConsole(page, "updateRecord", { type: "schedule", id: schedule.id, changes: { deleted: true } });
  await callConsole(page, "updateRecord", {
    type: "enclosure",
    id: enclosure.id,
    changes: { deleted: true },
  });
  await tapButton(page, /^Vivarium/);
  await expect(getVisibleText(page, "Keep this enclosure")).toBeVisible();
  await captureScreen(page, "enclosure-deleted-elsewhere");
});

test("archive and missing enclosure", async ({ page }) => {
  await page.goto("/archive");
  await expect(getVisibleText(page, "The archive is empty")).toBeVisible();
  await captureScreen(page, "archive-empty");

  await page.goto("/enclosures/unknown");
  await expect(getVisibleText(page, "Enclosure not found")).toBeVisible();
  await captureScreen(page, "enclosure-not-found");
});
