genus: Malaclemys
family: Emydidae
species:
  - id: malaclemys-terrapin
    scientificName: Malaclemys terrapin
    commonName: Diamondback Terrapin
    aliases: [Diamond-backed Terrapin]
    keepingRank: 326
    taxonUrl: https://reptile-database.reptarium.cz/Malaclemys/terrapin
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 20
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [18, 23]
      baskingMax: 34
      water: [23, 26]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [150, 70, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 31
      lon: -81.45
      label: Georgia coast, United States
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
    notes:
      breeding: After two cool months, females lay two or three clutches of 4-15 eggs in sand.
      diet: >-
        Give snails, shell-on prawns, small crabs and mussels to wear the beak; it eats few plants.
      health: >-
        Brackish water, at a specific gravity of about 1.010-1.015, helps prevent shell and skin infections.
        It must then have fresh water to drink several times a week.
