genus: Kinosternon
family: Kinosternidae
species:
  - id: kinosternon-baurii
    scientificName: Kinosternon baurii
    commonName: Striped Mud Turtle
    aliases: [Three-striped Mud Turtle]
    keepingRank: 332
    taxonUrl: https://reptile-database.reptarium.cz/Kinosternon/baurii
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 10
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 115
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: 32
      water: [22, 26]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [80, 45, 40]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 32.25
      lon: -81.25
      label: Coastal South Carolina, United States
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Females lay several clutches of 1-5 eggs. Autumn eggs may need a month at about 20 °C to start
        developing.
      health: Give shallow water and a third of the floor as land.
  - id: kinosternon-leucostomum
    scientificName: Kinosternon leucostomum
    commonName: White-lipped Mud Turtle
    aliases: [White-throated Mud Turtle]
    keepingRank: 684
    taxonUrl: https://reptile-database.reptarium.cz/Kinosternon/leucostomum
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 16
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 140
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [22, 25]
      baskingMax: 32
      water: [24, 27]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [100, 50, 45]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 10.25
      lon: -83.75
      label: Caribbean lowlands, Costa Rica
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay 1-3 eggs several times a year, often under leaves. Never hibernate it.
  - id: kinosternon-scorpioides
    scientificName: Kinosternon scorpioides
    commonName: Scorpion Mud Turtle
    aliases: [Red-cheeked Mud Turtle, Kinosternon cruentatum]
    keepingRank: 201
    taxonUrl: https://reptile-database.reptarium.cz/Kinosternon/scorpioides
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 17
    lifespanYears: [25, 45]
    reproductiveMode: eggs
    incubationDays: 150
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [22, 25]
      baskingMax: 33
      water: [24, 28]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [110, 55, 45]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -1.25
      lon: -63.25
      label: Northern Amazonas, Brazil
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Clutches of 1-6 eggs take four to six months or longer. Never hibernate it.
  - id: kinosternon-subrubrum
    scientificName: Kinosternon subrubrum
    commonName: Eastern Mud Turtle
    aliases: [Common Mud Turtle, Mississippi Mud Turtle]
    keepingRank: 148
    taxonUrl: https://reptile-database.reptarium.cz/Kinosternon/subrubrum
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 10
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 100
    citesAppendix: II
    temperature:
      day: [22, 28]
      night: [18, 22]
      baskingMax: 32
      water: [22, 26]
      derived: >-
        For this species, Austria's 2004 regulation gives 20 to 28 °C in summer and a hot spot of up to 40 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 45, 40]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 33.75
      lon: -88.25
      label: Eastern Mississippi, United States
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Offer a head-sized meal in shallow water three times a week, and daily to hatchlings. Rotate sinking
        turtle pellets with snails, earthworms, woodlice, shrimps and insects, and leave duckweed for
        occasional grazing. Whole snails and a piece of cuttlebone provide calcium. Mud turtles are greedy and
        soon become too fat to close their shells, so avoid fatty meat and remove leftovers the same evening.
      breeding: >-
        Adults hibernate on land, dug into damp soil and leaves, for two or three months at 6-10 °C, and mate
        in shallow water in spring. Separate the male afterwards. Females lay one to three clutches of 2-5
        hard eggs in 15 cm of sandy soil, sometimes burying themselves as they do so. Eggs hatch in about
        90-120 days at 26-30 °C, with more females at the warmer end.
      health: >-
        It needs more land than a musk turtle: give a third of the floor as diggable soil, and water 10-20 cm
        deep with easy exits. Deep, bare tanks can drown it, and dirty water or never drying out causes shell
        rot. Keep adults singly to prevent bitten tails and feet. See a vet for swollen eyelids, ear
        abscesses, soft or pitted shell, wheezing or fruitless digging.
