import { captureScreen, scrollScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";

const MAX_SCROLL_DISTANCE = 100_000;

test("guides home", async ({ page }) => {
  await page.goto("/guides");
  await expect(getVisibleText(page, "Most kept first")).toBeVisible();
  await captureScreen(page, "guides");

  await page.getByRole("radio", { name: "Snakes" }).tap();
  await scrollScreen(page, 5000);
  await captureScreen(page, "guides-group");
  await page.goto("/guides");

  await page.getByRole("searchbox").fill("day gecko");
  await captureScreen(page, "guides-search");

  await page.getByRole("searchbox").fill("zebra finch");
  await captureScreen(page, "guides-no-results");
});

test("guides loading and failed", async ({ page, context }) => {
  const failure = Promise.withResolvers<void>();
  await context.route(`${API_URL}/**`, (route) => failure.promise.then(() => route.abort()));
  await page.goto("/guides");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "guides-loading");

  failure.resolve();
  await expect(getVisibleText(page, "Could not reach Scute")).toBeVisible();
  await captureScreen(page, "guides-failed");

  await context.setOffline(true);
  await tapButton(page, "Try again");
  await expect(getVisibleText(page, "You are offline")).toBeVisible();
  await captureScreen(page, "guides-offline");
});

test("guide", async ({ page, context }) => {
  await page.goto("/guides");
  await tapButton(page, /^Ball Python/);
  await expect(getVisibleText(page, "Sample data, not live weather")).toBeVisible();
  await captureScreen(page, "guide");

  for (const [part, heading] of Object.entries({
    care: "UVB",
    weather: "Now in the wild",
    text: "Breeding",
    sources: "Sources",
  })) {
    await page
      .getByRole("heading", { name: heading })
      .evaluate((element) => element.scrollIntoView({ block: "center" }));
    await captureScreen(page, `guide-${part}`);
  }

  await scrollScreen(page, MAX_SCROLL_DISTANCE);
  await captureScreen(page, "guide-end");

  await tapButton(page, "Back");
  await context.setOffline(true);
  await tapButton(page, /^Bearded Dragon/);
  await expect(getVisibleText(page, "You are offline")).toBeVisible();
  await captureScreen(page, "guide-offline");
});

test("guide with cautions", async ({ page }) => {
  await page.goto("/(tabs)/(guides)/species/varanus-salvadorii");
  await expect(getVisibleText(page, "Basking")).toBeVisible();
  await captureScreen(page, "guide-cautions");
});

test("guide with a long name", async ({ page }) => {
  await page.goto("/(tabs)/(guides)/species/kinyongia-multituberculata");
  await expect(getVisibleText(page, "Basking")).toBeVisible();
  await captureScreen(page, "guide-long-name");
});

test("guide not found", async ({ page }) => {
  await page.goto("/(tabs)/(guides)/species/draco-imaginarius");
  await expect(getVisibleText(page, "Guide not found")).toBeVisible();
  await captureScreen(page, "guide-not-found");
});

test("about these guides", async ({ page }) => {
  await page.goto("/(tabs)/(guides)/about-guides");
  await expect(getVisibleText(page, /^Across \d+ guides/)).toBeVisible();
  await captureScreen(page, "about-guides");

  await scrollScreen(page, MAX_SCROLL_DISTANCE);
  await captureScreen(page, "about-guides-end");
});

test("finder", async ({ page }) => {
  await page.goto("/finder");
  await expect(getVisibleText(page, /species fit$/)).toBeVisible();
  await captureScreen(page, "finder");

  await page.getByLabel("Length").fill("28");
  await getVisibleText(page, "Enclosure slightly too small").evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
  await captureScreen(page, "finder-near-misses");

  await scrollScreen(page, -MAX_SCROLL_DISTANCE);
  await page.getByRole("radio", { name: "Aquaterrarium" }).tap();
  await page.getByLabel("Length").fill("20");
  await captureScreen(page, "finder-empty");

  await page.getByLabel("Length").fill("0");
  await captureScreen(page, "finder-invalid");
});

test("taxonomy", async ({ page }) => {
  await page.goto("/(tabs)/(guides)/taxonomy");
  await expect(getVisibleText(page, "2 classes")).toBeVisible();
  await captureScreen(page, "taxonomy-classes");

  await tapButton(page, /, Reptilia, /);
  await captureScreen(page, "taxonomy-orders");

  await tapButton(page, /, Squamata, /);
  await captureScreen(page, "taxonomy-families");

  await tapButton(page, /, Gekkonidae, /);
  await captureScreen(page, "taxonomy-species");
});
