genus: Coluber
family: Colubridae
species:
  - id: coluber-constrictor
    scientificName: Coluber constrictor
    commonName: North American Racer
    aliases: [Eastern Racer, Black Racer, Blue Racer, Yellow-bellied Racer]
    keepingRank: 389
    taxonUrl: https://reptile-database.reptarium.cz/Coluber/constrictor
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 125
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [23, 30]
      night: [18, 22]
      baskingMax: 36
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [180, 75, 75]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 39.25
      lon: -99.25
      label: Central Kansas, United States
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      diet: >-
        It does not constrict and burns energy fast, so give small mice every 5 to 7 days. Youngsters also eat
        dusted crickets.
      breeding: Cool for three months at 8 to 12 °C. Lays 8 to 20 eggs.
      health: Panics easily and damages its snout without space and cover.
