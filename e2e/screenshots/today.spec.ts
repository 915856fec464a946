import { captureScreen, scrollScreen } from "../support/capture-screen";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { callConsole, openWithSampleCollection } from "../support/sample-data";

test("today", async ({ page }) => {
  await openWithSampleCollection(page, "/today");
  await expect(getVisibleText(page, "5 to go")).toBeVisible();
  await captureScreen(page, "today");

  await tapButton(page, /^More for Rack A · A2/);
  await captureScreen(page, "today-menu");
  await page.getByRole("menuitem", { name: "Pause…" }).tap();
  await captureScreen(page, "today-pause");
  await tapButton(page, "Cancel");

  await tapButton(page, "More for Reptile room");
  await page.getByRole("menuitem", { name: "All done on an earlier day…" }).tap();
  await captureScreen(page, "today-earlier-day");
  await tapButton(page, "Cancel");

  await page.getByRole("checkbox", { name: /^Rack A · A3/ }).tap();
  await expect(getVisibleText(page, "4 to go")).toBeVisible();
  await tapButton(page, /^To prepare/);
  await captureScreen(page, "today-prepare-toggled");

  await tapButton(page, "Mark all done in Reptile room");
  await expect(getVisibleText(page, "1 · Reptile room")).toBeHidden();
  await tapButton(page, "Mark all done in Living room");
  await expect(getVisibleText(page, "Nothing due")).toBeVisible();
  await tapButton(page, /^To prepare/);
  await captureScreen(page, "today-all-done");

  await page
    .getByRole("button", { name: / \d+ tasks, / })
    .nth(1)
    .tap();
  await scrollScreen(page, 300);
  await captureScreen(page, "today-upcoming");
});

test("today with long names and a filter", async ({ page }) => {
  await page.goto("/today");
  await expect(getVisibleText(page, "Nothing due")).toBeVisible();
  await captureScreen(page, "today-empty");

  await page.clock.setFixedTime("2027-03-17T12:00:00+01:00");
  await callConsole(page, "createTestEnclosure", {
    roomName: "The spare bedroom at the top of the stairs",
    enclosureName: "Planted bioactive vivarium beside the north window",
    animalNames: ["Sir Reginald Featherstonehaugh"],
    itemName: "Gut-loaded dubia roaches",
  });
  await tapButton(page, "Filter tasks");
  await page.getByRole("menuitem", { name: "Food" }).tap();
  await captureScreen(page, "today-filtered");
});

test("today with 500 animals", async ({ page }) => {
  await page.goto("/today");
  await callConsole(page, "generateCollection", { seed: 1, animalCount: 500, eventCount: 0 });
  await expect(getVisibleText(page, "1 · Room 1")).toBeVisible();
  await captureScreen(page, "today-large");
});

test("reminder settings", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("switch", { name: "Daily reminder" }).tap();
  await captureScreen(page, "settings-reminders");
});
