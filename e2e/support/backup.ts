import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { chooseFile } from "./choose-file";
import { tapButton } from "./fixtures";

/** Exports from Settings, returns to Settings, and resolves with the archive. */
export async function exportBackup(page: Page): Promise<Buffer> {
  await tapButton(page, /^Export data/);
  const download = page.waitForEvent("download");
  await tapButton(page, "Export backup");
  const archive = await readFile(await (await download).path());
  await tapButton(page, "Back");
  return archive;
}

/** Selects `archive` on the restore screen. */
export async function chooseBackup(page: Page, archive: Buffer, name = "scute-backup.zip"): Promise<void> {
  const file = { name, mimeType: "application/zip", buffer: archive };
  await chooseFile(page, () => tapButton(page, /^(Choose|Change) backup file$/), file);
}
