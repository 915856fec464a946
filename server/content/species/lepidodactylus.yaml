genus: Lepidodactylus
family: Gekkonidae
species:
  - id: lepidodactylus-lugubris
    scientificName: Lepidodactylus lugubris
    commonName: Mourning Gecko
    aliases: [Common Smooth-scaled Gecko]
    keepingRank: 394
    taxonUrl: https://reptile-database.reptarium.cz/Lepidodactylus/lugubris
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 9
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: 29
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [30, 30, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -17.8
      lon: 178
      label: Viti Levu, Fiji
    cautions:
      - Reproduces without a male, and hatchlings escape through gaps of 2 mm.
    text:
      diet: >-
        Offer a complete powdered fruit-and-insect gecko diet in a raised cup two or three times a week,
        replacing it the next day. Add fruit flies or hatchling crickets twice a week, dusted with calcium.
        Keep a small dish of calcium available, since every adult lays eggs. Mist daily for drinking, and
        avoid deep dishes in which hatchlings can drown.
      breeding: >-
        Mourning geckos are female and reproduce without mating, from eight to ten months old. Each glues one
        or two hard eggs inside a tube or in a corner every four to six weeks. Leave the eggs in place at
        24-27 °C for about two to three months. Adults may eat eggs and hatchlings. Plan homes for the young,
        as numbers grow quickly.
      health: >-
        They do well in small groups with several feeding places, but crowding leads to bitten tails and thin
        subordinates. Continuous laying causes calcium deficiency, seen as a wavy tail or soft jaw. Hatchlings
        dry out within a day outside the enclosure. See a reptile vet for tremors, a prolapse, retained eggs
        or weight loss in several animals.
