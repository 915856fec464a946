genus: Chrysopelea
family: Colubridae
text:
  diet: >-
    Flying snakes hunt geckos by day. Many learn to take thawed pinky or fuzzy mice if these are scented with
    lizard and moved on tongs, but keep a lawful supply of captive-bred feeder lizards in reserve. Feed small
    meals every 5 to 7 days; whole prey needs no supplement. Mist daily, as they prefer to drink droplets.
species:
  - id: chrysopelea-ornata
    scientificName: Chrysopelea ornata
    commonName: Golden Flying Snake
    aliases: [Golden Tree Snake, Ornate Flying Snake]
    keepingRank: 327
    taxonUrl: https://reptile-database.reptarium.cz/Chrysopelea/ornata
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 115
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [25, 30]
      night: [22, 24]
      baskingMax: 34
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 60, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 21.25
      lon: 92.75
      label: Chin Hills region, Myanmar
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      breeding: Heavier misting after a dry spell, not cooling, prompts mating. Lays 6 to 12 eggs.
      health: Very fast and apt to leap from an open door; dense foliage prevents snout injuries.
  - id: chrysopelea-paradisi
    scientificName: Chrysopelea paradisi
    commonName: Paradise Flying Snake
    aliases: [Paradise Tree Snake]
    keepingRank: 859
    taxonUrl: https://reptile-database.reptarium.cz/Chrysopelea/paradisi
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 105
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [25, 29]
      night: [23, 25]
      baskingMax: 33
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [120, 60, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      breeding: Rarely bred, and must not be cooled. Lays 5 to 8 eggs.
      health: Imports dehydrate quickly and need early parasite tests.
