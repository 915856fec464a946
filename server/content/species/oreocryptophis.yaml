genus: Oreocryptophis
family: Colubridae
species:
  - id: oreocryptophis-porphyraceus
    scientificName: Oreocryptophis porphyraceus
    commonName: Red Bamboo Rat Snake
    aliases: [Bamboo Rat Snake, Thai Bamboo Rat Snake, Black-banded Trinket Snake, Elaphe porphyracea]
    keepingRank: 278
    taxonUrl: https://reptile-database.reptarium.cz/Oreocryptophis/porphyraceus
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 85
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [20, 25]
      night: [18, 20]
      baskingMax: 27
      derived: >-
        For the subspecies coxi, Austria's 2004 regulation gives 20 to 25 °C by day, 18 to 20 °C at night and
        a hot spot of up to 30 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
      derived: >-
        Austria's 2004 regulation gives this range for the Thai subspecies, coxi; it is extended here to the
        whole species.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 22.75
      lon: 103.25
      label: Southern Yunnan, China
      source: gard_1_1
    notes:
      breeding: >-
        Cool for two to three months at 13 to 16 °C. Lays 2 to 6 eggs, often several times a year; incubate at
        24 to 26 °C.
      health: Air above 28 °C can kill, so plan for heatwaves. It needs damp moss and soil to hide in.
