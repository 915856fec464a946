import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../input-rules";
import type { Animal, AnimalStatus, CalendarDate, Sex } from "../records";
import { collapseWhitespace, isPlaceholder, normalizeKeyword } from "./cell-text";
import type { ImportField } from "./columns";
import { expandPartialDate } from "./date-cell";
import { parseSex, parseStatus } from "./keyword-cells";
import { hasSeverity, type Problem, type ProblemCode } from "./problems";
import type { SheetRow } from "./read-rows";
import type { Sheet } from "./sheet";
import {
  type ConventionOptions,
  findSheetConventions,
  type Questions,
  type SheetConventions,
} from "./sheet-conventions";
import type { FindSpecies } from "./species-names";

export type LocationNames = { room: string | null; rack: string | null; enclosure: string | null };

export type SheetAnimal = LocationNames &
  Omit<Animal, "id" | "updatedAt" | "deleted" | "enclosureId" | "clutchId" | "photoId" | "routeIndex"> & {
    weightGrams: number | null;
    notes: string | null;
    /** The `id` of the animal in the collection that exported the sheet. */
    recordId: string | null;
  };

/** `animal` is null when a problem keeps the row out. `label` names the row in either case. */
export type ParsedRow = { rowNumber: number; label: string; animal: SheetAnimal | null; problems: Problem[] };
export type ParsedSheet = { rows: ParsedRow[]; questions: Questions };
/** Without `hasGuides`, a species that `findSpecies` lacks may still have a guide, and is not reported. */
export type ParseOptions = ConventionOptions & { findSpecies: FindSpecies; hasGuides: boolean };

/** The cells of one row by field, with what is needed to read them and to report their problems. */
type RowReader = SheetConventions &
  Pick<ParseOptions, "today" | "findSpecies" | "hasGuides"> & {
    getText: (field: ImportField) => string | null;
    reportProblem: (code: ProblemCode, field: ImportField) => null;
  };

const NO_LOCATION: LocationNames = { room: null, rack: null, enclosure: null };

function readSpecies(reader: RowReader): Pick<Animal, "speciesId" | "speciesName"> {
  const text = reader.getText("species");
  const [species, otherSpecies] = text ? reader.findSpecies(text) : [];
  if (species && !otherSpecies) return { speciesId: species.id, speciesName: species.commonName };
  if (text && reader.hasGuides)
    reader.reportProblem(species ? "ambiguousSpecies" : "unknownSpecies", "species");
  return { speciesId: null, speciesName: text };
}

function readSex({ getText, reportProblem, usesSexCounts }: RowReader): Sex {
  const text = getText("sex");
  return (text ? (parseSex(text, usesSexCounts) ?? reportProblem("invalidSex", "sex")) : null) ?? "unknown";
}

function readStatus({ getText, reportProblem }: RowReader): AnimalStatus {
  const text = getText("status");
  const status = text ? (parseStatus(text) ?? reportProblem("invalidStatus", "status")) : null;
  if (status !== "archived" && status !== "deleted") return status ?? "active";
  reportProblem(`${status}Listing`, "status");
  return "sold";
}

function readPastDate(reader: RowReader, field: ImportField): ReturnType<typeof expandPartialDate> | null {
  const text = reader.getText(field);
  if (!text) return null;
  const date = reader.readDate(text);
  if (!date) return reader.reportProblem(date === null ? "invalidDate" : "ambiguousValue", field);
  return date > reader.today ? reader.reportProblem("futureDate", field) : expandPartialDate(date);
}

function readExactDate(reader: RowReader, field: ImportField): CalendarDate | null {
  const value = readPastDate(reader, field);
  if (!value) return null;
  return value.precision === "day" ? value.date : reader.reportProblem("incompleteDate", field);
}

function readWeightGrams({ getText, readWeight, reportProblem }: RowReader): number | null {
  const text = getText("weight");
  if (!text) return null;
  const grams = readWeight(text);
  return grams ?? reportProblem(grams === null ? "invalidWeight" : "ambiguousValue", "weight");
}

