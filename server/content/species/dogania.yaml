genus: Dogania
family: Trionychidae
species:
  - id: dogania-subplana
    scientificName: Dogania subplana
    commonName: Malayan Softshell Turtle
    keepingRank: 846
    taxonUrl: https://reptile-database.reptarium.cz/Dogania/subplana
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 30
    lifespanYears: [15, 30]
    reproductiveMode: eggs
    citesAppendix: II
    temperature:
      day: [25, 28]
      night: [22, 25]
      baskingMax: 30
      water: [24, 27]
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [160, 90, 50]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: It is rarely bred; clutches hold about 3-7 eggs.
      diet: Snails are its main natural food.
      health: It needs shallow, flowing water and smooth stones to hide beneath.
