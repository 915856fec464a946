genus: Ophisaurus
family: Anguidae
species:
  - id: ophisaurus-ventralis
    scientificName: Ophisaurus ventralis
    commonName: Eastern Glass Lizard
    aliases: [Glass Snake]
    keepingRank: 795
    taxonUrl: https://reptile-database.reptarium.cz/Ophisaurus/ventralis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 75
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 34
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 60, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 31.75
      lon: -83.25
      label: Southern Georgia, United States
      source: gard_1_1
    notes:
      breeding: A clutch holds 5-17 eggs, which the female guards.
