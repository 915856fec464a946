genus: Pelochelys
family: Trionychidae
species:
  - id: pelochelys-bibroni
    scientificName: Pelochelys bibroni
    commonName: New Guinea Giant Softshell Turtle
    aliases: [Bibron's Giant Softshell Turtle]
    keepingRank: 855
    taxonUrl: https://reptile-database.reptarium.cz/Pelochelys/bibroni
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 90
    lifespanYears: [25, 50]
    reproductiveMode: eggs
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [25, 27]
      baskingMax: null
      water: [27, 30]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [500, 300, 120]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -6.75
      lon: 141.75
      label: Western Province, Papua New Guinea
      source: gard_1_1
    cautions:
      - Reaches 1 m, strikes with great force and needs a zoo-scale heated pool.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Wild females lay 22-45 eggs in the dry season; captive breeding is almost unknown.
