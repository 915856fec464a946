genus: Paramesotriton
family: Salamandridae
species:
  - id: paramesotriton-chinensis
    scientificName: Paramesotriton chinensis
    commonName: Chinese Warty Newt
    keepingRank: 434
    taxonUrl: https://amphibiaweb.org/species/4271
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 14
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 35
    citesAppendix: II
    temperature:
      day: [15, 21]
      night: [13, 18]
      baskingMax: null
      water: [14, 19]
    humidity:
      percent: [60, 85]
    enclosure:
      sizeCm: [80, 35, 35]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 28.75
      lon: 119.25
      label: Zhejiang, China
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin is toxic, and males fight: house it alone or as a watched pair, and wash your hands after
        contact.
    notes:
      breeding: >-
        Breeds as the water warms from a winter at 8–12 °C, laying roughly 100–200 eggs singly among leaves
        and stones. The young live on land.
      health: Provide a gentle current, caves and water below 22 °C.
  - id: paramesotriton-hongkongensis
    scientificName: Paramesotriton hongkongensis
    commonName: Hong Kong Warty Newt
    aliases: [Hong Kong Newt]
    keepingRank: 784
    taxonUrl: https://amphibiaweb.org/species/5918
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 13
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 32
    citesAppendix: II
    temperature:
      day: [17, 23]
      night: [15, 20]
      baskingMax: null
      water: [16, 21]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [80, 40, 35]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 22.41
      lon: 114.12
      label: Hong Kong, China
    cautions:
      - >-
        The skin is toxic, and males fight: house it alone or as a watched pair, and wash your hands after
        contact.
    notes:
      breeding: >-
        Breeds in the cool season, in water at 13–16 °C, sandwiching about 115 eggs between narrow leaves.
      health: Wild adults spend much of the year on the forest floor, so provide a real land area.
  - id: paramesotriton-labiatus
    scientificName: Paramesotriton labiatus
    commonName: Spotless Paddle-tail Newt
    aliases: [Spotless Stout Newt, Pachytriton labiatus, Paramesotriton ermizhaoi]
    keepingRank: 766
    taxonUrl: https://amphibiaweb.org/species/4268
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 15
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 45
    citesAppendix: II
    temperature:
      day: [14, 20]
      night: [12, 17]
      baskingMax: null
      water: [13, 18]
    humidity:
      percent: [60, 85]
    enclosure:
      sizeCm: [80, 35, 35]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 24.75
      lon: 110.75
      label: Guangxi, China
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin is toxic, and males fight: house it alone or as a watched pair, and wash your hands after
        contact.
    notes:
      breeding: >-
        Rarely bred; about 40 eggs are laid in rock crevices after a cold winter. Most newts sold under this
        name are Pachytriton species, so check before pairing.
      health: A stream newt that needs flowing water below 21 °C.
