genus: Macrochelys
family: Chelydridae
species:
  - id: macrochelys-temminckii
    scientificName: Macrochelys temminckii
    commonName: Alligator Snapping Turtle
    aliases: [Macroclemys temminckii, Alligator Snapper]
    keepingRank: 491
    taxonUrl: https://reptile-database.reptarium.cz/Macrochelys/temminckii
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 62
    lifespanYears: [50, 80]
    reproductiveMode: eggs
    incubationDays: 95
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [19, 23]
      baskingMax: null
      water: [22, 26]
    humidity:
      percent: [55, 80]
    enclosure:
      sizeCm: [350, 200, 100]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 34.25
      lon: -91.25
      label: Eastern Arkansas, United States
      source: gard_1_1
    cautions:
      - Males can exceed 70 kg, and a bite can sever fingers.
      - Private keeping is banned or licensed in Germany, several US states and other places.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Maturity takes 11-17 years, and clutches hold 10-50 eggs.
