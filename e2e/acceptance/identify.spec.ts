import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { hasWeights, leopardGeckoPhoto, pickPhoto, stubIdentify } from "../support/identify";

const INFERENCE_TIMEOUT = { timeout: 60_000 };

test("with the camera denied, Identify offers the library and a Settings link", async ({ page, context }) => {
  // Granting an empty list denies every other permission.
  await context.grantPermissions([]);
  await page.goto("/identify");
  await expect(getVisibleText(page, "Camera is off")).toBeVisible();
  await expect(page.getByRole("button", { name: "Pick from library" })).toBeVisible();
  await tapButton(page, "Open Settings");
  await expect(getVisibleText(page, "On a phone, this opens the system settings.")).toBeVisible();
});

test("a photo picked offline shows the connection message and not the previous result", async ({
  page,
  context,
}) => {
  await stubIdentify(page, 200, []);
  await page.goto("/identify");
  await pickPhoto(page);
  await expect(getVisibleText(page, "No match")).toBeVisible();
  await context.setOffline(true);
  await tapButton(page, "Try another photo");
  await pickPhoto(page);
  await expect(getVisibleText(page, "You are offline")).toBeVisible();
  await expect(getVisibleText(page, "No match")).toBeHidden();
});

test("a captured photo of no animal gets the server's answer", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await page.goto("/identify");
  await tapButton(page, "Take photo");
  const expectedTitle = hasWeights ? "No match" : "Identification is not set up";
  await expect(getVisibleText(page, expectedTitle)).toBeVisible(INFERENCE_TIMEOUT);
});

if (hasWeights && leopardGeckoPhoto) {
  test("a real photo goes from the picker through the model to its guide", async ({ page }) => {
    await page.goto("/identify");
    await pickPhoto(page, leopardGeckoPhoto);
    await page.getByRole("button", { name: /^Leopard Gecko, .*View guide$/ }).tap(INFERENCE_TIMEOUT);
    await expect(page).toHaveURL(/\/species\/eublepharis-macularius/);
    await expect(getVisibleText(page, "Add to collection")).toBeVisible();
  });
}
