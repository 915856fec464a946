genus: Microhyla
family: Microhylidae
species:
  - id: microhyla-butleri
    scientificName: Microhyla butleri
    commonName: Butler's Pygmy Frog
    aliases: [Painted Chorus Frog, Butler's Rice Frog]
    keepingRank: 823
    taxonUrl: https://amphibiaweb.org/species/2171
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 2.3
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [22, 27]
      night: [19, 23]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [45, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 19.75
      lon: 104.75
      label: Nghe An, Vietnam
      source: iucn_amphibians_2017
    notes:
      diet: Only springtails and small fruit flies are small enough.
      breeding: Females lay a floating film of a few hundred eggs.
  - id: microhyla-pulchra
    scientificName: Microhyla pulchra
    commonName: Beautiful Pygmy Frog
    aliases: [Marbled Pygmy Frog, Guangdong Rice Frog]
    keepingRank: 678
    taxonUrl: https://amphibiaweb.org/species/2185
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 3.2
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [23, 27]
      night: [19, 23]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [60, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 21.75
      lon: 107.75
      label: Guangxi coast, China
      source: iucn_amphibians_2017
    notes:
      breeding: Females lay about 1,000 floating eggs.
      health: It leaps remarkably far, so open the enclosure with care.
