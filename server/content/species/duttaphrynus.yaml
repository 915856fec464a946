genus: Duttaphrynus
family: Bufonidae
species:
  - id: duttaphrynus-melanostictus
    scientificName: Duttaphrynus melanostictus
    commonName: Asian Common Toad
    aliases: [Black-spined Toad, Asian Spiny Toad, Bufo melanostictus]
    keepingRank: 178
    taxonUrl: https://amphibiaweb.org/species/236
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 9
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 28]
      night: [20, 24]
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
      lat: 21.25
      lon: 92.75
      label: Chin State, Myanmar
      source: iucn_amphibians_2017
    cautions:
      - Its skin toxin can kill pets that mouth it. It is highly invasive and banned in Australia.
    notes:
      breeding: >-
        Warm rain after a dry spell triggers several thousand eggs; tadpoles transform in about a month.
