export const collection = {
  animalCount_one: "{{count}} animal",
  animalCount_other: "{{count}} animals",
  emptyEnclosure: "Empty",
  picker: {
    none: "No enclosure",
    noneHint: "Listed as unplaced in Collection",
    search: "Search enclosures",
    noEnclosures: "There is no enclosure to choose yet. Add one in Collection.",
    noMatches: "No enclosure matches that search.",
  },
} as const;
