genus: Hoplobatrachus
family: Dicroglossidae
species:
  - id: hoplobatrachus-rugulosus
    scientificName: Hoplobatrachus rugulosus
    commonName: Chinese Edible Frog
    aliases: [East Asian Bullfrog, Taiwanese Frog, Hoplobatrachus chinensis, Rana rugulosa]
    keepingRank: 669
    taxonUrl: https://amphibiaweb.org/species/4714
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 11
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [24, 29]
      night: [21, 24]
      baskingMax: 31
      water: [23, 27]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 50, 50]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 22.75
      lon: 106.75
      label: Cao Bang, Vietnam
      source: iucn_amphibians_2017
    notes:
      breeding: Females lay 600–2,000 or more floating eggs, and tadpoles transform in about a month.
  - id: hoplobatrachus-tigerinus
    scientificName: Hoplobatrachus tigerinus
    commonName: Indian Bullfrog
    aliases: [Indus Valley Bullfrog, Tiger Frog, Rana tigerina]
    keepingRank: 606
    taxonUrl: https://amphibiaweb.org/species/4715
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 14
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 1
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [21, 25]
      baskingMax: 32
      water: [24, 28]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [150, 60, 60]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 23.75
      lon: 79.25
      label: Madhya Pradesh, India
      source: iucn_amphibians_2017
    cautions:
      - "Protected in India and invasive elsewhere: never release it."
    notes:
      breeding: Breeding males turn yellow with blue vocal sacs. Females lay about 6,000 eggs.
