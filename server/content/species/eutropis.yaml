genus: Eutropis
family: Scincidae
species:
  - id: eutropis-macularia
    scientificName: Eutropis macularia
    commonName: Bronze Grass Skink
    aliases: [Bronze Mabuya, Mabuya macularia]
    keepingRank: 382
    taxonUrl: https://reptile-database.reptarium.cz/Eutropis/macularia
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 35
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 21.25
      lon: 86.75
      label: Odisha, India
      source: gard_1_1
    notes:
      breeding: Lays one to four eggs, sometimes more, under leaf litter. Incubate at 27-28 °C.
  - id: eutropis-multifasciata
    scientificName: Eutropis multifasciata
    commonName: Many-lined Sun Skink
    aliases: [Common Sun Skink, Golden Skink, Mabuya multifasciata]
    keepingRank: 174
    taxonUrl: https://reptile-database.reptarium.cz/Eutropis/multifasciata
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 28
    lifespanYears: [5, 9]
    reproductiveMode: live
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 37
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [100, 50, 50]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 21.75
      lon: 103.25
      label: North-western Vietnam
      source: gard_1_1
    notes:
      breeding: Bears 2-10 live young and can breed all year without cooling.
