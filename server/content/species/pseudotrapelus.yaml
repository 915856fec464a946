genus: Pseudotrapelus
family: Agamidae
species:
  - id: pseudotrapelus-sinaitus
    scientificName: Pseudotrapelus sinaitus
    commonName: Sinai Agama
    aliases: [Agama sinaita]
    keepingRank: 652
    taxonUrl: https://reptile-database.reptarium.cz/Pseudotrapelus/sinaitus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 22
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    temperature:
      day: [28, 34]
      night: [20, 24]
      baskingMax: 45
    humidity:
      percent: [20, 35]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 20.75
      lon: 36.75
      label: Red Sea Hills, Sudan
      source: gard_1_1
    notes:
      diet: Takes many small insects and a few flowers.
      breeding: Lays three to nine eggs; males turn blue in season. Incubate at 29-31 °C.
