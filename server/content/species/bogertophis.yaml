genus: Bogertophis
family: Colubridae
species:
  - id: bogertophis-subocularis
    scientificName: Bogertophis subocularis
    commonName: Trans-Pecos Rat Snake
    aliases: [Suboc, Elaphe subocularis]
    keepingRank: 230
    taxonUrl: https://reptile-database.reptarium.cz/Bogertophis/subocularis
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 125
    lifespanYears: [15, 23]
    reproductiveMode: eggs
    incubationDays: 76
    temperature:
      day: [24, 28]
      night: [20, 24]
      baskingMax: 31
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 20 to 25 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [30, 50]
      derived: >-
        For this species, Austria's 2004 regulation gives 40 to 70%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [150, 60, 75]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 28.75
      lon: -103.75
      label: Northern Coahuila, Mexico
      source: gard_1_1
    notes:
      diet: Give small meals, as large ones are often regurgitated.
      breeding: >-
        Cool for three months at 12 to 15 °C. It mates late, in early summer, and lays 3 to 9 eggs.
      health: Damp, still air quickly causes illness, so ventilate generously.
