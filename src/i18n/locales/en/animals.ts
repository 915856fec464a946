export const animals = {
  today: "Today",
  sexes: { male: "Male", female: "Female", unknown: "Unsexed" },
  statuses: { active: "In your care", sold: "Sold", deceased: "Deceased" },
  eventKinds: {
    fed: "Fed",
    refused: "Refused",
    water: "Water changed",
    supplement: "Supplement given",
    misting: "Misted",
    cleaning: "Cleaned",
    weight: "Weighed",
    shed: "Shed",
    note: "Note",
  },
  timeline: {
    title: "Timeline",
    empty: {
      animal: "Nothing logged yet. Meals, weights, sheds and notes appear here.",
      enclosure: "Nothing logged yet. Care that you mark done appears here.",
    },
  },
} as const;
