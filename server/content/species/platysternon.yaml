genus: Platysternon
family: Platysternidae
species:
  - id: platysternon-megacephalum
    scientificName: Platysternon megacephalum
    commonName: Big-headed Turtle
    keepingRank: 605
    taxonUrl: https://reptile-database.reptarium.cz/Platysternon/megacephalum
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 18
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 100
    citesAppendix: I
    temperature:
      day: [19, 24]
      night: [16, 20]
      baskingMax: null
      water: [18, 22]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [130, 60, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 21.75
      lon: 107.75
      label: Southern Guangxi hills, China
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: A clutch holds 1-6 eggs.
