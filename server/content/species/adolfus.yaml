genus: Adolfus
family: Lacertidae
species:
  - id: adolfus-jacksoni
    scientificName: Adolfus jacksoni
    commonName: Jackson's Forest Lizard
    keepingRank: 809
    taxonUrl: https://reptile-database.reptarium.cz/Adolfus/jacksoni
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 24
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [22, 27]
      night: [16, 20]
      baskingMax: 34
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [75, 45, 75]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 0.25
      lon: 30.75
      label: Western Uganda highlands
      source: gard_1_1
    notes:
      breeding: Clutches hold 3-5 eggs; no hibernation is needed.
      health: This highland lizard needs cool nights and upright bark to climb.
