genus: Triprion
family: Hylidae
species:
  - id: triprion-petasatus
    scientificName: Triprion petasatus
    commonName: Yucatan Casque-headed Tree Frog
    aliases: [Duck-billed Tree Frog, Shovel-headed Tree Frog]
    keepingRank: 492
    taxonUrl: https://amphibiaweb.org/species/1195
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 6.5
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [25, 29]
      night: [20, 24]
      baskingMax: 31
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 19.25
      lon: -89.25
      label: Yucatán Peninsula, Mexico
      source: iucn_amphibians_2017
    notes:
      breeding: After a long dry season, females lay up to 1,750 eggs in clumps in the water.
      health: Provide narrow cork tubes, which it plugs with its bony head.
