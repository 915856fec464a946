genus: Pelusios
family: Pelomedusidae
species:
  - id: pelusios-castaneus
    scientificName: Pelusios castaneus
    commonName: West African Mud Turtle
    aliases: [African Sideneck Turtle, African Mud Turtle]
    keepingRank: 216
    taxonUrl: https://reptile-database.reptarium.cz/Pelusios/castaneus
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 23
    lifespanYears: [25, 50]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 35
      water: [25, 28]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [140, 70, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 6.75
      lon: 1.75
      label: Southern Benin
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay two or more clutches of 6-18 eggs a year.
  - id: pelusios-gabonensis
    scientificName: Pelusios gabonensis
    commonName: Gabon Mud Turtle
    aliases: [African Forest Turtle, Gabon Hinged Terrapin]
    keepingRank: 543
    taxonUrl: https://reptile-database.reptarium.cz/Pelusios/gabonensis
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 27
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    temperature:
      day: [25, 29]
      night: [23, 25]
      baskingMax: 32
      water: [24, 27]
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [150, 85, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -1.75
      lon: 20.75
      label: Tshuapa, Democratic Republic of the Congo
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: It is rarely bred; clutches hold about 6-12 eggs.
      health: This forest species needs shade and soft, slightly acidic water, and imports are delicate.
  - id: pelusios-nanus
    scientificName: Pelusios nanus
    commonName: African Dwarf Mud Turtle
    aliases: [Dwarf Hinged Terrapin]
    keepingRank: 680
    taxonUrl: https://reptile-database.reptarium.cz/Pelusios/nanus
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 11
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 28]
      night: [18, 22]
      baskingMax: 33
      water: [23, 26]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [80, 45, 40]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -11.25
      lon: 22.75
      label: Eastern Angola
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Clutches are small, at about 3-6 eggs.
      health: Keep the water 10-15 cm deep and provide soil to dig into.
  - id: pelusios-niger
    scientificName: Pelusios niger
    commonName: West African Black Mud Turtle
    aliases: [West African Black Forest Turtle]
    keepingRank: 631
    taxonUrl: https://reptile-database.reptarium.cz/Pelusios/niger
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 29
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [26, 30]
      night: [23, 26]
      baskingMax: 33
      water: [25, 28]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [180, 90, 70]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 4.75
      lon: 6.25
      label: Niger Delta, Nigeria
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Clutches hold roughly 6-15 eggs.
  - id: pelusios-subniger
    scientificName: Pelusios subniger
    commonName: East African Black Mud Turtle
    aliases: [Pan Hinged Terrapin]
    keepingRank: 447
    taxonUrl: https://reptile-database.reptarium.cz/Pelusios/subniger
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 18
    lifespanYears: [25, 45]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [25, 29]
      night: [20, 24]
      baskingMax: 35
      water: [24, 27]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [120, 60, 50]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -13.75
      lon: 31.25
      label: Eastern Zambia
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Females lay 3-12 eggs. Wild animals spend the dry season buried, so provide a soil land area.
