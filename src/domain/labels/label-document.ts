import { toString as renderQrCode } from "qrcode";

import { FONT_FAMILIES } from "@/constants/theme";
import { i18n } from "@/i18n";

import { html, type Html } from "../printing/html";
import { PAPER_DIMENSIONS } from "../printing/paper";
import { PRINT_COLORS, type PrintDocument } from "../printing/print-document";
import type { LabelContent } from "./label-content";
import { getLabelLayout, LABEL_LINE_HEIGHT, type LabelLine } from "./label-layout";
import { createLabelPayload } from "./label-payload";
import { paginateLabels, type LabelStock } from "./label-stock";

/** `.label::after` is a cutting guide for plain paper. On label stock it falls in the gap between columns. */
function createStyles(stock: LabelStock): string {
  const topMarginMm = (PAPER_DIMENSIONS[stock.paperSize].heightMm - stock.rowCount * stock.heightMm) / 2;
  return `
    .page { padding-top: ${topMarginMm}mm; }
    .sheet { display: grid; justify-content: center; column-gap: ${stock.columnGapMm}mm;
      grid-template-columns: repeat(${stock.columnCount}, ${stock.widthMm}mm); grid-auto-rows: ${stock.heightMm}mm; }
    .label { position: relative; display: flex; align-items: center; color: ${PRINT_COLORS.ink}; }
    .label::after { content: ""; position: absolute; top: 1mm; bottom: 1mm; right: ${-stock.columnGapMm / 2}mm;
      border-right: 0.2mm solid ${PRINT_COLORS.rule}; }
    .text { flex: 1; min-width: 0; }
    .text p { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; line-height: ${LABEL_LINE_HEIGHT}; }
    .title { font-family: ${FONT_FAMILIES.title}, Georgia, serif; }
    .scientificName { font-style: italic; }
    .code { font-family: ${FONT_FAMILIES.mono}, monospace; }
    svg { display: block; }`;
}

function renderLine({ role, text, fontSizeMm, maxLineCount, marginTopMm }: LabelLine): Html {
  const style = `font-size: ${fontSizeMm}mm; margin-top: ${marginTopMm}mm; -webkit-line-clamp: ${maxLineCount}`;
  return html`<p class="${role}" style="${style}">${text}</p>`;
}

async function renderLabel(label: LabelContent, stock: LabelStock): Promise<Html> {
  const { qrSizeMm, paddingMm, lines } = getLabelLayout(label, stock);
  const qrSvg = await renderQrCode(createLabelPayload(label.labelCode), { type: "svg", margin: 0 });
  return html`<div class="label" style="padding: 0 ${paddingMm}mm; gap: ${paddingMm}mm">
    <div class="text">${lines.map(renderLine)}</div>
    <div style="width: ${qrSizeMm}mm">${{ markup: qrSvg }}</div>
  </div>`;
}

/** Returns sheets of `labels`, the first of which is printed at the 1-based `startPosition`. */
export async function createLabelDocument(
  labels: readonly LabelContent[],
  stock: LabelStock,
  startPosition: number,
): Promise<PrintDocument> {
  const renderedLabels = await Promise.all(labels.map((label) => renderLabel(label, stock)));
  return {
    title: i18n.t("labels.documentTitle"),
    paperSize: stock.paperSize,
    styles: createStyles(stock),
    pages: paginateLabels(renderedLabels, stock, startPosition).map(
      (cells) => html`<div class="sheet">${cells.map((cell) => cell ?? html`<div></div>`)}</div>`,
    ),
  };
}
