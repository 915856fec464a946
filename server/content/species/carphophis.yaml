genus: Carphophis
family: Colubridae
text:
  diet: >-
    Feed small earthworms two or three times a week, placed under bark or leaves, with an occasional soft
    grub. Dust the worms with calcium about once a week. Collect only from ground free of pesticides, and
    avoid striped compost worms, whose secretions can be toxic. It cannot eat mice or hard insects.
  breeding: >-
    Seldom bred. Cool healthy adults in damp soil at 8 to 12 °C for three months after a two-week fast. In
    early summer the female lays 2 to 6 eggs under bark or in rotten wood. Incubate them at 24 to 26 °C for
    about seven weeks, and start the hatchlings on the smallest worms.
  health: >-
    It dries out or overheats within hours, so provide 10 cm of damp soil under leaves and keep it below 27
    °C. Waterlogged soil causes blisters. Weigh it monthly, as it is rarely seen, and consult a vet about
    weight loss, skin sores or crusted scales, which may be snake fungal disease.
species:
  - id: carphophis-amoenus
    scientificName: Carphophis amoenus
    commonName: Eastern Worm Snake
    aliases: [Worm Snake]
    keepingRank: 551
    taxonUrl: https://reptile-database.reptarium.cz/Carphophis/amoenus
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 25
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 48
    temperature:
      day: [20, 25]
      night: [17, 20]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 30, 30]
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
      lon: -83.25
      label: Eastern Tennessee, United States
      source: gard_1_1
    cautions:
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      breeding: The hatchlings measure under 10 cm.
