genus: Zamenis
family: Colubridae
species:
  - id: zamenis-longissimus
    scientificName: Zamenis longissimus
    commonName: Aesculapian Snake
    aliases: [Elaphe longissima]
    keepingRank: 459
    taxonUrl: https://reptile-database.reptarium.cz/Zamenis/longissimus
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 140
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [22, 27]
      night: [17, 21]
      baskingMax: 31
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 29 °C by day, 18 to 23 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [55, 75]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 80%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [150, 60, 100]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 45.25
      lon: 15.75
      label: Central Croatia
      source: gard_1_1
    cautions:
      - "Strictly protected in Europe: keep proof that your snake was bred in captivity."
    notes:
      breeding: Cool for three to four months at 6 to 10 °C. Lays 5 to 10 eggs.
  - id: zamenis-persicus
    scientificName: Zamenis persicus
    commonName: Persian Rat Snake
    aliases: [Elaphe persica]
    keepingRank: 873
    taxonUrl: https://reptile-database.reptarium.cz/Zamenis/persicus
    habitat: temperate_forest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 90
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 30
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 29 °C by day, 18 to 23 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
      derived: >-
        For this species, Austria's 2004 regulation gives 50 to 80%. The narrower range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [100, 50, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 36.25
      lon: 53.75
      label: Alborz Mountains, Iran
      source: gard_1_1
    notes:
      breeding: Cool for three months at 8 to 12 °C. Lays 4 to 8 elongated eggs.
  - id: zamenis-scalaris
    scientificName: Zamenis scalaris
    commonName: Ladder Snake
    aliases: [Rhinechis scalaris, Elaphe scalaris]
    keepingRank: 674
    taxonUrl: https://reptile-database.reptarium.cz/Zamenis/scalaris
    habitat: savanna
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 125
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [24, 29]
      night: [18, 23]
      baskingMax: 34
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 30 °C by day, 18 to 23 °C at night and a hot
        spot of up to 38 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 60]
      derived: >-
        For this species, Austria's 2004 regulation gives 50 to 80%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [150, 60, 75]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 40.25
      lon: -3.25
      label: Central Spain
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Cool for three months at 10 to 13 °C. Lays 6 to 12 eggs.
  - id: zamenis-situla
    scientificName: Zamenis situla
    commonName: European Leopard Snake
    aliases: [Leopard Rat Snake, Elaphe situla]
    keepingRank: 512
    taxonUrl: https://reptile-database.reptarium.cz/Zamenis/situla
    habitat: temperate_forest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 90
    lifespanYears: [15, 23]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 28]
      night: [18, 22]
      baskingMax: 32
      published: austria_annex_3
    humidity:
      percent: [50, 70]
      published: austria_annex_3
    enclosure:
      sizeCm: [100, 50, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 40.75
      lon: 23.75
      label: Central Macedonia, Greece
      source: gard_1_1
    cautions:
      - "Strictly protected in Europe: keep proof that your snake was bred in captivity."
    notes:
      diet: A shy feeder that prefers small mice left in its hide.
      breeding: Cool for three to four months at 8 to 12 °C. Lays 2 to 6 large eggs.
