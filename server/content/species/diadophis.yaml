genus: Diadophis
family: Colubridae
text:
  diet: >-
    Offer small earthworms and slugs from pesticide-free sources two or three times a week, left under bark,
    and dust them with calcium weekly. Avoid striped compost worms. Many also need salamanders, and large
    western forms eat mainly small snakes and lizards, so confirm what an individual takes before buying it.
    Few accept mice.
species:
  - id: diadophis-punctatus
    scientificName: Diadophis punctatus
    commonName: Ring-necked Snake
    aliases: [Ringneck Snake]
    keepingRank: 577
    taxonUrl: https://reptile-database.reptarium.cz/Diadophis/punctatus
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 35
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 45
    temperature:
      day: [21, 25]
      night: [17, 20]
      baskingMax: 28
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 30, 30]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 36.25
      lon: -90.75
      label: North-eastern Arkansas, United States
      source: gard_1_1
    cautions:
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
      - Its saliva is mildly venomous to small prey, but it very rarely bites people.
    notes:
      breeding: Cool for three months at 8 to 12 °C. Lays 2 to 8 eggs; incubate at 24 to 26 °C.
      health: Dries out and overheats quickly, so provide damp soil under flat bark.
