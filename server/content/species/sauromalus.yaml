genus: Sauromalus
family: Iguanidae
species:
  - id: sauromalus-ater
    scientificName: Sauromalus ater
    commonName: Common Chuckwalla
    aliases: [Chuckwalla, Sauromalus obesus]
    keepingRank: 298
    taxonUrl: https://reptile-database.reptarium.cz/Sauromalus/ater
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 40
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [28, 35]
      night: [20, 24]
      baskingMax: 48
    humidity:
      percent: [15, 35]
    enclosure:
      sizeCm: [150, 75, 75]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6.5
    range:
      lat: 33.75
      lon: -113.25
      label: Western Arizona, United States
      source: gard_1_1
    notes:
      breeding: >-
        After two or three months at 12-16 °C, females lay 5-12 eggs, often in alternate years. Incubate
        fairly dry at 30-32 °C.
      diet: It takes most of its water from food; give plenty of flowers and no fruit.
      health: >-
        Damp air causes skin and chest infections. Fix rock stacks firmly and never pull it from a crevice.
