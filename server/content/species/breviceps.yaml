genus: Breviceps
family: Brevicipitidae
species:
  - id: breviceps-adspersus
    scientificName: Breviceps adspersus
    commonName: Common Rain Frog
    aliases: [Bushveld Rain Frog, Potato Frog]
    keepingRank: 825
    taxonUrl: https://amphibiaweb.org/species/2372
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 4.5
    lifespanYears: [4, 10]
    reproductiveMode: eggs
    incubationDays: 42
    temperature:
      day: [22, 27]
      night: [17, 21]
      baskingMax: null
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [60, 40, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -21.25
      lon: 24.25
      label: Central District, Botswana
      source: iucn_amphibians_2017
    cautions:
      - "When alarmed it inflates and oozes a sticky irritant: wash your hands after contact."
    notes:
      breeding: A clutch holds about 45 eggs, and the female stays nearby.
  - id: breviceps-mossambicus
    scientificName: Breviceps mossambicus
    commonName: Mozambique Rain Frog
    aliases: [Flat-faced Frog]
    keepingRank: 355
    taxonUrl: https://amphibiaweb.org/species/2378
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 4.5
    lifespanYears: [4, 10]
    reproductiveMode: eggs
    incubationDays: 45
    temperature:
      day: [23, 27]
      night: [18, 22]
      baskingMax: null
    humidity:
      percent: [55, 70]
    enclosure:
      sizeCm: [60, 40, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -17.75
      lon: 33.75
      label: Manica, Mozambique
      source: iucn_amphibians_2017
    cautions:
      - "When alarmed it inflates and oozes a sticky irritant: wash your hands after contact."
    notes:
      breeding: A clutch holds 20–30 eggs.
