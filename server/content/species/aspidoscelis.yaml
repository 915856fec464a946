genus: Aspidoscelis
family: Teiidae
species:
  - id: aspidoscelis-deppii
    scientificName: Aspidoscelis deppii
    commonName: Black-bellied Racerunner
    aliases: [Blackbelly Racerunner, Deppe's Whiptail, Cnemidophorus deppii]
    keepingRank: 679
    taxonUrl: https://reptile-database.reptarium.cz/Aspidoscelis/deppii
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 24
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [28, 33]
      night: [22, 25]
      baskingMax: 46
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [120, 50, 45]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: 16.25
      lon: -93.25
      label: Chiapas, Mexico
      source: iucn_reptiles_v6_3
    notes:
      breeding: Females lay several clutches of 1-4 eggs.
  - id: aspidoscelis-motaguae
    scientificName: Aspidoscelis motaguae
    commonName: Giant Whiptail
    aliases: [Cnemidophorus motaguae]
    keepingRank: 810
    taxonUrl: https://reptile-database.reptarium.cz/Aspidoscelis/motaguae
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 42
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [27, 33]
      night: [21, 24]
      baskingMax: 46
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [150, 70, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: 16.75
      lon: -95.25
      label: Oaxaca, Mexico
      source: gard_1_1
    notes:
      breeding: A clutch holds about 2-5 eggs.
