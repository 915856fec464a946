genus: Carettochelys
family: Carettochelyidae
species:
  - id: carettochelys-insculpta
    scientificName: Carettochelys insculpta
    commonName: Pig-nosed Turtle
    aliases: [Fly River Turtle, Pitted-shelled Turtle]
    keepingRank: 586
    taxonUrl: https://reptile-database.reptarium.cz/Carettochelys/insculpta
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 52
    lifespanYears: [30, 45]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [25, 28]
      baskingMax: null
      water: [27, 30]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [350, 180, 120]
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
      lon: 140.75
      label: South Papua, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Reaches 20 kg and needs several thousand litres of heated water; many offered for sale come from
        smuggled eggs.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: A clutch holds about 7-25 eggs.
