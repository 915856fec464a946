genus: Amyda
family: Trionychidae
species:
  - id: amyda-cartilaginea
    scientificName: Amyda cartilaginea
    commonName: Asiatic Softshell Turtle
    aliases: [Black-rayed Softshell Turtle, Trionyx cartilagineus]
    keepingRank: 875
    taxonUrl: https://reptile-database.reptarium.cz/Amyda/cartilaginea
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 65
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 135
    citesAppendix: II
    temperature:
      day: [27, 30]
      night: [24, 27]
      baskingMax: 33
      water: [26, 29]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [350, 200, 100]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -6.5
      lon: 107.4
      label: West Java, Indonesia
    cautions:
      - Can exceed 25 kg, needs a heated pond and has a long reach and a severe bite.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay three or four clutches of 5-30 eggs.
