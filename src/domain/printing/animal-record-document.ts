import { i18n } from "@/i18n";
import { formatDate } from "@/utils/format-date";
import { joinTextParts } from "@/utils/join-text";

import { formatAge, formatPartialDate } from "../animals/animal-text";
import { plotWeights } from "../animals/weight-series";
import { toCalendarDate } from "../calendar-date";
import type { WeightPoint } from "../care/weights";
import type { RouteStop } from "../collection/layout";
import { formatStopLocation } from "../collection/route-stop-text";
import type { Animal, CalendarDate, CareEvent, Instant } from "../records";
import { html, type Html } from "./html";
import type { PaperSize } from "./paper";
import { PRINT_COLORS, type PrintDocument } from "./print-document";
import { createReportStyles, getReportHeightMm, renderReportPage } from "./report-page";

/** The number of weights and of care events that the page lists, at most. */
export const RECORD_ROW_COUNT = 18;

export type AnimalRecord = {
  animal: Animal;
  location: RouteStop | null;
  mother: Animal | null;
  father: Animal | null;
  lastFed: CareEvent | null;
  lastShed: CareEvent | null;
  /** Oldest first. */
  weights: WeightPoint[];
  /** Newest first, without weights. */
  recentEvents: CareEvent[];
};

type RecordOptions = {
  scientificName?: string;
  formatWeight: (grams: number) => string;
  paperSize: PaperSize;
  today: CalendarDate;
};

const CHART = { width: 240, height: 100, padding: 12 };

// The history fills the height that remains. A row that does not fit wraps into a hidden second column,
// so the record is always one page and never shows part of a row.
const STYLES = `
  main { display: flex; flex-direction: column; }
  h2 { font-size: 13pt; margin-bottom: 2mm; }
  .facts, .tiles { display: grid; grid-template-columns: repeat(3, 1fr); gap: 3.5mm 4mm; margin: 1mm 0 5mm; }
  .facts dd { font-size: 10.5pt; }
  .tiles div { padding: 3mm 4mm; border-radius: 3mm; background: ${PRINT_COLORS.tint}; }
  .tiles dd { font-size: 12pt; }
  .history { flex: 1; min-height: 0; display: flex; gap: 10mm; margin-top: 1mm; }
  section { flex: 3; min-width: 0; display: flex; flex-direction: column; }
  section.weights { flex: 2; }
  ul { flex: 1; min-height: 0; display: flex; flex-flow: column wrap; column-gap: 20mm; overflow: hidden; }
  li { width: 100%; display: flex; align-items: baseline; gap: 3mm; padding: 1.6mm 0; border-top: 0.2mm solid ${PRINT_COLORS.rule}; }
  li time { flex: none; min-width: 25mm; }
  li p { flex: 1; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 4; overflow: hidden; }
  li p.figure { text-align: right; }
  svg { flex: none; border-radius: 3mm; background: ${PRINT_COLORS.tint}; }
  .axis { display: flex; justify-content: space-between; margin: 1mm 0 3mm; }`;

function formatInstant(instant: Instant): string {
  return formatDate(toCalendarDate(instant));
}

function renderTerm(term: string, value: string | null | undefined, className = ""): Html {
  return html`<div>
    <dt class="caps">${term}</dt>
    <dd class="${value ? className : "secondary"}">${value || i18n.t("printing.record.notRecorded")}</dd>
  </div>`;
}

function renderFacts({ animal, location, mother, father }: AnimalRecord, today: CalendarDate): Html {
  const { status, statusChangedOn, hatchDate, hatchDatePrecision, acquiredOn, externalId } = animal;
  const formatParent = (parent: Animal | null): string => joinTextParts([parent?.name, parent?.morph]);
  const locationText = location && formatStopLocation(location);
  return html`<dl class="facts">
    ${renderTerm(i18n.t("printing.record.sex"), i18n.t(`animals.sexes.${animal.sex}`))}
    ${renderTerm(i18n.t("printing.record.morph"), animal.morph)}
    ${renderTerm(i18n.t("printing.record.hatched"), joinTextParts([hatchDate && formatPartialDate(hatchDate, hatchDatePrecision), formatAge(animal, today)]))}
    ${renderTerm(i18n.t("printing.record.mother"), formatParent(mother))}
    ${renderTerm(i18n.t("printing.record.father"), formatParent(father))}
    ${renderTerm(i18n.t("printing.record.acquired"), acquiredOn && formatDate(acquiredOn))}
    ${
      status === "active"
        ? renderTerm(i18n.t("printing.record.enclosure"), locationText)
        : renderTerm(i18n.t(`animals.statuses.${status}`), statusChangedOn && formatDate(statusChangedOn))
    }
    ${externalId && renderTerm(i18n.t("printing.record.externalId"), externalId)}
  </dl>`;
}

