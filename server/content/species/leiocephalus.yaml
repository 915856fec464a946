genus: Leiocephalus
family: Leiocephalidae
species:
  - id: leiocephalus-carinatus
    scientificName: Leiocephalus carinatus
    commonName: Northern Curly-tailed Lizard
    aliases: [Saw-scaled Curlytail, Curly-tailed Lizard]
    keepingRank: 248
    taxonUrl: https://reptile-database.reptarium.cz/Leiocephalus/carinatus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 25
    lifespanYears: [7, 11]
    reproductiveMode: eggs
    incubationDays: 68
    temperature:
      day: [27, 32]
      night: [21, 24]
      baskingMax: 42
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 21.75
      lon: -78.75
      label: Ciego de Ávila, Cuba
      source: gard_1_1
    notes:
      breeding: A clutch usually holds 3-7 eggs.
  - id: leiocephalus-personatus
    scientificName: Leiocephalus personatus
    commonName: Jewelled Curly-tailed Lizard
    aliases: [Hispaniolan Masked Curlytail, Haitian Curlytail Lizard, Jeweled Curly-tailed Lizard]
    keepingRank: 291
    taxonUrl: https://reptile-database.reptarium.cz/Leiocephalus/personatus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 21
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [26, 30]
      night: [21, 24]
      baskingMax: 39
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 19.25
      lon: -71.75
      label: Central Hispaniola, Haiti
      source: gard_1_1
    notes:
      breeding: A clutch holds 2-5 eggs.
  - id: leiocephalus-schreibersii
    scientificName: Leiocephalus schreibersii
    commonName: Red-sided Curly-tailed Lizard
    aliases: [Red-sided Curlytail]
    keepingRank: 308
    taxonUrl: https://reptile-database.reptarium.cz/Leiocephalus/schreibersii
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 24
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [27, 33]
      night: [21, 24]
      baskingMax: 44
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [100, 50, 50]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: 19.25
      lon: -71.75
      label: Central Hispaniola, Haiti
      source: gard_1_1
    notes:
      breeding: A clutch holds 2-4 eggs.
