genus: Laemanctus
family: Corytophanidae
species:
  - id: laemanctus-longipes
    scientificName: Laemanctus longipes
    commonName: Eastern Casquehead Iguana
    aliases: [Conehead Lizard, Casque-headed Iguana]
    keepingRank: 604
    taxonUrl: https://reptile-database.reptarium.cz/Laemanctus/longipes
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 65
    lifespanYears: [8, 14]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 34
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [100, 60, 150]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 17.25
      lon: -91.25
      label: Western Petén, Guatemala
      source: gard_1_1
    notes:
      breeding: Females lay two or three clutches of 3-7 eggs.
