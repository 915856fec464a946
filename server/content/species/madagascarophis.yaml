genus: Madagascarophis
family: Pseudoxyrhophiidae
species:
  - id: madagascarophis-colubrinus
    scientificName: Madagascarophis colubrinus
    commonName: Madagascar Cat-eyed Snake
    aliases: [Malagasy Cat-eyed Snake]
    keepingRank: 703
    taxonUrl: https://reptile-database.reptarium.cz/Madagascarophis/colubrinus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 85
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [100, 50, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -19.25
      lon: 46.25
      label: Central Madagascar
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      diet: Feed after dark; it fattens easily.
      breeding: Lays about 2 to 8 eggs.
