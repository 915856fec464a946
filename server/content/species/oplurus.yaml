genus: Oplurus
family: Opluridae
species:
  - id: oplurus-cuvieri
    scientificName: Oplurus cuvieri
    commonName: Madagascan Collared Iguana
    aliases: [Cuvier's Madagascar Swift, Madagascan Spiny-tailed Iguana]
    keepingRank: 486
    taxonUrl: https://reptile-database.reptarium.cz/Oplurus/cuvieri
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 36
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [27, 32]
      night: [20, 24]
      baskingMax: 43
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [120, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -18.75
      lon: 45.25
      label: Western Madagascar
      source: gard_1_1
    notes:
      breeding: A clutch holds 2-5 eggs.
  - id: oplurus-cyclurus
    scientificName: Oplurus cyclurus
    commonName: Merrem's Madagascar Swift
    aliases: [Madagascan Spiny-tailed Swift]
    keepingRank: 516
    taxonUrl: https://reptile-database.reptarium.cz/Oplurus/cyclurus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 26
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [27, 32]
      night: [20, 23]
      baskingMax: 43
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [100, 50, 100]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -20.25
      lon: 45.75
      label: Menabe, Madagascar
      source: gard_1_1
    notes:
      breeding: A clutch holds about four eggs.
  - id: oplurus-grandidieri
    scientificName: Oplurus grandidieri
    commonName: Grandidier's Madagascar Swift
    aliases: [Madagascan Blue Rock Iguana]
    keepingRank: 779
    taxonUrl: https://reptile-database.reptarium.cz/Oplurus/grandidieri
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 33
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    temperature:
      day: [25, 31]
      night: [17, 21]
      baskingMax: 43
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [120, 60, 90]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: -21.75
      lon: 46.25
      label: Ihorombe, Madagascar
      source: gard_1_1
    notes:
      breeding: A clutch holds about two eggs.
