genus: Corytophanes
family: Corytophanidae
species:
  - id: corytophanes-cristatus
    scientificName: Corytophanes cristatus
    commonName: Smooth Helmeted Iguana
    aliases: [Helmeted Iguana, Helmeted Basilisk, Smooth Helmeted Lizard]
    keepingRank: 629
    taxonUrl: https://reptile-database.reptarium.cz/Corytophanes/cristatus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 34
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 110
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: 29
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [75, 60, 120]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 10.25
      lon: -83.75
      label: Caribbean slope, Costa Rica
      source: gard_1_1
    notes:
      breeding: Clutches hold 4-8 eggs; incubate them cooler, at 24-26 °C.
      diet: It ambushes large, soft prey and needs only two or three meals a week.
      health: Sitting motionless on an upright stem is normal. It dehydrates and overheats quickly.
