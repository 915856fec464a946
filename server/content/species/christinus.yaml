genus: Christinus
family: Gekkonidae
species:
  - id: christinus-marmoratus
    scientificName: Christinus marmoratus
    commonName: Australian Marbled Gecko
    aliases: [Southern Marbled Gecko, Phyllodactylus marmoratus]
    keepingRank: 344
    taxonUrl: https://reptile-database.reptarium.cz/Christinus/marmoratus
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 12
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 85
    temperature:
      day: [20, 25]
      night: [14, 19]
      baskingMax: 29
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -33.25
      lon: 134.75
      label: Eyre Peninsula, South Australia
      source: gard_1_1
    notes:
      breeding: >-
        Usually lays one clutch of two eggs a year, after a winter at about 12-15 °C. Incubate at 24-26 °C.
      health: A cool-climate gecko that needs a retreat below 24 °C in summer.
