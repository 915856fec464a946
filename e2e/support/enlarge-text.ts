import type { Page } from "@playwright/test";

/** Doubles the size of the rendered text. The preview has no equivalent of the system's font scale. */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const textElements = [...document.querySelectorAll<HTMLElement>("[dir=auto]")];
    for (const element of textElements) {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      if (fontFamily.includes("Material")) continue;
      element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
    }
  });
}
