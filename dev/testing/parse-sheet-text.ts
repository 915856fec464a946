import { parseAnimals, type ParsedSheet, type ParseOptions } from "@/domain/importing/parse-animals";
import { readRows } from "@/domain/importing/read-rows";
import { createSheet } from "@/domain/importing/sheet";
import { createSpeciesFinder } from "@/domain/importing/species-names";

import { TEST_SPECIES } from "./guide-fixtures";

export const findTestSpecies = createSpeciesFinder(TEST_SPECIES);

/** Parses `text` as a file, with its recognized columns, on 2027-03-03. */
export function parseSheetText(text: string, options: Partial<ParseOptions> = {}): ParsedSheet {
  const sheet = createSheet(readRows(Buffer.from(text)));
  return parseAnimals(sheet, {
    mapping: sheet.recognizedMapping,
    answers: {},
    today: "2027-03-03",
    preferredWeightUnit: "g",
    findSpecies: findTestSpecies,
    hasGuides: true,
    ...options,
  });
}
