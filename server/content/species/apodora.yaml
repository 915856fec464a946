genus: Apodora
family: Pythonidae
species:
  - id: apodora-papuana
    scientificName: Apodora papuana
    commonName: Papuan Python
    aliases: [Papuan Olive Python, Liasis papuanus, Liasis papuana]
    keepingRank: 763
    taxonUrl: https://reptile-database.reptarium.cz/Apodora/papuana
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 360
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 88
    citesAppendix: II
    temperature:
      day: [26, 29]
      night: [23, 25]
      baskingMax: 32
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [360, 150, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -5.75
      lon: 140.75
      label: South Papua, Indonesia
      source: gard_1_1
    cautions:
      - >-
        A giant constrictor that can kill a person: lock the enclosure, keep children and pets away, and never
        handle or feed it alone.
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: >-
        Rarely bred, laying about 15 to 30 eggs. Never leave a pair unwatched, as the female may eat the male.
