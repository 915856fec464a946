import { createSpecies } from "@dev/testing/guide-fixtures";
import { parseSheetText } from "@dev/testing/parse-sheet-text";

import type { ParseOptions } from "../parse-animals";
import { createSpeciesFinder } from "../species-names";

function parseColumn(header: string, cells: string[], options?: Partial<ParseOptions>) {
  const { rows, questions } = parseSheetText(
    [`Name\t${header}`, ...cells.map((cell) => `Juno\t${cell}`)].join("\n"),
    options,
  );
  return { animal: rows[0]!.animal, codes: rows[0]!.problems.map((problem) => problem.code), questions };
}

describe("dates", () => {
  it.each([
    "2022-08-17",
    "2022/8/17",
    "20220817",
    "17.08.2022",
    "17. 8. 22",
    "8/17/22",
    "17 Aug 2022",
    "017 Aug 2022",
    "17-Aug-22",
    "August 17th, 2022",
    "Wed, 17 August 2022",
    "2022-08-17 00:00:00",
    "44790",
  ])("reads %s as a day", (cell) => {
    const { animal } = parseColumn("DOB", [cell]);
    expect(animal).toMatchObject({ hatchDate: "2022-08-17", hatchDatePrecision: "day" });
  });

  it.each(["8/2022", "2022-08", "Aug 2022", "Aug-22"])("reads %s as a month", (cell) => {
    const { animal } = parseColumn("DOB", [cell]);
    expect(animal).toMatchObject({ hatchDate: "2022-08-01", hatchDatePrecision: "month" });
  });

  it.each(["2022", "CB22", "CB 2022"])("reads %s as a year", (cell) => {
    const { animal } = parseColumn("DOB", [cell]);
    expect(animal).toMatchObject({ hatchDate: "2022-01-01", hatchDatePrecision: "year" });
  });

  it.each(["2023-02-30", "31/31/2022", "8/22", "Aug 22", "spring 2022", "3", "0022-08-17"])(
    "reports %s",
    (cell) => {
      expect(parseColumn("DOB", [cell])).toMatchObject({
        animal: { hatchDate: null },
        codes: ["invalidDate"],
      });
    },
  );

  it("reports a date in the future", () => {
    expect(parseColumn("DOB", ["2027-03-04"]).codes).toEqual(["futureDate"]);
  });

  it("takes the order from another row", () => {
    const { animal, questions } = parseColumn("DOB", ["03/04/2021", "25/12/2020"]);
    expect([animal?.hatchDate, questions.dateOrder]).toEqual(["2021-04-03", null]);
  });

  it.each([
    ["no row shows it", ["03/04/2021"]],
    ["rows contradict each other", ["03/04/2021", "25/12/2020", "12/25/2020"]],
    ["the year could be first", ["24-06-13"]],
  ])("asks for the order when %s", (_, cells) => {
    const { animal, questions } = parseColumn("DOB", cells);
    expect([animal?.hatchDate, questions.dateOrder?.text]).toEqual([null, cells[0]]);
  });

  it("applies the answered order", () => {
    const { animal } = parseColumn("DOB", ["03/04/2021"], { answers: { dateOrder: "mdy" } });
    expect(animal?.hatchDate).toBe("2021-03-04");
  });

  it("reports an acquisition before the hatch date", () => {
    expect(parseColumn("DOB\tAcquired", ["2022-08-17\t2021-01-01"]).codes).toEqual(["acquiredBeforeHatch"]);
  });
});

describe("weights", () => {
  it.each([
    ["Weight", "52,5", 52.5],
    ["Weight", "52.5 g", 52.5],
    ["Weight", "0,125", 0.125],
    ["Weight", "1\u00A0250", 1250],
    ["Weight", "1.250,5", 1250.5],
    ["Weight", "1.250 kg", 1250],
    ["Weight", "1.25E+03", 1250],
    ["Weight", "2 lb 3 oz", 992.233],
    ["Weight (oz)", "2", 56.699],
    ["weight_kg", "1,2", 1200],
    ["Weight (kg)", "80g", 80],
  ])("reads %s of %s as %d g", (header, cell, weightGrams) => {
    expect(parseColumn(header, [cell])).toMatchObject({ animal: { weightGrams }, codes: [] });
  });

  it.each(["0", "-5", "1e3", "12abc", "100 kg", "50-60", "#REF!", "1,2,3"])("reports %s", (cell) => {
    expect(parseColumn("Weight", [cell])).toMatchObject({
      animal: { weightGrams: null },
      codes: ["invalidWeight"],
    });
  });

  it("asks what a separator before three digits means", () => {
    expect(parseColumn("Weight", ["1,250"]).questions.decimalSeparator?.options).toEqual([
      { convention: ".", value: 1250 },
      { convention: ",", value: 1.25 },
    ]);
  });

  it("takes the decimal separator from another row", () => {
    expect(parseColumn("Weight", ["1.250", "52,5"]).animal?.weightGrams).toBe(1250);
  });

  it("asks for the unit of a bare number beside other units", () => {
    const { animal, questions } = parseColumn("Weight", ["3", "2 kg"]);
    expect([animal?.weightGrams, questions.weightUnit?.text]).toEqual([null, "3"]);
  });

  it("asks a keeper who uses ounces for the unit", () => {
    expect(parseColumn("Weight", ["3"], { preferredWeightUnit: "oz" }).questions.weightUnit?.text).toBe("3");
  });

  it("applies the answered unit", () => {
    expect(parseColumn("Weight", ["3", "2 kg"], { answers: { weightUnit: "kg" } }).animal?.weightGrams).toBe(
      3000,
    );
  });
});

