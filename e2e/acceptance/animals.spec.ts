import type { Page } from "@playwright/test";

import { createEmail, openSecondDevice, signIn, syncNow } from "../support/account";
import { addTestPhoto, openTestAnimal, saveWeight } from "../support/animals";
import { API_URL } from "../support/environment";
import { expect, getVisibleText, openTab, tapButton, test } from "../support/fixtures";

const getChartPoints = (page: Page) => page.getByRole("img", { name: /^Weight chart/ }).locator("circle");
const getOwnPhoto = (page: Page) => page.locator("img[src^='blob:']").filter({ visible: true });

async function expectShrunkPhoto(page: Page) {
  await expect(getOwnPhoto(page)).toHaveJSProperty("naturalWidth", 1280);
}

test("a weight of 0 is refused and 52 adds a chart point, offline and after a reload", async ({
  page,
  context,
}) => {
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await openTestAnimal(page);
  await context.setOffline(true);
  await tapButton(page, "Weight");
  await saveWeight(page, "48");
  await expect(getChartPoints(page)).toHaveCount(1);

  await tapButton(page, "Weight");
  await saveWeight(page, "0");
  await expect(getVisibleText(page, /^Enter a weight above 0/)).toBeVisible();
  await saveWeight(page, "52");
  await expect(getChartPoints(page)).toHaveCount(2);

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByRole("img", { name: /2 points, from 48 g .* to 52 g/ })).toBeVisible();
});

test("an animal added from a guide on a fresh install gets a room and an enclosure", async ({ page }) => {
  await page.goto("/species/python-regius");
  await tapButton(page, "Add to collection");
  await expect(page.getByRole("button", { name: "Species: Ball Python" })).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Nyx");
  await tapButton(page, "Save");

  await tapButton(page, "Add room and enclosure");
  await page.getByRole("textbox", { name: /room/i }).fill("Study");
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Vivarium");
  await tapButton(page, "Save");
  await openTab(page, "Collection");
  await expect(page.getByRole("button", { name: /^Vivarium.*Nyx/ })).toBeVisible();
});

test("a photo added offline is still there after a reload", async ({ page, context }) => {
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await openTestAnimal(page);
  await addTestPhoto(page);
  await page.reload();
  await expectShrunkPhoto(page);
});

test("a photo added on one device appears on the other", async ({ page, browser }) => {
  const email = createEmail();
  await openTestAnimal(page);
  const animalUrl = page.url();
  await addTestPhoto(page);
  await signIn(page, email);
  await syncNow(page);

  const otherPage = await openSecondDevice(browser, "/settings");
  await signIn(otherPage, email);
  await openTab(otherPage, "Collection");
  await expectShrunkPhoto(otherPage);
  await otherPage.goto(animalUrl);
  await expectShrunkPhoto(otherPage);
  await otherPage.context().close();
});
