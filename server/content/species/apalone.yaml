genus: Apalone
family: Trionychidae
species:
  - id: apalone-ferox
    scientificName: Apalone ferox
    commonName: Florida Softshell Turtle
    aliases: [Trionyx ferox]
    keepingRank: 269
    taxonUrl: https://reptile-database.reptarium.cz/Apalone/ferox
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 55
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [20, 24]
      baskingMax: 35
      water: [24, 27]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [300, 170, 100]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 30.75
      lon: -82.75
      label: Southern Georgia, United States
      source: gard_1_1
    cautions:
      - Females can exceed 60 cm and 15 kg, need a pond and have a long reach and a severe bite.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: After a mild winter at 15-18 °C, females lay up to five clutches of 10-30 eggs.
  - id: apalone-spinifera
    scientificName: Apalone spinifera
    commonName: Spiny Softshell Turtle
    aliases: [Trionyx spiniferus]
    keepingRank: 180
    taxonUrl: https://reptile-database.reptarium.cz/Apalone/spinifera
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 42
    lifespanYears: [25, 50]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 34
      water: [21, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [240, 130, 80]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 37.75
      lon: -94.25
      label: Western Missouri, United States
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Males are about half the size of females. Clutches of 9-30 eggs follow two or three months at 5-10 °C
        in well-oxygenated water.
