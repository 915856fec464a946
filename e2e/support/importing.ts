import type { Page } from "@playwright/test";

import { chooseFile } from "./choose-file";
import { tapButton } from "./fixtures";

/** Taps the button that opens the file chooser, and selects a file with `content`. */
export async function chooseSheet(page: Page, buttonName: string, content: string | Buffer): Promise<void> {
  const file = { name: "my-reptiles.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
  await chooseFile(page, () => tapButton(page, buttonName), file);
}
