import { COLORS, FONT_FAMILIES } from "@/constants/theme";

import { html, type Html } from "./html";
import { PAPER_DIMENSIONS, type PaperSize } from "./paper";

export type PrintDocument = {
  title: string;
  paperSize: PaperSize;
  /** CSS, which is not escaped and must not contain a user's text. */
  styles: string;
  /** Each entry starts on a new sheet of paper and sets its own margins as padding. */
  pages: Html[];
};

/** The URL of each TrueType font that a document uses. */
export type PrintFontUrls = { title: string; mono: string };

/** Labels and documents are printed on white paper in both color schemes. */
export const PRINT_COLORS = {
  paper: "#FFFFFF",
  ink: "#000000",
  text: COLORS.light.text,
  secondary: COLORS.light.textSecondary,
  accent: COLORS.light.primary,
  tint: "#F1F5EA",
  rule: "#CFCDBE",
} as const;

const MAX_FILE_NAME_LENGTH = 60;

// WebKit prints 1 px as 0.8 pt, not 0.75 pt, and shrinks wider content to fit. A body as wide as the paper
// therefore prints millimeters at true size on iOS as on Android.
function createBaseStyles(paperSize: PaperSize, fontUrls: PrintFontUrls): string {
  const { widthMm, heightMm } = PAPER_DIMENSIONS[paperSize];
  return `
    @font-face { font-family: ${FONT_FAMILIES.title}; font-display: swap; src: url("${fontUrls.title}"); }
    @font-face { font-family: ${FONT_FAMILIES.mono}; font-display: swap; src: url("${fontUrls.mono}"); }
    @page { size: ${widthMm}mm ${heightMm}mm; margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { width: ${widthMm}mm; color: ${PRINT_COLORS.text}; overflow-wrap: anywhere;
      font: 9.5pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
    .page + .page { break-before: page; }
    h1, h2 { font-family: ${FONT_FAMILIES.title}, Georgia, serif; font-weight: normal; }
    .figure { font-family: ${FONT_FAMILIES.mono}, monospace; }`;
}

export function serializeDocument(document: PrintDocument, fontUrls: PrintFontUrls): string {
  const styles = `<style>${createBaseStyles(document.paperSize, fontUrls)}${document.styles}</style>`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${document.title}</title>
        ${{ markup: styles }}
      </head>
      <body>
        ${document.pages.map((page) => html`<div class="page">${page}</div>`)}
      </body>
    </html>`.markup;
}

/** Reduces `title` to letters, digits and hyphens, which every file system and file URL accepts. */
export function createFileName(title: string, extension: string): string {
  const characters = Array.from(title.replace(/[^\p{L}\p{N}]+/gu, "-")).slice(0, MAX_FILE_NAME_LENGTH);
  return `${characters.join("").replace(/^-|-$/g, "")}.${extension}`;
}
