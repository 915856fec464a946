genus: Arizona
family: Colubridae
species:
  - id: arizona-elegans
    scientificName: Arizona elegans
    commonName: Glossy Snake
    aliases: [Faded Snake]
    keepingRank: 752
    taxonUrl: https://reptile-database.reptarium.cz/Arizona/elegans
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 100
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [23, 29]
      night: [19, 23]
      baskingMax: 32
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [120, 50, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 31.75
      lon: -106.25
      label: West Texas, United States
      source: gard_1_1
    notes:
      diet: Hatchlings may need lizard-scented pinkies.
      breeding: Cool for three months at 12 to 15 °C. Lays 5 to 12 eggs.
      health: Needs at least 10 cm of dry, sandy soil for burrowing.
