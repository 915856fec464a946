genus: Pseudotriton
family: Plethodontidae
species:
  - id: pseudotriton-ruber
    scientificName: Pseudotriton ruber
    commonName: Red Salamander
    aliases: [Northern Red Salamander]
    keepingRank: 794
    taxonUrl: https://amphibiaweb.org/species/4198
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 14
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [14, 19]
      night: [11, 16]
      baskingMax: null
      water: [12, 17]
    humidity:
      percent: [80, 95]
    enclosure:
      sizeCm: [60, 40, 30]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 36.25
      lon: -82.75
      label: Tennessee, United States
      source: iucn_amphibians_2017
    cautions:
      - Its skin is toxic to predators, and it eats smaller salamanders.
    notes:
      diet: Earthworms can form most of the diet.
      breeding: >-
        In autumn 30–130 eggs are fixed under stones in cold spring water. Larvae take two to three years to
        transform.
