genus: Latastia
family: Lacertidae
species:
  - id: latastia-longicaudata
    scientificName: Latastia longicaudata
    commonName: Common Long-tailed Lizard
    aliases: [Southern Long-tailed Lizard]
    keepingRank: 468
    taxonUrl: https://reptile-database.reptarium.cz/Latastia/longicaudata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 36
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [28, 33]
      night: [21, 25]
      baskingMax: 45
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: 11.75
      lon: 23.75
      label: Darfur, Sudan
      source: gard_1_1
    notes:
      breeding: Clutches of 3-8 eggs follow the start of the rains; never hibernate it.
