import { createSpecies } from "@dev/testing/guide-fixtures";

import { createSpeciesSearchIndex, searchSpecies } from "../species-search";

const index = createSpeciesSearchIndex([
  createSpecies({ commonName: "Günther's Gecko", scientificName: "Phelsuma guentheri", keepingRank: 9 }),
  createSpecies({ commonName: "Böhme's Chameleon", scientificName: "Kinyongia boehmei", keepingRank: 8 }),
  createSpecies({ commonName: "Weiß Skink", scientificName: "Testus albus", keepingRank: 7 }),
  createSpecies({
    commonName: "Red-eyed Tree Frog",
    scientificName: "Agalychnis callidryas",
    keepingRank: 3,
  }),
  createSpecies({
    commonName: "Corn Snake",
    scientificName: "Pantherophis guttatus",
    aliases: ["Elaphe guttata"],
    keepingRank: 2,
  }),
  createSpecies({ commonName: "Rhinoceros Iguana", scientificName: "Cyclura cornuta", keepingRank: 1 }),
]);

function searchNames(query) {
  return searchSpecies(index, query).map((species) => species.commonName);
}

it.each([
  ["gunther", "Günther's Gecko"],
  ["bohme", "Böhme's Chameleon"],
  ["weiss", "Weiß Skink"],
  ["GÜNTHER’S", "Günther's Gecko"],
  ["red eyed", "Red-eyed Tree Frog"],
  ["treefrog", "Red-eyed Tree Frog"],
  ["frog red", "Red-eyed Tree Frog"],
  ["elaphe guttata", "Corn Snake"],
])("finds %s", (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it("ranks a whole word above the start of a word, whatever the keeping rank", () => {
  expect(searchNames("corn")).toEqual(["Corn Snake", "Rhinoceros Iguana"]);
});

it("lists the most kept species first for an empty query", () => {
  expect(searchNames(" ").slice(0, 2)).toEqual(["Rhinoceros Iguana", "Corn Snake"]);
});

it("treats wildcard characters as text", () => {
  expect(searchNames("%_")).toEqual([]);
});
