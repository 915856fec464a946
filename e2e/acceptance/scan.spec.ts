import { readFileSync } from "node:fs";

import { toBuffer as renderQrCode } from "qrcode";

import { FAKE_CAMERA_OPTIONS, writeCameraFrame } from "../support/fake-camera";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { openWithSampleCollection } from "../support/sample-data";

test.use(FAKE_CAMERA_OPTIONS);

test("scanning an exported label shows the animals of its enclosure", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await tapButton(page, "Labels");
  await page.getByRole("checkbox", { name: /^Rack A · A2/ }).tap();
  const download = page.waitForEvent("download");
  await tapButton(page, "Image");
  await writeCameraFrame(readFileSync(await (await download).path()));

  await tapButton(page, "Back");
  await tapButton(page, "Scan a label");
  await expect(page).toHaveURL(/\/enclosures\//);
  await expect(page.getByRole("button", { name: "Nyx, Ball Python", exact: true })).toBeVisible();
  await expect(getVisibleText(page, "Atlas")).toBeHidden();
});

test("scanning a foreign QR code says that it is not in the collection", async ({ page }) => {
  await writeCameraFrame(await renderQrCode("https://example.com/menu", { scale: 12 }));
  await openWithSampleCollection(page, "/today");
  await tapButton(page, "Scan a label");
  await expect(getVisibleText(page, "Label not in your collection")).toBeVisible();
});
