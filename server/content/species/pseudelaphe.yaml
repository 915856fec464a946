genus: Pseudelaphe
family: Colubridae
species:
  - id: pseudelaphe-flavirufa
    scientificName: Pseudelaphe flavirufa
    commonName: Central American Rat Snake
    aliases: [Mexican Night Snake, Yellow-red Rat Snake, Elaphe flavirufa]
    keepingRank: 422
    taxonUrl: https://reptile-database.reptarium.cz/Pseudelaphe/flavirufa
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 125
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [25, 28]
      night: [20, 23]
      baskingMax: 31
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 28 °C by day, 20 to 23 °C at night and a hot
        spot of up to 36 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [150, 60, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 17.75
      lon: -88.75
      label: Northern Belize
      source: gard_1_1
    notes:
      breeding: Two months of nights near 18 °C are enough. Lays 4 to 9 eggs.
