genus: Pseudacris
family: Hylidae
species:
  - id: pseudacris-crucifer
    scientificName: Pseudacris crucifer
    commonName: Spring Peeper
    aliases: [Hyla crucifer]
    keepingRank: 368
    taxonUrl: https://amphibiaweb.org/species/777
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 2.8
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 8
    temperature:
      day: [18, 23]
      night: [13, 18]
      baskingMax: null
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 42.75
      lon: -82.25
      label: South-western Ontario, Canada
      source: iucn_amphibians_2017
    notes:
      diet: It needs fruit flies and pinhead crickets four times a week.
      breeding: >-
        Winter at 2–5 °C for three months. Females lay about 750 eggs singly in water at 10–15 °C; rear
        tadpoles at about 20 °C. The chorus is piercing.
