genus: Tylototriton
family: Salamandridae
species:
  - id: tylototriton-kweichowensis
    scientificName: Tylototriton kweichowensis
    commonName: Kweichow Crocodile Newt
    aliases: [Red-tailed Knobby Newt]
    keepingRank: 489
    taxonUrl: https://amphibiaweb.org/species/4306
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 18
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 20
    citesAppendix: II
    temperature:
      day: [16, 21]
      night: [12, 17]
      baskingMax: null
      water: [16, 20]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [80, 40, 35]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 27.25
      lon: 104.75
      label: Guizhou, China
      source: iucn_amphibians_2017
    cautions:
      - "Glands on the head and ribs release toxins: wash your hands after contact."
    notes:
      breeding: >-
        After a drier winter at 6–10 °C, early-summer rain triggers 50–140 eggs in or beside shallow water.
      health: >-
        A highland species that lives mostly on land. Keep it below 24 °C; imports often arrive with ulcers.
  - id: tylototriton-verrucosus
    scientificName: Tylototriton verrucosus
    commonName: Himalayan Crocodile Newt
    aliases: [Himalayan Newt, Crocodile Newt, Red Knobby Newt]
    keepingRank: 364
    taxonUrl: https://amphibiaweb.org/species/4309
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 17
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 16
    citesAppendix: II
    temperature:
      day: [18, 23]
      night: [15, 19]
      baskingMax: null
      water: [18, 22]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [80, 40, 35]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 24.35
      lon: 97.95
      label: Western Yunnan, China
    cautions:
      - "Glands on the head and ribs release toxins: wash your hands after contact."
    notes:
      breeding: >-
        After a winter at 12–15 °C, warmer water triggers clutches of 30–100 eggs on plants and stones.
      health: More aquatic than most crocodile newts, but it needs land too and should stay below 26 °C.
