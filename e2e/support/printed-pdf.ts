import { readFileSync } from "node:fs";
import path from "node:path";

import { test, type Page } from "@playwright/test";
import { getDocumentProxy, renderPageAsImage } from "unpdf";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

const MM_PER_POINT = 25.4 / 72;
const PIXELS_PER_MM = 8;

/** Millimeters from the top left corner of the page. */
type Position = { xMm: number; yMm: number };
type PdfQrCode = Position & { payload: string; sizeMm: number };
export type PdfPage = {
  widthMm: number;
  heightMm: number;
  texts: (Position & { text: string })[];
  qrCodes: PdfQrCode[];
};

const WASM_PATH = path.resolve(__dirname, "../../node_modules/zxing-wasm/dist/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: readFileSync(WASM_PATH) } });

async function decodeQrCodes(png: Buffer): Promise<PdfQrCode[]> {
  const results = await readBarcodes(png, { formats: ["QRCode"] });
  return results.map(({ text, position: { topLeft, bottomRight } }) => ({
    payload: text,
    xMm: topLeft.x / PIXELS_PER_MM,
    yMm: topLeft.y / PIXELS_PER_MM,
    sizeMm: (bottomRight.x - topLeft.x) / PIXELS_PER_MM,
  }));
}

async function readPage(bytes: Buffer, pdfPage): Promise<PdfPage> {
  const { width: widthMm, height: heightMm } = pdfPage.getViewport({ scale: MM_PER_POINT });
  const png = Buffer.from(
    await renderPageAsImage(new Uint8Array(bytes), pdfPage.pageNumber, {
      canvasImport: () => import("@napi-rs/canvas"),
      scale: MM_PER_POINT * PIXELS_PER_MM,
    }),
  );
  const { items } = await pdfPage.getTextContent();
  return {
    widthMm,
    heightMm,
    texts: items.map(({ str, transform }) => ({
      text: str,
      xMm: transform[4] * MM_PER_POINT,
      yMm: heightMm - transform[5] * MM_PER_POINT,
    })),
    qrCodes: await decodeQrCodes(png),
  };
}

/** Prints the document in the open print preview to `name`.pdf, closes the preview and returns the PDF's pages. */
export async function printOpenDocument(page: Page, name: string): Promise<PdfPage[]> {
  const source = await page.getByTitle("Printed document").getAttribute("srcdoc");
  await page.getByRole("button", { name: "Close", exact: true }).tap();

  // The app's origin serves the document's fonts.
  const printPage = await page.context().newPage();
  await printPage.route("/printed-document", (route) =>
    route.fulfill({ contentType: "text/html", body: source! }),
  );
  await printPage.goto("/printed-document");
  const bytes = await printPage.pdf({ preferCSSPageSize: true, path: test.info().outputPath(`${name}.pdf`) });
  await printPage.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push(await readPage(bytes, await pdf.getPage(pageNumber)));
  }
  return pages;
}

export function joinTexts(texts: PdfPage["texts"]): string {
  return texts.map(({ text }) => text).join("");
}
