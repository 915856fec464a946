genus: Staurotypus
family: Kinosternidae
species:
  - id: staurotypus-salvinii
    scientificName: Staurotypus salvinii
    commonName: Chiapas Giant Musk Turtle
    aliases: [Pacific Coast Giant Musk Turtle, Salvin's Musk Turtle]
    keepingRank: 546
    taxonUrl: https://reptile-database.reptarium.cz/Staurotypus/salvinii
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 22
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 150
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 32
      water: [25, 28]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [130, 70, 55]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 14.25
      lon: -90.75
      label: Pacific lowlands, Guatemala
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay several clutches of 4-10 eggs. Temperature does not set the sex.
  - id: staurotypus-triporcatus
    scientificName: Staurotypus triporcatus
    commonName: Mexican Giant Musk Turtle
    aliases: [Three-keeled Musk Turtle]
    keepingRank: 536
    taxonUrl: https://reptile-database.reptarium.cz/Staurotypus/triporcatus
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 35
    lifespanYears: [30, 45]
    reproductiveMode: eggs
    incubationDays: 150
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 32
      water: [25, 28]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [200, 110, 70]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 17.25
      lon: -91.75
      label: Northern Chiapas, Mexico
      source: gard_1_1
    cautions:
      - Reaches up to 10 kg and has a crushing bite that can cause serious injury.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Females lay several clutches of 6-15 eggs and need 25 cm of soil. Temperature does not set the sex.
      diet: Offer large snails, mussels and crayfish to crush.
