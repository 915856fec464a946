genus: Claudius
family: Kinosternidae
species:
  - id: claudius-angustatus
    scientificName: Claudius angustatus
    commonName: Narrow-bridged Musk Turtle
    aliases: [Vampire Musk Turtle]
    keepingRank: 708
    taxonUrl: https://reptile-database.reptarium.cz/Claudius/angustatus
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 14
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 150
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [22, 25]
      baskingMax: 32
      water: [25, 28]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [90, 50, 40]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 17.25
      lon: -92.25
      label: Northern Chiapas, Mexico
      source: gard_1_1
    cautions:
      - Has a long reach and sharply cusped jaws; keep it alone and feed with tongs.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Wild adults spend the dry season buried. Females lay 2-6 eggs, which take three to seven months.
