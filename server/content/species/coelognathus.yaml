genus: Coelognathus
family: Colubridae
species:
  - id: coelognathus-flavolineatus
    scientificName: Coelognathus flavolineatus
    commonName: Yellow-striped Rat Snake
    aliases: [Black Copper Rat Snake, Elaphe flavolineata]
    keepingRank: 753
    taxonUrl: https://reptile-database.reptarium.cz/Coelognathus/flavolineatus
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 150
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 85
    temperature:
      day: [24, 29]
      night: [22, 24]
      baskingMax: 31
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [150, 60, 75]
      type: terrarium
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
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Needs no cooling; heavier misting prompts mating. Lays 5 to 12 eggs.
  - id: coelognathus-helena
    scientificName: Coelognathus helena
    commonName: Trinket Snake
    aliases: [Common Trinket Snake, Elaphe helena]
    keepingRank: 714
    taxonUrl: https://reptile-database.reptarium.cz/Coelognathus/helena
    habitat: savanna
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 115
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [25, 28]
      night: [20, 23]
      baskingMax: 31
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 28 °C by day, 20 to 23 °C at night and a hot
        spot of up to 36 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [55, 75]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 23.25
      lon: 79.75
      label: Madhya Pradesh, India
      source: gard_1_1
    notes:
      breeding: >-
        Breeds without cooling and lays several clutches of 4 to 10 eggs a year. Separate the much smaller
        male to rest the female.
  - id: coelognathus-radiatus
    scientificName: Coelognathus radiatus
    commonName: Radiated Rat Snake
    aliases: [Copperhead Rat Snake, Copper-headed Trinket Snake, Elaphe radiata]
    keepingRank: 271
    taxonUrl: https://reptile-database.reptarium.cz/Coelognathus/radiatus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 170
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [25, 28]
      night: [20, 23]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 28 °C by day, 20 to 23 °C at night and a hot
        spot of up to 36 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The narrower range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [180, 75, 75]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 21.25
      lon: 92.75
      label: Western Myanmar
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Two months of nights near 18 °C are enough. Lays 5 to 15 eggs, often several times a year.
