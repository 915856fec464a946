import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? "screenshots";
const SETTLE_MS = 400;
/** A phone's scroll views need no tab stop: screen readers and hardware keyboards scroll them natively. */
const BROWSER_ONLY_RULES = ["scrollable-region-focusable"];

/** Saves the current screen in light and dark. On the phone, a serious axe finding fails the test. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const deviceName = test.info().project.name.replace("screenshots-", "");
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${deviceName}/${name}-${colorScheme}.png` });
  }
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
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
