genus: Mesoclemmys
family: Chelidae
species:
  - id: mesoclemmys-gibba
    scientificName: Mesoclemmys gibba
    commonName: Gibba Turtle
    aliases: [Gibba Toad-headed Turtle, Phrynops gibbus]
    keepingRank: 239
    taxonUrl: https://reptile-database.reptarium.cz/Mesoclemmys/gibba
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 20
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 170
    temperature:
      day: [26, 29]
      night: [23, 25]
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
      zone: 2
      indexMax: 2
    range:
      lat: -3.25
      lon: -65.25
      label: Amazonas, Brazil
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay 2-4 eggs, which take five to seven months to hatch.
      diet: Feed at dusk, and offer a little soft fruit occasionally.
