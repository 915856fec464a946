genus: Thecadactylus
family: Phyllodactylidae
species:
  - id: thecadactylus-rapicauda
    scientificName: Thecadactylus rapicauda
    commonName: Turnip-tailed Gecko
    aliases: [Northern Turnip-tailed Gecko]
    keepingRank: 648
    taxonUrl: https://reptile-database.reptarium.cz/Thecadactylus/rapicauda
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 20
    lifespanYears: [7, 12]
    reproductiveMode: eggs
    temperature:
      day: [25, 28]
      night: [22, 24]
      baskingMax: 30
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -0.75
      lon: -65.25
      label: Amazonas, Brazil
      source: gard_1_1
    notes:
      breeding: >-
        Usually lays one egg at a time behind bark. Trigger laying with heavier misting instead of a cool
        winter.
      health: A rainforest species that needs daily misting; its skin tears easily.
