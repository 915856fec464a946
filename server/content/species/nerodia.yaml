genus: Nerodia
family: Colubridae
text:
  diet: >-
    Feed varied thawed whole fish, such as small trout and tilapia, with some fish-scented mice. Young snakes
    eat twice a week and adults every 7 to 10 days. Dust boneless fillet with calcium and add a multivitamin
    fortnightly. Avoid goldfish, minnows and smelt, which destroy vitamin B1. Use tongs and feed each snake
    separately.
  breeding: >-
    Fast adults of three years or more for two weeks in the warm, then cool them for two to three months:
    about 7 to 10 °C for northern snakes and 12 to 15 °C for southern ones. They mate soon after warming. The
    much larger female bears live young three to four months later; start these on chopped fish.
  health: >-
    Water snakes spend much of the day basking and develop blister disease if they cannot dry completely. Keep
    the land dry and the water filtered or freshly changed. Tremors or loss of balance suggest vitamin B1
    deficiency and need same-day care. Wild-caught animals need checks for worms and for the crusted scales of
    snake fungal disease.
species:
  - id: nerodia-erythrogaster
    scientificName: Nerodia erythrogaster
    commonName: Plain-bellied Water Snake
    aliases: [Red-bellied Water Snake, Yellow-bellied Water Snake]
    keepingRank: 542
    taxonUrl: https://reptile-database.reptarium.cz/Nerodia/erythrogaster
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 105
    lifespanYears: [8, 15]
    reproductiveMode: live
    temperature:
      day: [23, 28]
      night: [19, 23]
      baskingMax: 33
      water: [22, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 60, 60]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 33.75
      lon: -92.75
      label: Southern Arkansas, United States
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Bears 10 to 30 young.
      health: More terrestrial than its relatives, so make two-thirds of the floor dry land.
  - id: nerodia-fasciata
    scientificName: Nerodia fasciata
    commonName: Banded Water Snake
    aliases: [Southern Water Snake, Florida Water Snake, Broad-banded Water Snake]
    keepingRank: 811
    taxonUrl: https://reptile-database.reptarium.cz/Nerodia/fasciata
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 90
    lifespanYears: [8, 15]
    reproductiveMode: live
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 33
      water: [23, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 60, 60]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 31.25
      lon: -88.25
      label: South-western Alabama, United States
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Bears 10 to 30 young after a mild winter.
  - id: nerodia-sipedon
    scientificName: Nerodia sipedon
    commonName: Northern Water Snake
    aliases: [Common Water Snake, Midland Water Snake]
    keepingRank: 800
    taxonUrl: https://reptile-database.reptarium.cz/Nerodia/sipedon
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 95
    lifespanYears: [9, 18]
    reproductiveMode: live
    temperature:
      day: [22, 27]
      night: [17, 21]
      baskingMax: 32
      water: [20, 25]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 60, 60]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 39.75
      lon: -87.25
      label: Western Indiana, United States
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Bears 15 to 40 young after a cold winter.
  - id: nerodia-taxispilota
    scientificName: Nerodia taxispilota
    commonName: Brown Water Snake
    keepingRank: 552
    taxonUrl: https://reptile-database.reptarium.cz/Nerodia/taxispilota
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 115
    lifespanYears: [6, 12]
    reproductiveMode: live
    temperature:
      day: [24, 29]
      night: [20, 23]
      baskingMax: 33
      water: [23, 26]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [150, 60, 90]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 32.25
      lon: -81.75
      label: Eastern Georgia, United States
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      diet: A catfish specialist that seldom accepts mice.
      breeding: Bears 15 to 40 young.
      health: Provide strong basking branches above the water.
