genus: Siren
family: Sirenidae
species:
  - id: siren-intermedia
    scientificName: Siren intermedia
    commonName: Lesser Siren
    aliases: [Western Lesser Siren, Eastern Lesser Siren]
    keepingRank: 494
    taxonUrl: https://amphibiaweb.org/species/4315
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 38
    lifespanYears: [10, 25]
    reproductiveMode: eggs
    incubationDays: 40
    temperature:
      day: [19, 24]
      night: [17, 22]
      baskingMax: null
      water: [18, 24]
    humidity:
      percent: [60, 90]
    enclosure:
      sizeCm: [100, 45, 45]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 33.25
      lon: -91.25
      label: Arkansas, United States
      source: iucn_amphibians_2017
    notes:
      breeding: The male guards a nest of about 200–500 eggs.
  - id: siren-lacertina
    scientificName: Siren lacertina
    commonName: Greater Siren
    keepingRank: 827
    taxonUrl: https://amphibiaweb.org/species/4316
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 65
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [19, 24]
      night: [17, 22]
      baskingMax: null
      water: [18, 24]
    humidity:
      percent: [60, 90]
    enclosure:
      sizeCm: [180, 60, 50]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 32.25
      lon: -81.75
      label: Georgia, United States
      source: iucn_amphibians_2017
    cautions:
      - "Can approach 1 m and may bite: move it in a net or tub."
    notes:
      diet: Adults also crush small clams and crayfish.
      breeding: Females lay from 100 to over 1,000 eggs in late winter.
