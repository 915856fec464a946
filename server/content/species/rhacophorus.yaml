genus: Rhacophorus
family: Rhacophoridae
species:
  - id: rhacophorus-nigropalmatus
    scientificName: Rhacophorus nigropalmatus
    commonName: Wallace's Flying Frog
    aliases: [Wallace's Tree Frog]
    keepingRank: 712
    taxonUrl: https://amphibiaweb.org/species/4524
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 9.5
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 7
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [120, 60, 120]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 5.25
      lon: 101.25
      label: Perak, Malaysia
      source: iucn_amphibians_2017
    notes:
      breeding: Rarely bred; nests of up to several hundred eggs are built over muddy pools.
      health: A delicate canopy glider that seldom survives in an ordinary-sized tank.
  - id: rhacophorus-reinwardtii
    scientificName: Rhacophorus reinwardtii
    commonName: Reinwardt's Flying Frog
    aliases: [Black-webbed Tree Frog, Java Flying Frog, Blue-webbed Gliding Frog]
    keepingRank: 406
    taxonUrl: https://amphibiaweb.org/species/4532
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 7
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 7
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [90, 45, 90]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -6.7
      lon: 106.8
      label: West Java, Indonesia
    notes:
      breeding: Nests wrapped in leaves hold about 60–150 eggs.
