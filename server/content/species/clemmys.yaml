genus: Clemmys
family: Emydidae
species:
  - id: clemmys-guttata
    scientificName: Clemmys guttata
    commonName: Spotted Turtle
    keepingRank: 362
    taxonUrl: https://reptile-database.reptarium.cz/Clemmys/guttata
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 11
    lifespanYears: [30, 60]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [20, 26]
      night: [15, 20]
      baskingMax: 32
      water: [18, 23]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [100, 50, 45]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 39.75
      lon: -79.25
      label: Western Maryland, United States
      source: gard_1_1
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
    notes:
      breeding: >-
        Hibernate for about three months at 4-7 °C. Females lay one or two clutches of 2-5 eggs, often in damp
        moss.
      health: >-
        A weak swimmer: keep water 10-20 cm deep and full of plants, with a third of the floor as land. It
        stops feeding in warm water.
