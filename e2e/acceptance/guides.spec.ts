import type { Page } from "@playwright/test";

import { API_URL } from "../support/environment";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";

async function openBallPythonGuide(page: Page) {
  await page.goto("/guides");
  await page.getByRole("searchbox").fill("royal python");
  await tapButton(page, "Ball Python, Python regius");
  await expect(getVisibleText(page, "Sample data, not live weather")).toBeVisible();
}

test("the Finder lists a species only when the enclosure meets its minimum", async ({ page, request }) => {
  const summaries = await (await request.get(`${API_URL}/species/summaries`)).json();
  const [species] = summaries
    .filter(
      ({ group, enclosureType }: Record<string, string>) =>
        group === "geckos" && enclosureType === "terrarium",
    )
    .filter(
      ({ minEnclosureL, minEnclosureW, minEnclosureH }: Record<string, number>) =>
        minEnclosureL === 90 && minEnclosureW === 45 && minEnclosureH === 45,
    )
    .sort(
      (first: { keepingRank: number }, second: { keepingRank: number }) =>
        first.keepingRank - second.keepingRank,
    );
  const speciesRow = page.getByRole("button", { name: `${species.commonName}, Needs 90×45×45 cm` });
  await page.setViewportSize({ width: 390, height: 3000 });
  await page.goto("/guides");
  await tapButton(page, /^Enclosure finder/);
  // The Guides screen has the same chips, and stays visible until the Finder has rendered.
  await expect(page.getByRole("button", { name: /^Sort order/ })).toBeVisible();
  await page.getByRole("radio", { name: "Geckos" }).tap();
  await tapButton(page, /^Sort order/);
  await page.getByRole("menuitem", { name: "Closest fit first" }).tap();

  await page.getByLabel("Length").fill("90");
  await page.getByLabel("Width").fill("45");
  await page.getByLabel("Height").fill("60");
  await expect(speciesRow).toBeVisible();

  await page.getByLabel("Length").fill("60");
  await page.getByLabel("Height").fill("45");
  await expect(speciesRow).toHaveCount(0);
});

test("a viewed guide opens offline, without weather", async ({ page, context }) => {
  await openBallPythonGuide(page);
  await tapButton(page, "Back");

  await context.setOffline(true);
  await tapButton(page, "Ball Python, Python regius");

  await expect(getVisibleText(page, "Weather unavailable")).toBeVisible();
  await expect(getVisibleText(page, /^Feed thawed/)).toBeVisible();
});

test("a viewed guide opens after a restart without the server", async ({ page, context }) => {
  await openBallPythonGuide(page);
  await page.waitForFunction(() => localStorage.getItem("guide-cache")?.includes("Feed thawed"));

  await context.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(getVisibleText(page, "Weather unavailable")).toBeVisible();
  await expect(getVisibleText(page, /^Feed thawed/)).toBeVisible();
});

test("Taxonomy drills down to a family, and its breadcrumbs lead back", async ({ page }) => {
  await page.goto("/guides");
  await tapButton(page, /^Taxonomy/);

  await tapButton(page, /, Amphibia, /);
  await tapButton(page, /, Caudata, /);
  await tapButton(page, /, Ambystomatidae, /);
  await expect(getVisibleText(page, "Axolotl")).toBeVisible();
  await expect(getVisibleText(page, "Fire Salamander")).toHaveCount(0);

  await tapButton(page, "Amphibia");
  await expect(getVisibleText(page, "Amphibia · 3 orders")).toBeVisible();
});
