genus: Hyperolius
family: Hyperoliidae
species:
  - id: hyperolius-argus
    scientificName: Hyperolius argus
    commonName: Argus Reed Frog
    aliases: [Boror Reed Frog]
    keepingRank: 527
    taxonUrl: https://amphibiaweb.org/species/502
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3.2
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [24, 29]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -16.25
      lon: 36.75
      label: Zambezia, Mozambique
      source: iucn_amphibians_2017
    notes:
      breeding: >-
        Males are green and females brown with spots. About 200 eggs are attached to submerged plants.
  - id: hyperolius-concolor
    scientificName: Hyperolius concolor
    commonName: Hallowell's Reed Frog
    aliases: [Variable Reed Frog, Uniform Reed Frog]
    keepingRank: 450
    taxonUrl: https://amphibiaweb.org/species/519
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3.3
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [24, 29]
      night: [21, 24]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 7.25
      lon: -0.25
      label: Lake Volta, Ghana
      source: iucn_amphibians_2017
    notes:
      breeding: Clutches of roughly 100–300 eggs are stuck to leaves just above the water.
  - id: hyperolius-marmoratus
    scientificName: Hyperolius marmoratus
    commonName: Painted Reed Frog
    aliases: [Marbled Reed Frog]
    keepingRank: 455
    taxonUrl: https://amphibiaweb.org/species/550
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [23, 29]
      night: [18, 22]
      baskingMax: 32
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -21.25
      lon: 33.25
      label: Southern Mozambique
      source: iucn_amphibians_2017
    notes:
      breeding: Females lay 150–650 eggs in small clumps underwater.
  - id: hyperolius-parkeri
    scientificName: Hyperolius parkeri
    commonName: Parker's Reed Frog
    keepingRank: 654
    taxonUrl: https://amphibiaweb.org/species/561
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 2.3
    lifespanYears: [2, 4]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [24, 29]
      night: [21, 24]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -10.25
      lon: 38.75
      label: Southern Tanzania
      source: iucn_amphibians_2017
    notes:
      diet: Fruit flies should be the staple.
      breeding: Clutches of 36–110 eggs are laid on stems just above the water.
  - id: hyperolius-puncticulatus
    scientificName: Hyperolius puncticulatus
    commonName: Spotted Reed Frog
    aliases: [Golden Sedge Frog]
    keepingRank: 529
    taxonUrl: https://amphibiaweb.org/species/570
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -6.25
      lon: 39.25
      label: Zanzibar, Tanzania
      source: iucn_amphibians_2017
    notes:
      breeding: Clutches of 20–190 eggs are laid on leaves above the water.
  - id: hyperolius-tuberilinguis
    scientificName: Hyperolius tuberilinguis
    commonName: Tinker Reed Frog
    aliases: [Green Reed Frog]
    keepingRank: 637
    taxonUrl: https://amphibiaweb.org/species/598
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3.3
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: 30
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -14.75
      lon: 35.75
      label: Southern Region, Malawi
      source: iucn_amphibians_2017
    notes:
      breeding: A sticky mass of 240–400 eggs is fixed to stems above the water.
  - id: hyperolius-viridiflavus
    scientificName: Hyperolius viridiflavus
    commonName: Common Reed Frog
    keepingRank: 775
    taxonUrl: https://amphibiaweb.org/species/600
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3
    lifespanYears: [2, 5]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [24, 29]
      night: [19, 23]
      baskingMax: 32
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 4.75
      lon: 30.75
      label: Equatoria, South Sudan
      source: iucn_amphibians_2017
    notes:
      breeding: Females lay up to 650 eggs underwater and spawn repeatedly through one wet season.
