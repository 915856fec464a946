genus: Trapelus
family: Agamidae
species:
  - id: trapelus-mutabilis
    scientificName: Trapelus mutabilis
    commonName: Desert Agama
    aliases: [Changeable Agama, Agama mutabilis]
    keepingRank: 649
    taxonUrl: https://reptile-database.reptarium.cz/Trapelus/mutabilis
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 18
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [27, 33]
      night: [18, 22]
      baskingMax: 45
    humidity:
      percent: [20, 35]
    enclosure:
      sizeCm: [90, 50, 45]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 23.25
      lon: 12.75
      label: North-eastern Niger
      source: gard_1_1
    notes:
      breeding: Lays 5-12 eggs after a winter at about 15-18 °C. Incubate at 29-31 °C.
      health: Needs intense light and dry air; damp conditions cause skin and lung infections.
