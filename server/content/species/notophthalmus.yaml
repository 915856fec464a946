genus: Notophthalmus
family: Salamandridae
species:
  - id: notophthalmus-viridescens
    scientificName: Notophthalmus viridescens
    commonName: Eastern Newt
    aliases: [Red-spotted Newt, Red Eft, Central Newt]
    keepingRank: 311
    taxonUrl: https://amphibiaweb.org/species/4265
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 9.5
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 28
    temperature:
      day: [16, 21]
      night: [13, 18]
      baskingMax: null
      water: [15, 20]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [60, 30, 35]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 40.25
      lon: -83.25
      label: Ohio, United States
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin contains tetrodotoxin, most of all in the red juveniles: wash your hands and keep it away
        from pets.
    notes:
      diet: Juveniles on land, called efts, need springtails and fruit flies.
      breeding: >-
        Winter at 5–8 °C. Females wrap 200–375 eggs singly in leaves. Efts need a woodland terrarium for two
        to three years.
