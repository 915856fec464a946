import { uniq } from "es-toolkit/array/uniq";
import { sumBy } from "es-toolkit/math/sumBy";

import { i18n } from "@/i18n";
import { formatDate, formatShortDate } from "@/utils/format-date";
import { formatNameList, joinTextParts } from "@/utils/join-text";

import { formatStopName } from "../collection/route-stop-text";
import type { CalendarDate } from "../records";
import type { ChecklistRow, ChecklistStop, ChecklistWeek } from "./checklist";
import { html, type Html } from "./html";
import type { PaperSize } from "./paper";
import { PRINT_COLORS, type PrintDocument } from "./print-document";
import { createReportStyles, getReportHeightMm, renderReportPage } from "./report-page";

// Pages are filled here, because iOS applies no CSS page margin and repeats no table header. Heights are
// estimated generously from character counts; an underestimate continues on an extra sheet and loses no text.
const HEADER_HEIGHT_MM = 38;
const ROOM_HEIGHT_MM = 9;
const LINE_HEIGHT_MM = 4.2;
const CELL_PADDING_MM = 1.4;
const CHARACTERS_PER_LINE = { stopName: 26, occupants: 34, itemName: 26, note: 90 };

const STYLES = `
  .note { margin-bottom: 3mm; padding: 3mm 4mm; border-radius: 2mm; background: ${PRINT_COLORS.tint}; white-space: pre-line; }
  td, th { padding: ${CELL_PADDING_MM}mm 2mm; line-height: ${LINE_HEIGHT_MM - 0.1}mm; }
  tbody { break-inside: avoid; }
  .stop { vertical-align: top; }
  .room th { height: ${ROOM_HEIGHT_MM}mm; background: ${PRINT_COLORS.tint}; color: ${PRINT_COLORS.accent}; }
  .room h2 { font-size: 11pt; }
  thead th { vertical-align: bottom; }
  .day { width: 11.5mm; padding-inline: 0; text-align: center; border-left: 0.2mm solid ${PRINT_COLORS.rule}; }
  .day .caps { letter-spacing: 0.04em; }
  .box { width: 4.6mm; height: 4.6mm; margin: auto; border: 0.35mm solid ${PRINT_COLORS.text}; border-radius: 1mm; }`;

type ChecklistOptions = { note: string; paperSize: PaperSize; today: CalendarDate };

function formatStopOccupants({ enclosure: { animals } }: ChecklistStop): string {
  return joinTextParts([
    formatNameList(animals.map((animal) => animal.name)),
    formatNameList(uniq(animals.flatMap((animal) => animal.speciesName ?? []))),
  ]);
}

function estimateTextHeightMm(text: string, charactersPerLine: number): number {
  return Math.ceil(text.length / charactersPerLine) * LINE_HEIGHT_MM;
}

function estimateStopHeightMm(stop: ChecklistStop): number {
  const spacingMm = 2 * CELL_PADDING_MM + 0.7;
  const nameHeightMm =
    estimateTextHeightMm(formatStopName(stop), CHARACTERS_PER_LINE.stopName) +
    estimateTextHeightMm(formatStopOccupants(stop), CHARACTERS_PER_LINE.occupants);
  const rowsHeightMm = sumBy(
    stop.rows,
    ({ schedule }) =>
      spacingMm +
      LINE_HEIGHT_MM +
      estimateTextHeightMm(schedule.itemName ?? "", CHARACTERS_PER_LINE.itemName),
  );
  return Math.max(spacingMm + nameHeightMm, rowsHeightMm);
}

function estimateNoteHeightMm(note: string): number {
  if (!note) return 0;
  return 10 + sumBy(note.split("\n"), (line) => estimateTextHeightMm(line || " ", CHARACTERS_PER_LINE.note));
}

function isFirstInRoom(stop: ChecklistStop, previousStop: ChecklistStop | undefined): boolean {
  return !previousStop || previousStop.room?.id !== stop.room?.id;
}

