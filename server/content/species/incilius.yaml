genus: Incilius
family: Bufonidae
species:
  - id: incilius-alvarius
    scientificName: Incilius alvarius
    commonName: Colorado River Toad
    aliases: [Sonoran Desert Toad, Bufo alvarius]
    keepingRank: 772
    taxonUrl: https://amphibiaweb.org/species/97
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 29]
      night: [18, 23]
      baskingMax: 32
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 30.75
      lon: -111.25
      label: Sonora, Mexico
      source: iucn_amphibians_2017
    cautions:
      - >-
        Its skin toxin can kill a dog and is dangerous if swallowed: wear gloves and keep it away from
        children and pets.
      - >-
        Its secretions contain controlled substances, and keeping is restricted in some places, including
        California.
    notes:
      breeding: Rarely bred. After a winter at 12–15 °C, hot weather and storms trigger about 8,000 eggs.
      health: Give it dry ground, a damp burrow and a bowl large enough to sit in.
  - id: incilius-valliceps
    scientificName: Incilius valliceps
    commonName: Gulf Coast Toad
    aliases: [Southern Gulf Coast Toad, Bufo valliceps]
    keepingRank: 748
    taxonUrl: https://amphibiaweb.org/species/305
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 8.5
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [75, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 16.25
      lon: -89.75
      label: Petén, Guatemala
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the eyes release a toxin that can harm pets and irritates eyes: wash your hands after
        contact.
    notes:
      breeding: Summer rain triggers several thousand eggs; tadpoles transform in three to four weeks.
