import type { Page } from "@playwright/test";

import { chooseFile } from "./choose-file";
import { expect, getVisibleText, selectMenuItem, tapButton } from "./fixtures";
import { callConsole } from "./sample-data";

/** Creates an animal in an enclosure with a food schedule, and opens its page. */
export async function openTestAnimal(page: Page, name = "Nyx"): Promise<void> {
  await page.goto("/collection");
  const { animals } = await callConsole(page, "createTestEnclosure", { animalNames: [name] });
  await page.goto(`/animals/${animals[0].id}`);
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

export async function saveWeight(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Weight" }).fill(text);
  await tapButton(page, "Save");
}

/** Draws a 2000 × 1500 JPEG. */
async function createTestImage(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 2000, height: 1500 });
    const context = canvas.getContext("2d")!;
    for (let ringIndex = 0; ringIndex < 16; ringIndex++) {
      context.fillStyle = `hsl(${20 + 4 * ringIndex} 55% ${ringIndex % 2 ? 55 : 30}%)`;
      context.beginPath();
      context.arc(1000, 750, 1280 - 80 * ringIndex, 0, 2 * Math.PI);
      context.fill();
    }
    return canvas.toDataURL("image/jpeg");
  });
  return Buffer.from(dataUrl.split(",")[1]!, "base64");
}

/** Adds a generated photo from the library on an animal's page. */
export async function addTestPhoto(page: Page): Promise<void> {
  const buffer = await createTestImage(page);
  const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer };
  await chooseFile(page, () => selectMenuItem(page, "Add photo", "Choose from library"), file);
  await expect(getVisibleText(page, "Photo saved.")).toBeVisible();
}
