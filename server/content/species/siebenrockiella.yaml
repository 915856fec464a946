genus: Siebenrockiella
family: Geoemydidae
species:
  - id: siebenrockiella-crassicollis
    scientificName: Siebenrockiella crassicollis
    commonName: Black Marsh Turtle
    aliases: [Smiling Terrapin, Siamese Temple Turtle]
    keepingRank: 581
    taxonUrl: https://reptile-database.reptarium.cz/Siebenrockiella/crassicollis
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 19
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [24, 26]
      baskingMax: 32
      water: [25, 28]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [120, 60, 50]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 12.75
      lon: 102.75
      label: Western Cambodia
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay three or four clutches of 1-2 eggs; temperature does not set the sex.
      diet: It is mainly carnivorous and feeds on the bottom at dusk.
      health: Use soft, shallow, slightly acidic water with cover to prevent shell pitting.