/** Starts a page for each week and whenever the next enclosure would not fit whole. */
function paginateWeeks(
  weeks: readonly ChecklistWeek[],
  { note, paperSize }: ChecklistOptions,
): ChecklistWeek[] {
  const pages: ChecklistWeek[] = [];
  let remainingMm = 0;
  for (const { dates, stops } of weeks) {
    for (const [index, stop] of stops.entries()) {
      const stopHeightMm = estimateStopHeightMm(stop);
      remainingMm -= stopHeightMm + (isFirstInRoom(stop, stops[index - 1]) ? ROOM_HEIGHT_MM : 0);
      if (index === 0 || remainingMm < 0) {
        const noteHeightMm = pages.length === 0 ? estimateNoteHeightMm(note) : 0;
        remainingMm =
          getReportHeightMm(paperSize) - HEADER_HEIGHT_MM - noteHeightMm - ROOM_HEIGHT_MM - stopHeightMm;
        pages.push({ dates, stops: [] });
      }
      pages.at(-1)!.stops.push(stop);
    }
  }
  return pages;
}

function renderTaskCells({ schedule, dueDates }: ChecklistRow, dates: CalendarDate[]): Html {
  return html`<td>
      <p>${i18n.t(`collection.scheduleKinds.${schedule.kind}`)}</p>
      <p class="secondary">${schedule.itemName}</p>
    </td>
    ${dates.map((date) => html`<td class="day">${dueDates.includes(date) && html`<div class="box"></div>`}</td>`)}`;
}

function renderStop(
  stop: ChecklistStop,
  previousStop: ChecklistStop | undefined,
  dates: CalendarDate[],
): Html {
  const roomRow = html`<tr class="room">
    <th colspan="${dates.length + 2}"><h2>${stop.room?.name ?? i18n.t("collection.list.unplaced")}</h2></th>
  </tr>`;
  const nameCell = html`<th class="stop" rowspan="${stop.rows.length}">
    <b>${formatStopName(stop)}</b>
    <p class="secondary">${formatStopOccupants(stop)}</p>
  </th>`;
  return html`<tbody>
    ${isFirstInRoom(stop, previousStop) && roomRow}
    ${stop.rows.map(
      (row, index) =>
        html`<tr>
          ${index === 0 && nameCell}${renderTaskCells(row, dates)}
        </tr>`,
    )}
  </tbody>`;
}

function renderTable({ dates, stops }: ChecklistWeek): Html {
  const dayHeaders = dates.map(
    (date) =>
      html`<th class="day">
        <p class="caps">${formatDate(date, "weekday")}</p>
        <p class="figure">${Number(date.slice(-2))}</p>
      </th>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th class="caps">${i18n.t("printing.checklist.enclosure")}</th>
        <th class="caps" style="width: 44mm">${i18n.t("printing.checklist.care")}</th>
        ${dayHeaders}
      </tr>
    </thead>
    ${stops.map((stop, index) => renderStop(stop, stops[index - 1], dates))}
  </table>`;
}

export function createChecklistDocument(
  weeks: readonly ChecklistWeek[],
  options: ChecklistOptions,
): PrintDocument {
  const { note, paperSize, today } = options;
  const pages = paginateWeeks(weeks, options);
  return {
    title: i18n.t("printing.checklist.documentTitle"),
    paperSize,
    styles: createReportStyles(paperSize) + STYLES,
    pages: pages.map((page, index) =>
      renderReportPage({
        overline: i18n.t("printing.checklist.documentTitle"),
        title: uniq([page.dates[0]!, page.dates.at(-1)!])
          .map((date) => formatShortDate(date, today))
          .join(" – "),
        subtitle: i18n.t("printing.checklist.instructions"),
        content: html`${index === 0 && note && html`<p class="note">${note}</p>`}${renderTable(page)}`,
        printedOn: today,
        pageText: i18n.t("printing.pageOf", { pageNumber: index + 1, pageCount: pages.length }),
      }),
    ),
  };
}
