genus: Chilabothrus
family: Boidae
species:
  - id: chilabothrus-angulifer
    scientificName: Chilabothrus angulifer
    commonName: Cuban Boa
    aliases: [Epicrates angulifer]
    keepingRank: 707
    taxonUrl: https://reptile-database.reptarium.cz/Chilabothrus/angulifer
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 270
    lifespanYears: [20, 30]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [22, 24]
      baskingMax: 33
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [270, 120, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 21.75
      lon: -78.75
      label: Central Cuba
      source: gard_1_1
    cautions:
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
    notes:
      breeding: >-
        Bears only 2 to 10 young, large enough for adult mice. Females mature at five years or later.
  - id: chilabothrus-striatus
    scientificName: Chilabothrus striatus
    commonName: Hispaniolan Boa
    aliases: [Dominican Red Mountain Boa, Haitian Boa, Epicrates striatus]
    keepingRank: 822
    taxonUrl: https://reptile-database.reptarium.cz/Chilabothrus/striatus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 185
    lifespanYears: [20, 25]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [24, 29]
      night: [21, 24]
      baskingMax: 32
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [200, 75, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 19.25
      lon: -71.75
      label: Central Plateau, Haiti
      source: gard_1_1
    notes:
      diet: Newborns often want lizard-scented pinky mice.
      breeding: Bears about 10 to 30 slender young.
