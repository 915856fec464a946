genus: Eremias
family: Lacertidae
species:
  - id: eremias-argus
    scientificName: Eremias argus
    commonName: Mongolian Racerunner
    aliases: [Mongolia Racerunner]
    keepingRank: 738
    taxonUrl: https://reptile-database.reptarium.cz/Eremias/argus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 14
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 40
    temperature:
      day: [23, 29]
      night: [15, 20]
      baskingMax: 40
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [75, 45, 40]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 42.25
      lon: 115.25
      label: Inner Mongolia, China
      source: gard_1_1
    notes:
      breeding: Clutches of 2-6 eggs follow three or four months at 4-8 °C.
  - id: eremias-arguta
    scientificName: Eremias arguta
    commonName: Steppe Runner
    aliases: [Steppe Racerunner]
    keepingRank: 514
    taxonUrl: https://reptile-database.reptarium.cz/Eremias/arguta
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 17
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 45
    temperature:
      day: [24, 30]
      night: [15, 20]
      baskingMax: 41
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [90, 45, 40]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 47.25
      lon: 61.25
      label: Aral steppe, Kazakhstan
      source: gard_1_1
    notes:
      breeding: Clutches of 3-8 eggs follow three months at 5-8 °C.
