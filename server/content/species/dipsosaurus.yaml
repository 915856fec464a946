genus: Dipsosaurus
family: Iguanidae
species:
  - id: dipsosaurus-dorsalis
    scientificName: Dipsosaurus dorsalis
    commonName: Desert Iguana
    keepingRank: 340
    taxonUrl: https://reptile-database.reptarium.cz/Dipsosaurus/dorsalis
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 36
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [29, 36]
      night: [20, 25]
      baskingMax: 50
    humidity:
      percent: [15, 35]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6.5
      derived: Placed in Ferguson zone 4 by a keepers' magazine; the index is chosen to suit that zone
      derivedFrom: animal_scene_2022
    range:
      lat: 31.75
      lon: -112.25
      label: Sonoran Desert, Arizona, United States
      source: gard_1_1
    notes:
      breeding: >-
        After two or three months at 12-15 °C, females lay 3-8 eggs. Incubate them warmer than other iguanas'
        eggs, at 31-34 °C.
      diet: Add plenty of flowers, a few small seeds and an occasional insect.
      health: It needs dry air and 20 cm of firm sand to burrow in.
