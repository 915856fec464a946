genus: Mehelya
family: Lamprophiidae
species:
  - id: mehelya-poensis
    scientificName: Mehelya poensis
    commonName: Forest File Snake
    aliases: [Western Forest File Snake, Gonionotophis poensis]
    keepingRank: 505
    taxonUrl: https://reptile-database.reptarium.cz/Mehelya/poensis
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 100
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    temperature:
      day: [24, 28]
      night: [22, 24]
      baskingMax: 30
    humidity:
      percent: [70, 85]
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
      lat: -0.25
      lon: 16.75
      label: Central Republic of the Congo
      source: gard_1_1
    cautions:
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      diet: A lizard eater that often refuses mice unless they are scented.
      breeding: Rarely bred; lays about 8 to 10 eggs.
