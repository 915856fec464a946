import { randomUUID } from "node:crypto";

import type { Browser, Page } from "@playwright/test";

import { API_URL } from "./environment";
import { expect, getVisibleText, openTab, prepareDevice, tapButton } from "./fixtures";

/** Each test needs an address of its own, because the server sends an address 5 codes an hour. */
export function createEmail(): string {
  return `keeper.${randomUUID().slice(0, 8)}@example.com`;
}

/** Opens a fresh install in another browser context. Close it with `page.context().close()`. */
export async function openSecondDevice(browser: Browser, url: string): Promise<Page> {
  const context = await browser.newContext();
  await prepareDevice(context);
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

/** Submits the e-mail step, and returns the code from the message that the server sent by SMTP. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await tapButton(page, "Send code");
  await expect(getVisibleText(page, "Check your e-mail")).toBeVisible();
  const response = await page.request.get(`${API_URL}/dev/messages`, { params: { to: email } });
  const [newestMessage] = await response.json();
  return newestMessage.text.match(/\d{8}/)[0];
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "Sign-in code" }).fill(code);
}

/** Signs in from any tab, and waits in Settings until the first sync has finished. */
export async function signIn(page: Page, email: string): Promise<void> {
  await openTab(page, "Settings");
  await tapButton(page, "Sign in");
  await enterCode(page, await requestCode(page, email));
  await expect(getVisibleText(page, "Up to date")).toBeVisible();
}

export async function syncNow(page: Page): Promise<void> {
  await openTab(page, "Settings");
  const response = page.waitForResponse(`${API_URL}/sync`);
  await tapButton(page, "Sync now");
  await response;
  await expect(getVisibleText(page, "Up to date")).toBeVisible();
}
