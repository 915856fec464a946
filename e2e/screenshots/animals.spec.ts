import { addTestPhoto, openTestAnimal, saveWeight } from "../support/animals";
import { captureScreen, scrollScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, getVisibleText, selectMenuItem, tapButton, test } from "../support/fixtures";
import { openWithSampleCollection } from "../support/sample-data";

test("an animal with a history", async ({ page }) => {
  await openWithSampleCollection(page, "/animal-search");
  await tapButton(page, /^Nyx/);
  await expect(page.getByRole("img", { name: /^Weight chart/ })).toBeVisible();
  await captureScreen(page, "animal");

  await tapButton(page, "Weight");
  await saveWeight(page, "0");
  await captureScreen(page, "animal-weight-error");
  await saveWeight(page, "13500");
  await captureScreen(page, "animal-weight-unusual");
  await tapButton(page, "Correct it");
  await saveWeight(page, "1350");
  await tapButton(page, "Fed");
  await scrollScreen(page, 480);
  await captureScreen(page, "animal-timeline");

  await tapButton(page, /^Fed, .*Today/);
  await captureScreen(page, "event-edit");
  await tapButton(page, "Cancel");
  await selectMenuItem(page, "More actions", "Edit");
  await captureScreen(page, "animal-form-edit");
  await scrollScreen(page, 2000);
  await captureScreen(page, "animal-form-end");
});

test("moving an animal and sharing its record", async ({ page }) => {
  await openWithSampleCollection(page, "/animal-search");
  await tapButton(page, /^Nyx/);
  await selectMenuItem(page, "More actions", "Share record (PDF)");
  await expect(page.getByTitle("Printed document")).toBeVisible();
  await captureScreen(page, "animal-record-print-preview");
  await tapButton(page, "Close");
  await selectMenuItem(page, "More actions", "Move");
  await captureScreen(page, "animal-move");
});

test("an animal's photo without permission", async ({ page }) => {
  await openTestAnimal(page);
  await page.evaluate(() => localStorage.setItem("libraryPermission", "denied"));
  await selectMenuItem(page, "Add photo", "Choose from library");
  await expect(getVisibleText(page, "Photo access is off")).toBeVisible();
  await captureScreen(page, "animal-photo-denied");
});

test("an animal without a history", async ({ page }) => {
  await openTestAnimal(page, "Sir Reginald Noodlesworth the Third of the Upstairs Landing");
  await captureScreen(page, "animal-empty");
  await scrollScreen(page, 2000);
  await captureScreen(page, "animal-empty-timeline");
  await tapButton(page, "Add entry");
  await page.getByRole("radio", { name: "Note" }).tap();
  await captureScreen(page, "event-new");
  await page.getByRole("textbox", { name: "Note" }).fill("Eyes are blue, so a shed is near.");
  await tapButton(page, "Save");

  await addTestPhoto(page);
  await tapButton(page, "Weight");
  await saveWeight(page, "52");
  await selectMenuItem(page, "More actions", "Mark as sold");
  await captureScreen(page, "animal-leftover-schedules");
  await tapButton(page, "Delete the schedule");
  await captureScreen(page, "animal-archived");
  await tapButton(page, "Restore to collection");
  await scrollScreen(page, -1000);
  await captureScreen(page, "animal-unplaced");
});

test("a new animal", async ({ page }) => {
  await page.goto("/forms/animal");
  await tapButton(page, "Save");
  await captureScreen(page, "animal-form-new");
  await tapButton(page, "Species: Not set");
  await page.getByRole("searchbox").fill("corn");
  await expect(getVisibleText(page, "Corn Snake")).toBeVisible();
  await captureScreen(page, "species-picker");
});

test("species picker without a catalog", async ({ page, context }) => {
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/forms/animal");
  await tapButton(page, "Species: Not set");
  await expect(getVisibleText(page, /^The species list has not downloaded/)).toBeVisible();
  await captureScreen(page, "species-picker-offline");
});

test("an unknown timeline entry", async ({ page }) => {
  await page.goto("/forms/event?id=unknown");
  await expect(getVisibleText(page, "Entry not found")).toBeVisible();
  await captureScreen(page, "event-not-found");
});

test("an unknown animal", async ({ page }) => {
  await page.goto("/animals/unknown");
  await expect(getVisibleText(page, "Animal not found")).toBeVisible();
  await captureScreen(page, "animal-not-found");
});
