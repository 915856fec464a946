genus: Ptyas
family: Colubridae
species:
  - id: ptyas-korros
    scientificName: Ptyas korros
    commonName: Indo-Chinese Rat Snake
    aliases: [Chinese Rat Snake]
    keepingRank: 705
    taxonUrl: https://reptile-database.reptarium.cz/Ptyas/korros
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 160
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [24, 29]
      night: [20, 24]
      baskingMax: 33
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [200, 75, 100]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 20.75
      lon: 102.25
      label: Northern Laos
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      diet: Give small meals weekly; imports may want frog-scented mice.
      breeding: Cool for two months at about 18 °C. Lays 4 to 12 eggs.
      health: Very flighty, and injures its snout without cover.
  - id: ptyas-mucosa
    scientificName: Ptyas mucosa
    commonName: Oriental Rat Snake
    aliases: [Dhaman, Indian Rat Snake, Ptyas mucosus]
    keepingRank: 868
    taxonUrl: https://reptile-database.reptarium.cz/Ptyas/mucosa
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 220
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 34
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [260, 100, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 22.25
      lon: 89.75
      label: South-western Bangladesh
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      diet: An active snake that needs small rats or chicks weekly.
      breeding: Two months of nights near 18 °C are enough. Lays 8 to 20 eggs.
