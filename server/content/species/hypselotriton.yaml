genus: Hypselotriton
family: Salamandridae
species:
  - id: hypselotriton-orientalis
    scientificName: Hypselotriton orientalis
    commonName: Chinese Fire-bellied Newt
    aliases: [Oriental Fire-bellied Newt, Cynops orientalis, Dwarf Fire-bellied Newt]
    keepingRank: 312
    taxonUrl: https://amphibiaweb.org/species/4244
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 8
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 20
    temperature:
      day: [16, 21]
      night: [14, 19]
      baskingMax: null
      water: [15, 20]
    humidity:
      percent: [60, 85]
    enclosure:
      sizeCm: [60, 30, 30]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 28.75
      lon: 116.75
      label: Jiangxi, China
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin contains tetrodotoxin: wash your hands and keep it away from mouths, cuts and pets.
    notes:
      breeding: >-
        Winter at 8–12 °C. About 100 eggs are folded singly into leaves. The tiny young live on land and need
        springtails.
      health: >-
        Often sold wrongly for tropical tanks; water above 23 °C leads to sores, especially in new imports.
