genus: Rhinocheilus
family: Colubridae
species:
  - id: rhinocheilus-lecontei
    scientificName: Rhinocheilus lecontei
    commonName: Long-nosed Snake
    aliases: [Longnose Snake, Texas Long-nosed Snake]
    keepingRank: 814
    taxonUrl: https://reptile-database.reptarium.cz/Rhinocheilus/lecontei
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 75
    lifespanYears: [12, 19]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [23, 29]
      night: [19, 23]
      baskingMax: 32
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [90, 45, 45]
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
      lon: -107.25
      label: Northern Chihuahua, Mexico
      source: gard_1_1
    notes:
      diet: A lizard eater that may refuse even scented mice; buy only an established feeder.
      breeding: Cool for three months at 12 to 15 °C. Lays 4 to 9 eggs.
      health: >-
        Needs deep, dry, sandy soil. Frightened animals may bleed from the vent, so avoid handling.
