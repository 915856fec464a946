import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { chooseBackup, exportBackup } from "../support/backup";
import { breakDatabase } from "../support/break-database";
import { captureScreen, scrollScreen } from "../support/capture-screen";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { openWithSampleCollection } from "../support/sample-data";

const ANIMALS_PATH = "records/animal-0001.json";

function editAnimals(archive: Buffer, edit): Buffer {
  const entries = unzipSync(archive);
  const animals = JSON.parse(strFromU8(entries[ANIMALS_PATH]));
  edit(animals);
  return Buffer.from(zipSync({ ...entries, [ANIMALS_PATH]: strToU8(JSON.stringify(animals)) }));
}

/** Makes the preview show each kind of change. The first animal must be deleted on the device. */
function varyAnimals([deletedSince, older, added, edited, invalid]) {
  for (const animal of [deletedSince, older]) animal.updatedAt = "2020-01-01T00:00:00.000Z";
  added.id = crypto.randomUUID();
  edited.data.morph = "Albino";
  invalid.data.sex = "?";
}

test("export and restore", async ({ page }) => {
  await openWithSampleCollection(page, "/settings");
  const archive = await exportBackup(page);
  await scrollScreen(page, 2000);
  await captureScreen(page, "settings-data");
  await tapButton(page, /^Export data/);
  await captureScreen(page, "export");
  await tapButton(page, "Back");

  await tapButton(page, "Restore a backup");
  await captureScreen(page, "restore");
  await chooseBackup(page, archive.subarray(0, 1000));
  await expect(getVisibleText(page, /cut short/)).toBeVisible();
  await captureScreen(page, "restore-truncated");
  await chooseBackup(page, archive);
  await expect(getVisibleText(page, /nothing new in this backup/)).toBeVisible();
  await captureScreen(page, "restore-nothing-new");

  await chooseBackup(
    page,
    editAnimals(archive, (animals) => (animals[0].deleted = true)),
  );
  await tapButton(page, "Restore");
  await expect(getVisibleText(page, "Backup restored")).toBeVisible();
  await captureScreen(page, "restore-done");

  await tapButton(page, "Back");
  await tapButton(page, "Restore a backup");
  await chooseBackup(
    page,
    editAnimals(archive, varyAnimals),
    "Reptile room backup from the old phone before the move (2).zip",
  );
  await page.getByRole("switch", { name: "Bring back deleted records" }).tap();
  await captureScreen(page, "restore-preview");
  await scrollScreen(page, 3000);
  await captureScreen(page, "restore-preview-changes");
});

test("export in progress", async ({ page }) => {
  await openWithSampleCollection(page, "/backup");
  // The export yields with a timer of 0 ms once its time slice is over, so this keeps it in progress.
  await page.evaluate(() => {
    const { setTimeout: startTimer } = window;
    const readClock = performance.now.bind(performance);
    let clockOffsetMs = 0;
    performance.now = () => readClock() + (clockOffsetMs += 1);
    window.setTimeout = (callback, delayMs) => startTimer(callback, delayMs === 0 ? 5000 : delayMs);
  });
  await tapButton(page, "Export backup");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "export-progress");
});

test("privacy and about", async ({ page }) => {
  await page.goto("/settings");
  await tapButton(page, "Privacy");
  await captureScreen(page, "privacy");
  await scrollScreen(page, 5000);
  await captureScreen(page, "privacy-online");
  await tapButton(page, "Back");
  await tapButton(page, "About Scute");
  await captureScreen(page, "about");
  await scrollScreen(page, 3000);
  await captureScreen(page, "about-credits");
  await tapButton(page, /^Licences/);
  await captureScreen(page, "licenses");
  await tapButton(page, /^@hookform\/resolvers/);
  await scrollScreen(page, 300);
  await captureScreen(page, "licenses-text");
});

test("database that fails to open", async ({ page }) => {
  await breakDatabase(page);
  await page.goto("/settings");
  await expect(getVisibleText(page, "Something went wrong")).toBeVisible();
  await captureScreen(page, "crash");
});
