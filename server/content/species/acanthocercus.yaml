genus: Acanthocercus
family: Agamidae
species:
  - id: acanthocercus-atricollis
    scientificName: Acanthocercus atricollis
    commonName: Blue-headed Tree Agama
    aliases: [Southern Tree Agama, Black-necked Agama, Agama atricollis]
    keepingRank: 300
    taxonUrl: https://reptile-database.reptarium.cz/Acanthocercus/atricollis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 33
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [25, 30]
      night: [18, 22]
      baskingMax: 40
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [120, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -9.75
      lon: 29.75
      label: Northern Zambia
      source: gard_1_1
    notes:
      breeding: Lays about 5-15 eggs at the start of the rains. Incubate at 27-29 °C.
      health: Needs broad upright trunks on which to bask and hide.
