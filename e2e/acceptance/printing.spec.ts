import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { joinTexts, printOpenDocument } from "../support/printed-pdf";
import { callConsole, openWithSampleCollection } from "../support/sample-data";

const ENCLOSURE_COUNT = 35;
const MARKUP_NAME = '<img src=x> & "Bob"';
const LONG_NAME = "Grandmother's extraordinarily well planted rainforest display by the west window";
const TOLERANCE_MM = 0.5;

/** In millimeters: the first label's corner, the distance between columns, and the label's size. */
const STOCKS = [
  {
    paper: "A4",
    size: "Tub",
    pageWidth: 210,
    left: 6.5,
    top: 14.85,
    pitch: 66.5,
    width: 64,
    height: 24.3,
    counts: [26, 9],
  },
  {
    paper: "A4",
    size: "Vivarium",
    pageWidth: 210,
    left: 4.65,
    top: 13.1,
    pitch: 101.6,
    width: 99.1,
    height: 67.7,
    counts: [1, 8, 8, 8, 8, 2],
  },
  {
    paper: "Letter",
    size: "Tub",
    pageWidth: 215.9,
    left: 4.76,
    top: 12.7,
    pitch: 69.85,
    width: 66.68,
    height: 25.4,
    counts: [23, 12],
  },
  {
    paper: "Letter",
    size: "Vivarium",
    pageWidth: 215.9,
    left: 3.97,
    top: 12.7,
    pitch: 106.36,
    width: 101.6,
    height: 50.8,
    counts: [3, 10, 10, 10, 2],
  },
];

/** Returns the text inside the die-cut label that holds `qrCode`, and checks that the code is centered on it. */
function getLabelText(pdfPage, qrCode, stock) {
  const left = stock.left + Math.floor((qrCode.xMm - stock.left) / stock.pitch) * stock.pitch;
  const top = stock.top + Math.floor((qrCode.yMm - stock.top) / stock.height) * stock.height;
  expect(Math.abs(qrCode.yMm + qrCode.sizeMm / 2 - (top + stock.height / 2))).toBeLessThan(TOLERANCE_MM);
  expect(qrCode.xMm + qrCode.sizeMm).toBeLessThan(left + stock.width - 2);
  return joinTexts(
    pdfPage.texts.filter(
      ({ xMm, yMm }) => xMm > left && xMm < qrCode.xMm && yMm > top && yMm < top + stock.height,
    ),
  );
}

/** Creates the enclosures in one task, so that the screen renders once, and returns each name by its payload. */
async function createEnclosures(page, names) {
  await expect(getVisibleText(page, "No enclosures to label")).toBeVisible();
  const enclosures = await page.evaluate(
    (names) =>
      names.map((enclosureName) => globalThis.scute.createTestEnclosure({ enclosureName }).enclosure),
    names,
  );
  return new Map(enclosures.map(({ labelCode, name }) => [`herp:enc:${labelCode}`, name]));
}

for (const stock of STOCKS) {
  test(`each QR code on ${stock.paper} ${stock.size} labels belongs to the name beside it`, async ({
    page,
  }) => {
    await page.goto("/labels");
    const names = Array.from({ length: ENCLOSURE_COUNT - 1 }, (_, index) => `Tub ${101 + index}`);
    const namesByPayload = await createEnclosures(page, [MARKUP_NAME, ...names]);
    await page.getByRole("radio", { name: stock.paper }).tap();
    await page.getByRole("radio", { name: stock.size }).tap();
    await tapButton(page, "Select all");
    await tapButton(page, /^Start at label 1/);
    await page.getByRole("radio", { name: "Label 8" }).tap();
    await tapButton(page, `PDF (${ENCLOSURE_COUNT})`);

    const pdfPages = await printOpenDocument(page, "labels");
    expect(pdfPages[0].widthMm).toBeCloseTo(stock.pageWidth, 0);
    expect(pdfPages.map(({ qrCodes }) => qrCodes.length)).toEqual(stock.counts);
    for (const pdfPage of pdfPages) {
      for (const qrCode of pdfPage.qrCodes) {
        expect(getLabelText(pdfPage, qrCode, stock)).toContain(namesByPayload.get(qrCode.payload));
        namesByPayload.delete(qrCode.payload);
      }
    }
    expect(namesByPayload.size).toBe(0);
  });
}

for (const paper of ["A4", "Letter"]) {
  test(`the checklist on ${paper} has as many sheets as it numbers`, async ({ page }) => {
    await openWithSampleCollection(page, "/forms/checklist");
    await callConsole(page, "generateCollection", { seed: 1, animalCount: 30, eventCount: 0 });
    const longNames = { roomName: LONG_NAME, enclosureName: LONG_NAME, itemName: LONG_NAME };
    await callConsole(page, "createTestEnclosure", {
      ...longNames,
      animalNames: [LONG_NAME, MARKUP_NAME],
      intervalDays: 1,
      nextDue: "2020-01-01",
    });
    await page
      .getByLabel("Note for the sitter")
      .fill("Thaw the rats overnight.\nThe spare bulbs are under the sink.");
    await page.getByRole("radio", { name: paper }).tap();
    await tapButton(page, "Share PDF");

    const pageTexts = (await printOpenDocument(page, "checklist")).map(({ texts }) => joinTexts(texts));
    expect(pageTexts.length).toBeGreaterThan(1);
    for (const [index, text] of pageTexts.entries())
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
  });
}

test("the record of an animal is one page with its weights and care", async ({ page }) => {
  await openWithSampleCollection(page, "/collection");
  await page
    .getByRole("button", { name: /^Desert vivarium/ })
    .first()
    .tap();
  await page
    .getByRole("button", { name: /^Mango/ })
    .first()
    .tap();
  await expect(page).toHaveURL(/\/animals\//);
  await tapButton(page, "More actions");
  await getVisibleText(page, "Share record (PDF)").tap();

  const pageTexts = (await printOpenDocument(page, "record")).map(({ texts }) => joinTexts(texts));
  expect(pageTexts).toEqual([expect.stringMatching(/Mango.*Tangerine.*68 g.*Dubia roaches/)]);
});
