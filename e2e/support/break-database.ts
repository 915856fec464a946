import type { Page } from "@playwright/test";

/** Makes the database fail to open: the preview loads SQLite from a WebAssembly file. */
export async function breakDatabase(page: Page): Promise<void> {
  await page.context().route("**/wa-sqlite*.wasm", (route) => route.fulfill({ status: 404 }));
}
