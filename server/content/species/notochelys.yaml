genus: Notochelys
family: Geoemydidae
species:
  - id: notochelys-platynota
    scientificName: Notochelys platynota
    commonName: Malayan Flat-shelled Turtle
    keepingRank: 659
    taxonUrl: https://reptile-database.reptarium.cz/Notochelys/platynota
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 30
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [23, 25]
      baskingMax: 31
      water: [24, 27]
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [180, 90, 55]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 1.75
      lon: 113.25
      label: Sarawak, Malaysia
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: It is almost never bred; the few recorded clutches held about three large eggs.
      diet: Give mainly water plants, leaves and fruit, with some snails.
      health: It needs shallow, soft, very clean water, and imports often die of shell infections.
