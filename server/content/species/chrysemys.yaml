genus: Chrysemys
family: Emydidae
species:
  - id: chrysemys-dorsalis
    scientificName: Chrysemys dorsalis
    commonName: Southern Painted Turtle
    aliases: [Chrysemys picta dorsalis]
    keepingRank: 540
    taxonUrl: https://reptile-database.reptarium.cz/Chrysemys/dorsalis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 14
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [24, 28]
      night: [18, 23]
      baskingMax: 34
      water: [22, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [100, 50, 50]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 33.25
      lon: -90.75
      label: Mississippi Delta region, United States
      source: gard_1_1
    notes:
      breeding: Six to eight weeks at 8-12 °C is enough. Females lay up to three clutches of 2-6 eggs.
      diet: Adults should get about half their food as water plants and leaves.
  - id: chrysemys-picta
    scientificName: Chrysemys picta
    commonName: Painted Turtle
    aliases: [Eastern Painted Turtle, Western Painted Turtle, Midland Painted Turtle]
    keepingRank: 61
    taxonUrl: https://reptile-database.reptarium.cz/Chrysemys/picta
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 18
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [22, 27]
      night: [17, 22]
      baskingMax: 35
      water: [21, 25]
      derived: >-
        For the subspecies bellii, Austria's 2004 regulation gives water at 22 to 28 °C and a hot spot of up
        to 40 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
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
      derived: Placed in Ferguson zone 3 by a keepers' magazine; the index is chosen to suit that zone
      derivedFrom: animal_scene_2022
    range:
      lat: 42.25
      lon: -96.25
      label: Missouri River valley, Iowa, United States
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Feed in the water, daily for hatchlings and three times a week for adults, giving about as much as
        would fill the head. Rotate turtle pellets with earthworms, pond snails, crickets, bloodworm and an
        occasional small whole fish. Adults should also graze daily on duckweed, pondweed or dandelion, up to
        half their diet. Avoid goldfish and fatty meat, and leave cuttlebone in the tank for calcium.
      breeding: >-
        Healthy adults overwinter for two to three months in oxygenated water at 4-7 °C, then court in spring,
        the male stroking the female's face with his claws. Separate him if he pesters her. Females lay one to
        three clutches of 4-12 eggs in 20 cm of warm, sandy soil. Eggs hatch in 55-75 days; 26 °C gives mostly
        males and 30 °C mostly females.
      health: >-
        This keen basker develops shell rot and retained scutes unless it can dry fully under heat and UVB.
        Thin, clear scutes peeling away are normal; soft, pitted or red areas are not. Constantly warm water
        and heavy feeding cause obesity and shell deformity. See a vet for swollen eyes, ear lumps, tilted
        swimming, wheezing or fruitless nesting. Change some water weekly and wash your hands after contact.
