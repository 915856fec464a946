genus: Xenochrophis
family: Colubridae
text:
  diet: >-
    Feed small whole fish such as guppies and mollies, or thawed trout strips dusted with calcium, in a
    shallow dish two or three times a week. Some learn to take fish-scented pinky mice, which improve the
    diet. Avoid goldfish, minnows and smelt, which destroy vitamin B1. Feed cage mates separately.
species:
  - id: xenochrophis-vittatus
    scientificName: Xenochrophis vittatus
    commonName: Striped Keelback
    aliases: [Banded Keelback, Indonesian Garter Snake]
    keepingRank: 636
    taxonUrl: https://reptile-database.reptarium.cz/Xenochrophis/vittatus
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 60
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [25, 29]
      night: [22, 25]
      baskingMax: 32
      water: [25, 27]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [90, 45, 45]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -2.25
      lon: 103.25
      label: Jambi, Sumatra, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      breeding: Needs no cooling. Lays about 5 to 10 eggs.
      health: >-
        Provide dry land as well as clean water. Tremors suggest vitamin B1 deficiency and need same-day care.
