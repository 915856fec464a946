genus: Glyptemys
family: Emydidae
species:
  - id: glyptemys-insculpta
    scientificName: Glyptemys insculpta
    commonName: North American Wood Turtle
    aliases: [Wood Turtle, Clemmys insculpta]
    keepingRank: 832
    taxonUrl: https://reptile-database.reptarium.cz/Glyptemys/insculpta
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 20
    lifespanYears: [40, 60]
    reproductiveMode: eggs
    incubationDays: 55
    citesAppendix: II
    temperature:
      day: [20, 26]
      night: [14, 19]
      baskingMax: 32
      water: [16, 22]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [240, 120, 60]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 43.75
      lon: -79.25
      label: Southern Ontario, Canada
      source: gard_1_1
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
    notes:
      breeding: >-
        It hibernates and mates in cool water. Females lay one clutch of 5-12 eggs; unusually, incubation
        temperature does not affect sex.
      diet: >-
        It also feeds on land: give worms and slugs, with leaves, mushrooms and berries as half the diet.
      health: >-
        Give half land and half clean, moving water. It climbs well and suffers in sustained heat above 30 °C.
