import type { Page } from "@playwright/test";

import { INJECTED_WRITE_ERROR } from "./fixtures";
import { callConsole } from "./sample-data";

/** Makes the database fail to open: the preview loads SQLite from a WebAssembly file. */
export async function breakDatabase(page: Page): Promise<void> {
  await page.context().route("**/wa-sqlite*.wasm", (route) => route.fulfill({ status: 404 }));
}

/** Makes each later write to `tableName` fail, as a full disk would. */
export async function rejectWrites(page: Page, tableName: string): Promise<void> {
  for (const operation of ["INSERT", "UPDATE"]) {
    await callConsole(
      page,
      "executeSql",
      `CREATE TEMP TRIGGER reject_${operation}_${tableName} BEFORE ${operation} ON ${tableName}
       BEGIN SELECT RAISE(ABORT, '${INJECTED_WRITE_ERROR}'); END`,
    );
  }
}
