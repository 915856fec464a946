genus: Trachylepis
family: Scincidae
species:
  - id: trachylepis-margaritifer
    scientificName: Trachylepis margaritifer
    commonName: Rainbow Skink
    aliases: [Rainbow Rock Skink, Trachylepis margaritifera, Mabuya margaritifer]
    keepingRank: 677
    taxonUrl: https://reptile-database.reptarium.cz/Trachylepis/margaritifer
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 26
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [25, 31]
      night: [19, 23]
      baskingMax: 40
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [100, 50, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -16.75
      lon: 32.75
      label: North-eastern Zimbabwe
      source: gard_1_1
    notes:
      breeding: Lays about 6-10 eggs under a rock. Incubate at 28-29 °C.
  - id: trachylepis-perrotetii
    scientificName: Trachylepis perrotetii
    commonName: African Red-sided Skink
    aliases: [Fire-sided Skink, Teita Mabuya, Mabuya perrotetii]
    keepingRank: 288
    taxonUrl: https://reptile-database.reptarium.cz/Trachylepis/perrotetii
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 33
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [26, 31]
      night: [21, 24]
      baskingMax: 40
    humidity:
      percent: [45, 70]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 9.75
      lon: 9.75
      label: Central Nigeria
      source: gard_1_1
    notes:
      breeding: >-
        Lays about 8-20 eggs in the rains, after resting through the dry season. Incubate at 28-29 °C.
  - id: trachylepis-quinquetaeniata
    scientificName: Trachylepis quinquetaeniata
    commonName: African Five-lined Skink
    aliases: [African Blue-tailed Skink, Rainbow Mabuya, Mabuya quinquetaeniata]
    keepingRank: 189
    taxonUrl: https://reptile-database.reptarium.cz/Trachylepis/quinquetaeniata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 23
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 40
    temperature:
      day: [26, 32]
      night: [20, 24]
      baskingMax: 41
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [100, 50, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 11.25
      lon: 18.75
      label: Southern Chad
      source: gard_1_1
    notes:
      breeding: Lays about 4-10 eggs in damp sand. Incubate at 28-30 °C.
  - id: trachylepis-striata
    scientificName: Trachylepis striata
    commonName: African Striped Skink
    aliases: [Striped Skink, Mabuya striata]
    keepingRank: 404
    taxonUrl: https://reptile-database.reptarium.cz/Trachylepis/striata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 22
    lifespanYears: [5, 8]
    reproductiveMode: live
    temperature:
      day: [24, 30]
      night: [18, 22]
      baskingMax: 38
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [90, 45, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -8.75
      lon: 29.75
      label: Northern Zambia
      source: gard_1_1
    notes:
      breeding: Bears three to nine live young about three months after mating.
  - id: trachylepis-varia
    scientificName: Trachylepis varia
    commonName: Variable Skink
    aliases: [Mabuya varia]
    keepingRank: 821
    taxonUrl: https://reptile-database.reptarium.cz/Trachylepis/varia
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [2, 5]
    reproductiveMode: live
    temperature:
      day: [24, 29]
      night: [17, 21]
      baskingMax: 37
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -10.75
      lon: 29.25
      label: Luapula, Zambia
      source: gard_1_1
    notes:
      breeding: Usually bears 2-10 live young, though some populations lay eggs.
