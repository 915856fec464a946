genus: Smilisca
family: Hylidae
species:
  - id: smilisca-baudinii
    scientificName: Smilisca baudinii
    commonName: Mexican Tree Frog
    aliases: [Common Mexican Tree Frog, Baudin's Tree Frog]
    keepingRank: 497
    taxonUrl: https://amphibiaweb.org/species/1164
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 7
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 29]
      night: [20, 24]
      baskingMax: null
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 18.25
      lon: -95.25
      label: Veracruz, Mexico
      source: iucn_amphibians_2017
    notes:
      breeding: Rain after a dry season triggers a surface film of 2,500–3,500 eggs.
      health: In dry conditions it hides and forms a cocoon of skin.
  - id: smilisca-phaeota
    scientificName: Smilisca phaeota
    commonName: Masked Tree Frog
    aliases: [New Granada Cross-banded Tree Frog]
    keepingRank: 518
    taxonUrl: https://amphibiaweb.org/species/1166
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 6.5
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 9.25
      lon: -79.25
      label: Central Panama
      source: iucn_amphibians_2017
    notes:
      breeding: Spawns readily in small pools, laying up to 2,000 floating eggs.
