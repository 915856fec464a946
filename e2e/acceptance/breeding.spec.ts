import { INCUBATING, LAID } from "../../dev/testing/clutch-fixtures";
import { openBreeding } from "../support/clutches";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";

test("a fertile count above the egg count is rejected", async ({ page }) => {
  await openBreeding(page, [LAID]);
  await tapButton(page, /^Nyx × Atlas/);
  await tapButton(page, /^Edit eggs/);
  await page.getByRole("textbox", { name: "Fertile eggs" }).fill("9");
  await tapButton(page, "Save");
  await expect(getVisibleText(page, "This cannot be more than the 8 eggs laid.")).toBeVisible();

  await page.getByRole("textbox", { name: "Fertile eggs" }).fill("7");
  await tapButton(page, "Save");
  await expect(getVisibleText(page, "7 of 8 fertile")).toBeVisible();
});

test("a hatch with 3 young adds 3 animals that are linked to the clutch", async ({ page }) => {
  await openBreeding(page, [INCUBATING]);
  await tapButton(page, /^Nyx × Atlas/);
  await tapButton(page, "Record hatch");
  await page.getByLabel("Hatch date").fill("2027-03-02");
  await tapButton(page, "Save");
  await expect(page.getByRole("group", { name: "Hatched, 2 Mar" })).toBeVisible();

  await tapButton(page, "Add young to collection");
  await page.getByRole("textbox", { name: "How many" }).fill("3");
  await tapButton(page, "Add");
  await expect(page.getByRole("button", { name: /^Nyx 2027 #\d, Unsexed · Ball Python/ })).toHaveCount(3);

  await tapButton(page, /^Nyx 2027 #1/);
  await expect(page.getByRole("button", { name: /^Nyx × Atlas, .*Hatched$/ })).toBeVisible();
});
