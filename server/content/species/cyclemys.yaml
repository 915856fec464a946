genus: Cyclemys
family: Geoemydidae
species:
  - id: cyclemys-dentata
    scientificName: Cyclemys dentata
    commonName: Asian Leaf Turtle
    keepingRank: 305
    taxonUrl: https://reptile-database.reptarium.cz/Cyclemys/dentata
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 20
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 78
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [22, 25]
      baskingMax: 32
      water: [24, 27]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [140, 70, 50]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -6.8
      lon: 107
      label: West Java, Indonesia
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay several clutches of 2-4 eggs, without any cold period.
      diet: Give about half plants, including figs, and half animal food.
      health: >-
        Youngsters live mostly in water, while adults need half land and water about 15-20 cm deep.
