genus: Graptemys
family: Emydidae
species:
  - id: graptemys-caglei
    scientificName: Graptemys caglei
    commonName: Cagle's Map Turtle
    keepingRank: 874
    taxonUrl: https://reptile-database.reptarium.cz/Graptemys/caglei
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 18
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: III
    temperature:
      day: [24, 29]
      night: [18, 23]
      baskingMax: 35
      water: [23, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 60, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 29.1
      lon: -97.3
      label: Guadalupe River, Texas, United States
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
    notes:
      breeding: After two months at 10-13 °C, females lay two or three clutches of 1-6 eggs.
      diet: Females crush snails, while the small males prefer insect larvae.
      health: It needs very clean, flowing water to avoid shell fungus.
  - id: graptemys-geographica
    scientificName: Graptemys geographica
    commonName: Northern Map Turtle
    aliases: [Common Map Turtle]
    keepingRank: 319
    taxonUrl: https://reptile-database.reptarium.cz/Graptemys/geographica
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 24
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: III
    temperature:
      day: [22, 27]
      night: [17, 22]
      baskingMax: 34
      water: [20, 25]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [150, 75, 70]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 39.75
      lon: -88.75
      label: Illinois, United States
      source: gard_1_1
    notes:
      breeding: >-
        Females lay two clutches of 6-16 eggs after three months at 4-7 °C in well-oxygenated water.
      diet: Give females plenty of snails and crayfish to wear the jaws.
      health: Stale water quickly causes shell fungus; provide a current.
  - id: graptemys-gibbonsi
    scientificName: Graptemys gibbonsi
    commonName: Pascagoula Map Turtle
    aliases: [Gibbons' Map Turtle]
    keepingRank: 616
    taxonUrl: https://reptile-database.reptarium.cz/Graptemys/gibbonsi
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 26
    lifespanYears: [25, 35]
    reproductiveMode: eggs
    incubationDays: 72
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [18, 23]
      baskingMax: 35
      water: [23, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [180, 80, 80]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 31.75
      lon: -89.25
      label: Leaf River, Mississippi, United States
      source: gard_1_1
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
    notes:
      breeding: >-
        Females, twice the length of males, lay about 5-10 eggs a clutch after two months at 10-13 °C.
      diet: The broad-headed females need snails and clams; males take insects.
      health: It is nervous and intolerant of poor water quality.
  - id: graptemys-nigrinoda
    scientificName: Graptemys nigrinoda
    commonName: Black-knobbed Map Turtle
    aliases: [Black-knobbed Sawback]
    keepingRank: 335
    taxonUrl: https://reptile-database.reptarium.cz/Graptemys/nigrinoda
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 18
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 63
    citesAppendix: III
    temperature:
      day: [24, 28]
      night: [18, 23]
      baskingMax: 35
      water: [23, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 60, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 32.25
      lon: -87.75
      label: Alabama, United States
      source: gard_1_1
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
    notes:
      breeding: Females lay three or four clutches of 3-7 eggs after two months at 10-13 °C.
      diet: Its narrow jaws suit insects, shrimps and small pellets.
      health: Provide clean, flowing water and a quiet basking site, as shell fungus starts easily.
  - id: graptemys-pseudogeographica
    scientificName: Graptemys pseudogeographica
    commonName: False Map Turtle
    aliases: [Mississippi Map Turtle, Graptemys kohnii, Sawback Turtle]
    keepingRank: 70
    taxonUrl: https://reptile-database.reptarium.cz/Graptemys/pseudogeographica
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 23
    lifespanYears: [25, 35]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: III
    temperature:
      day: [24, 28]
      night: [18, 23]
      baskingMax: 35
      water: [22, 26]
      derived: >-
        For the subspecies kohnii, Austria's 2004 regulation gives water at 20 to 28 °C and a hot spot of up
        to 40 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [150, 70, 70]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 37.75
      lon: -93.75
      label: Western Missouri, United States
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Feed in the water, daily for hatchlings and every two or three days for adults. Use turtle pellets,
        insects, earthworms and freshwater shrimp, with snails for the larger-jawed females. Keep duckweed,
        pondweed or romaine available, as adults eat a good deal of greenery. Limit each meal to the size of
        the head, since too much protein deforms the shell, and float cuttlebone for calcium.
      breeding: >-
        Males reach only about 13 cm, half the length of females. Cool healthy adults for eight to twelve
        weeks at 6-10 °C and introduce them in spring. Females lay two or three clutches of 6-14 eggs and need
        25 cm of warm, damp sand even when kept alone. Eggs hatch in 55-75 days; 26 °C produces males and 30
        °C or more produces females.
      health: >-
        Map turtles come from flowing rivers and develop white fungal patches and shell pits quickly in stale
        water. Use a powerful filter with some current and change a third of the water weekly. They are
        nervous, so put the basking platform somewhere quiet or they will not dry off. Spreading shell marks,
        swollen eyes, tilted swimming, gaping or a soft shell should be seen by a reptile vet.
