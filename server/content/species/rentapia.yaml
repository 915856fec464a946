genus: Rentapia
family: Bufonidae
species:
  - id: rentapia-hosii
    scientificName: Rentapia hosii
    commonName: Yellow-spotted Climbing Toad
    aliases: [Asian Tree Toad, Brown Tree Toad, Pedostibes hosii]
    keepingRank: 579
    taxonUrl: https://amphibiaweb.org/species/385
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 9
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [23, 27]
      night: [21, 23]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 90]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 2.25
      lon: 113.75
      label: Sarawak, Malaysia
      source: iucn_amphibians_2017
    cautions:
      - "Its skin secretion irritates eyes and can harm pets: wash your hands after contact."
    notes:
      breeding: >-
        Rarely bred. It spawns several thousand eggs in clear streams, and tadpoles need flowing water.
      health: Provide thick branches and good airflow; imports are often dehydrated.
