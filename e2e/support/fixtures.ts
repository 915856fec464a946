import { test as baseTest, expect, type BrowserContext, type Locator, type Page } from "@playwright/test";

import { API_URL } from "./environment";

export const INJECTED_WRITE_ERROR = "Injected write failure";

export type DeviceOptions = {
  /** The system text size, as a multiple of the default. */
  fontScale: number;
  /** False makes every species photo request fail, so that the illustrations show. */
  hasSpeciesPhotos: boolean;
};

/** Points a browser context at the test server. Each context is one device. */
export async function prepareDevice(context: BrowserContext, fontScale = 1): Promise<void> {
  await context.addInitScript(
    (settings) => {
      if (location.protocol === "http:") Object.assign(localStorage, settings);
    },
    { apiUrl: API_URL, fontScale },
  );
}

/** Playwright's `test` on a fresh install. An uncaught error in the app fails the test. */
export const test = baseTest.extend<DeviceOptions>({
  fontScale: [1, { option: true }],
  hasSpeciesPhotos: [true, { option: true }],
  context: async ({ context, fontScale, hasSpeciesPhotos }, runTest) => {
    const uncaughtErrors: string[] = [];
    context.on("weberror", (webError) => uncaughtErrors.push(webError.error().stack ?? ""));
    await prepareDevice(context, fontScale);
    if (!hasSpeciesPhotos) await context.route(`${API_URL}/media/species/**`, (route) => route.abort());
    await runTest(context);
    // The preview's SQLite worker repeats the error of a failed statement as an unhandled rejection.
    expect(uncaughtErrors.filter((stack) => !stack.includes(INJECTED_WRITE_ERROR))).toEqual([]);
  },
});

export { expect };

/** Screens below the top one stay in the document, so a text locator must ignore hidden matches. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).tap();
}

export async function selectMenuItem(page: Page, menuName: string, itemName: string): Promise<void> {
  await tapButton(page, menuName);
  await page.getByRole("menuitem", { name: itemName, exact: true }).tap();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).tap();
}

type Point = { x: number; y: number };
const TOUCH_STEP_COUNT = 12;

/** Drags one finger by `offset` from the center of `locator`, and holds it still for `holdMs` at both ends. */
export async function dragWithTouch(locator: Locator, offset: Point, holdMs = 0): Promise<void> {
  const page = locator.page();
  const box = (await locator.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) => [
    { x: box.x + box.width / 2 + offset.x * progress, y: box.y + box.height / 2 + offset.y * progress },
  ];

  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(0) });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: getTouchPoints(step / TOUCH_STEP_COUNT),
    });
    await page.waitForTimeout(20);
  }
  await page.waitForTimeout(holdMs);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
