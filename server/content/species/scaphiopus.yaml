genus: Scaphiopus
family: Scaphiopodidae
species:
  - id: scaphiopus-couchii
    scientificName: Scaphiopus couchii
    commonName: Couch's Spadefoot
    aliases: [Couch's Spadefoot Toad]
    keepingRank: 445
    taxonUrl: https://amphibiaweb.org/species/5274
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 7
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [24, 29]
      night: [18, 23]
      baskingMax: null
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [60, 40, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 30.25
      lon: -104.25
      label: West Texas, United States
      source: iucn_amphibians_2017
    cautions:
      - "Its skin secretion causes sneezing and stings eyes and cuts: wear gloves."
    notes:
      breeding: Females lay about 3,000 eggs, and tadpoles can transform in eight to ten days at 30 °C.
  - id: scaphiopus-holbrookii
    scientificName: Scaphiopus holbrookii
    commonName: Eastern Spadefoot
    aliases: [Eastern Spadefoot Toad]
    keepingRank: 424
    taxonUrl: https://amphibiaweb.org/species/5275
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 6
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [21, 26]
      night: [17, 21]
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
      lat: 34.75
      lon: -83.25
      label: South Carolina, United States
      source: iucn_amphibians_2017
    cautions:
      - "Its skin secretion causes sneezing and stings eyes and cuts: wear gloves."
    notes:
      breeding: Females lay 3,000–5,500 eggs, and tadpoles transform in two to six weeks.
