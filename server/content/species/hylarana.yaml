genus: Hylarana
family: Ranidae
species:
  - id: hylarana-erythraea
    scientificName: Hylarana erythraea
    commonName: Green Paddy Frog
    aliases: [Red-eared Frog, Common Green Frog, Rana erythraea]
    keepingRank: 328
    taxonUrl: https://amphibiaweb.org/species/5028
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 6.5
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 29]
      night: [22, 25]
      baskingMax: null
      water: [24, 27]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [90, 45, 45]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 15.25
      lon: 101.25
      label: Nakhon Ratchasima, Thailand
      source: iucn_amphibians_2017
    notes:
      breeding: >-
        Needs no cooling: rain and floating plants trigger several hundred to 1,500 eggs. Males are much
        smaller than females.
