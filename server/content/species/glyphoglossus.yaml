genus: Glyphoglossus
family: Microhylidae
species:
  - id: glyphoglossus-guttulatus
    scientificName: Glyphoglossus guttulatus
    commonName: Burmese Squat Frog
    aliases: [Blotched Burrowing Frog, Calluella guttulata]
    keepingRank: 722
    taxonUrl: https://amphibiaweb.org/species/5371
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 4.5
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 14.75
      lon: 99.25
      label: Kanchanaburi, Thailand
      source: iucn_amphibians_2017
    notes:
      breeding: Rarely bred; the first monsoon storms trigger several hundred or more floating eggs.
