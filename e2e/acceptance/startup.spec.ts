import { breakDatabase } from "../support/break-database";
import { expect, getVisibleText, test } from "../support/fixtures";

test("a database that fails to open is shown and reported", async ({ page }) => {
  await breakDatabase(page);
  // Without a DSN, the crash reporter writes to the console.
  const report = page.waitForEvent("console", (message) => message.text().startsWith("Error: "));

  await page.goto("/settings");

  await expect(getVisibleText(page, "Something went wrong")).toBeVisible();
  expect((await report).type()).toBe("error");
});
