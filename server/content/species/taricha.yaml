genus: Taricha
family: Salamandridae
species:
  - id: taricha-granulosa
    scientificName: Taricha granulosa
    commonName: Rough-skinned Newt
    aliases: [Roughskin Newt, Oregon Newt]
    keepingRank: 608
    taxonUrl: https://amphibiaweb.org/species/4288
    habitat: temperate_forest
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 17
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 24
    temperature:
      day: [14, 19]
      night: [10, 16]
      baskingMax: null
      water: [12, 18]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [80, 40, 40]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 48.75
      lon: -124.25
      label: Vancouver Island, Canada
      source: iucn_amphibians_2017
    cautions:
      - >-
        One newt can hold enough tetrodotoxin to kill an adult if swallowed: wear gloves, and do not keep it
        where children or pets can reach.
    notes:
      breeding: >-
        Winter at 5–8 °C. Females attach eggs singly to plants over several weeks, often 100 or more in all.
      health: Provide both land and water, and keep it below 22 °C.
