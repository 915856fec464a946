import { captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { hasWeights, leopardGeckoPhoto, pickPhoto, stubIdentify } from "../support/identify";

const SNAKE_SUGGESTIONS = [
  ["Corn Snake", "Pantherophis guttatus", "pantherophis-guttatus", "likely", false],
  ["Eastern Copperhead", "Agkistrodon contortrix", null, "possible", true],
  ["Western Terrestrial Garter Snake", "Thamnophis elegans", "thamnophis-elegans", "long_shot", true],
].map(([speciesName, scientificName, speciesId, confidenceLabel, isVenomous]) => ({
  speciesName,
  scientificName,
  speciesId,
  confidenceLabel,
  isVenomous,
  group: "snakes",
}));

test("identify permissions", async ({ page, context }) => {
  await page.goto("/identify");
  await expect(getVisibleText(page, "What species is this?")).toBeVisible();
  await captureScreen(page, "identify-permission");

  await context.grantPermissions([]);
  await tapButton(page, "Use the camera");
  await expect(getVisibleText(page, "Camera is off")).toBeVisible();
  await captureScreen(page, "identify-camera-denied");

  await page.evaluate(() => localStorage.setItem("libraryPermission", "denied"));
  await tapButton(page, "Pick from library");
  await expect(getVisibleText(page, "Camera and photos are off")).toBeVisible();
  await captureScreen(page, "identify-all-denied");
});

test("identify camera", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await page.goto("/identify");
  await expect(page.getByRole("button", { name: "Take photo" })).toBeEnabled();
  await captureScreen(page, "identify-camera");

  await page.evaluate(() => localStorage.setItem("libraryPermission", "denied"));
  await tapButton(page, "Pick from library");
  await expect(getVisibleText(page, /^Photo access is off/)).toBeVisible();
  await captureScreen(page, "identify-library-denied");
});

test("identify outcomes", async ({ page, context }) => {
  test.slow();
  async function captureOutcome(name: string, expectedText: string | RegExp) {
    await pickPhoto(page, leopardGeckoPhoto);
    await expect(getVisibleText(page, expectedText)).toBeVisible({ timeout: 60_000 });
    await captureScreen(page, `identify-${name}`);
    await tapButton(page, /^(Try another photo|Cancel)$/);
  }

  await page.goto("/identify");
  if (hasWeights && leopardGeckoPhoto) await captureOutcome("results", "Leopard Gecko");
  await page.route(`${API_URL}/identify`, () => undefined);
  await captureOutcome("progress", /^Looking at your photo/);
  await stubIdentify(page, 200, SNAKE_SUGGESTIONS);
  await captureOutcome("venomous", "no care guide");
  await stubIdentify(page, 200, []);
  await captureOutcome("no-match", "No match");
  await stubIdentify(page, 503, { code: "identify_not_set_up" });
  await captureOutcome("not-set-up", "Identification is not set up");
  await stubIdentify(page, 503, { code: "identify_busy" });
  await captureOutcome("busy", "Too many photos at once");
  await stubIdentify(page, 422, { code: "corrupt_photo" });
  await captureOutcome("unreadable", "This photo cannot be read");
  await stubIdentify(page, 500, {});
  await captureOutcome("failure", "That did not work");
  await context.setOffline(true);
  await captureScreen(page, "identify-offline-notice");
  await captureOutcome("offline", "You are offline");
});
