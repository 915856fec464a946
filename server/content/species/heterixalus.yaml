genus: Heterixalus
family: Hyperoliidae
species:
  - id: heterixalus-alboguttatus
    scientificName: Heterixalus alboguttatus
    commonName: Starry Night Reed Frog
    aliases: [White-spotted Reed Frog]
    keepingRank: 526
    taxonUrl: https://amphibiaweb.org/species/486
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [23, 28]
      night: [19, 22]
      baskingMax: 30
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -21.25
      lon: 47.75
      label: Vatovavy, Madagascar
      source: iucn_amphibians_2017
    notes:
      breeding: Females lay up to 500 eggs in clumps on plants in the water.
  - id: heterixalus-betsileo
    scientificName: Heterixalus betsileo
    commonName: Betsileo Reed Frog
    keepingRank: 816
    taxonUrl: https://amphibiaweb.org/species/488
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 2.6
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [20, 25]
      night: [15, 19]
      baskingMax: 28
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -20.25
      lon: 47.75
      label: Eastern highlands, Madagascar
      source: iucn_amphibians_2017
    notes:
      breeding: Eggs are attached to water plants in clumps of 10–80.
      health: A highland frog that needs cooler nights than coastal reed frogs.
  - id: heterixalus-madagascariensis
    scientificName: Heterixalus madagascariensis
    commonName: Blue-back Reed Frog
    aliases: [Madagascar Reed Frog, Powder Blue Reed Frog]
    keepingRank: 538
    taxonUrl: https://amphibiaweb.org/species/491
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3.5
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -18.75
      lon: 48.75
      label: Atsinanana, Madagascar
      source: iucn_amphibians_2017
    notes:
      breeding: Breeds readily, laying a few hundred eggs in clumps in the water.