describe("sex and status", () => {
  it.each([
    ["MALE", "male"],
    ["f.", "female"],
    ["♀", "female"],
    ["1.0", "male"],
    ["0,1", "female"],
    ["1.00E-01", "female"],
    ["0.0.1", "unknown"],
    ["mixed", "unknown"],
    ["?", "unknown"],
  ])("reads the sex %s as %s", (cell, sex) => {
    expect(parseColumn("Sex", [cell])).toMatchObject({ animal: { sex }, codes: [] });
  });

  it.each(["1", "1.2", "female?"])("reports the sex %s", (cell) => {
    expect(parseColumn("Sex", [cell]).codes).toEqual(["invalidSex"]);
  });

  it("reads 1 as male in a column of counts", () => {
    expect(parseColumn("Sex", ["1", "0.1"]).animal?.sex).toBe("male");
  });

  it.each([
    ["Not For Sale", "active"],
    ["SOLD", "sold"],
    ["Archived", "sold"],
    ["died", "deceased"],
  ])("reads the status %s as %s", (cell, status) => {
    expect(parseColumn("State", [cell]).animal?.status).toBe(status);
  });

  it("leaves out a deleted listing", () => {
    expect(parseColumn("State", ["Deleted"])).toMatchObject({ animal: null, codes: ["deletedListing"] });
  });
});

describe("species", () => {
  const findSpecies = createSpeciesFinder([
    createSpecies({ id: "first", commonName: "Green Snake", scientificName: "A a", aliases: ["Racer"] }),
    createSpecies({
      id: "second",
      commonName: "Whip",
      scientificName: "B b",
      aliases: ["Racer", "Green Snake"],
    }),
  ]);

  it.each(["ball python", "PYTHON REGIUS", "Royal Pythons", "Ballpython", "Ball Python (Python regius)"])(
    "links %s to its guide",
    (cell) => {
      const { animal } = parseColumn("Species", [cell]);
      expect(animal).toMatchObject({ speciesId: "python-regius", speciesName: "Ball Python" });
    },
  );

  it("keeps part of a name as free text", () => {
    expect(parseColumn("Species", ["Python"])).toMatchObject({
      animal: { speciesId: null, speciesName: "Python" },
      codes: ["unknownSpecies"],
    });
  });

  it("does not report a species as unknown before the guides are downloaded", () => {
    expect(parseColumn("Species", ["Python"], { hasGuides: false }).codes).toEqual([]);
  });

  it("keeps an alias of two species as free text", () => {
    expect(parseColumn("Species", ["Racer"], { findSpecies })).toMatchObject({
      animal: { speciesId: null, speciesName: "Racer" },
      codes: ["ambiguousSpecies"],
    });
  });

  it("prefers a common name to another species' alias", () => {
    expect(parseColumn("Species", ["Green Snake"], { findSpecies }).animal?.speciesId).toBe("first");
  });
});

describe("text", () => {
  it.each([
    ["Morph", 80, "nameTooLong"],
    ["Notes", 5000, "noteTooLong"],
  ])("limits %s to %d characters", (header, length, code) => {
    expect(parseColumn(header, ["a".repeat(length)]).codes).toEqual([]);
    expect(parseColumn(header, ["a".repeat(length + 1)])).toMatchObject({ animal: null, codes: [code] });
  });

  it("names an animal by its ID when it has no name", () => {
    expect(parseSheetText("Name,ID\n,BP-7").rows[0]?.animal?.name).toBe("BP-7");
  });

  it("reports a missing name by row and column", () => {
    expect(parseSheetText("Title,Sex\n,F").rows).toMatchObject([
      { rowNumber: 2, animal: null, problems: [{ code: "missingName", column: "Title" }] },
    ]);
  });

  it("joins the note columns", () => {
    expect(parseColumn("Desc\tPrivate_Notes", ["Proven\tBites"]).animal?.notes).toBe("Proven\n\nBites");
  });

  it("reports a row that stands for several animals", () => {
    expect(parseColumn("Quantity", ["4"]).codes).toEqual(["groupQuantity"]);
  });
});
