genus: Phrynonax
family: Colubridae
species:
  - id: phrynonax-poecilonotus
    scientificName: Phrynonax poecilonotus
    commonName: Puffing Snake
    aliases: [Bird Snake, Northern Birdsnake, Pseustes poecilonotus]
    keepingRank: 872
    taxonUrl: https://reptile-database.reptarium.cz/Phrynonax/poecilonotus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 170
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 85
    temperature:
      day: [24, 29]
      night: [22, 24]
      baskingMax: 32
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [180, 75, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 10.4
      lon: -84
      label: Caribbean lowlands, Costa Rica
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      diet: A nest raider that prefers chicks and quail eggs, and may need chick-scented mice.
      breeding: Heavier misting, not cooling, prompts mating. Lays 7 to 14 eggs.
