import type { Page } from "@playwright/test";

import { API_URL } from "../support/environment";
import { dragWithTouch, expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { callConsole } from "../support/sample-data";

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime("2027-03-03T12:00:00+01:00");
  await page.goto("/today");
});

function addDueTask(page: Page, options = {}) {
  return callConsole(page, "createTestEnclosure", { nextDue: "2027-03-03", ...options });
}

/** The static preview cannot load with the network off, so only the server is unreachable after the reload. */
async function reloadWithoutServer(page: Page): Promise<void> {
  await page.context().route(`${API_URL}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
}

test("a tap completes a food task offline, and the meal survives a reload", async ({ page, context }) => {
  const { enclosure } = await addDueTask(page);
  await expect(page.getByRole("checkbox")).toBeVisible();
  await context.setOffline(true);
  await page.getByRole("checkbox", { name: "Vivarium, Food · Nyx" }).tap();
  await expect(getVisibleText(page, "Fed Nyx. Next on 10 Mar.")).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveCount(0);

  await reloadWithoutServer(page);
  await expect(getVisibleText(page, "Nothing due")).toBeVisible();
  await expect(page.getByRole("button", { name: "Wed 1 task, 10 Mar" })).toBeVisible();
  await page.goto(`/enclosures/${enclosure.id}`);
  await expect(page.getByRole("button", { name: /^Fed\b.*Nyx/ })).toBeVisible();
});

test("the room with routeIndex 0 is listed first, also offline and after a reload", async ({
  page,
  context,
}) => {
  await expect(getVisibleText(page, "Nothing due")).toBeVisible();
  await context.setOffline(true);
  await addDueTask(page, { roomName: "Study", roomRouteIndex: 1, enclosureName: "Second" });
  await addDueTask(page, { roomName: "Attic", roomRouteIndex: 0, enclosureName: "First" });

  // The list recycles its rows, so their order is read from the screen and not from the document.
  const getTop = async (name: RegExp) => (await page.getByRole("checkbox", { name }).boundingBox())!.y;
  const isFirstOnTop = async () => (await getTop(/^First/)) < (await getTop(/^Second/));
  await expect.poll(isFirstOnTop).toBe(true);
  await reloadWithoutServer(page);
  await expect.poll(isFirstOnTop).toBe(true);
});

test("a swipe snoozes the task until tomorrow", async ({ page }) => {
  await addDueTask(page);
  await dragWithTouch(page.getByRole("checkbox"), { x: -130, y: 4 });
  await expect(getVisibleText(page, "Snoozed until tomorrow.")).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveCount(0);

  await page.clock.setFixedTime("2027-03-04T07:00:00+01:00");
  await page.reload();
  await expect(page.getByRole("checkbox", { name: /1 day overdue/ })).toBeVisible();
});

test("undo brings back a swiped task, which can then be completed", async ({ page }) => {
  await addDueTask(page);
  await dragWithTouch(page.getByRole("checkbox"), { x: -130, y: 0 });
  await tapButton(page, "Undo");
  await page.getByRole("checkbox").tap();
  await expect(getVisibleText(page, "All done")).toBeVisible();
});

test("a diagonal or short drag neither snoozes nor completes", async ({ page }) => {
  await addDueTask(page);
  for (const offset of [
    { x: -130, y: -100 },
    { x: -130, y: 80 },
    { x: -40, y: 0 },
  ]) {
    await dragWithTouch(page.getByRole("checkbox"), offset);
    await page.waitForTimeout(500);
    await expect(getVisibleText(page, "1 to go")).toBeVisible();
  }
});

test.describe("at twice the text size", () => {
  test.use({ fontScale: 2 });

  test("the overdue count stays fully visible", async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 800 });
    await addDueTask(page, { nextDue: "2027-02-15", itemName: "Small rat" });
    await page.getByRole("checkbox").waitFor();
    const overdueText = getVisibleText(page, "16 days overdue");
    await expect(overdueText).toBeInViewport({ ratio: 1 });
    expect(await overdueText.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  });
});

test("a large day renders only the rows near the screen", async ({ page }) => {
  await callConsole(page, "generateCollection", { seed: 1, animalCount: 200, eventCount: 0 });
  await expect(getVisibleText(page, /^1\d\d to go$/)).toBeVisible();
  await expect(page.getByRole("checkbox").first()).toBeVisible();
  expect(await page.getByRole("checkbox").count()).toBeLessThan(40);
});

test("a reminder opens Today", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("switch", { name: "Daily reminder" }).tap();
  await callConsole(page, "emitDueTaskMessage");
  await expect(page).toHaveURL(/\/today$/);
});
