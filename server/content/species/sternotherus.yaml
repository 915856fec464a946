genus: Sternotherus
family: Kinosternidae
species:
  - id: sternotherus-carinatus
    scientificName: Sternotherus carinatus
    commonName: Razor-backed Musk Turtle
    aliases: [Razorback Musk Turtle, Kinosternon carinatum]
    keepingRank: 231
    taxonUrl: https://reptile-database.reptarium.cz/Sternotherus/carinatus
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 14
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 100
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: 33
      water: [22, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [100, 45, 50]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 33.25
      lon: -94.75
      label: North-east Texas, United States
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: After two months at 10-14 °C, females lay two or three clutches of 2-5 eggs.
      health: It basks more than other musk turtles and is intolerant of tank mates.
  - id: sternotherus-minor
    scientificName: Sternotherus minor
    commonName: Loggerhead Musk Turtle
    aliases: [Kinosternon minor]
    keepingRank: 807
    taxonUrl: https://reptile-database.reptarium.cz/Sternotherus/minor
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 12
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 90
    citesAppendix: II
    temperature:
      day: [23, 28]
      night: [19, 23]
      baskingMax: 32
      water: [22, 25]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 45, 50]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 32.75
      lon: -85.25
      label: Western Georgia, United States
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay up to four clutches of 1-4 eggs after two months at 12-15 °C.
      diet: Adults develop massive jaws and need snails every week.
      health: It comes from springs and needs very clean, oxygenated water.
  - id: sternotherus-odoratus
    scientificName: Sternotherus odoratus
    commonName: Common Musk Turtle
    aliases: [Stinkpot, Eastern Musk Turtle, Kinosternon odoratum]
    keepingRank: 39
    taxonUrl: https://reptile-database.reptarium.cz/Sternotherus/odoratus
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 11
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 32
      water: [22, 25]
      derived: >-
        For this species, Austria's 2004 regulation gives 20 to 28 °C in summer and a hot spot of up to 40 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [80, 40, 45]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 37.25
      lon: -86.75
      label: Kentucky, United States
      source: gard_1_1
    cautions:
      - Its long neck lets it nip fingers held well back on the shell.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Feed hatchlings daily and adults three times a week, in the evening, with a portion about the size of
        the head. Sinking turtle pellets make a good base, varied with pond snails, earthworms, bloodworm,
        shrimps and insects. Some nibble duckweed. Snails and cuttlebone supply calcium and wear the beak.
        Avoid mammal meat and a diet of dried shrimp, and feed less if skin bulges round the legs.
      breeding: >-
        Cool healthy adults for two or three months at 6-10 °C, or more mildly for southern stock, and pair
        them briefly in spring, as males pester without rest. Females lay two to four clutches of 2-5 brittle
        eggs in 10-15 cm of damp sand and soil. Eggs hatch in 65-85 days; about 25 °C gives mostly males and
        28 °C or more gives females. Hatchlings are only 2 cm long.
      health: >-
        It climbs and walks more than it swims, so fill the tank with roots and plants that reach the surface,
        and start hatchlings in 5 cm of water. Provide a dry spot with UVB even if it rarely basks. Dirty
        water causes shell pitting and white skin fungus. A musky smell when handled is normal. See a vet for
        swollen eyes, ear lumps, a soft shell, floating or straining to lay.
