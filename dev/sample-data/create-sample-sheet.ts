const HEADER = "Name,Species,Morph,Sex,Hatch date,Weight (g),Room,Rack,Enclosure,Notes";
const ROOMS = [
  { name: "Snake room", species: "Ball Python", morphs: ["Pastel", "Clown", "Pied"], grams: 900 },
  { name: "Gecko room", species: "Leopard Gecko", morphs: ["Tangerine", "Mack Snow", ""], grams: 40 },
  { name: "Study", species: "Boa constrictor", morphs: ["Hypo", "", "Anery"], grams: 2400 },
];
const NAMES = "Juno Basil Indigo Miso Onyx Pepper Saffron Tofu Willow Ziggy Clover Ember Fig Hazel".split(
  " ",
);
const TUBS_PER_RACK = 20;

function createLine(index: number): string {
  const rackIndex = Math.floor(index / TUBS_PER_RACK);
  const room = ROOMS[rackIndex % ROOMS.length]!;
  const nameRound = Math.floor(index / NAMES.length);
  return [
    `${NAMES[index % NAMES.length]} ${nameRound > 0 ? nameRound + 1 : ""}`,
    room.species,
    room.morphs[index % room.morphs.length],
    index % 2 === 0 ? "F" : "M",
    `${28 - (index % 28)}/${(index % 12) + 1}/${2025 - (index % 11)}`,
    room.grams + (index % 997) / 10,
    room.name,
    `Rack ${rackIndex + 1}`,
    `T${(index % TUBS_PER_RACK) + 1}`,
    index % 4 === 0 ? '"Shy, feeds at dusk"' : "",
  ].join(",");
}

/** Returns a CSV file with one animal in each tub, in racks of 20 that take turns among three rooms. */
export function createSampleSheet(rowCount: number): string {
  return [HEADER, ...Array.from({ length: rowCount }, (_, index) => createLine(index))].join("\r\n");
}
