genus: Psammophis
family: Psammophiidae
species:
  - id: psammophis-schokari
    scientificName: Psammophis schokari
    commonName: Schokari Sand Racer
    aliases: [Forskal's Sand Snake]
    keepingRank: 681
    taxonUrl: https://reptile-database.reptarium.cz/Psammophis/schokari
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 105
    lifespanYears: [7, 12]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [26, 32]
      night: [19, 23]
      baskingMax: 40
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 23.75
      lon: 23.75
      label: South-eastern Libya
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      diet: Some accept only lizards.
      breeding: Lays 3 to 10 eggs.
