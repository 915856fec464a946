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
      derived: Adjusted from the Austrian legal minimum of 2004 for this species
      derivedFrom: austria_annex_3
    humidity:
      percent: [30, 50]
      derived: Adjusted from the Austrian legal minimum of 2004 for this species
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [150, 60, 75]
      type: terrarium
      derived: >-
        The RSPCA corn snake rule: at least the snake’s length, and a third of it in width and height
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
