genus: Philothamnus
family: Colubridae
text:
  diet: >-
    Bush snakes chase geckos and tree frogs by day and rarely accept mice at once. Keep a lawful supply of
    captive-bred feeder lizards, and try thawed, lizard-scented pinkies moved on tongs. Feed one or two small
    items every 4 to 6 days. Whole prey needs no supplement. Mist daily for drinking.
species:
  - id: philothamnus-semivariegatus
    scientificName: Philothamnus semivariegatus
    commonName: Spotted Bush Snake
    aliases: [Variegated Green Snake]
    keepingRank: 806
    taxonUrl: https://reptile-database.reptarium.cz/Philothamnus/semivariegatus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 95
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 29]
      night: [20, 23]
      baskingMax: 33
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [120, 60, 100]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -2.75
      lon: 19.75
      label: Central Democratic Republic of the Congo
      source: gard_1_1
    cautions:
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      breeding: >-
        Lays 3 to 10 eggs in the rainy season; nights near 18 °C for two months are enough to prepare it.
