genus: Rhamphiophis
family: Psammophiidae
species:
  - id: rhamphiophis-rostratus
    scientificName: Rhamphiophis rostratus
    commonName: Rufous Beaked Snake
    aliases: [Rhamphiophis oxyrhynchus rostratus]
    keepingRank: 541
    taxonUrl: https://reptile-database.reptarium.cz/Rhamphiophis/rostratus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 125
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 36
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [150, 75, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: -6.75
      lon: 36.75
      label: Central Tanzania
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      breeding: Lays 6 to 17 eggs, sometimes over several days.
      health: A keen digger that needs deep soil or artificial burrows.
  - id: rhamphiophis-rubropunctatus
    scientificName: Rhamphiophis rubropunctatus
    commonName: Red-spotted Beaked Snake
    aliases: [Red Beaked Snake]
    keepingRank: 686
    taxonUrl: https://reptile-database.reptarium.cz/Rhamphiophis/rubropunctatus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 170
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [26, 31]
      night: [21, 24]
      baskingMax: 37
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [200, 75, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 5.75
      lon: 36.25
      label: Lower Omo Valley, Ethiopia
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      breeding: Seldom bred; expect roughly 6 to 15 eggs, as in the rufous beaked snake.
