genus: Aspidites
family: Pythonidae
species:
  - id: aspidites-melanocephalus
    scientificName: Aspidites melanocephalus
    commonName: Black-headed Python
    aliases: [BHP]
    keepingRank: 183
    taxonUrl: https://reptile-database.reptarium.cz/Aspidites/melanocephalus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 220
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [26, 32]
      night: [22, 25]
      baskingMax: 38
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [240, 90, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -19.25
      lon: 137.25
      label: Barkly Tableland, Northern Territory, Australia
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
    notes:
      diet: >-
        A reptile eater that is prone to fatty liver disease: use modest, lean rats and quail. Hatchlings can
        be hard to start.
      breeding: Lays 5 to 12 large eggs that must not touch wet medium. Supervise pairings.
  - id: aspidites-ramsayi
    scientificName: Aspidites ramsayi
    commonName: Woma Python
    aliases: [Woma, Ramsay's Python]
    keepingRank: 137
    taxonUrl: https://reptile-database.reptarium.cz/Aspidites/ramsayi
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 150
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 58
    citesAppendix: II
    temperature:
      day: [25, 31]
      night: [21, 24]
      baskingMax: 36
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [180, 75, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -25.75
      lon: 131.25
      label: South-west Northern Territory, Australia
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    text:
      diet: >-
        Wild womas eat mostly reptiles, and grow fat quickly on large, rich rats. Give hatchlings a thawed
        fuzzy mouse weekly and adults a lean small or medium rat, or a quail, every 2 to 3 weeks. No
        supplement is needed. They often press prey against a wall instead of coiling round it. The feeding
        response is intense, so use tongs and touch the snake with a hook before picking it up.
      breeding: >-
        Pair well-fed adults of three years or more under supervision. Give about ten weeks of winter nights
        at 18 to 20 °C, with daytime basking and no food. Females lay 5 to 15 eggs roughly a month after the
        pre-lay shed. The eggs spoil if wet, so suspend them above the damp medium at 31 to 32 °C for 55 to 62
        days. Hatchlings may take several weeks to begin feeding.
      health: >-
        Obesity and fatty liver disease are the main risks: the body should stay firm, with no creases when
        coiled. Damp bedding causes scale rot and lung infections, so use deep, dry substrate with one humid
        hide. Feed away from loose sand, and keep cloth out of reach because womas swallow anything that
        smells of prey. See a vet for wheezing, regurgitation, swollen gums or a lump that persists after a
        meal.
