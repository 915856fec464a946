import type { Page } from "@playwright/test";

import { tapButton } from "./fixtures";

/** Taps the button that opens the file chooser, and selects a file with `content`. */
export async function chooseSheet(page: Page, buttonName: string, content: string | Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), tapButton(page, buttonName)]);
  await fileChooser.setFiles({ name: "my-reptiles.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}
