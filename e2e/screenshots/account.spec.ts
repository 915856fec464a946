import type { Page, Route } from "@playwright/test";

import { createEmail, enterCode, requestCode, signIn } from "../support/account";
import { captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { callConsole, openWithSampleCollection } from "../support/sample-data";

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

test("sign-in", async ({ page }) => {
  await page.goto("/settings");
  await tapButton(page, "Sign in");
  await captureWhenVisible(page, "One collection, every device", "sign-in-email");
  await tapButton(page, "Send code");
  await captureWhenVisible(page, /^Enter one e-mail address/, "sign-in-email-invalid");

  const code = await requestCode(page, createEmail());
  await enterCode(page, code.slice(0, 5));
  await captureScreen(page, "sign-in-code");
  await enterCode(page, code === "40821937" ? "40821938" : "40821937");
  await captureWhenVisible(page, /^That code is not right/, "sign-in-code-refused");
  await enterCode(page, code);
  await captureWhenVisible(page, "Up to date", "account-up-to-date");

  await tapButton(page, "Delete account");
  await captureWhenVisible(page, "Delete your account?", "account-deletion");
});

test("pending changes and a different account", async ({ page, context }) => {
  await openWithSampleCollection(page, "/settings");
  await signIn(page, `a.very.long.address.for.the.reptile.room.${createEmail()}`);
  await context.route(`${API_URL}/sync`, (route) => route.abort());
  await callConsole(page, "createTestEnclosure", {});
  await captureWhenVisible(page, /^The server cannot be reached/, "account-sync-pending");

  await tapButton(page, "Sign out");
  await captureWhenVisible(page, "Sign out?", "account-sign-out");
  await tapButton(page, "Sign out and keep it");
  await tapButton(page, "Sign in");
  await enterCode(page, await requestCode(page, createEmail()));
  await captureWhenVisible(page, "Add it to this account", "sign-in-different-account");

  await context.route(`${API_URL}/sync`, (route) =>
    route.fulfill({ status: 401, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
  await tapButton(page, /^Add it to this account/);
  await captureWhenVisible(page, /^You were signed out/, "account-session-ended");
  await tapButton(page, "Erase from this device");
  await captureWhenVisible(page, "Erase the collection from this device?", "account-erase");
});

test("sign-in without a connection", async ({ page, context }) => {
  await page.goto("/forms/sign-in");
  await page.getByRole("textbox", { name: "E-mail" }).fill(createEmail());
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await tapButton(page, "Send code");
  await captureWhenVisible(page, /^The server cannot be reached/, "sign-in-offline");
});

test("sync in progress and offline", async ({ page, context }) => {
  await page.goto("/settings");
  await signIn(page, createEmail());
  const heldRoute = new Promise<Route>((resolve) => context.route(`${API_URL}/sync`, resolve, { times: 1 }));
  await tapButton(page, "Sync now");
  await captureWhenVisible(page, "Syncing", "account-syncing");

  await context.setOffline(true);
  await (await heldRoute).abort();
  await captureWhenVisible(page, /^You are offline/, "account-offline");
});

test("recent searches", async ({ page }) => {
  await page.goto("/guides");
  for (const query of ["tortoise", "dart frog", "Python regius", "leopard gecko"]) {
    await page.getByPlaceholder("Common or scientific name").fill(query);
    await expect(getVisibleText(page, "Best match first")).toBeVisible();
    await page
      .getByRole("button", { name: new RegExp(`${query}.*,|, ${query}`, "i") })
      .first()
      .tap();
    await tapButton(page, "Back");
  }
  await tapButton(page, "Clear search");
  await captureWhenVisible(page, "Recent searches", "guides-recent-searches");
});