function readLocation({ getText, reportProblem }: RowReader): LocationNames {
  const location = { room: getText("room"), rack: getText("rack"), enclosure: getText("enclosure") };
  if (!location.enclosure && (location.rack || location.room)) {
    reportProblem("missingEnclosure", location.rack ? "rack" : "room");
  }
  return location;
}

function readAnimal(reader: RowReader, name: string, notes: string): SheetAnimal {
  const { getText, reportProblem } = reader;
  const species = readSpecies(reader);
  const sex = readSex(reader);
  const hatch = readPastDate(reader, "hatchDate");
  const acquiredOn = readExactDate(reader, "acquiredOn");
  const status = readStatus(reader);
  if (parseInt(normalizeKeyword(getText("quantity") ?? ""), 10) > 1)
    reportProblem("groupQuantity", "quantity");

  return {
    name,
    ...species,
    morph: getText("morph"),
    sex,
    hatchDate: hatch?.date ?? null,
    hatchDatePrecision: hatch?.precision ?? "day",
    weightGrams: readWeightGrams(reader),
    acquiredOn:
      hatch && acquiredOn && acquiredOn < hatch.date
        ? reportProblem("acquiredBeforeHatch", "acquiredOn")
        : acquiredOn,
    status,
    statusChangedOn: status === "active" ? null : readExactDate(reader, "statusChangedOn"),
    ...(status === "active" ? readLocation(reader) : NO_LOCATION),
    notes: notes || null,
    externalId: getText("externalId"),
    recordId: getText("recordId"),
  };
}

function parseRow(
  row: SheetRow,
  sheet: Sheet,
  options: ParseOptions,
  conventions: SheetConventions,
): ParsedRow {
  const { mapping, today, findSpecies, hasGuides } = options;
  const problems: Problem[] = [];
  const texts: Partial<Record<ImportField, string>> = {};
  const noteCells: string[] = [];
  function reportProblem(code: ProblemCode, field: ImportField): null {
    const value = texts[field]?.slice(0, MAX_NAME_LENGTH) ?? "";
    problems.push({ code, column: sheet.headers[mapping.indexOf(field)] ?? null, value });
    return null;
  }

  row.cells.forEach((cell, columnIndex) => {
    const field = mapping[columnIndex];
    if (!field || !cell) return;
    if (field === "notes") return void noteCells.push(cell);
    const text = collapseWhitespace(cell);
    if (field === "name" || !isPlaceholder(text)) texts[field] = text;
    if (text.length > MAX_NAME_LENGTH) reportProblem("nameTooLong", field);
  });

  const name = texts.name || texts.externalId || "";
  const notes = noteCells.join("\n\n");
  if (notes.length > MAX_NOTE_LENGTH) reportProblem("noteTooLong", "notes");
  if (sheet.misalignedRowNumbers.has(row.rowNumber)) {
    problems.push({ code: "misalignedRow", column: null, value: "" });
  } else if (!name) {
    reportProblem("missingName", mapping.includes("name") ? "name" : "externalId");
  }

  const getText = (field: ImportField): string | null => texts[field] || null;
  const reader = { ...conventions, today, findSpecies, hasGuides, getText, reportProblem };
  const animal = problems.length === 0 ? readAnimal(reader, name, notes) : null;
  const errors = problems.filter((problem) => hasSeverity(problem, "error"));
  const label = (name || texts.species || "").slice(0, MAX_NAME_LENGTH);
  return errors.length > 0
    ? { rowNumber: row.rowNumber, label, animal: null, problems: errors }
    : { rowNumber: row.rowNumber, label, animal, problems };
}

export function parseAnimals(sheet: Sheet, options: ParseOptions): ParsedSheet {
  const conventions = findSheetConventions(sheet, options);
  const rows = sheet.rows.map((row) => parseRow(row, sheet, options, conventions));
  return { rows, questions: conventions.questions };
}
