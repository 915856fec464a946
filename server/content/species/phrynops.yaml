genus: Phrynops
family: Chelidae
species:
  - id: phrynops-geoffroanus
    scientificName: Phrynops geoffroanus
    commonName: Geoffroy's Side-necked Turtle
    aliases: [Geoffroy's Toad-headed Turtle]
    keepingRank: 690
    taxonUrl: https://reptile-database.reptarium.cz/Phrynops/geoffroanus
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 33
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 150
    temperature:
      day: [26, 30]
      night: [22, 25]
      baskingMax: 35
      water: [24, 28]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [200, 100, 80]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -13.25
      lon: -59.25
      label: Western Mato Grosso, Brazil
      source: gard_1_1
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Females lay 10-20 eggs. Incubation takes four months or much longer, as development can pause.
  - id: phrynops-hilarii
    scientificName: Phrynops hilarii
    commonName: Hilaire's Side-necked Turtle
    aliases: [Spot-bellied Side-necked Turtle, Argentine Side-necked Turtle]
    keepingRank: 578
    taxonUrl: https://reptile-database.reptarium.cz/Phrynops/hilarii
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 36
    lifespanYears: [30, 40]
    reproductiveMode: eggs
    incubationDays: 130
    temperature:
      day: [23, 28]
      night: [17, 22]
      baskingMax: 35
      water: [21, 26]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [220, 110, 90]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -29.25
      lon: -56.75
      label: Corrientes, Argentina
      source: gard_1_1
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Two months at 14-17 °C prompts breeding. Clutches hold 9-25 eggs, which may pause in development.
  - id: phrynops-tuberosus
    scientificName: Phrynops tuberosus
    commonName: Cotinga River Toad-headed Turtle
    aliases: [Guianan Side-necked Turtle]
    keepingRank: 617
    taxonUrl: https://reptile-database.reptarium.cz/Phrynops/tuberosus
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 30
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 150
    temperature:
      day: [26, 30]
      night: [23, 26]
      baskingMax: 35
      water: [25, 28]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [200, 90, 80]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 4.2
      lon: -60.5
      label: Cotingo River, Roraima, Brazil
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Breeding is little recorded; expect about 10-18 eggs and a long incubation, as in Geoffroy's
        side-necked turtle.
