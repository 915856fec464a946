genus: Heosemys
family: Geoemydidae
species:
  - id: heosemys-annandalii
    scientificName: Heosemys annandalii
    commonName: Yellow-headed Temple Turtle
    aliases: [Hieremys annandalii]
    keepingRank: 854
    taxonUrl: https://reptile-database.reptarium.cz/Heosemys/annandalii
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 48
    lifespanYears: [35, 50]
    reproductiveMode: eggs
    incubationDays: 120
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [24, 26]
      baskingMax: 35
      water: [26, 29]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [300, 150, 90]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 12.75
      lon: 103.25
      label: Western Cambodia
      source: gard_1_1
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay about 4-8 large eggs in the dry season; never cool this species.
      diet: "It is almost wholly herbivorous: give water plants and leaves daily."
  - id: heosemys-depressa
    scientificName: Heosemys depressa
    commonName: Arakan Forest Turtle
    keepingRank: 521
    taxonUrl: https://reptile-database.reptarium.cz/Heosemys/depressa
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 24
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 120
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [200, 100, 50]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 20.25
      lon: 93.75
      label: Rakhine State, Myanmar
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay about 3-8 eggs after a drier, cooler rest spent buried in leaves.
      diet: Give mostly leaves, shoots, fruit and mushrooms, with worms weekly.
      health: It lives on land and needs deep litter and a shallow soaking pool.
  - id: heosemys-grandis
    scientificName: Heosemys grandis
    commonName: Giant Asian Pond Turtle
    aliases: [Orange-headed Temple Turtle]
    keepingRank: 279
    taxonUrl: https://reptile-database.reptarium.cz/Heosemys/grandis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 42
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 110
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 26]
      baskingMax: 34
      water: [25, 28]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [300, 150, 80]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 14.25
      lon: 100.75
      label: Central Thailand
      source: gard_1_1
    cautions:
      - Reaches about 10 kg and needs a heated pond with a large land area.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay 3-8 large eggs, and males can inflict deep neck wounds.
      diet: Make three quarters of the diet leaves, water plants and some fruit.
  - id: heosemys-spinosa
    scientificName: Heosemys spinosa
    commonName: Spiny Turtle
    aliases: [Spiny Hill Turtle, Cogwheel Turtle]
    keepingRank: 452
    taxonUrl: https://reptile-database.reptarium.cz/Heosemys/spinosa
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 21
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 115
    citesAppendix: II
    temperature:
      day: [24, 27]
      night: [21, 24]
      baskingMax: 30
    humidity:
      percent: [80, 95]
    enclosure:
      sizeCm: [180, 90, 50]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Showers prompt mating. Females lay one or two large eggs up to three times a year.
      diet: Give mainly leaves, mushrooms and fruit such as fig and papaya, with worms once a week.
      health: It dislikes heat and bright light, and needs a pool shallow enough to stand in.
