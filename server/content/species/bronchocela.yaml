genus: Bronchocela
family: Agamidae
species:
  - id: bronchocela-cristatella
    scientificName: Bronchocela cristatella
    commonName: Green Crested Lizard
    aliases: [Calotes cristatellus]
    keepingRank: 836
    taxonUrl: https://reptile-database.reptarium.cz/Bronchocela/cristatella
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 50
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 33
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [100, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 0.25
      lon: 114.25
      label: Kalimantan, Borneo, Indonesia
      source: gard_1_1
    notes:
      breeding: Lays one to four spindle-shaped eggs, usually two. Incubate at 25-27 °C.
      health: >-
        Highly nervous and quick to dehydrate; it needs dense foliage, twice-daily misting and no handling.
