import { i18n } from "@/i18n";
import { formatDate } from "@/utils/format-date";

import type { CalendarDate } from "../records";
import { html, type Html } from "./html";
import { PAPER_DIMENSIONS, type PaperSize } from "./paper";
import { PRINT_COLORS } from "./print-document";

const MARGIN_MM = 14;
const FOOTER_HEIGHT_MM = 10;

type ReportPage = {
  overline: string;
  title: string;
  subtitle: Html | string;
  content: Html;
  printedOn: CalendarDate;
  pageText?: string;
};

/** Returns the height that a page's header and content may fill. */
export function getReportHeightMm(paperSize: PaperSize): number {
  return PAPER_DIMENSIONS[paperSize].heightMm - 2 * MARGIN_MM - FOOTER_HEIGHT_MM;
}

/** The styles of `renderReportPage`. A page ends above the bottom margin, so rounding adds no blank page. */
export function createReportStyles(paperSize: PaperSize): string {
  return `
    .page { padding: ${MARGIN_MM}mm ${MARGIN_MM}mm 0; }
    main { min-height: ${getReportHeightMm(paperSize)}mm; }
    header { padding-bottom: 3.5mm; margin-bottom: 4mm; border-bottom: 0.6mm solid ${PRINT_COLORS.accent}; }
    h1 { font-size: 22pt; line-height: 1.2; }
    h1.long { font-size: 14pt; }
    footer { height: ${FOOTER_HEIGHT_MM}mm; display: flex; align-items: flex-end; justify-content: space-between; }
    footer, .secondary { font-size: 8pt; color: ${PRINT_COLORS.secondary}; }
    .caps { font-size: 7pt; font-weight: 600; letter-spacing: 0.12em; text-transform: uppercase; color: ${PRINT_COLORS.secondary}; }
    header .caps { color: ${PRINT_COLORS.accent}; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th { text-align: left; font-weight: normal; }
    td, th { border-bottom: 0.2mm solid ${PRINT_COLORS.rule}; }`;
}

const LONG_TITLE_LENGTH = 36;

/** Puts the header and footer of the checklist and the animal record around `content`. */
export function renderReportPage({
  overline,
  title,
  subtitle,
  content,
  printedOn,
  pageText,
}: ReportPage): Html {
  return html`<main>
      <header>
        <p class="caps">${overline}</p>
        <h1 class="${title.length > LONG_TITLE_LENGTH && "long"}">${title}</h1>
        <p>${subtitle}</p>
      </header>
      ${content}
    </main>
    <footer>
      <span>${i18n.t("printing.printedOn", { date: formatDate(printedOn) })}</span><span>${pageText}</span>
    </footer>`;
}
