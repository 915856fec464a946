genus: Elaiophis
family: Lamprophiidae
species:
  - id: elaiophis-inornatus
    scientificName: Elaiophis inornatus
    commonName: Olive House Snake
    aliases: [Olive Ground Snake, Lamprophis inornatus, Lycodonomorphus inornatus]
    keepingRank: 610
    taxonUrl: https://reptile-database.reptarium.cz/Elaiophis/inornatus
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 90
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 72
    temperature:
      day: [21, 26]
      night: [17, 21]
      baskingMax: 29
    humidity:
      percent: [55, 70]
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -25.75
      lon: 30.75
      label: Mpumalanga, South Africa
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: Give two months at about 15 °C. Lays 5 to 15 eggs, best incubated at 25 to 27 °C.
      health: Needs cooler, damper conditions than other house snakes.
