genus: Spalerosophis
family: Colubridae
species:
  - id: spalerosophis-diadema
    scientificName: Spalerosophis diadema
    commonName: Diadem Snake
    aliases: [Royal Snake, Diadem Rat Snake, Clifford's Snake]
    keepingRank: 426
    taxonUrl: https://reptile-database.reptarium.cz/Spalerosophis/diadema
    habitat: desert
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 130
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [25, 31]
      night: [19, 23]
      baskingMax: 36
    humidity:
      percent: [25, 45]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 22.75
      lon: 20.75
      label: South-eastern Libya
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Cool for two months at 14 to 17 °C. Lays 4 to 14 eggs; incubate at 28 to 29 °C.
      health: Keep the enclosure dry and well ventilated.
