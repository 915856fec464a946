genus: Herpele
family: Herpelidae
species:
  - id: herpele-squalostoma
    scientificName: Herpele squalostoma
    commonName: Congo Caecilian
    keepingRank: 778
    taxonUrl: https://amphibiaweb.org/species/1899
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 42
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    temperature:
      day: [23, 26]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [80, 95]
    enclosure:
      sizeCm: [75, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 1.25
      lon: 12.75
      label: Woleu-Ntem, Gabon
      source: iucn_amphibians_2017
    cautions: [Skin secretions may irritate eyes and cuts.]
    notes:
      breeding: Recorded clutches hold about 10-16 eggs.
