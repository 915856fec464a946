genus: Euprepiophis
family: Colubridae
species:
  - id: euprepiophis-mandarinus
    scientificName: Euprepiophis mandarinus
    commonName: Mandarin Rat Snake
    aliases: [Elaphe mandarina]
    keepingRank: 224
    taxonUrl: https://reptile-database.reptarium.cz/Euprepiophis/mandarinus
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 110
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 52
    temperature:
      day: [20, 25]
      night: [17, 20]
      baskingMax: 27
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 60, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 29.25
      lon: 109.25
      label: North-western Hunan, China
      source: gard_1_1
    notes:
      diet: Prefers small prey left in its hide overnight.
      breeding: Cool for three months at 10 to 13 °C. Lays 3 to 8 eggs; incubate at 25 to 26 °C.
      health: >-
        Air above 28 °C is dangerous. Provide deep, slightly damp substrate, and avoid imports, which seldom
        survive.
