genus: Xenagama
family: Agamidae
species:
  - id: xenagama-batillifera
    scientificName: Xenagama batillifera
    commonName: Beaver-tailed Agama
    aliases: [Turnip-tailed Agama, Vaillant's Strange Agama]
    keepingRank: 566
    taxonUrl: https://reptile-database.reptarium.cz/Xenagama/batillifera
    habitat: desert
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 14
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 48
    temperature:
      day: [26, 32]
      night: [18, 22]
      baskingMax: 42
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5
    range:
      lat: 9.25
      lon: 43.75
      label: North-western Somalia
      source: gard_1_1
    notes:
      diet: Offer finely chopped greens and flowers three times a week too.
      breeding: Lays about five to eight eggs. Incubate at 29-30 °C.
      health: Needs 15 cm of firm sandy soil, slightly damp below, for its burrow.
  - id: xenagama-taylori
    scientificName: Xenagama taylori
    commonName: Shield-tailed Agama
    aliases: [Dwarf Shield-tailed Agama, Taylor's Strange Agama]
    keepingRank: 345
    taxonUrl: https://reptile-database.reptarium.cz/Xenagama/taylori
    habitat: desert
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 10
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 46
    temperature:
      day: [26, 32]
      night: [19, 23]
      baskingMax: 42
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [75, 45, 45]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5
    range:
      lat: 9.25
      lon: 43.75
      label: North-western Somalia
      source: gard_1_1
    notes:
      diet: Offer finely chopped greens and flowers three times a week too.
      breeding: Lays five to nine eggs. Incubate at 29-30 °C.
      health: It plugs its burrow with its tail at night and needs 15 cm of firm sandy soil.
