genus: Afrixalus
family: Hyperoliidae
species:
  - id: afrixalus-dorsalis
    scientificName: Afrixalus dorsalis
    commonName: Striped Spiny Reed Frog
    aliases: [Brown Banana Frog]
    keepingRank: 463
    taxonUrl: https://amphibiaweb.org/species/448
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 2.7
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 6.75
      lon: -6.25
      label: South-western Ivory Coast
      source: iucn_amphibians_2017
    notes:
      breeding: Up to 100 eggs are glued inside folded leaves above the water.
  - id: afrixalus-fornasini
    scientificName: Afrixalus fornasini
    commonName: Fornasini's Spiny Reed Frog
    aliases: [Greater Leaf-folding Frog, Afrixalus fornasinii]
    keepingRank: 793
    taxonUrl: https://amphibiaweb.org/species/451
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3.6
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 30
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 60]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -14.75
      lon: 36.25
      label: Niassa, Mozambique
      source: iucn_amphibians_2017
    notes:
      diet: It also eats the eggs of other frogs, and of its own kind.
      breeding: About 30–80 eggs are glued inside a folded leaf above the water.
