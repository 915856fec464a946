genus: Crotaphytus
family: Crotaphytidae
species:
  - id: crotaphytus-bicinctores
    scientificName: Crotaphytus bicinctores
    commonName: Great Basin Collared Lizard
    aliases: [Desert Collared Lizard, Mojave Black-collared Lizard]
    keepingRank: 474
    taxonUrl: https://reptile-database.reptarium.cz/Crotaphytus/bicinctores
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 28
    lifespanYears: [7, 10]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [27, 33]
      night: [17, 22]
      baskingMax: 46
    humidity:
      percent: [20, 40]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 38.25
      lon: -115.75
      label: Central Nevada, United States
      source: gard_1_1
    notes:
      breeding: Females lay one or two clutches of 3-7 eggs.
  - id: crotaphytus-collaris
    scientificName: Crotaphytus collaris
    commonName: Eastern Collared Lizard
    aliases: [Collared Lizard, Common Collared Lizard, Mountain Boomer]
    keepingRank: 313
    taxonUrl: https://reptile-database.reptarium.cz/Crotaphytus/collaris
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 30
    lifespanYears: [8, 13]
    reproductiveMode: eggs
    incubationDays: 52
    temperature:
      day: [27, 33]
      night: [18, 23]
      baskingMax: 45
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 33.25
      lon: -102.75
      label: Western Texas, United States
      source: gard_1_1
    notes:
      breeding: Females lay two to four clutches of 4-10 eggs.
