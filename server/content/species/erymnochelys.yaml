genus: Erymnochelys
family: Podocnemididae
species:
  - id: erymnochelys-madagascariensis
    scientificName: Erymnochelys madagascariensis
    commonName: Madagascan Big-headed Turtle
    aliases: [Madagascan Big-headed Side-necked Turtle]
    keepingRank: 496
    taxonUrl: https://reptile-database.reptarium.cz/Erymnochelys/madagascariensis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 42
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 66
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [22, 25]
      baskingMax: 36
      water: [25, 29]
    humidity:
      percent: [55, 80]
    enclosure:
      sizeCm: [260, 130, 90]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -18.75
      lon: 45.25
      label: Western Madagascar
      source: gard_1_1
    cautions:
      - >-
        Critically endangered, large and aggressive to other turtles; it needs a heated pond to itself.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Females lay up to three clutches of 10-25 eggs as the rains begin, often in alternate years.
      diet: Give more snails and fish than for other river turtles, about half the diet.
