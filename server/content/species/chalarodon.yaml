genus: Chalarodon
family: Opluridae
species:
  - id: chalarodon-madagascariensis
    scientificName: Chalarodon madagascariensis
    commonName: Madagascan Sand Iguana
    aliases: [Three-eyed Lizard, Madagascar Iguana]
    keepingRank: 440
    taxonUrl: https://reptile-database.reptarium.cz/Chalarodon/madagascariensis
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 20
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [27, 33]
      night: [20, 23]
      baskingMax: 45
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: -22.25
      lon: 44.75
      label: South-west Madagascar
      source: gard_1_1
    notes:
      breeding: Each clutch holds two eggs.
      diet: It needs small prey on most days.
      health: Provide 10-15 cm of fine sand, in which it sleeps.
