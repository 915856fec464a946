import { toBuffer as renderQrCode } from "qrcode";

import { captureScreen } from "../support/capture-screen";
import { FAKE_CAMERA_OPTIONS, writeCameraFrame } from "../support/fake-camera";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { callConsole, openWithSampleCollection } from "../support/sample-data";

const LONG_NAME = "Grandmother's extraordinarily well planted rainforest display by the west window";

test.use(FAKE_CAMERA_OPTIONS);

test("labels", async ({ page }) => {
  await page.goto("/labels");
  await expect(getVisibleText(page, "No enclosures to label")).toBeVisible();
  await captureScreen(page, "labels-empty");

  await callConsole(page, "loadSampleCollection");
  await expect(page.getByText("Python regius").first()).toBeVisible();
  await page.getByRole("checkbox", { name: "All labels in Rack A" }).tap();
  await page.getByRole("checkbox", { name: /^Rack A · A2/ }).tap();
  await captureScreen(page, "labels");

  await page.getByRole("radio", { name: "Vivarium" }).tap();
  await captureScreen(page, "labels-vivarium");

  // A tablet shows the sheet from the start.
  const thirdLabel = page.getByRole("radio", { name: "Label 3" });
  if (await thirdLabel.isHidden()) await tapButton(page, /^Start at label 1/);
  await thirdLabel.tap();
  await captureScreen(page, "labels-start-position");

  await tapButton(page, "PDF (5)");
  await expect(page.getByTitle("Printed document")).toBeVisible();
  await captureScreen(page, "labels-print-preview");
});

test("label with a long name", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  const { enclosure } = await callConsole(page, "createTestEnclosure", {
    roomName: LONG_NAME,
    enclosureName: LONG_NAME,
  });
  await page.goto(`/labels?enclosureId=${enclosure.id}`);
  await expect(getVisibleText(page, "Show all enclosures")).toBeVisible();
  await captureScreen(page, "labels-long-name");
});

test("scan", async ({ page }) => {
  await writeCameraFrame(await renderQrCode("https://example.com/menu", { margin: 24 }));
  await page.goto("/scan");
  await expect(getVisibleText(page, "Label not in your collection")).toBeVisible();
  await captureScreen(page, "scan-unknown-label");
});

test("scan with a camera that fails to start", async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("", "NotReadableError"));
  });
  await page.goto("/scan");
  await expect(getVisibleText(page, "The camera did not start")).toBeVisible();
  await captureScreen(page, "scan-camera-failed");
});

test("scan without the camera", async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.goto("/scan");
  await expect(getVisibleText(page, "Camera is off")).toBeVisible();
  await captureScreen(page, "scan-denied");

  await tapButton(page, "Type the code");
  await page.getByLabel("Label code").fill("7K3MQ9XW2D");
  await tapButton(page, "Open enclosure");
  await expect(getVisibleText(page, "Label not in your collection")).toBeVisible();
  await captureScreen(page, "scan-typed-code");
});

test("link to an unknown label", async ({ page }) => {
  await page.goto("/label/7K3MQ9XW2D");
  await expect(getVisibleText(page, "Label not in your collection")).toBeVisible();
  await captureScreen(page, "label-link-unknown");
});

test("label code of two enclosures", async ({ page }) => {
  await page.goto("/collection");
  for (const [enclosureName, animalName] of [
    ["Desert vivarium", "Mango"],
    ["Tall terrarium", "Pico"],
  ]) {
    const { enclosure } = await callConsole(page, "createTestEnclosure", {
      enclosureName,
      animalNames: [animalName],
    });
    await callConsole(page, "updateRecord", {
      type: "enclosure",
      id: enclosure.id,
      changes: { labelCode: "7K3MQ9XW2D" },
    });
  }
  await page.goto("/label/7K3MQ9XW2D");
  await expect(getVisibleText(page, "Which enclosure?")).toBeVisible();
  await captureScreen(page, "label-choice");
});

test("sitter's checklist without tasks", async ({ page }) => {
  await page.goto("/forms/checklist");
  await expect(getVisibleText(page, /^Nothing is due on these days/)).toBeVisible();
  await captureScreen(page, "checklist-nothing-due");
});

test("sitter's checklist", async ({ page }) => {
  await openWithSampleCollection(page, "/today");
  await tapButton(page, "Sitter's checklist");
  await expect(getVisibleText(page, /tasks fall on these days/)).toBeVisible();
  await captureScreen(page, "checklist-form");
  await tapButton(page, "Share PDF");
  await expect(page.getByTitle("Printed document")).toBeVisible();
  await captureScreen(page, "checklist-print-preview");
});
