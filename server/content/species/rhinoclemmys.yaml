genus: Rhinoclemmys
family: Geoemydidae
species:
  - id: rhinoclemmys-funerea
    scientificName: Rhinoclemmys funerea
    commonName: Black Wood Turtle
    aliases: [Black River Turtle]
    keepingRank: 661
    taxonUrl: https://reptile-database.reptarium.cz/Rhinoclemmys/funerea
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 31
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 100
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 34
      water: [25, 28]
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [200, 100, 70]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 12.25
      lon: -84.25
      label: Caribbean lowlands, Nicaragua
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay up to four clutches of about three eggs, with no cold period.
      diet: Adults eat mostly leaves, grasses and fruit, on land and in water.
  - id: rhinoclemmys-pulcherrima
    scientificName: Rhinoclemmys pulcherrima
    commonName: Painted Wood Turtle
    aliases: [Central American Wood Turtle, Ornate Wood Turtle, Honduran Wood Turtle]
    keepingRank: 96
    taxonUrl: https://reptile-database.reptarium.cz/Rhinoclemmys/pulcherrima
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 19
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 120
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 34
      derived: >-
        For this species, Austria's 2004 regulation gives 22 to 30 °C and a hot spot of up to 40 °C. Figures
        here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [180, 90, 50]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 16.25
      lon: -95.75
      label: Oaxaca, Mexico
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Feed youngsters daily and adults every other day, ideally just after spraying. About two thirds of the
        diet should be plants, such as dandelion, plantain, hibiscus, endive and grated squash, with a little
        papaya or berries. Make up the rest with earthworms, snails, woodlice and soaked turtle pellets. Dust
        with calcium twice a week and a multivitamin weekly, and change the water in its shallow pool daily.
      breeding: >-
        Do not hibernate it. Two or three drier months followed by daily showers bring on mating, on land or
        in shallow water. Females lay up to four clutches of 1-4 large, long eggs in 15-20 cm of damp soil.
        Incubate at 27-30 °C with high humidity; warmer eggs give females. Hatching usually takes about four
        months, but development can pause and stretch this beyond six.
      health: >-
        Most are wild-caught and need a faecal test and quarantine. They require both a pool shallow enough to
        stand in and a dry basking place, since constant wetness rots the shell and dry air inflames the eyes.
        Too much protein or too little UVB deforms growing shells. See a vet for soft or pitted patches, ear
        swellings, nasal bubbles, an overgrown beak or a female that digs without laying.
  - id: rhinoclemmys-punctularia
    scientificName: Rhinoclemmys punctularia
    commonName: Spot-legged Wood Turtle
    aliases: [Spotted-legged Turtle]
    keepingRank: 435
    taxonUrl: https://reptile-database.reptarium.cz/Rhinoclemmys/punctularia
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 23
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 95
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 33
      water: [25, 28]
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [150, 75, 55]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 2.25
      lon: -56.75
      label: Sipaliwini, Suriname
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay one or two very large eggs several times a year.
      diet: Give about half plants and half animal food, on land or in water.
