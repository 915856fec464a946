import type { Page } from "@playwright/test";

import { saveWeight } from "../support/animals";
import { expect, getVisibleText, openTab, tapButton, test } from "../support/fixtures";
import { joinTexts, printOpenDocument } from "../support/printed-pdf";

/** Returns to the app on the morning of `dayOfMonth` in March 2027. */
async function resumeOnDay(page: Page, dayOfMonth: number): Promise<void> {
  await page.clock.setFixedTime(new Date(Date.UTC(2027, 2, dayOfMonth, 7)));
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

async function saveSchedule(page: Page, kind: string, interval: string): Promise<void> {
  await tapButton(page, "Add a schedule");
  await page.getByRole("radio", { name: kind }).tap();
  await page.getByRole("radio", { name: interval }).tap();
  await tapButton(page, "Save");
}

test("a new keeper goes from a guide to a week of care and a printed label", async ({ page }) => {
  const getTask = (kind: string) => page.getByRole("checkbox", { name: new RegExp(`${kind} · Mango`) });
  await page.clock.setFixedTime("2027-03-01T18:00:00+01:00");
  await page.goto("/");

  await test.step("add an animal from its guide, with a room and an enclosure", async () => {
    await page.getByRole("searchbox").fill("leopard gecko");
    await tapButton(page, /^Leopard Gecko/);
    await tapButton(page, "Add to collection");
    await fillField(page, "Name", "Mango");
    await tapButton(page, "Save");
    await tapButton(page, "Add room and enclosure");
    await fillField(page, "Room name", "Study");
    await fillField(page, "Name", "Desert vivarium");
    await tapButton(page, "Save");
    await tapButton(page, "Open");
  });

  await test.step("schedule food and water", async () => {
    await saveSchedule(page, "Food", "3 days");
    await saveSchedule(page, "Water", "Daily");
    await openTab(page, "Today");
    await expect(getVisibleText(page, "2 to go")).toBeVisible();
  });

  await test.step("undo a task that was tapped by mistake", async () => {
    await getTask("Food").tap();
    await expect(getTask("Food")).toBeHidden();
    await tapButton(page, "Undo");
    await expect(getVisibleText(page, "2 to go")).toBeVisible();
    await tapButton(page, "Mark all done in Study");
  });

  await test.step("do the daily care, and miss the fourth day", async () => {
    for (const dayOfMonth of [2, 3]) {
      await resumeOnDay(page, dayOfMonth);
      await expect(getVisibleText(page, "1 to go")).toBeVisible();
      await getTask("Water").tap();
      await expect(getVisibleText(page, "Nothing due")).toBeVisible();
    }
    await resumeOnDay(page, 5);
    await expect(page.getByRole("checkbox", { name: /1 day overdue$/ })).toHaveCount(2);
    await tapButton(page, "Mark all done in Study");
    await resumeOnDay(page, 7);
    await expect(getVisibleText(page, "1 to go")).toBeVisible();
  });

  await test.step("weigh the animal", async () => {
    await tapButton(page, /^More for Desert vivarium/);
    await page.getByRole("menuitem", { name: "Open Mango" }).tap();
    await expect(getVisibleText(page, "2 days ago")).toBeVisible();
    await tapButton(page, "Weight");
    await saveWeight(page, "52");
    await expect(page.getByRole("img", { name: /^Weight chart with 1 point: 52 g/ })).toBeVisible();
  });

  await test.step("print the enclosure's label", async () => {
    await page.getByRole("link", { name: "Desert vivarium" }).tap();
    await tapButton(page, "Print label");
    await tapButton(page, "PDF (1)");
    const [sheet] = await printOpenDocument(page, "label");
    expect(joinTexts(sheet.texts)).toContain("Leopard Gecko");
  });
});
