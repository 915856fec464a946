genus: Masticophis
family: Colubridae
species:
  - id: masticophis-taeniatus
    scientificName: Masticophis taeniatus
    commonName: Striped Whipsnake
    aliases: [Coluber taeniatus]
    keepingRank: 834
    taxonUrl: https://reptile-database.reptarium.cz/Masticophis/taeniatus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 135
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [24, 31]
      night: [17, 22]
      baskingMax: 38
    humidity:
      percent: [25, 45]
    enclosure:
      sizeCm: [180, 75, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 35.75
      lon: -110.75
      label: North-eastern Arizona, United States
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      diet: "A fast lizard hunter: give small mice every 5 to 7 days, scented at first."
      breeding: Cool for three months at 8 to 12 °C. Lays 3 to 12 eggs.
      health: Needs space, bright light and cover, or it damages its snout.
