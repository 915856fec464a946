genus: Sacalia
family: Geoemydidae
species:
  - id: sacalia-bealei
    scientificName: Sacalia bealei
    commonName: Beale's Eyed Turtle
    aliases: [Beal's Four-eyed Turtle, Eyed Turtle]
    keepingRank: 790
    taxonUrl: https://reptile-database.reptarium.cz/Sacalia/bealei
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 15
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [17, 21]
      baskingMax: 29
      water: [19, 24]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [100, 50, 45]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 24.25
      lon: 116.25
      label: Eastern Guangdong hills, China
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay 1-4 eggs after two or three months at 10-14 °C. Incubate at 25-27 °C.
      health: >-
        This shy stream turtle needs shade and clean, moving water below 26 °C, or it develops skin and shell
        ulcers.
