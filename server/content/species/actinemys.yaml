genus: Actinemys
family: Emydidae
species:
  - id: actinemys-marmorata
    scientificName: Actinemys marmorata
    commonName: Western Pond Turtle
    aliases: [Northwestern Pond Turtle, Pacific Pond Turtle, Clemmys marmorata, Emys marmorata]
    keepingRank: 767
    taxonUrl: https://reptile-database.reptarium.cz/Actinemys/marmorata
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 18
    lifespanYears: [40, 55]
    reproductiveMode: eggs
    incubationDays: 90
    temperature:
      day: [21, 26]
      night: [14, 19]
      baskingMax: 34
      water: [18, 23]
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [150, 60, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 39.25
      lon: -120.75
      label: Northern California, United States
      source: gard_1_1
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
    notes:
      breeding: >-
        After about three months at 5-8 °C, females lay 4-11 eggs. Incubate them fairly dry, as they crack in
        wet substrate.
      health: >-
        It is prone to a fungal disease that bleaches and pits the shell, and is quarrelsome in groups.
