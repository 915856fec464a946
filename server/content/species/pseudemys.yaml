genus: Pseudemys
family: Emydidae
text:
  diet: >-
    Adult cooters are mainly plant eaters. Keep pondweed, duckweed, dandelion, romaine and endive in the water
    every day, and add a head-sized portion of turtle pellets once or twice a week. Hatchlings also need
    insects, worms or pellets most days. Avoid fruit and meat, and float cuttlebone for calcium.
  breeding: >-
    Males court with their long front claws after a cooler winter and should be separated if they pester.
    Females lay several clutches a year, even without a mate, and need 30 cm of warm, sandy soil. Eggs hatch
    in about 60-90 days, giving mostly males at 26 °C and females at 30 °C.
  health: >-
    These big grazers foul water quickly, so use pond-grade filtration and a platform where the whole shell
    dries under heat and UVB. Too much protein causes a deformed shell and kidney damage. See a reptile vet
    for soft or pitted shell, swollen eyes, tilted floating or digging without laying. Wash your hands after
    contact.
species:
  - id: pseudemys-concinna
    scientificName: Pseudemys concinna
    commonName: River Cooter
    aliases: [Eastern River Cooter, Hieroglyphic River Cooter]
    keepingRank: 213
    taxonUrl: https://reptile-database.reptarium.cz/Pseudemys/concinna
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 33
    lifespanYears: [30, 45]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [24, 28]
      night: [18, 23]
      baskingMax: 35
      water: [22, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [220, 100, 90]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 34.25
      lon: -89.25
      label: Northern Mississippi, United States
      source: gard_1_1
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Clutches of 12-20 eggs follow two months at 8-12 °C.
  - id: pseudemys-nelsoni
    scientificName: Pseudemys nelsoni
    commonName: Florida Red-bellied Cooter
    aliases: [Florida Redbelly Turtle]
    keepingRank: 221
    taxonUrl: https://reptile-database.reptarium.cz/Pseudemys/nelsoni
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 31
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [25, 29]
      night: [20, 24]
      baskingMax: 35
      water: [24, 27]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [200, 100, 90]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 28.25
      lon: -82.25
      label: Central Florida, United States
      source: gard_1_1
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: A mild winter at 15-18 °C is enough. Females lay three or more clutches of about 14 eggs.
  - id: pseudemys-peninsularis
    scientificName: Pseudemys peninsularis
    commonName: Peninsula Cooter
    aliases: [Pseudemys floridana peninsularis]
    keepingRank: 314
    taxonUrl: https://reptile-database.reptarium.cz/Pseudemys/peninsularis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 35
    lifespanYears: [30, 45]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [25, 29]
      night: [20, 24]
      baskingMax: 35
      water: [24, 27]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [220, 110, 90]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 28.25
      lon: -81.75
      label: Central Florida, United States
      source: gard_1_1
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        It nests from autumn to spring without hibernating, laying 10-20 eggs, a few of them in side pockets.
  - id: pseudemys-rubriventris
    scientificName: Pseudemys rubriventris
    commonName: Northern Red-bellied Cooter
    aliases: [Northern Red-bellied Turtle, Eastern Redbelly Turtle]
    keepingRank: 718
    taxonUrl: https://reptile-database.reptarium.cz/Pseudemys/rubriventris
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 32
    lifespanYears: [40, 55]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [22, 27]
      night: [16, 21]
      baskingMax: 35
      water: [20, 25]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [220, 100, 90]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 38.75
      lon: -76.75
      label: Maryland, United States
      source: gard_1_1
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Clutches of 8-20 eggs follow three months at 5-8 °C.
