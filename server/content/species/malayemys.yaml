genus: Malayemys
family: Geoemydidae
species:
  - id: malayemys-subtrijuga
    scientificName: Malayemys subtrijuga
    commonName: Mekong Snail-eating Turtle
    aliases: [Malayan Snail-eating Turtle, Ricefield Turtle]
    keepingRank: 685
    taxonUrl: https://reptile-database.reptarium.cz/Malayemys/subtrijuga
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 20
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 150
    citesAppendix: II
    temperature:
      day: [27, 30]
      night: [24, 26]
      baskingMax: 33
      water: [26, 29]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [120, 60, 50]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 14.25
      lon: 105.75
      label: Champasak, Laos
      source: gard_1_1
    cautions:
      - Imports rarely survive; for specialists only.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay 3-6 eggs in the dry season; incubation is slow and variable.
      diet: >-
        It eats almost nothing but live water snails, with some shrimps and worms, so a clean snail culture is
        essential.
