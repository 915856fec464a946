import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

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
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, /^(Choose|Change) backup file$/);
  await (await fileChooser).setFiles({ name, mimeType: "application/zip", buffer: archive });
}
