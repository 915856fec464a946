import { captureScreen } from "../support/capture-screen";
import { expect, getVisibleText, test } from "../support/fixtures";

test("settings", async ({ page }) => {
  await page.goto("/settings");
  await expect(getVisibleText(page, "Temperature")).toBeVisible();
  await captureScreen(page, "settings");
  await page.getByRole("radiogroup", { name: "Theme" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-preferences");
});

test("reminders without the notification permission", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("notificationPermission", "denied"));
  await page.goto("/settings");
  await page.getByRole("switch", { name: "Daily reminder" }).tap();
  await page.getByRole("button", { name: "Open Settings" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-reminders-denied");
});

test("unknown link", async ({ page }) => {
  await page.goto("/no-such-page");
  await expect(getVisibleText(page, "Nothing here")).toBeVisible();
  await captureScreen(page, "not-found");
});
