genus: Pachytriton
family: Salamandridae
species:
  - id: pachytriton-brevipes
    scientificName: Pachytriton brevipes
    commonName: Spotted Paddle-tail Newt
    aliases: [Black-spotted Stout Newt, Paddle-tailed Newt]
    keepingRank: 624
    taxonUrl: https://amphibiaweb.org/species/4267
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 16
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 50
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
      lat: 26.25
      lon: 115.25
      label: Jiangxi, China
      source: iucn_amphibians_2017
    cautions:
      - "Toxic skin and fiercely territorial: house it alone and wash your hands after contact."
    notes:
      breeding: >-
        Rarely bred. After a winter at about 8 °C, the female fixes 30–60 eggs to the roof of a cave and
        guards them.
      health: It needs a current, plenty of oxygen and water below 20 °C.
