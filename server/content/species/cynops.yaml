genus: Cynops
family: Salamandridae
species:
  - id: cynops-pyrrhogaster
    scientificName: Cynops pyrrhogaster
    commonName: Japanese Fire-bellied Newt
    aliases: [Japanese Newt, Japanese Firebelly Newt]
    keepingRank: 590
    taxonUrl: https://amphibiaweb.org/species/4245
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 11
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 21
    temperature:
      day: [16, 22]
      night: [14, 19]
      baskingMax: null
      water: [15, 21]
    humidity:
      percent: [60, 85]
    enclosure:
      sizeCm: [60, 30, 35]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 35.75
      lon: 136.25
      label: Fukui, Japan
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin contains tetrodotoxin: wash your hands and keep it away from mouths, cuts and pets.
    notes:
      breeding: >-
        Winter at 5–10 °C. Females fold up to 200 eggs singly into leaves in spring. The young live on land
        for one to three years.
      health: Provide still, thickly planted water and a small island, and keep it below 24 °C.
