import { createEmail, signIn } from "../support/account";
import { exportBackup } from "../support/backup";
import { API_URL, PREVIEW_URL } from "../support/environment";
import { expect, getVisibleText, openTab, tapButton, test } from "../support/fixtures";
import { openWithSampleCollection } from "../support/sample-data";

test("a tour of the app contacts no host but the API", async ({ page, context }) => {
  const origins = new Set<string>();
  context.on("request", (request) => {
    if (request.url().startsWith("http")) origins.add(new URL(request.url()).origin);
  });
  await context.route(
    ({ origin }) => origin !== API_URL && origin !== PREVIEW_URL,
    (route) => route.abort(),
  );

  await openWithSampleCollection(page, "/guides");
  await page.getByRole("searchbox").fill("royal python");
  await tapButton(page, "Ball Python, Python regius");
  await expect(getVisibleText(page, "Sample data, not live weather")).toBeVisible();
  await tapButton(page, "Back");
  for (const tab of ["Today", "Collection", "Identify"]) await openTab(page, tab);
  await signIn(page, createEmail());
  await exportBackup(page);
  await context.setOffline(true);
  await context.setOffline(false);
  await tapButton(page, "About Scute");
  await expect(getVisibleText(page, "Open-Meteo.com")).toBeVisible();
  await page.waitForLoadState("networkidle");

  // The preview's own origin stands for the files that a phone has in its bundle.
  expect(origins).toEqual(new Set([PREVIEW_URL, API_URL]));
});
