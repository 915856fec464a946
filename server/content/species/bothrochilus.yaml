genus: Bothrochilus
family: Pythonidae
species:
  - id: bothrochilus-boa
    scientificName: Bothrochilus boa
    commonName: Bismarck Ringed Python
    aliases: [Ringed Python, Liasis boa]
    keepingRank: 770
    taxonUrl: https://reptile-database.reptarium.cz/Bothrochilus/boa
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 145
    lifespanYears: [18, 25]
    reproductiveMode: eggs
    incubationDays: 60
    citesAppendix: II
    temperature:
      day: [26, 29]
      night: [23, 25]
      baskingMax: 31
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -5.75
      lon: 150.75
      label: New Britain, Papua New Guinea
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: Lays about 8 to 12 eggs. Feed both snakes well before pairing.
      health: "Dehydrates quickly: give deep, slightly damp substrate for burrowing."
