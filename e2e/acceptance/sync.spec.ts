import type { Page } from "@playwright/test";

import { createEmail, openSecondDevice, signIn, syncNow } from "../support/account";
import { API_URL } from "../support/environment";
import { expect, getVisibleText, openTab, tapButton, test } from "../support/fixtures";

async function addAnimal(page: Page, name: string) {
  await openTab(page, "Guides");
  await page.getByRole("searchbox").fill("royal python");
  await tapButton(page, "Ball Python, Python regius");
  await tapButton(page, "Add to collection");
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await tapButton(page, "Save");
  await tapButton(page, "Later");
}

async function expectAnimal(page: Page, name: string) {
  await openTab(page, "Collection");
  await expect(page.getByRole("button", { name: new RegExp(`^${name}, `) })).toBeVisible();
}

test("an animal added on one device appears on the other after a sync", async ({ page, browser }) => {
  test.slow();
  const email = createEmail();
  await page.goto("/guides");
  await signIn(page, email);
  const otherPage = await openSecondDevice(browser, "/guides");
  await signIn(otherPage, email);

  await addAnimal(page, "Nyx");
  await openTab(page, "Settings");
  await expect(getVisibleText(page, "Up to date")).toBeVisible();
  await syncNow(otherPage);

  await expectAnimal(otherPage, "Nyx");
  await openTab(otherPage, "Guides");
  await expect(otherPage.getByRole("button", { name: "royal python" })).toBeVisible();
  await otherPage.context().close();
});

test("a change made offline is pending until the connection returns", async ({ page, context }) => {
  await page.goto("/guides");
  await signIn(page, createEmail());
  await context.route(`${API_URL}/sync`, (route) => route.abort());
  await addAnimal(page, "Nyx");
  await page.goto("/settings");
  await expect(getVisibleText(page, "Sync pending")).toBeVisible();

  await context.setOffline(true);
  await expect(getVisibleText(page, /^You are offline/)).toBeVisible();
  await context.unrouteAll();
  await context.setOffline(false);

  await expect(getVisibleText(page, "Up to date")).toBeVisible();
});

test("a collection erased at sign-out comes back at the next sign-in", async ({ page }) => {
  const email = createEmail();
  await page.goto("/guides");
  await addAnimal(page, "Nyx");
  await signIn(page, email);

  await tapButton(page, "Sign out");
  await tapButton(page, "Sign out and erase it");
  await tapButton(page, "Erase");
  await openTab(page, "Collection");
  await expect(getVisibleText(page, "Add your first room")).toBeVisible();

  await signIn(page, email);
  await expectAnimal(page, "Nyx");
});
