import { chooseBackup, exportBackup } from "../support/backup";
import { rejectWrites } from "../support/break-database";
import { captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, getVisibleText, openTab, tapButton, test } from "../support/fixtures";
import { callConsole, openWithSampleCollection } from "../support/sample-data";

test("failed writes", async ({ page }) => {
  await openWithSampleCollection(page, "/today");
  await rejectWrites(page, "care_events");
  await page.getByRole("checkbox").first().tap();
  await expect(getVisibleText(page, /^That could not be saved, and nothing/)).toBeVisible();
  await captureScreen(page, "today-write-failed");

  await openTab(page, "Collection");
  await tapButton(page, "11 animals");
  await tapButton(page, /^Atlas/);
  await tapButton(page, "Note");
  await page.getByRole("textbox", { name: "Note" }).fill("Eyes are blue, so a shed is near.");
  await tapButton(page, "Save");
  await expect(getVisibleText(page, /What you typed is still here/)).toBeVisible();
  await captureScreen(page, "form-save-failed");
  await tapButton(page, "Cancel");
  await expect(getVisibleText(page, "Discard your changes?")).toBeVisible();
  await captureScreen(page, "form-discard");
});

test("failed export", async ({ page }) => {
  await openWithSampleCollection(page, "/backup");
  // The preview shares a file through an object URL.
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error("No space left on device");
    };
  });
  await tapButton(page, "Export backup");
  await expect(getVisibleText(page, /^The backup could not be made/)).toBeVisible();
  await captureScreen(page, "export-failed");
});

test("unfinished restore", async ({ page }) => {
  await openWithSampleCollection(page, "/settings");
  const archive = await exportBackup(page);
  await callConsole(page, "executeSql", "DELETE FROM care_events");
  await rejectWrites(page, "care_events");
  await tapButton(page, "Restore a backup");
  await chooseBackup(page, archive);
  await tapButton(page, "Restore");
  await expect(getVisibleText(page, "The restore has not finished")).toBeVisible();
  await captureScreen(page, "restore-unfinished");
});

test("guide that loads slowly, without weather", async ({ page, context }) => {
  const guideRequest = Promise.withResolvers<void>();
  await context.route(`${API_URL}/weather*`, (route) => route.abort());
  await context.route(`${API_URL}/species/correlophus-ciliatus`, (route) =>
    guideRequest.promise.then(() => route.continue()),
  );
  await page.goto("/(tabs)/(guides)/species/correlophus-ciliatus");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "guide-loading");

  guideRequest.resolve();
  await getVisibleText(page, "Weather unavailable").scrollIntoViewIfNeeded();
  await captureScreen(page, "guide-weather-unavailable");
});

test("guide that fails to load", async ({ page, context }) => {
  await context.route(`${API_URL}/species/python-regius`, (route) => route.abort());
  await page.goto("/(tabs)/(guides)/species/python-regius");
  await expect(getVisibleText(page, /^This guide did not load/)).toBeVisible();
  await captureScreen(page, "guide-failed");
});

test("finder and taxonomy without a catalog", async ({ page, context }) => {
  for (const name of ["finder", "taxonomy"]) {
    const failure = Promise.withResolvers<void>();
    await context.route(`${API_URL}/**`, (route) => failure.promise.then(() => route.abort()));
    await page.goto(`/(tabs)/(guides)/${name}`);
    await expect(page.getByRole("progressbar").filter({ visible: true })).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    failure.resolve();
    await expect(getVisibleText(page, "Could not reach Scute")).toBeVisible();
    await captureScreen(page, `${name}-failed`);
  }
});

test("missing clutch", async ({ page }) => {
  await page.goto("/clutches/unknown");
  await expect(getVisibleText(page, "Clutch not found")).toBeVisible();
  await captureScreen(page, "clutch-not-found");
});
