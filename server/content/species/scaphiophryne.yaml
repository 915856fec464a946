genus: Scaphiophryne
family: Microhylidae
species:
  - id: scaphiophryne-gottlebei
    scientificName: Scaphiophryne gottlebei
    commonName: Malagasy Rainbow Frog
    aliases: [Painted Burrowing Frog, Ornate Hopper, Red Rain Frog]
    keepingRank: 483
    taxonUrl: https://amphibiaweb.org/species/2074
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 3.3
    lifespanYears: [2, 5]
    reproductiveMode: eggs
    incubationDays: 3
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [17, 21]
      baskingMax: null
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -22.75
      lon: 45.25
      label: Isalo Massif, Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Endangered, short-lived and almost never bred in captivity, so most offered for sale come from the
        wild.
    notes:
      breeding: Wild females lay about 170–200 eggs in canyon pools.
      health: It needs damp sand to dig in and rock to climb, below 28 °C.
  - id: scaphiophryne-madagascariensis
    scientificName: Scaphiophryne madagascariensis
    commonName: Madagascar Rain Frog
    aliases: [Green Rain Frog]
    keepingRank: 471
    taxonUrl: https://amphibiaweb.org/species/2075
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 5
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [18, 23]
      night: [13, 18]
      baskingMax: null
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 40, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -20.25
      lon: 47.25
      label: Central highlands, Madagascar
      source: iucn_amphibians_2017
    notes:
      breeding: After a dry winter at 12–16 °C, rain triggers several hundred eggs.
      health: "A high-altitude frog: keep it below 25 °C."
  - id: scaphiophryne-marmorata
    scientificName: Scaphiophryne marmorata
    commonName: Green Burrowing Frog
    aliases: [Marbled Rain Frog, Green Marbled Burrowing Frog]
    keepingRank: 339
    taxonUrl: https://amphibiaweb.org/species/2076
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 4.2
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 2
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [17, 20]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -18.25
      lon: 48.25
      label: Alaotra-Mangoro, Madagascar
      source: iucn_amphibians_2017
    notes:
      breeding: A cool, dry winter followed by rain triggers several hundred floating eggs.
      health: It climbs low branches at night. Keep it below 27 °C.
