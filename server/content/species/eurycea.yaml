genus: Eurycea
family: Plethodontidae
species:
  - id: eurycea-cirrigera
    scientificName: Eurycea cirrigera
    commonName: Southern Two-lined Salamander
    aliases: [Eurycea bislineata cirrigera]
    keepingRank: 620
    taxonUrl: https://amphibiaweb.org/species/4050
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 8.5
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 45
    temperature:
      day: [15, 20]
      night: [11, 16]
      baskingMax: null
      water: [13, 18]
    humidity:
      percent: [80, 95]
    enclosure:
      sizeCm: [45, 30, 30]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 35.75
      lon: -84.25
      label: Tennessee, United States
      source: iucn_amphibians_2017
    notes:
      diet: Fruit flies and springtails suit its very small mouth.
      breeding: >-
        In early spring 15–100 eggs are fixed beneath a stone in flowing water. Larvae take one to two years
        to transform.
