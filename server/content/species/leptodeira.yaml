genus: Leptodeira
family: Colubridae
text:
  diet: >-
    Wild cat-eyed snakes eat frogs and their spawn. Most learn to take thawed pinky or fuzzy mice scented with
    farmed frog or fish, offered on tongs after dark. Feed youngsters every 5 days and adults every 7 to 10
    days. Whole prey needs no supplement. Do not use wild frogs, which carry parasites.
species:
  - id: leptodeira-annulata
    scientificName: Leptodeira annulata
    commonName: Banded Cat-eyed Snake
    aliases: [Cat-eyed Snake]
    keepingRank: 725
    taxonUrl: https://reptile-database.reptarium.cz/Leptodeira/annulata
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 70
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 72
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: 30
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [90, 45, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -8.25
      lon: -63.25
      label: Northern Rondônia, Brazil
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      breeding: >-
        Heavier misting, not cooling, prompts mating. Lays 3 to 8 eggs and can store sperm for years.
