import type { Page } from "@playwright/test";

type FilePayload = { name: string; mimeType: string; buffer: Buffer };

/** Runs `openChooser`, and selects `file` in the file chooser that it opens. */
export async function chooseFile(
  page: Page,
  openChooser: () => Promise<void>,
  file: FilePayload,
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), openChooser()]);
  await fileChooser.setFiles(file);
}
