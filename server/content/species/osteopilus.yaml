genus: Osteopilus
family: Hylidae
species:
  - id: osteopilus-septentrionalis
    scientificName: Osteopilus septentrionalis
    commonName: Cuban Tree Frog
    aliases: [Hyla septentrionalis]
    keepingRank: 330
    taxonUrl: https://amphibiaweb.org/species/1019
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 9
    lifespanYears: [5, 12]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 29]
      night: [20, 24]
      baskingMax: 31
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 22.25
      lon: -79.75
      label: Villa Clara, Cuba
      source: iucn_amphibians_2017
    cautions:
      - Its skin secretion burns the eyes and nose, and it eats smaller frogs.
      - "Invasive in Florida and the Caribbean: never release it."
    notes:
      breeding: >-
        Warm rain triggers a surface film of 1,000 or more eggs. Females may eat the much smaller males.
  - id: osteopilus-vastus
    scientificName: Osteopilus vastus
    commonName: Hispaniolan Giant Tree Frog
    aliases: [Hyla vasta]
    keepingRank: 850
    taxonUrl: https://amphibiaweb.org/species/988
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 12
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [22, 26]
      night: [19, 22]
      baskingMax: null
      water: [20, 24]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [90, 60, 90]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 19.25
      lon: -70.75
      label: Cibao, Dominican Republic
      source: iucn_amphibians_2017
    cautions:
      - Its skin secretion burns the eyes and nose, and it eats smaller frogs.
    notes:
      breeding: >-
        Rarely bred; several hundred eggs are laid at the edge of streams, and tadpoles need a current.
      health: It comes from shaded hill streams and should be kept below 28 °C.
