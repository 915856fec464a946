genus: Dermatonotus
family: Microhylidae
species:
  - id: dermatonotus-muelleri
    scientificName: Dermatonotus muelleri
    commonName: Muller's Termite Frog
    aliases: [Mueller's Termite Frog]
    keepingRank: 425
    taxonUrl: https://amphibiaweb.org/species/2115
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 6.5
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 40, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -16.25
      lon: -50.25
      label: Goiás, Brazil
      source: iucn_amphibians_2017
    notes:
      diet: >-
        A termite specialist that can be hard to wean onto tiny crickets; buy only a frog that is feeding.
      breeding: >-
        Females lay several thousand floating eggs after the first storms. Give 15–20 cm of soil for the dry
        rest.
