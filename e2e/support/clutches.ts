import type { Page } from "@playwright/test";

import type { TestClutchOptions } from "../../dev/database/create-test-clutch";
import { callConsole } from "./sample-data";

/** Opens the breeding list on 2027-03-03, with one clutch for each of `clutches`. */
export async function openBreeding(page: Page, clutches: TestClutchOptions[]): Promise<void> {
  await page.clock.setFixedTime("2027-03-03T12:00:00+01:00");
  await page.goto("/breeding");
  for (const options of clutches) await callConsole(page, "createTestClutch", options);
}
