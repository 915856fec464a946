genus: Podocnemis
family: Podocnemididae
species:
  - id: podocnemis-erythrocephala
    scientificName: Podocnemis erythrocephala
    commonName: Red-headed Amazon River Turtle
    aliases: [Red-headed Amazon Side-necked Turtle]
    keepingRank: 813
    taxonUrl: https://reptile-database.reptarium.cz/Podocnemis/erythrocephala
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 28
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [25, 27]
      baskingMax: 34
      water: [27, 30]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [180, 90, 80]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -0.75
      lon: -63.25
      label: Rio Negro, Amazonas, Brazil
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: A clutch holds 5-14 eggs.
      health: >-
        It is a blackwater species and develops skin infections unless the water is soft and acidic, about pH
        5-6.
  - id: podocnemis-unifilis
    scientificName: Podocnemis unifilis
    commonName: Yellow-spotted River Turtle
    aliases: [Yellow-spotted Amazon River Turtle, Terecay]
    keepingRank: 568
    taxonUrl: https://reptile-database.reptarium.cz/Podocnemis/unifilis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 42
    lifespanYears: [30, 60]
    reproductiveMode: eggs
    incubationDays: 68
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [24, 27]
      baskingMax: 36
      water: [26, 29]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [280, 140, 100]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -3.75
      lon: -61.75
      label: Central Amazonas, Brazil
      source: gard_1_1
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay one or two clutches of 15-30 eggs.
