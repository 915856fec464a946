genus: Polychrus
family: Polychrotidae
species:
  - id: polychrus-marmoratus
    scientificName: Polychrus marmoratus
    commonName: Common Monkey Lizard
    aliases: [Many-coloured Bush Anole, Monkey Anole, Many-colored Bush Anole]
    keepingRank: 299
    taxonUrl: https://reptile-database.reptarium.cz/Polychrus/marmoratus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 48
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 105
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 33
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -4.75
      lon: -60.25
      label: Amazonas, Brazil
      source: gard_1_1
    notes:
      breeding: A clutch usually holds 4-12 eggs.
