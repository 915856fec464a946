genus: Leptophis
family: Colubridae
text:
  diet: >-
    Parrot snakes hunt tree frogs and lizards by day. Offer small thawed mice scented with farmed frog, moved
    on long tongs among the branches, every 5 to 7 days. Some accept only captive-bred frogs or lizards, so
    check before buying. Whole prey needs no supplement. Mist daily for drinking.
species:
  - id: leptophis-ahaetulla
    scientificName: Leptophis ahaetulla
    commonName: Parrot Snake
    aliases: [Giant Parrot Snake, Lora]
    keepingRank: 564
    taxonUrl: https://reptile-database.reptarium.cz/Leptophis/ahaetulla
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 150
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 85
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 32
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [150, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -8.25
      lon: -59.75
      label: Southern Amazonas, Brazil
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      breeding: Rarely bred; lays 2 to 6 eggs in a raised site during the rains, and needs no cooling.
      health: Imports are usually dehydrated and need early parasite tests.
