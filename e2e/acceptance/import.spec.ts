import type { Page } from "@playwright/test";

import { createSampleSheet } from "../../dev/sample-data/create-sample-sheet";
import { expect, getVisibleText, openTab, selectMenuItem, tapButton, test } from "../support/fixtures";
import { chooseSheet } from "../support/importing";

/** Selecting the file in the system's picker, which the page cannot observe. */
const FILE_PICKER_TAP_COUNT = 2;

async function startTapCounter(page: Page) {
  const counter = { tapCount: FILE_PICKER_TAP_COUNT };
  await page.exposeFunction("countTap", () => counter.tapCount++);
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  return counter;
}

test("a fresh install has 60 animals in three rooms, with schedules, in under 25 taps", async ({ page }) => {
  const counter = await startTapCounter(page);
  await page.goto("/");

  await openTab(page, "Collection");
  await tapButton(page, "Import a spreadsheet");
  await chooseSheet(page, "Choose a file", createSampleSheet(60));
  await expect(page.getByRole("group", { name: "3 rooms" })).toBeVisible();
  await tapButton(page, "Import 60 animals");
  await tapButton(page, "Open collection");

  await tapButton(page, "Add a schedule");
  await tapButton(page, "Save");
  await expect(getVisibleText(page, "Schedule added to 60 enclosures.")).toBeVisible();
  await selectMenuItem(page, "Add to collection", "Add a schedule");
  await page.getByRole("radio", { name: "Water" }).tap();
  await tapButton(page, "Save");
  await openTab(page, "Today");

  await expect(getVisibleText(page, "120 to go")).toBeVisible();
  expect(counter.tapCount).toBeGreaterThan(FILE_PICKER_TAP_COUNT);
  expect(counter.tapCount).toBeLessThan(25);
  test.info().annotations.push({ type: "taps", description: String(counter.tapCount) });

  await page.goto("/collection");
  await expect(page.getByRole("button", { name: /60 animals/ })).toBeVisible();
  for (const name of ["Snake room", "Gecko room", "Study"]) {
    await page.getByRole("heading", { name }).scrollIntoViewIfNeeded();
    await expect(page.getByRole("heading", { name })).toBeInViewport();
  }
});

test("importing a longer version of a sheet adds only its new rows", async ({ page }) => {
  await page.goto("/forms/import");
  await chooseSheet(page, "Choose a file", createSampleSheet(5));
  await tapButton(page, "Import 5 animals");
  await expect(getVisibleText(page, "5 animals added")).toBeVisible();

  await page.goto("/settings");
  await tapButton(page, /^Import a spreadsheet/);
  await chooseSheet(page, "Choose a file", createSampleSheet(7));
  await expect(page.getByRole("radio", { name: "Already here · 5" })).toBeVisible();
  await tapButton(page, "Import 2 animals");
  await tapButton(page, "Open collection");

  await expect(page.getByRole("button", { name: /7 animals/ })).toBeVisible();
});
