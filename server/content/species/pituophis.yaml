genus: Pituophis
family: Colubridae
species:
  - id: pituophis-catenifer
    scientificName: Pituophis catenifer
    commonName: Gopher Snake
    aliases: [Bullsnake, Bull Snake, Sonoran Gopher Snake, Pituophis catenifer sayi]
    keepingRank: 179
    taxonUrl: https://reptile-database.reptarium.cz/Pituophis/catenifer
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 165
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 32
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [180, 75, 75]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 36.75
      lon: -107.75
      label: North-western New Mexico, United States
      source: gard_1_1
    notes:
      diet: Adults take a small rat or two mice, and fatten easily.
      breeding: Cool for three months at 10 to 13 °C. Lays 6 to 20 large eggs.
      health: Loud hissing is a normal threat; noise at rest is not.
  - id: pituophis-melanoleucus
    scientificName: Pituophis melanoleucus
    commonName: Pine Snake
    aliases: [Northern Pine Snake, Florida Pine Snake, Black Pine Snake, Eastern Pine Snake]
    keepingRank: 317
    taxonUrl: https://reptile-database.reptarium.cz/Pituophis/melanoleucus
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 165
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 68
    temperature:
      day: [22, 28]
      night: [18, 22]
      baskingMax: 31
    humidity:
      percent: [45, 60]
    enclosure:
      sizeCm: [180, 75, 75]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 32.75
      lon: -83.75
      label: Central Georgia, United States
      source: gard_1_1
    cautions:
      - "Protected in several US states, and the black pine snake federally: check permit rules."
    notes:
      diet: Two small rats are digested better than one large one.
      breeding: Cool for three months at 10 to 13 °C. Lays 4 to 12 very large eggs.
      health: A strong digger that needs deep substrate.
