import type { Page } from "@playwright/test";

/** Calls a function of dev/development-console.ts once the app has opened its database. */
export async function callConsole(page: Page, functionName: string, argument?: unknown) {
  await page.waitForFunction(() => "scute" in globalThis);
  return page.evaluate(([name, value]) => globalThis.scute[name](value), [functionName, argument] as const);
}

/** Opens `url` on a device that has the sample collection. */
export async function openWithSampleCollection(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await callConsole(page, "loadSampleCollection");
}
