genus: Platemys
family: Chelidae
species:
  - id: platemys-platycephala
    scientificName: Platemys platycephala
    commonName: Twist-necked Turtle
    aliases: [Flat-headed Turtle]
    keepingRank: 240
    taxonUrl: https://reptile-database.reptarium.cz/Platemys/platycephala
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 16
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 150
    temperature:
      day: [25, 28]
      night: [22, 25]
      baskingMax: 31
      water: [24, 27]
    humidity:
      percent: [80, 90]
    enclosure:
      sizeCm: [100, 60, 45]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -5.75
      lon: -61.75
      label: Southern Amazonas, Brazil
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay one large egg at a time under damp leaves. Males are rough and can drown them.
      health: >-
        It swims badly: keep water about 10 cm deep, soft and leaf-filled, with half the floor as land.
        Imports often have shell rot.
