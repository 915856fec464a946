import { captureScreen } from "../support/capture-screen";
import { expect, getVisibleText, test } from "../support/fixtures";

test("settings", async ({ page }) => {
  await page.goto("/settings");
  await expect(getVisibleText(page, "Temperature")).toBeVisible();
  await captureScreen(page, "settings");
});

test("unknown link", async ({ page }) => {
  await page.goto("/no-such-page");
  await expect(getVisibleText(page, "Nothing here")).toBeVisible();
  await captureScreen(page, "not-found");
});
