genus: Tropidurus
family: Tropiduridae
species:
  - id: tropidurus-hispidus
    scientificName: Tropidurus hispidus
    commonName: Peters' Lava Lizard
    aliases: [Neotropical Lava Lizard, Guyana Lava Lizard]
    keepingRank: 559
    taxonUrl: https://reptile-database.reptarium.cz/Tropidurus/hispidus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 28
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [27, 32]
      night: [22, 25]
      baskingMax: 42
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 60, 75]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -5.2
      lon: -39.5
      label: Ceará, Brazil
    notes:
      breeding: Females lay several clutches of 4-10 eggs.
      diet: Offer flowers or soft leaves weekly.
