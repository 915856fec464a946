genus: Lacerta
family: Lacertidae
species:
  - id: lacerta-agilis
    scientificName: Lacerta agilis
    commonName: Sand Lizard
    keepingRank: 495
    taxonUrl: https://reptile-database.reptarium.cz/Lacerta/agilis
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 21
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 42
    temperature:
      day: [20, 26]
      night: [13, 18]
      baskingMax: 37
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [100, 50, 50]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 51.75
      lon: 53.75
      label: Orenburg Oblast, Russia
      source: gard_1_1
    cautions:
      - Strictly protected in the UK and EU; keep proof of captive breeding.
    notes:
      breeding: Clutches of 5-14 eggs follow four months at 3-6 °C.
  - id: lacerta-viridis
    scientificName: Lacerta viridis
    commonName: European Green Lizard
    aliases: [Eastern Green Lizard, Green Lacerta]
    keepingRank: 587
    taxonUrl: https://reptile-database.reptarium.cz/Lacerta/viridis
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 36
    lifespanYears: [8, 14]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [22, 28]
      night: [15, 20]
      baskingMax: 39
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 60, 75]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 45.75
      lon: 24.25
      label: Transylvania, Romania
      source: gard_1_1
    cautions:
      - Strictly protected in the EU; keep proof of captive breeding.
    notes:
      breeding: One or two clutches of 6-20 eggs follow three months at 5-8 °C.
