genus: Acanthodactylus
family: Lacertidae
species:
  - id: acanthodactylus-pardalis
    scientificName: Acanthodactylus pardalis
    commonName: Leopard Fringe-fingered Lizard
    aliases: [Egyptian Fringe-fingered Lizard, Leopard Fringe-toed Lizard]
    keepingRank: 664
    taxonUrl: https://reptile-database.reptarium.cz/Acanthodactylus/pardalis
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 17
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [26, 32]
      night: [17, 22]
      baskingMax: 44
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: 30.75
      lon: 25.25
      label: Matruh coast, Egypt
      source: gard_1_1
    notes:
      breeding: Clutches of 3-6 eggs follow six to eight weeks at 12-16 °C.
