genus: Homalopsis
family: Homalopsidae
species:
  - id: homalopsis-buccata
    scientificName: Homalopsis buccata
    commonName: Puff-faced Water Snake
    aliases: [Masked Water Snake]
    keepingRank: 504
    taxonUrl: https://reptile-database.reptarium.cz/Homalopsis/buccata
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 100
    lifespanYears: [8, 12]
    reproductiveMode: live
    temperature:
      day: [26, 29]
      night: [24, 26]
      baskingMax: 31
      water: [25, 28]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [120, 60, 60]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      breeding: Bears about 5 to 25 young.
      health: Provide a platform and hide out of the water.
