import { createLabelContent } from "../label-content";
import { getColumnIndex } from "../label-list";
import { createLabelPayload, parseLabelPayload, typedLabelCodeRule } from "../label-payload";
import { getLabelStock, paginateLabels } from "../label-stock";

const SPECIES_BY_ID = new Map([
  ["python-regius", { commonName: "Ball Python", scientificName: "Python regius" }],
]);
const PYTHON = { name: "Nyx", speciesId: "python-regius", speciesName: "Ball Python" };

function createLabel({ animals = [], rackName = "Rack A", speciesById = SPECIES_BY_ID }) {
  const enclosure = { id: "1", name: "A1", labelCode: "7K3MQ9XW2D", animals };
  return createLabelContent({ room: null, rack: { name: rackName }, enclosure }, speciesById);
}

describe("label text", () => {
  it("names a species once for several animals", () => {
    expect(createLabel({ animals: [PYTHON, { ...PYTHON, name: "Atlas" }] })).toMatchObject({
      title: "Rack A · A1",
      speciesNames: "Ball Python",
      scientificName: "Python regius",
      animalNames: "Nyx, Atlas",
    });
  });

  it("lists mixed species without a scientific name", () => {
    const animals = [PYTHON, { name: "Dot", speciesId: null, speciesName: "Isopod" }];
    expect(createLabel({ animals })).toMatchObject({
      speciesNames: "Ball Python, Isopod",
      scientificName: "",
    });
  });

  it("uses the stored species name when the guides have not loaded", () => {
    expect(createLabel({ animals: [PYTHON], speciesById: new Map() }).speciesNames).toBe("Ball Python");
  });

  it("omits a rack name that would hide the enclosure's name", () => {
    expect(createLabel({ rackName: "R".repeat(80) }).title).toBe("A1");
  });
});

it("prints 23 and then 2 of 25 labels from position 8 on a sheet of 30", () => {
  const labels = Array.from({ length: 25 }, (_, index) => `Tub ${index + 1}`);
  const sheets = paginateLabels(labels, getLabelStock("letter", "tub"), 8);
  expect(sheets).toEqual([[...Array(7).fill(null), ...labels.slice(0, 23)], labels.slice(23)]);
});

describe("label payload", () => {
  it("is the herp scheme with the code", () => {
    expect(createLabelPayload("7K3MQ9XW2D")).toBe("herp:enc:7K3MQ9XW2D");
  });

  it("parses after a scanner changed its case", () => {
    expect(parseLabelPayload("HERP:enc:7k3mq9xw2d")).toBe("7K3MQ9XW2D");
  });

  it.each(["7K3MQ9XW2D", "herp:enc:", "herp:enc:7K3MQ9XW2DX", "https://example.com/herp:enc:7K3MQ9XW2D"])(
    "is not %s",
    (payload) => {
      expect(parseLabelPayload(payload)).toBeNull();
    },
  );
});

it("reads a typed code with spaces, lower case and look-alike letters", () => {
  expect(typedLabelCodeRule.parse(" 7k3mq-ol i2d ")).toBe("7K3MQ0112D");
});

it("starts the labels after a heading in the first column", () => {
  const rows = ["room", "label", "label", "label", "rack", "label"].map((type) => ({ type }));
  expect([1, 2, 3, 5].map((rowIndex) => getColumnIndex(rows, rowIndex, 2))).toEqual([0, 1, 0, 0]);
});
