genus: Gonatodes
family: Sphaerodactylidae
species:
  - id: gonatodes-albogularis
    scientificName: Gonatodes albogularis
    commonName: Yellow-headed Gecko
    aliases: [White-throated Clawed Gecko]
    keepingRank: 294
    taxonUrl: https://reptile-database.reptarium.cz/Gonatodes/albogularis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 8
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [25, 28]
      night: [21, 24]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 30, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 8.75
      lon: -78.25
      label: Eastern Panama
      source: gard_1_1
    notes:
      breeding: Each single egg hatches in about 60-90 days; females may share a laying site.
