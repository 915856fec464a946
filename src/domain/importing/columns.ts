import { sortBy } from "es-toolkit/array/sortBy";

import { indexSpellings, normalizeKeyword } from "./cell-text";
import { findWeightUnit } from "./weight-cell";

/** The headers of each field. When a sheet has several of them, the earliest in this list wins. */
const FIELD_HEADERS = {
  name: "name, animal name, pet name, nickname, title, animal, tiername",
  species:
    "scientific name, latin name, binomial, species, species name, common name, category, taxon, art, tierart",
  morph: "morph, morphs, traits, genetics, genes, mutation, morphe, farbform",
  sex: "sex, gender, m f, geschlecht",
  hatchDate:
    "hatch date, dob, d o b, date of birth, birth date, birthdate, hatchdate, date hatched, hatched, hatched on, " +
    "hatch, birth, born, birthday, hatch day, hatch year, birth year, year of birth, schlupfdatum, geburtsdatum",
  weight: "weight, current weight, last weight, latest weight, body weight, wt, mass, gewicht",
  room: "room, room name, location, raum",
  rack: "rack, rack name, stack, regal",
  enclosure: "enclosure, enclosure name, tub, cage, tank, vivarium, viv, terrarium, bin, becken",
  notes: "notes, note, comments, comment, remarks, description, desc, private notes, notizen, bemerkungen",
  externalId: "animal id, id, id number, identifier, animal code, code, reference, ref",
  status: "status, state",
  statusChangedOn: "status changed, date sold, sold on, sold date",
  acquiredOn:
    "acquired, acquired on, date acquired, acquired date, acquisition date, purchase date, purchased",
  quantity: "quantity, qty",
  recordId: "scute animal key",
};

export type ImportField = keyof typeof FIELD_HEADERS;
export const IMPORT_FIELDS = Object.keys(FIELD_HEADERS) as ImportField[];

/** The field of each column, or null for an ignored column. Only `notes` can occur more than once. */
export type ColumnMapping = readonly (ImportField | null)[];

const FIELDS_BY_HEADER = indexSpellings(FIELD_HEADERS);
const HEADER_RANKS = new Map([...FIELDS_BY_HEADER.keys()].map((header, rank) => [header, rank]));
const MAX_HEADER_LENGTH = 80;

/** Reduces "Animal_Id*" to "animal id", and "Weight in kg" or "Grams" to "weight". */
function normalizeHeader(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return "";
  const words =
    normalizeKeyword(header.replace(/([a-z])([A-Z])/g, "$1 $2"))
      .replace(/\(.*\)|\[.*\]/g, "")
      .match(/[a-z0-9]+/g) ?? [];
  const text = words.join(" ");
  if (!findWeightUnit(text)) return text;
  return words.filter((word) => word !== "in" && !findWeightUnit(word)).join(" ") || "weight";
}

/** Returns `mapping` with `field` at `columnIndex`, and removes that field from any other column. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && field !== "notes" ? null : currentField;
  });
}

export function recognizeColumns(headers: readonly string[]): ColumnMapping {
  const columns = headers.map((header, index) => ({ index, header: normalizeHeader(header) }));
  const mapping: (ImportField | null)[] = headers.map(() => null);
  for (const { index, header } of sortBy(columns, [(column) => HEADER_RANKS.get(column.header) ?? -1])) {
    const field = FIELDS_BY_HEADER.get(header);
    if (field && (field === "notes" || !mapping.includes(field))) mapping[index] = field;
  }
  return mapping;
}

/** An animal without a name takes its ID as its name, so either column is enough. */
export function hasNameColumn(mapping: ColumnMapping): boolean {
  return mapping.includes("name") || mapping.includes("externalId");
}
