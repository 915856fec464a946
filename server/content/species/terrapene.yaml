genus: Terrapene
family: Emydidae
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
        Adapted from Austria's 2004 keeping rules for this species, with gaps filled and figures adjusted to
        current practice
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
