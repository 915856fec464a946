import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import { MIN_TOUCH_SIZE } from "../../src/constants/theme";

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? "screenshots";
const SETTLE_MS = 400;
/** A phone's scroll views need no tab stop: screen readers and hardware keyboards scroll them natively. */
const BROWSER_ONLY_RULES = ["scrollable-region-focusable"];

/** Switches and date inputs are absent: on a phone they are native controls, with the platform's own size. */
const CONTROL_SELECTOR = "button, [role=button], [role=checkbox], [role=radio], [role=link], [role=tab]";

/** Returns the label and size of each rendered control that is smaller than `MIN_TOUCH_SIZE`. */
function listSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize)
          .map(({ ariaLabel, offsetWidth, offsetHeight }) => `${ariaLabel}: ${offsetWidth}×${offsetHeight}`),
      MIN_TOUCH_SIZE,
    );
}

/**
 * Saves the current screen in light and dark. A touch target that is too small fails the test, and so
 * does a serious axe finding on the phone.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const deviceName = test.info().project.name.replace("screenshots-", "");
  // The preview can miss a change of color scheme that arrives while a screen is mounting.
  await page.waitForTimeout(SETTLE_MS);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${deviceName}/${name}-${colorScheme}.png` });
  }
  expect.soft(await listSmallControls(page), `Small touch targets on ${name}`).toEqual([]);
  if (deviceName !== "phone") return;

  const { violations } = await new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES).analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "")}`),
    );
  expect.soft(findings, `Accessibility findings on ${name}`).toEqual([]);
}

/** Scrolls the visible screen's content by `distance` points. */
export async function scrollScreen(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width * 0.6, height / 2);
  await page.mouse.wheel(0, distance);
}
