genus: Homonota
family: Phyllodactylidae
species:
  - id: homonota-fasciata
    scientificName: Homonota fasciata
    commonName: South American Marked Gecko
    aliases: [Homonota horrida]
    keepingRank: 641
    taxonUrl: https://reptile-database.reptarium.cz/Homonota/fasciata
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 11
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    temperature:
      day: [23, 28]
      night: [16, 20]
      baskingMax: 32
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [45, 35, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -33.25
      lon: -65.75
      label: San Luis, Argentina
      source: gard_1_1
    notes:
      breeding: Lays a single egg at a time under stones, after a winter at about 12-15 °C.
