genus: Terrapene
family: Emydidae
text:
  diet: >-
    Give about half animal food, such as earthworms, beetles, snails and roaches, and half leaves, grated
    squash, edible mushrooms and berries. Feed youngsters daily and adults every two or three days, after
    morning spraying. Dust with calcium twice a week and weekly with a multivitamin containing vitamin A.
    Provide a shallow soaking dish.
  breeding: >-
    Mating follows a seasonal rest and the return of warmth and rain. House males apart between pairings;
    females store sperm for years. Provide 15-20 cm of moist, sandy soil for nesting. Eggs hatch in about
    60-80 days, giving mostly males at 26 °C and females at 29-30 °C. Rear hatchlings in damp moss.
  health: >-
    Box turtles need damp soil to dig into and drown in deep water. Dryness and vitamin A shortage cause
    swollen eyelids and ear abscesses, which need a vet. Watch for an overgrown beak and for fat that stops
    the shell closing. Nasal discharge, mouth plaques or sudden lethargy needs urgent attention.
species:
  - id: terrapene-carolina
    scientificName: Terrapene carolina
    commonName: Eastern Box Turtle
    aliases: [Common Box Turtle, Three-toed Box Turtle, Gulf Coast Box Turtle, Florida Box Turtle]
    keepingRank: 72
    taxonUrl: https://reptile-database.reptarium.cz/Terrapene/carolina
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [40, 80]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: II
    temperature:
      day: [22, 27]
      night: [17, 21]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 22 to 30 °C in summer and a hot spot of up to 35 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [180, 90, 50]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 36.25
      lon: -87.25
      label: Tennessee, United States
      source: gard_1_1
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Give about half animal food, such as earthworms, slugs, snails, woodlice and roaches, and half plants,
        including dandelion, grated squash, edible mushrooms and a few berries. Feed youngsters daily and
        adults every two or three days, in the morning after spraying. Chop and mix food to prevent fussiness.
        Dust with calcium twice a week and weekly with a multivitamin containing vitamin A, and provide a
        shallow soaking pool.
      breeding: >-
        Hibernate healthy northern adults for about three months at 4-7 °C in damp leaf mould; Florida animals
        need only a mild rest. Mating follows in spring, and females can store sperm for years. They lay one
        to three clutches of 2-7 eggs in 15-20 cm of moist soil, usually at dusk. Eggs hatch in 60-85 days,
        giving mostly males at 26 °C and females at 29-30 °C.
      health: >-
        Dry housing and too little vitamin A cause swollen eyelids and abscesses that bulge at the ear, which
        need veterinary surgery. Provide deep, damp soil and leaf litter, ideally in a shaded outdoor pen
        protected from dogs and rats. Watch for an overgrown beak, maggots in wounds and fat that stops the
        shell closing. Nasal discharge, mouth plaques or sudden lethargy may be mycoplasma or ranavirus and
        need a vet urgently.
  - id: terrapene-mexicana
    scientificName: Terrapene mexicana
    commonName: Mexican Box Turtle
    aliases: [Terrapene carolina mexicana]
    keepingRank: 756
    taxonUrl: https://reptile-database.reptarium.cz/Terrapene/mexicana
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 17
    lifespanYears: [40, 60]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: II
    temperature:
      day: [24, 29]
      night: [19, 23]
      baskingMax: 33
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [180, 90, 50]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 23
      lon: -99.1
      label: Tamaulipas, Mexico
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Give a mild, drier winter at 15-20 °C rather than cold hibernation. Clutches hold 2-6 eggs.
  - id: terrapene-ornata
    scientificName: Terrapene ornata
    commonName: Ornate Box Turtle
    aliases: [Western Box Turtle, Desert Box Turtle]
    keepingRank: 244
    taxonUrl: https://reptile-database.reptarium.cz/Terrapene/ornata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 13
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [22, 30]
      night: [17, 21]
      baskingMax: 35
      derived: >-
        For this species, Austria's 2004 regulation gives 22 to 30 °C in summer and a hot spot of up to 35 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [150, 90, 50]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 36.25
      lon: -100.25
      label: Western Oklahoma, United States
      source: gard_1_1
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Hibernate healthy adults for three to four months at 5-8 °C. Females lay one or two clutches of 2-6
        eggs.
      diet: It eats more insects than other box turtles; make them about three quarters of the diet.
