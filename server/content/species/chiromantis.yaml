genus: Chiromantis
family: Rhacophoridae
species:
  - id: chiromantis-xerampelina
    scientificName: Chiromantis xerampelina
    commonName: Grey Foam-nest Tree Frog
    aliases: [African Foam-nest Frog, Southern Foam-nest Frog]
    keepingRank: 839
    taxonUrl: https://amphibiaweb.org/species/4377
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 7
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [25, 30]
      night: [19, 23]
      baskingMax: 34
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: -16.75
      lon: 30.25
      label: Northern Zimbabwe
      source: iucn_amphibians_2017
    notes:
      breeding: Several males help one female to build a nest of 500–1,200 eggs.
      health: >-
        Unlike its relatives it needs dry air and a basking branch. Turning chalk white in the warmth is
        normal.
