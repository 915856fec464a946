genus: Triturus
family: Salamandridae
text:
  breeding: >-
    Winter adults at 4–8 °C for two to three months, then move them to planted water 25–30 cm deep, where
    males grow their crests. Females fold eggs singly into leaves or plastic strips. Half of all embryos die
    because of an inherited chromosome fault, which is normal. Rear larvae apart from adults on brine shrimp
    and daphnia; they transform in three to four months.
species:
  - id: triturus-cristatus
    scientificName: Triturus cristatus
    commonName: Great Crested Newt
    aliases: [Northern Crested Newt, Warty Newt]
    keepingRank: 437
    taxonUrl: https://amphibiaweb.org/species/4295
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 14
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 20
    temperature:
      day: [15, 20]
      night: [11, 16]
      baskingMax: null
      water: [13, 19]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [80, 40, 40]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 53.25
      lon: 28.75
      label: Minsk region, Belarus
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin gives off an irritant. Wild animals are strictly protected in Europe, so keep proof of
        captive breeding.
    notes:
      breeding: A female lays about 200–400 eggs a season.
  - id: triturus-dobrogicus
    scientificName: Triturus dobrogicus
    commonName: Danube Crested Newt
    keepingRank: 829
    taxonUrl: https://amphibiaweb.org/species/4296
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 14
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 16
    temperature:
      day: [16, 22]
      night: [13, 18]
      baskingMax: null
      water: [15, 21]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [80, 40, 40]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 46.25
      lon: 21.75
      label: Arad, Romania
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin gives off an irritant. Wild animals are strictly protected in Europe, so keep proof of
        captive breeding.
    notes:
      breeding: >-
        A female lays about 200–300 eggs. Adults and young can stay in water all year if given a platform.
  - id: triturus-marmoratus
    scientificName: Triturus marmoratus
    commonName: Marbled Newt
    keepingRank: 417
    taxonUrl: https://amphibiaweb.org/species/4300
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 14
    lifespanYears: [12, 25]
    reproductiveMode: eggs
    incubationDays: 18
    temperature:
      day: [16, 21]
      night: [12, 17]
      baskingMax: null
      water: [12, 18]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [80, 40, 40]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 43.25
      lon: -1.25
      label: French Basque Country, France
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin gives off an irritant. Wild animals are strictly protected in Europe, so keep proof of
        captive breeding.
    notes:
      breeding: A female lays 200–400 eggs from late winter.
      health: >-
        Outside the breeding season it lives on land, needs fairly dry bark hides and can drown in deep water.
