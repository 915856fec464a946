import { parseSheetText } from "@dev/testing/parse-sheet-text";

import { assignColumn, recognizeColumns } from "../columns";
import { MAX_FILE_BYTES, MAX_ROW_COUNT, readRows } from "../read-rows";
import { createSheet } from "../sheet";

const LINES = ["Name,Species,Weight,Notes", 'Zoë,Leopard Gecko,48,"Calm, curious"', "Juno,Ball Python,910,"];
const CLEAN_TEXT = LINES.join("\n");

const listAnimals = (text: string) => parseSheetText(text).rows.map((row) => row.animal);
const replaceDelimiter = (delimiter: string) => CLEAN_TEXT.replace(/,(?! )/g, delimiter);

describe("a file as people save it", () => {
  it.each([
    ["semicolons", replaceDelimiter(";")],
    ["tabs", replaceDelimiter("\t")],
    ["a space after each delimiter", replaceDelimiter(", ")],
    ["a sep line", `sep=;\n${replaceDelimiter(";")}`],
    ["a byte-order mark and CRLF", `\uFEFF${LINES.join("\r\n")}\r\n`],
    ["mixed line ends", `${LINES[0]}\r\n${LINES[1]}\r${LINES[2]}\n`],
    ["decomposed accents", CLEAN_TEXT.normalize("NFD")],
    ["a title with commas above semicolons", `Geckos, pythons, boas\n\n${replaceDelimiter(";")}`],
    ["export details", `Title,My animals\nExported,2027-01-01\n${CLEAN_TEXT}`],
    ["empty rows", LINES.join("\n,,,\n  \n")],
    ["a unit row", [LINES[0], ",,(g),-", ...LINES.slice(1)].join("\n")],
    ["a total row", `${CLEAN_TEXT}\nTotal,,958,`],
    ["a repeated header", [LINES[0], LINES[1], LINES[0], LINES[2]].join("\n")],
    ["a delimiter after each data row", [LINES[0], `${LINES[1]},`, `${LINES[2]},`].join("\n")],
    ["a code fence", `\`\`\`csv\n${CLEAN_TEXT}\n\`\`\``],
  ])("gives the same animals with %s", (_, text) => {
    expect(listAnimals(text)).toEqual(listAnimals(CLEAN_TEXT));
  });

  it("numbers rows as a spreadsheet does", () => {
    const { rows } = parseSheetText('My list\n\nName,Notes\nJuno,"Two\nlines"\n\nFig,');
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it.each(["Kilo,", "Total,F"])("keeps the animal in the row %s", (line) => {
    expect(listAnimals(`Name,Sex\n${line}`)).toHaveLength(1);
  });

  it("applies the unit of a unit row", () => {
    expect(listAnimals("Name,Weight\n,kg\nJuno,1.5")[0]?.weightGrams).toBe(1500);
  });

  it("leaves out a row whose unquoted delimiter shifts its cells", () => {
    const { rows } = parseSheetText("Name,Morph,Sex,Notes\nJuno,Pastel, Clown,F,\nFig,Pied,M,");
    expect(rows.map((row) => row.problems.map((problem) => problem.code))).toEqual([["misalignedRow"], []]);
  });

  it("reads every row as an animal when the sheet has no header", () => {
    const sheet = createSheet(readRows(Buffer.from("Juno,F\nFig,M")), false);
    expect(sheet).toMatchObject({ headers: ["Column 1", "Column 2"], rows: { length: 2 } });
  });
});

describe("a refused file", () => {
  const createText = (rowCount: number) => `Name\n${"Juno\n".repeat(rowCount)}`;

  it.each([
    ["notUtf8", Buffer.from("Name\nZoë", "latin1")],
    ["notUtf8", Buffer.from("\uFEFFName\nJuno", "utf16le")],
    ["empty", Buffer.from("")],
    ["empty", Buffer.from("Name,Sex\n,\n")],
    ["tooLarge", Buffer.alloc(MAX_FILE_BYTES + 1)],
    ["tooManyRows", Buffer.from(createText(MAX_ROW_COUNT + 1))],
    ["tooManyColumns", Buffer.from("a,".repeat(300))],
  ])("has the code %s (%#)", (code, bytes) => {
    expect(() => createSheet(readRows(bytes))).toThrow(expect.objectContaining({ code }));
  });

  it("names the row of an unclosed quote", () => {
    expect(() => listAnimals('Name,Notes\nJuno,\nFig,"Shy\nMiso,')).toThrow(/row 3/);
  });

  it("excludes a file with exactly the maximum row count", () => {
    expect(createSheet(readRows(Buffer.from(createText(MAX_ROW_COUNT)))).rows).toHaveLength(20_000);
  });
});

describe("columns", () => {
  it.each([
    ["ANIMAL NAME", "name"],
    ["Animal_Id*", "externalId"],
    ["hatchDate", "hatchDate"],
    ["D.O.B.", "hatchDate"],
    ["Weight in kg", "weight"],
    ["Grams", "weight"],
    ["Weight（oz）", "weight"],
    ["Prey weight", null],
    ["Weight date", null],
    ["Dam name", null],
  ])("recognizes %s as %s", (header, field) => {
    expect(recognizeColumns([header])).toEqual([field]);
  });

  it("prefers the more specific of two headers for one field", () => {
    expect(recognizeColumns(["Category", "Species"])).toEqual([null, "species"]);
  });

  it("moves a field to the column that it is assigned to", () => {
    expect(assignColumn(["name", null], 1, "name")).toEqual([null, "name"]);
  });

  it("allows several note columns", () => {
    expect(assignColumn(["notes", null], 1, "notes")).toEqual(["notes", "notes"]);
  });
});
