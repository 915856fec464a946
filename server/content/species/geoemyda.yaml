genus: Geoemyda
family: Geoemydidae
species:
  - id: geoemyda-spengleri
    scientificName: Geoemyda spengleri
    commonName: Black-breasted Leaf Turtle
    aliases: [Vietnamese Leaf Turtle]
    keepingRank: 430
    taxonUrl: https://reptile-database.reptarium.cz/Geoemyda/spengleri
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 11
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [16, 20]
      baskingMax: 27
      derived: >-
        For this species, Austria's 2004 regulation gives 20 to 28 °C in summer. Figures here that differ or
        are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [90, 50, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 22.25
      lon: 106.75
      label: South-western Guangxi, China
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        After two or three months at 10-15 °C, females lay up to three clutches of 1-2 eggs. Incubate at 23-27
        °C.
      diet: >-
        It hunts moving prey on land: give worms, woodlice, slugs and small insects; most ignore plants.
      health: >-
        Air above 28 °C can kill it. House it alone, out of sight of others, with damp moss and a very shallow
        dish.
