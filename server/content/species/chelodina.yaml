genus: Chelodina
family: Chelidae
species:
  - id: chelodina-longicollis
    scientificName: Chelodina longicollis
    commonName: Eastern Long-necked Turtle
    aliases: [Eastern Snake-necked Turtle, Common Snake-necked Turtle]
    keepingRank: 292
    taxonUrl: https://reptile-database.reptarium.cz/Chelodina/longicollis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 24
    lifespanYears: [35, 50]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [22, 27]
      night: [16, 21]
      baskingMax: 33
      water: [20, 25]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [150, 75, 70]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -30.25
      lon: 146.75
      label: Northern New South Wales, Australia
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: After two or three months at 12-15 °C, females lay up to three clutches of 6-16 eggs.
      health: It releases a foul-smelling fluid when frightened, which is not illness.
  - id: chelodina-oblonga
    scientificName: Chelodina oblonga
    commonName: Oblong Turtle
    aliases: [Southwestern Snake-necked Turtle, Chelodina colliei, Oblong Snake-necked Turtle]
    keepingRank: 245
    taxonUrl: https://reptile-database.reptarium.cz/Chelodina/oblonga
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 28
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 190
    temperature:
      day: [21, 26]
      night: [15, 20]
      baskingMax: 32
      water: [19, 24]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [180, 85, 75]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -32.1
      lon: 115.9
      label: Perth region, Western Australia
    cautions:
      - >-
        The tropical northern snake-necked turtle was long sold under this scientific name and needs water at
        26-28 °C; confirm which you have.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        After a winter at 13-16 °C, females lay 3-15 eggs, which take six months or more at about 26-28 °C.
  - id: chelodina-parkeri
    scientificName: Chelodina parkeri
    commonName: Parker's Snake-necked Turtle
    keepingRank: 746
    taxonUrl: https://reptile-database.reptarium.cz/Chelodina/parkeri
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 27
    lifespanYears: [25, 35]
    reproductiveMode: eggs
    incubationDays: 110
    temperature:
      day: [27, 30]
      night: [24, 26]
      baskingMax: 33
      water: [26, 29]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [160, 85, 70]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -7.25
      lon: 141.75
      label: Lake Murray area, Papua New Guinea
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Clutches hold about 9-20 eggs. It is seldom bred and must not be cooled.
      health: >-
        It is shy and very prone to skin infections; use soft, slightly acidic water with dense cover.
  - id: chelodina-reimanni
    scientificName: Chelodina reimanni
    commonName: Reimann's Snake-necked Turtle
    keepingRank: 285
    taxonUrl: https://reptile-database.reptarium.cz/Chelodina/reimanni
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 21
    lifespanYears: [25, 35]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [26, 30]
      night: [24, 26]
      baskingMax: 33
      water: [25, 28]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [130, 65, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -7.75
      lon: 139.25
      label: Merauke region, South Papua, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay several clutches of 6-15 eggs without any cold period.
      diet: Its broad head is built for crushing snails, so offer them weekly.
  - id: chelodina-steindachneri
    scientificName: Chelodina steindachneri
    commonName: Steindachner's Snake-necked Turtle
    aliases: [Dinner-plate Turtle, Flat-shelled Turtle]
    keepingRank: 852
    taxonUrl: https://reptile-database.reptarium.cz/Chelodina/steindachneri
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 19
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    temperature:
      day: [26, 31]
      night: [19, 24]
      baskingMax: 35
      water: [24, 28]
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [120, 60, 55]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: -23.75
      lon: 119.75
      label: Pilbara, Western Australia
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Females lay about 5-8 small eggs. Wild animals breed after rains refill their desert pools.
      health: Give it a dry land area with loose soil, as it naturally spends long periods out of water.
