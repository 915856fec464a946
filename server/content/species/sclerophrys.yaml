genus: Sclerophrys
family: Bufonidae
species:
  - id: sclerophrys-regularis
    scientificName: Sclerophrys regularis
    commonName: African Common Toad
    aliases: [Egyptian Toad, Square-marked Toad, Bufo regularis, Amietophrynus regularis]
    keepingRank: 356
    taxonUrl: https://amphibiaweb.org/species/268
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 9
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 29]
      night: [19, 23]
      baskingMax: 31
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [75, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 10.25
      lon: 14.25
      label: Far North Region, Cameroon
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the eyes release a toxin that can harm pets and irritates eyes: wash your hands after
        contact.
    notes:
      breeding: The first rain after a dry season triggers around 10,000 eggs.
