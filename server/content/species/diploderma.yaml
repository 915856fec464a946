genus: Diploderma
family: Agamidae
species:
  - id: diploderma-splendidum
    scientificName: Diploderma splendidum
    commonName: Neon Tree Dragon
    aliases: [Green Striped Tree Dragon, Splendid Japalure, Japalura splendida]
    keepingRank: 242
    taxonUrl: https://reptile-database.reptarium.cz/Diploderma/splendidum
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 30
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [22, 27]
      night: [16, 20]
      baskingMax: 33
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 45, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: 28.75
      lon: 106.75
      label: Chongqing, China
      source: gard_1_1
    notes:
      breeding: Lays five to nine eggs after a winter rest at about 10-15 °C. Incubate at 24-26 °C.
      health: Needs cool nights and daily misting, and seldom drinks from a dish.
