genus: Matobosaurus
family: Gerrhosauridae
species:
  - id: matobosaurus-validus
    scientificName: Matobosaurus validus
    commonName: Giant Plated Lizard
    aliases: [Gerrhosaurus validus]
    keepingRank: 473
    taxonUrl: https://reptile-database.reptarium.cz/Matobosaurus/validus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 68
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 90
    temperature:
      day: [25, 31]
      night: [18, 22]
      baskingMax: 44
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [200, 90, 90]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: -19.25
      lon: 31.75
      label: Masvingo, Zimbabwe
      source: gard_1_1
    notes:
      breeding: Females lay 2-5 large eggs in soil-filled rock cracks.
      diet: Leaves, flowers and figs should make up half of an adult's diet.
