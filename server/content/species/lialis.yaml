genus: Lialis
family: Pygopodidae
species:
  - id: lialis-burtonis
    scientificName: Lialis burtonis
    commonName: Burton's Legless Lizard
    aliases: [Burton's Snake-lizard]
    keepingRank: 188
    taxonUrl: https://reptile-database.reptarium.cz/Lialis/burtonis
    habitat: savanna
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 55
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    temperature:
      day: [25, 30]
      night: [18, 23]
      baskingMax: 35
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -25.75
      lon: 134.25
      label: Central Australia
      source: gard_1_1
    cautions:
      - Needs a lifelong supply of lizards as food; Australian states require a licence.
    notes:
      breeding: A clutch holds two eggs, rarely one.
  - id: lialis-jicari
    scientificName: Lialis jicari
    commonName: New Guinea Snake-lizard
    aliases: [Papua Snake Lizard, Jicar's Snake-lizard]
    keepingRank: 743
    taxonUrl: https://reptile-database.reptarium.cz/Lialis/jicari
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 65
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    temperature:
      day: [26, 30]
      night: [22, 25]
      baskingMax: 33
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -7.25
      lon: 143.75
      label: Gulf Province, Papua New Guinea
      source: gard_1_1
    cautions: [Needs a lifelong supply of lizards as food.]
    notes:
      breeding: A clutch holds two eggs.