function renderTiles({ weights, lastFed, lastShed }: AnimalRecord, { formatWeight }: RecordOptions): Html {
  const weight = weights.at(-1);
  return html`<dl class="tiles">
    ${renderTerm(i18n.t("printing.record.currentWeight"), weight && formatWeight(weight.grams), "figure")}
    ${renderTerm(i18n.t("printing.record.lastFed"), lastFed && formatInstant(lastFed.at), "figure")}
    ${renderTerm(i18n.t("printing.record.lastShed"), lastShed && formatInstant(lastShed.at), "figure")}
  </dl>`;
}

function renderWeightChart(weights: WeightPoint[]): Html {
  const { width, height, padding } = CHART;
  const points = plotWeights(weights).map(({ x, y }) => ({ x: x * width, y: (1 - y) * height }));
  return html`<svg viewBox="${-padding} ${-padding} ${width + 2 * padding} ${height + 2 * padding}">
      <polyline
        points="${points.map(({ x, y }) => `${x},${y} `)}"
        fill="none"
        stroke="${PRINT_COLORS.accent}"
        stroke-width="1.8"
        stroke-linejoin="round"
      />
      ${points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.6" fill="${PRINT_COLORS.accent}" />`)}
    </svg>
    <p class="axis secondary">
      <span>${formatInstant(weights[0]!.at)}</span><span>${formatInstant(weights.at(-1)!.at)}</span>
    </p>`;
}

function renderRows(rows: { at: Instant; content: Html }[], emptyText: string): Html {
  if (rows.length === 0) return html`<p class="secondary">${emptyText}</p>`;
  return html`<ul>
    ${rows.map(({ at, content }) => html`<li><time class="secondary">${formatInstant(at)}</time>${content}</li>`)}
  </ul>`;
}

function renderHistory({ weights, recentEvents }: AnimalRecord, { formatWeight }: RecordOptions): Html {
  const weightRows = weights
    .slice(-RECORD_ROW_COUNT)
    .reverse()
    .map(({ at, grams }) => ({ at, content: html`<p class="figure">${formatWeight(grams)}</p>` }));
  const eventRows = recentEvents.map(({ at, kind, text, itemName }) => {
    const detail = text ?? itemName;
    return {
      at,
      content: html`<p><b>${i18n.t(`animals.eventKinds.${kind}`)}</b>${detail && ` · ${detail}`}</p>`,
    };
  });
  return html`<div class="history">
    <section class="weights">
      <h2>${i18n.t("printing.record.weights")}</h2>
      ${weights.length > 1 && renderWeightChart(weights)}
      ${renderRows(weightRows, i18n.t("printing.record.noWeights"))}
    </section>
    <section>
      <h2>${i18n.t("printing.record.recentCare")}</h2>
      ${renderRows(eventRows, i18n.t("printing.record.noCare"))}
    </section>
  </div>`;
}

export function createAnimalRecordDocument(record: AnimalRecord, options: RecordOptions): PrintDocument {
  const { scientificName, paperSize, today } = options;
  const { name, speciesName } = record.animal;
  const page = renderReportPage({
    overline: i18n.t("printing.record.overline"),
    title: name,
    subtitle: html`${speciesName} ${scientificName && html`· <i>${scientificName}</i>`}`,
    content: html`${renderFacts(record, today)}${renderTiles(record, options)}${renderHistory(record, options)}`,
    printedOn: today,
  });
  return {
    title: i18n.t("printing.record.documentTitle", { name }),
    paperSize,
    styles: `${createReportStyles(paperSize)}${STYLES} main { height: ${getReportHeightMm(paperSize)}mm; }`,
    pages: [page],
  };
}
