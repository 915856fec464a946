genus: Natrix
family: Colubridae
text:
  diet: >-
    Wild grass snakes eat mostly amphibians. Feed thawed whole trout or other fish free of thiaminase, and
    fish-scented mice if accepted, twice a week for youngsters and weekly for adults. Dust fillet with calcium
    and add a multivitamin fortnightly. Avoid goldfish, minnows and smelt, which destroy vitamin B1, and never
    feed wild frogs.
species:
  - id: natrix-natrix
    scientificName: Natrix natrix
    commonName: Grass Snake
    aliases: [European Grass Snake, Ringed Snake]
    keepingRank: 759
    taxonUrl: https://reptile-database.reptarium.cz/Natrix/natrix
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 95
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 42
    temperature:
      day: [20, 26]
      night: [15, 20]
      baskingMax: 32
      water: [18, 23]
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
      lat: 50.25
      lon: 45.25
      label: Volgograd region, Russia
      source: gard_1_1
    cautions:
      - "Protected in much of Europe: keep only documented captive-bred animals."
    notes:
      breeding: Cool for three to four months at 4 to 8 °C. Lays 10 to 30 eggs.
      health: >-
        Must be able to dry off fully, or blisters form. Playing dead signals fright; tremors suggest vitamin
        B1 deficiency and need same-day care.
