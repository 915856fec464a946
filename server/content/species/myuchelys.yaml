genus: Myuchelys
family: Chelidae
species:
  - id: myuchelys-latisternum
    scientificName: Myuchelys latisternum
    commonName: Saw-shelled Turtle
    aliases: [Elseya latisternum, Wollumbinia latisternum]
    keepingRank: 842
    taxonUrl: https://reptile-database.reptarium.cz/Myuchelys/latisternum
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 25
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: 34
      water: [23, 26]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [160, 75, 70]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: -20.75
      lon: 145.75
      label: Northern Queensland, Australia
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay up to three clutches of 9-20 eggs after a mild winter at about 18 °C.
      health: It often bullies tank mates and is best kept alone.
